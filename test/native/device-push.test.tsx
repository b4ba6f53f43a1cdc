import { beforeEach, expect, it, jest } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';

import { createDevicePush } from '@/services/push/device-push';
import { alarmsStore } from '@/stores/alarms/alarms';

import { openApp } from './open-app';
import { alarm, NOW } from '../replies';

jest.mock('expo-notifications', () => {
  const listen = () => ({ remove: () => null });
  return {
    AndroidImportance: {},
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    getPermissionsAsync: jest.fn(async () => ({ granted: true })),
    requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
    getDevicePushTokenAsync: jest.fn(async () => ({ data: 'device-token' })),
    getLastNotificationResponse: jest.fn(),
    clearLastNotificationResponse: jest.fn(),
    addNotificationReceivedListener: listen,
    addNotificationResponseReceivedListener: listen,
    addPushTokenListener: listen,
  };
});

const push = createDevicePush();

beforeEach(() => {
  jest.useFakeTimers();
});

it('does not take Android’s "denied" for an answer before it has asked', async () => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce({ status: 'denied', canAskAgain: true });
  Notifications.getPermissionsAsync.mockResolvedValueOnce({ status: 'denied', canAskAgain: false });
  expect([await push.permissionStatus(), await push.permissionStatus()]).toEqual([
    'undetermined',
    'denied',
  ]);
});

it('creates the channel before it prompts', async () => {
  await push.requestPermission('Windalarme');
  const turnOf = (call) => call.mock.invocationCallOrder[0];
  expect(turnOf(Notifications.setNotificationChannelAsync)).toBeLessThan(
    turnOf(Notifications.requestPermissionsAsync),
  );
});

it('gives the device’s own token, or null when the call fails or hangs', async () => {
  Notifications.getDevicePushTokenAsync.mockRejectedValueOnce(new Error('No Firebase app'));
  Notifications.getDevicePushTokenAsync.mockReturnValueOnce(new Promise(() => null));
  const tokens = Promise.all([push.register(), push.register(), push.register()]);
  await jest.advanceTimersByTimeAsync(10_000);
  expect(await tokens).toEqual([null, null, 'device-token']);
});

it('opens the lake of the notification that started the app, and notes that it rang', async () => {
  const content = { data: { alarmId: alarm().id } };
  Notifications.getLastNotificationResponse.mockReturnValueOnce({
    notification: { date: NOW, request: { content } },
  });
  await openApp('/', { push, alarms: [alarm(1, { lakeId: 'murten' })] });
  expect(await screen.findByRole('heading', { name: 'Lake Murten' })).toBeOnTheScreen();
  expect(alarmsStore.getState().data.alarms).toMatchObject([{ lastFiredAt: NOW }]);
});
