import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { createStore, type StoreApi } from 'zustand';

import type { PushListener, PushPermission, PushService } from '@/services/push/push-service';

import type { DeviceControls, Notification } from '../device-protocol';

export interface FakePush extends PushService {
  calls: ('requestPermission' | 'register' | 'unregister')[];
  /** The notification that the system would be showing. */
  tray: StoreApi<{ notification: Notification | null }>;
  deliver: (notification: Notification) => Promise<void>;
  tap: (notification: Notification) => void;
}

// A real token outlives a restart too.
const TOKEN_KEY = 'dev.pushToken';

export function createFakePush(controls: () => Promise<DeviceControls>): FakePush {
  const calls: FakePush['calls'] = [];
  const tray = createStore<{ notification: Notification | null }>(() => ({ notification: null }));
  const listeners = new Set<PushListener>();
  let wasAsked = false;

  async function permissionStatus(): Promise<PushPermission> {
    const { permission } = await controls();
    return permission === 'undetermined' && wasAsked ? 'granted' : permission;
  }

  return {
    calls,
    tray,
    permissionStatus,

    requestPermission() {
      calls.push('requestPermission');
      wasAsked = true;
      return permissionStatus();
    },

    async register() {
      calls.push('register');
      const { tokenFails } = await controls();
      if (tokenFails) return null;
      const token = (await AsyncStorage.getItem(TOKEN_KEY)) ?? randomUUID();
      await AsyncStorage.setItem(TOKEN_KEY, token);
      return token;
    },

    unregister() {
      calls.push('unregister');
      return AsyncStorage.removeItem(TOKEN_KEY);
    },

    listen(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    async deliver(notification) {
      const isOurs = notification.pushToken === (await AsyncStorage.getItem(TOKEN_KEY));
      if (!isOurs || (await permissionStatus()) !== 'granted') return;
      tray.setState({ notification });
      for (const listener of listeners)
        listener.onReceived({ data: notification.data, receivedAt: Date.now() });
    },

    tap({ data }) {
      tray.setState({ notification: null });
      for (const listener of listeners) listener.onOpened({ data, receivedAt: Date.now() });
    },
  };
}
