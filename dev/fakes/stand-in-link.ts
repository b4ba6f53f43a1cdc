import {
  DEFAULT_DEVICE_CONTROLS,
  DEVICE_PATH,
  type DeviceControls,
  type DeviceMessage,
  type Notification,
} from '../device-protocol';

interface StandInLink {
  controls: () => Promise<DeviceControls>;
  onNotification: (listener: (notification: Notification) => unknown) => void;
}

const RECONNECT_MS = 3000;

/** Follows the stand-in's control page. Without a stand-in, the fakes keep their defaults. */
export function linkToStandIn(host: string | null): StandInLink {
  let controls = DEFAULT_DEVICE_CONTROLS;
  let notify: ((notification: Notification) => unknown) | undefined;

  function connect(url: string, onAnswer: () => void): void {
    const socket = new WebSocket(url);
    socket.addEventListener('message', ({ data }) => {
      const message = JSON.parse(String(data)) as DeviceMessage;
      if ('controls' in message) controls = message.controls;
      else notify?.(message.notification);
      onAnswer();
    });
    socket.addEventListener('close', () => {
      onAnswer();
      setTimeout(connect, RECONNECT_MS, url, onAnswer);
    });
  }

  const firstAnswer = new Promise<void>((resolve) => {
    if (host) connect(`ws://${host}${DEVICE_PATH}`, resolve);
    else resolve();
  });

  return {
    controls: () => firstAnswer.then(() => controls),
    onNotification(listener) {
      notify = listener;
    },
  };
}
