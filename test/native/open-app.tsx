import { jest } from '@jest/globals';
import { renderRouter } from 'expo-router/testing-library';

import { AppProviders } from '@/components/root/app-providers';
import { isLoopback } from '@/domain/backend-address';
import { BackendError } from '@/services/backend/backend-error';
import { request } from '@/services/backend/client';
import { queryClient } from '@/services/cache/weather-cache';
import { alarmsStore, deliveryStore } from '@/stores/alarms/alarms';
import { readClock } from '@/stores/device';
import { pickedHourStore } from '@/stores/picked-hour';
import { seenPicturesStore } from '@/stores/seen-pictures';
import { settingsStore } from '@/stores/settings';

import { DEFAULT_DEVICE_CONTROLS } from '../../dev/device-protocol';
import { createFakePush } from '../../dev/fakes/fake-push';
import { iso, NOW, repeat, repliesFor } from '../replies';

export const webcam = (id, capturedAt = NOW) => ({
  id,
  title: id,
  imageUrl: `https://cams.example.org/${id}.jpg?sig=abc`,
  capturedAt: iso(capturedAt),
});

/** Renders the whole app at a route, as a phone would. Returns the backend's replies, to change. */
export async function openApp(
  initialUrl,
  { alarms = [], settings = {}, permission = 'granted', push, routes } = {},
) {
  jest.useFakeTimers({ now: NOW });
  jest.clearAllMocks();
  readClock();
  queryClient.clear();
  for (const store of [deliveryStore, pickedHourStore])
    store.setState(store.getInitialState(), true);
  for (const [store, data] of [
    [settingsStore, settings],
    [alarmsStore, { alarms }],
    [seenPicturesStore, {}],
  ]) {
    await store.change(() => ({ ...store.getInitialState().data, ...data }));
  }

  const replies = {
    ...repliesFor(
      { 'icon-ch2': [10, 14, ...repeat(28, 15)], gfs: repeat(30, 12), ukmo: [40] },
      { locked: ['ukmo'] },
    ),
    '/watertemp?lakeId=biel': { valueC: 17.2, measuredAt: iso(NOW), source: 'Buoy' },
    '/webcams?lakeId=biel': [webcam('ipsach'), webcam('ligerz')],
  };
  request.mockImplementation(async (_, { method, url, params }) => {
    const reply = method ? {} : replies[`${url}?${new URLSearchParams(params)}`];
    if (!reply) throw new BackendError('notFound');
    return reply;
  });

  const services = {
    push: push ?? createFakePush(async () => ({ ...DEFAULT_DEVICE_CONTROLS, permission })),
    billing: null,
    defaultBackendAddress: 'Wind.Example.org/',
    allowsHttp: isLoopback,
  };
  await renderRouter(
    { appDir: 'src/app', overrides: { ...routes } },
    {
      initialUrl,
      wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
    },
  );
  return replies;
}
