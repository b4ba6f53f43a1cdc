import { expect, it, jest } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { selectionAsync } from 'expo-haptics';
import { BackHandler, Linking, Platform } from 'react-native';

import { request } from '@/services/backend/client';

import { openApp } from './open-app';
import { alarm, repliesFor } from '../replies';

it.each([
  ['/', '17.2 °C'],
  ['/lake/biel', 'Three days'],
  ['/lake/biel/compare', '1 more model with Pro'],
  ['/lake/biel/webcam/ipsach', 'Lake Biel · 1 of 2'],
  ['/alarms', 'Next match today 11:00'],
  ['/alarms/new', 'Would match today 11:00'],
  [`/alarms/${alarm().id}`, 'Edit alarm'],
  ['/settings', 'https://wind.example.org'],
  ['/settings/backend', 'Check and save'],
  ['/settings/about', 'ICON-CH2, GFS, UKMO'],
  ['/pro?modelId=ukmo', 'UKMO is a Pro model'],
  ['/lake/geneva', 'Page not found'],
])('%s shows "%s"', async (route, text) => {
  await openApp(route, { alarms: [alarm()] });
  expect(await screen.findByText(text)).toBeOnTheScreen();
});

it('a screen that throws gives way to the error screen', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => null);
  const pro = () => {
    throw new Error('Broken screen');
  };
  await openApp('/pro', { routes: { pro }, settings: { language: 'de' } });
  expect(await screen.findByText('Etwas ist schiefgelaufen')).toBeOnTheScreen();
  logged.mockRestore();
});

it('pulling down refreshes the Overview', async () => {
  const replies = await openApp('/');
  await screen.findByLabelText(/^Lake Biel, 10 kn.*Next wind|^Lake Biel, 10 kn.*Wind now/);
  Object.assign(replies, repliesFor({ 'icon-ch2': [22] }));
  const [list] = screen.container.queryAll(({ props }) => props.refreshControl);
  await act(() => list.props.refreshControl.props.onRefresh());
  expect(await screen.findByLabelText(/^Lake Biel, 22 kn/)).toBeOnTheScreen();
});

it('a screen reader steps through the chart, with a haptic tick an hour', async () => {
  await openApp('/lake/biel');
  const chart = await screen.findByRole('adjustable');
  await fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  expect(chart).toHaveAccessibilityValue({ text: 'Thursday 11:00, 14 kn, gusts 19 kn, from 225°' });
  expect(selectionAsync).toHaveBeenCalledTimes(1);
});

it('check 6: a denied alarm is saved paused, and the banner opens the system settings', async () => {
  await openApp('/alarms/new', { permission: 'denied' });
  await screen.findByText(/^Would match/);
  await fireEvent.press(screen.getByRole('button', { name: 'Save alarm' }));
  expect(await screen.findByText('paused: notifications off')).toBeOnTheScreen();
  await fireEvent.press(screen.getByRole('button', { name: 'Open system settings' }));
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(request.mock.calls.filter(([, { method }]) => method)).toEqual([]);
});

it('only Android’s back button goes up from a screen that was opened by its address', async () => {
  const listening = jest.spyOn(BackHandler, 'addEventListener');
  await openApp('/settings/about');
  await act(() => listening.mock.calls.some(([, onBack]) => onBack()));
  expect(
    await screen.findByText(Platform.OS === 'android' ? 'Lake order' : 'No official warning'),
  ).toBeOnTheScreen();
});
