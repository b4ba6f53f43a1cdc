import { alarm, storageFor } from '../../test/replies';
import { expect, test } from '../support/fixtures';

const CAUSES = {
  hanging: 'does not answer',
  failing: 'reported an error',
  html: 'could not be read',
  cutOff: 'could not be read',
  empty: 'sent an empty forecast',
  wrongTypes: 'could not be read',
  oversized: 'could not be read',
};

/** Lets every ten-second timeout run out until the text shows. */
async function expectSoon(app, text) {
  await expect(async () => {
    await expect(app.text(text))
      .toBeVisible({ timeout: 2500 })
      .catch(async (error) => {
        await app.wait(10_000);
        throw error;
      });
  }).toPass();
}

for (const [fault, cause] of Object.entries(CAUSES)) {
  test(`${fault}: each call says so with nothing saved, and never replaces saved data`, async ({
    app,
    page,
    standIn,
  }) => {
    await app.open('/lake/biel', { controls: { fault, modelCount: 2 } });
    await expectSoon(app, cause);
    await expect(
      app.text(fault === 'empty' ? 'No webcams on this lake' : 'The webcams could not be loaded'),
    ).toBeVisible();
    await expect(
      app.text(fault === 'empty' ? 'No measurement' : 'The temperature could not be loaded'),
    ).toBeVisible();

    await standIn.set({ faultOn: '/forecast' });
    await app.button('Refresh').click();
    await expect(app.radio('ICON-CH2')).toBeVisible();
    await expectSoon(app, cause);
    await expect(page.getByRole('progressbar')).toHaveCount(0);

    await standIn.set({ fault: 'none' });
    await app.button('Refresh').click();
    const reading = await page.getByRole('slider').getAttribute('aria-valuetext');
    await expect(app.button('Refresh')).toHaveAttribute('aria-busy', 'false');

    await standIn.set({ fault, faultOn: '' });
    await app.button('Refresh').click();
    await expectSoon(app, 'as of 10:2');
    await page.reload();
    await expect(page.getByRole('slider')).toHaveAttribute('aria-valuetext', reading);
    await expect(app.text('°C')).toBeVisible({ visible: fault !== 'empty' });
  });
}

for (const fault of ['hanging', 'failing', 'html', 'cutOff', 'oversized']) {
  test(`${fault}: an alarm's write and its delete are not taken as confirmed`, async ({
    app,
    standIn,
  }) => {
    await app.open('/alarms', {
      alarms: [alarm()],
      controls: { fault, faultOn: '/alarms', weather: 'calm' },
    });
    await expect.poll(() => app.calls('PUT')).not.toEqual([]);
    await app.link('12 kn or more').click();
    await app.button('Delete alarm').click();
    expect(await app.stored('alarms')).toMatchObject({ copies: [{ isConfirmed: false }] });
    await app.button('Delete').click();
    await app.wait(10_000);
    await expect.poll(() => app.calls('DELETE')).not.toEqual([]);
    await expect(app.text('A deleted alarm may still ring')).toBeVisible();

    await standIn.set({ fault: 'none' });
    await app.wait(10_000);
    await app.leaveAndReturn();
    await expect(app.text('may still ring')).toBeHidden();
  });
}

/** Makes one method of the browser's storage throw for the app's own keys, until it is mended. */
function breakStorage(page, method) {
  return page.addInitScript((name) => {
    const original = Storage.prototype[name];
    Storage.prototype[name] = function (key, value) {
      if (!globalThis.isMended && key.startsWith('tribise.')) throw new Error('Storage failed');
      return original.call(this, key, value);
    };
  }, method);
}

const mendStorage = (page) => page.evaluate(() => (globalThis.isMended = true));
const THREE = [1, 2, 3].map((number) => alarm(number, { enabled: false }));

test('with storage full, forecasts still show, and a failed save is shown and retried', async ({
  app,
  page,
}) => {
  await breakStorage(page, 'setItem');
  await app.open('/', { alarms: THREE });
  await expect(app.link(/gusts/)).toHaveCount(3);
  await app.tab('Settings').click();
  await app.radio('Bft').click();
  await expect(app.text('Your last change could not be saved')).toBeVisible();

  await mendStorage(page);
  await app.button('Try again').click();
  await expect(app.text('could not be saved')).toBeHidden();
  expect(await app.stored('settings')).toMatchObject({ unit: 'bft' });
  expect(await app.stored('alarms')).toMatchObject({ alarms: THREE });
});

test('unreadable storage is never written over', async ({ app, page }) => {
  const saved = { alarms: THREE, settings: { lakeOrder: ['murten', 'biel', 'neuchatel'] } };
  await breakStorage(page, 'getItem');
  await app.open('/settings', saved);
  await app.radio('Bft').click();
  await expect(app.text('could not be read. They are untouched')).toBeVisible();
  expect(await page.evaluate(() => ({ ...localStorage }))).toMatchObject(storageFor(saved));

  await mendStorage(page);
  await app.button('Try again').click();
  await expect(page.getByRole('listitem').first()).toHaveText('Lake Murten');
  await expect(app.radio('Bft')).toBeChecked();
});

test('damaged settings are kept aside, and a damaged cache is fetched again', async ({
  app,
  page,
}) => {
  await app.open('/', { alarms: THREE, controls: { modelCount: 1 } });
  await expect.poll(app.cachedKeys).toHaveLength(9);
  await page.evaluate(() => {
    for (const key of Object.keys(localStorage)) {
      localStorage[key] = localStorage[key].replaceAll(/"(windKn|valueC)":[\d.]+/g, '"$1":{}');
    }
    localStorage['tribise.settings'] = '{"version":1,"da';
  });
  await page.reload();

  await expect(app.text('It has been kept aside')).toBeVisible();
  await expect(app.link(/\d kn, gusts.*water \d/)).toHaveCount(3);
  expect(await page.evaluate(() => Object.values(localStorage))).toContain('{"version":1,"da');
  expect(await app.stored('alarms')).toMatchObject({ alarms: THREE });
});

test('an alarm that cannot be stored stays in the editor, and is not sent', async ({
  app,
  page,
}) => {
  await breakStorage(page, 'setItem');
  await app.open('/alarms/new', { controls: { weather: 'calm' } });
  await app.field('Minimum wind').fill('17');
  await app.text('No match').waitFor();
  await app.button('Save alarm').click();
  await expect(app.text('could not be saved')).toBeVisible();
  expect(app.calls('PUT')).toEqual([]);

  await mendStorage(page);
  await app.button('Save alarm').click();
  await expect(app.link('17 kn or more')).toHaveCount(1);
});
