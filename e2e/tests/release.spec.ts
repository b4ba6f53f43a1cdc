import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { BACKEND, expect, test } from '../support/fixtures';

test.use({ baseURL: ({ release }, provide) => provide(release.url) });

test('the release starts without a backend, and says what it cannot do', async ({ app }) => {
  await app.open();
  await expect(app.link(/^Lake \w+/)).toHaveCount(3);
  expect(app.calls()).toEqual([]);

  await app.link('Set the address').click();
  await app.field('Backend address').fill('http://harbour.local');
  await app.field('Backend address').press('Enter');
  await expect(app.text('Plain http is not encrypted')).toBeVisible();
  await app.field('Backend address').fill(BACKEND);
  await app.field('Backend address').press('Enter');

  await app.link(/^Lake Biel, \d+ kn/).click();
  await app.radio(/^UKMO/).click();
  await app.button('Unlock Pro').click();
  await expect(app.text('Purchases are not available')).toBeVisible();
  await app.button('Close').click();

  await app.link('Add an alarm').click();
  await app.button('Save alarm').click();
  await expect(app.text('cannot deliver notifications')).toBeVisible();
  expect(app.calls('PUT')).toEqual([]);
});

for (const [root, platform] of [
  ['dist', 'web'],
  ['artifacts/phones', 'ios'],
  ['artifacts/phones', 'android'],
]) {
  test(`the ${platform} export holds the app and nothing from dev/`, () => {
    const folder = path.join(root, '_expo/static/js', platform);
    const code = readdirSync(folder)
      .map((file) => readFileSync(path.join(folder, file), 'latin1'))
      .join('');
    const marks = ['tribise.alarms', 'dev.receipt', 'dev.pushToken', 'proLapsedAt', 'HARMONIE'];
    expect(marks.filter((mark) => code.includes(mark))).toEqual(['tribise.alarms']);
  });
}

test('the native config asks for no more than the app needs', () => {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
      },
    },
  );
  const { android, ios } = JSON.parse(output)._internal.modResults;
  const {
    application: [application],
    'uses-permission': permissions,
  } = android.manifest.manifest;

  expect(
    permissions.filter(({ $ }) => $['tools:node'] !== 'remove').map(({ $ }) => $['android:name']),
  ).toEqual(['android.permission.INTERNET', 'android.permission.VIBRATE']);
  expect(application.$['android:allowBackup']).toBe('false');
  expect(
    Object.fromEntries(
      application['meta-data'].map(({ $ }) => [$['android:name'], $['android:value']]),
    ),
  ).toMatchObject({
    firebase_messaging_auto_init_enabled: 'false',
    firebase_analytics_collection_enabled: 'false',
  });
  expect(
    Object.keys(ios.infoPlist).filter((key) => /UsageDescription|BackgroundModes/.test(key)),
  ).toEqual([]);
  expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
});
