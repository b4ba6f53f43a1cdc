import { alarm } from '../../test/replies';
import { expect, test } from '../support/fixtures';

const LOCKED = 'UKMO, locked, needs Pro';

test('check 3: a locked model opens Pro, and shows no data until it is bought', async ({ app }) => {
  await app.open('/lake/biel');
  await app.radio(LOCKED).click();
  await expect(app.text('UKMO is a Pro model')).toBeVisible();
  await app.button('Close').click();
  await expect(app.radio('ICON-CH2')).toBeChecked();
  expect(app.calls('ukmo')).toEqual([]);

  await app.radio(LOCKED).click();
  await app.button('Unlock Pro').click();
  await expect(app.radio('UKMO')).toBeChecked();
  await expect(app.radio('UKMO')).toBeInViewport({ ratio: 0.95 });
  await expect(app.text('Met Office · 10 km')).toBeVisible();
  expect(await app.stored('settings')).toMatchObject({
    isPro: true,
    proCheckedAt: expect.stringMatching(/^2026-06-04T/),
  });
});

for (const [purchase, message] of [
  ['cancelled', 'Cancelled. Nothing was charged.'],
  ['error', 'Something went wrong in the store.'],
]) {
  test(`a purchase that ends as ${purchase} says so, and unlocks nothing`, async ({ app }) => {
    await app.open('/pro', { controls: { purchase } });
    await app.button('Unlock Pro').click();
    await expect(app.text(message)).toBeVisible();
    expect(await app.stored('settings')).toMatchObject({ isPro: false });
  });
}

test('restore finds an earlier purchase, or says that there is none', async ({ app, page }) => {
  await app.open('/settings');
  await app.button('Restore purchase').click();
  await expect(app.text('The store found no purchase to restore.')).toBeInViewport();
  await page.evaluate(() => localStorage.setItem('dev.receipt', '0'));
  await app.button('Restore purchase').click();
  await expect(app.link('Pro is active')).toBeVisible();
});

test('check 11: a lapse pauses the alarm and locks its data, and buying again restores it', async ({
  app,
  page,
  standIn,
}) => {
  await app.open('/', {
    pro: true,
    controls: { weather: 'calm' },
    settings: { defaultModelId: 'ukmo' },
    alarms: [alarm(1, { modelId: 'ukmo' })],
  });
  await expect(app.link('alarm active')).toContainText('UKMO');
  expect(String(await app.cachedKeys())).toContain('ukmo');

  await standIn.set({ proLapsedAt: 1 });
  await page.reload();
  await expect(app.link('Lake Biel')).toContainText('ICON-CH2');
  await expect.poll(() => app.cachedKeys().then(String)).not.toContain('ukmo');
  await app.tab('Alarms').click();
  await expect(app.text('paused: Pro has ended')).toBeVisible();
  await expect
    .poll(standIn.state)
    .toMatchObject({ alarms: [{ body: { enabled: false, state: 'paused_pro' } }] });

  await app.link('Get Pro').click();
  await app.button('Unlock Pro').click();
  await expect(app.text('No match in the next three days')).toBeVisible();
  expect(await standIn.state()).toMatchObject({
    alarms: [{ body: { enabled: true, state: 'active' } }],
  });
});

test('a Pro check that fails is not a lapse, and the next one comes on return', async ({
  app,
  page,
  standIn,
}) => {
  await app.open('/lake/biel/compare', {
    pro: true,
    controls: { proCheckFails: true, proLapsedAt: 1 },
  });
  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuetext', /15 models$/);
  await standIn.set({ proCheckFails: false });
  await app.leaveAndReturn();
  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuetext', / 5 models$/);
});
