import * as Notifications from 'expo-notifications';

import type { PushMessage, PushPermission, PushService } from './push-service';

/** The app config names the same channel as the default for incoming messages. */
const CHANNEL_ID = 'wind-alarms';

/** Offline, iOS never answers the request for a token. */
const TOKEN_TIMEOUT_MS = 10_000;

// Android 13 reports "denied" before it has asked, so `status` is of no use.
function toPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PushPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

function toMessage({ request, date }: Notifications.Notification): PushMessage {
  return { data: request.content.data, receivedAt: date };
}

/** Push through the device's own APNs or FCM token, with no service in between. */
export function createDevicePush(): PushService {
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  return {
    permissionStatus: async () => toPermission(await Notifications.getPermissionsAsync()),

    async requestPermission(channelName) {
      // Android shows no prompt until a channel exists.
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: channelName,
        importance: Notifications.AndroidImportance.HIGH,
      });
      return toPermission(await Notifications.requestPermissionsAsync());
    },

    register: () =>
      Promise.race([
        Notifications.getDevicePushTokenAsync().then(({ data }) => String(data)),
        new Promise<null>((resolve) => setTimeout(resolve, TOKEN_TIMEOUT_MS, null)),
      ]).catch(() => null),

    unregister: () => Notifications.unregisterForNotificationsAsync(),

    listen(listener) {
      const open = ({ notification }: Notifications.NotificationResponse): void => {
        Notifications.clearLastNotificationResponse();
        listener.onOpened(toMessage(notification));
      };
      const subscriptions = [
        Notifications.addNotificationReceivedListener((notification) =>
          listener.onReceived(toMessage(notification)),
        ),
        Notifications.addNotificationResponseReceivedListener(open),
        Notifications.addPushTokenListener(({ data }) => listener.onToken(String(data))),
      ];
      const launchTap = Notifications.getLastNotificationResponse();
      if (launchTap) open(launchTap);
      return () => {
        for (const subscription of subscriptions) subscription.remove();
      };
    },
  };
}
