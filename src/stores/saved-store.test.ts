import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import FORMAT_1 from '../../test/stored-format-1.json';

const SAVED = FORMAT_1['tribise.settings'].data;

let storage;

async function launch() {
  vi.resetModules();
  return {
    ...(await import('./settings')),
    ...(await import('./pro')),
    ...(await import('./alarms/alarms')),
  };
}

beforeEach(async () => {
  ({ default: storage } = await import('@react-native-async-storage/async-storage'));
  for (const [key, value] of Object.entries(FORMAT_1))
    await storage.setItem(key, JSON.stringify(value));
});

afterEach(() => vi.restoreAllMocks());

it.each([
  ['is slow', (read) => new Promise((resolve) => setTimeout(resolve, 20)).then(read)],
  ['fails', () => Promise.reject(new Error('Storage failed'))],
])('loses nothing when the first read %s while a Pro check completes', async (_, delay) => {
  const { getItem } = storage;
  const first = await launch();
  vi.spyOn(storage, 'getItem').mockImplementation((key) => delay(() => getItem(key)));
  await Promise.all([
    first.settingsStore.load(),
    first.alarmsStore.load(),
    first.checkPro({ isPro: async () => true }),
  ]);
  await first.settingsStore.load();
  vi.restoreAllMocks();

  const { settingsStore, alarmsStore } = await launch();
  await Promise.all([settingsStore.load(), alarmsStore.load()]);
  expect(settingsStore.getState().data).toEqual({ ...SAVED, proCheckedAt: expect.any(String) });
  expect(alarmsStore.getState().data).toEqual(FORMAT_1['tribise.alarms'].data);
});

it('does not let a slow "no" from before a purchase undo it', async () => {
  const { settingsStore, checkPro, buyPro } = await launch();
  await settingsStore.load();
  const billing = {
    isPro: () => new Promise((resolve) => setTimeout(resolve, 20, false)),
    buyPro: async () => 'success',
  };
  await Promise.all([checkPro(billing), buyPro(billing)]);
  expect(settingsStore.getState().data.isPro).toBe(true);
});
