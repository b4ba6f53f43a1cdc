import { DAY } from '../../src/domain/lake-time';
import { alarm, repeat, repliesFor } from '../../test/replies';
import { expect, test } from '../support/fixtures';
import { centreOf, touch } from '../support/touch';

const calm = { weather: 'calm' };
const held = (standIn) => standIn.state().then(({ alarms }) => alarms.map(({ body }) => body));
const save = (app) => app.button('Save alarm').click();

async function deleteAlarm(app) {
  await app.link('or more').click();
  await app.button('Delete alarm').click();
  await app.button('Delete').click();
}

test('check 5: the list starts empty, and a gust limit under the minimum is refused', async ({
  app,
  page,
}) => {
  await app.open('/alarms');
  await expect(app.text('No alarms yet')).toBeVisible();
  await app.link('Add alarm').click();
  await app.field('Minimum wind').fill('12');
  await page.getByRole('switch', { name: 'Limit gusts' }).click();
  await app.field('Maximum gust').fill('8');
  await save(app);
  await expect(page.getByRole('alert')).toHaveText(
    'The maximum gust must be at least the minimum wind, 12 kn.',
  );
  expect(await app.stored('alarms')).toBeUndefined();
  expect(await page.evaluate(() => localStorage['dev.pushToken'])).toBeUndefined();
});

test('check 6: without permission the alarm is kept paused, and revives once it is given', async ({
  app,
  standIn,
}) => {
  await app.open('/alarms/new', { controls: { ...calm, permission: 'denied' } });
  await app.text('No match in the next three days').waitFor();
  await save(app);
  await expect(app.text('paused: notifications off')).toBeVisible();
  await expect(app.text('Allow them in the system settings')).toBeVisible();
  expect(await app.stored('alarms')).toMatchObject({
    alarms: [{ minWindKn: 12 }],
    pushToken: null,
  });
  expect(await held(standIn)).toEqual([]);

  await standIn.set({ permission: 'granted' });
  await app.leaveAndReturn();
  await expect.poll(() => held(standIn)).toMatchObject([{ enabled: true, state: 'active' }]);

  await standIn.set({ permission: 'denied' });
  await app.leaveAndReturn();
  await expect
    .poll(() => held(standIn))
    .toMatchObject([{ enabled: false, state: 'paused_permission' }]);
});

test('check 7: a matching run rings once a day, and a tap opens the lake', async ({
  app,
  page,
  standIn,
}) => {
  await app.open('/alarms', { controls: calm, alarms: [alarm(1, { dirFrom: 200, dirTo: 280 })] });
  await expect(app.text('No match in the next three days')).toBeVisible();
  expect(await standIn.runModels()).toMatchObject({
    alarms: [{ outcome: 'noMatchToday' }],
    notifications: [],
  });

  await standIn.set({ weather: 'westerly' });
  await standIn.runModels();
  await expect(app.text('Rang today at 10:20')).toBeVisible();
  await page.getByTestId('notification').getByText('Lake Biel').click();
  await expect(page).toHaveURL(/lake\/biel$/);

  await app.button('Back').click();
  await app.link('12 kn or more').click();
  await app.field('Minimum wind').fill('13');
  await save(app);
  await expect.poll(() => held(standIn)).toMatchObject([{ minWindKn: 13 }]);
  expect(await standIn.runModels()).toMatchObject({
    alarms: [{ outcome: 'firedToday' }],
    notifications: [{}],
  });

  await app.wait(DAY);
  await expect(app.text('Next match today')).toBeVisible();
  expect(await standIn.runModels()).toMatchObject({ notifications: [{}, {}] });
});

test('"Bise, 12 kn, weekends" takes four taps from a lake, and a double tap saves once', async ({
  app,
  standIn,
}) => {
  const bise = [...repeat(46, 3), ...repeat(5, { windKn: 18, dirDeg: 50 })];
  await app.open('/lake/murten', { controls: { replies: repliesFor({ a: bise }) } });
  await app.link('Add an alarm for this lake').click();
  await app.radio('Bise').click();
  await app.button('Weekends').click();
  await expect(app.text('Would match on Saturday 08:00 · 18 kn NE')).toBeVisible();
  await app.button('Save alarm').evaluate((button) => [button.click(), button.click()]);

  await expect(app.text('Next match on Saturday 08:00')).toBeVisible();
  expect(await held(standIn)).toMatchObject([
    { lakeId: 'murten', minWindKn: 12, dirFrom: 20, dirTo: 90, weekdays: [6, 7] },
  ]);
  await app.tab('Lakes').click();
  await expect(app.link('alarm active')).toHaveAccessibleName(/^Lake Murten/);
});

test('a speed reopens as it was typed, and stays exact when untouched', async ({
  app,
  standIn,
}) => {
  await app.open('/alarms', { controls: calm, settings: { unit: 'kmh' }, alarms: [alarm()] });
  await app.link('22.2 km/h or more').click();
  await app.radio('Joran').click();
  await save(app);
  await expect.poll(() => held(standIn)).toMatchObject([{ minWindKn: 12, dirFrom: 290 }]);

  await app.link('22.2 km/h or more').click();
  await app.field('Minimum wind').fill('12,5,1');
  await save(app);
  await expect(app.text('The minimum wind must be a number')).toBeVisible();
  await app.field('Minimum wind').fill(' 22,5 ');
  await save(app);
  await app.link('22.5 km/h or more').click();
  await expect(app.field('Minimum wind')).toHaveValue('22.5');
});

test('the compass handles turn the sector', async ({ app, page }) => {
  await app.open('/alarms/new');
  await app.radio('Bise').click();
  const { x, y } = await centreOf(page.getByTestId('sector-dial'));
  await touch(page, [{ x: x + 52, y, dx: -52, dy: 52 }]);
  await expect(app.field(/^From/)).toHaveValue('20');
  await expect(app.field(/^To/)).toHaveValue('180');
});

test('consensus leads to Pro, and the draft is still there afterwards', async ({ app, page }) => {
  await app.open('/alarms/new', { controls: calm });
  await app.field('Minimum wind').fill('17');
  await app.button('Model ICON-CH2').click();
  await app.radio('Consensus, locked, needs Pro').click();
  await app.button('Unlock Pro').click();
  await expect(app.button('Model Consensus')).toBeVisible();
  await expect(app.field('Minimum wind')).toHaveValue('17');

  await page.getByRole('switch', { name: 'Limit gusts' }).click();
  await app.button('Model Consensus').click();
  await app.radio(/^AIFS/).click();
  await expect(app.text('This model forecasts no gusts')).toBeVisible();
});

test('leaving a changed alarm asks first', async ({ app }) => {
  await app.open('/alarms');
  await app.link('Add alarm').click();
  await app.field('Minimum wind').fill('17');
  await app.button('Back').click();
  await app.button('Cancel').click();
  await expect(app.field('Minimum wind')).toHaveValue('17');
  await app.button('Back').click();
  await app.button('Discard').click();
  await expect(app.text('No alarms yet')).toBeVisible();
});

for (const [cause, trouble] of [
  ['a refused write', { fault: 'failing', faultOn: 'PUT' }],
  ['a failed token', { tokenFails: true }],
]) {
  test(`after ${cause} the alarm says so, lights no bell, and syncs at the next launch`, async ({
    app,
    page,
    standIn,
  }) => {
    await app.open('/alarms', { controls: { ...calm, ...trouble }, alarms: [alarm()] });
    await expect(app.text('Not yet synced')).toBeVisible();
    await app.tab('Lakes').click();
    await expect(app.link('Lake Biel')).not.toHaveAccessibleName(/alarm active/);
    await standIn.set({ fault: 'none', tokenFails: false });
    await page.reload();
    await expect(app.link('Lake Biel')).toHaveAccessibleName(/alarm active/);
  });
}

test('a delete made offline survives a restart, and ends the push registration', async ({
  app,
  page,
  standIn,
}) => {
  await app.open('/alarms', { controls: calm, alarms: [alarm()] });
  await expect.poll(() => held(standIn)).toHaveLength(1);
  await standIn.set({ fault: 'offline' });
  await deleteAlarm(app);
  await expect(app.text('A deleted alarm may still ring')).toBeVisible();
  await page.reload();
  await expect(app.text('A deleted alarm may still ring')).toBeVisible();

  await page.context().setOffline(true);
  await standIn.set({ fault: 'none' });
  await page.context().setOffline(false);
  await expect(app.text('may still ring')).toBeHidden();
  expect(await standIn.state()).toMatchObject({ alarms: [], installIds: [] });
  await expect.poll(() => page.evaluate(() => localStorage['dev.pushToken'])).toBeUndefined();
});

test('a backend with bare replies and notifications is enough', async ({ app, page }) => {
  await app.open('/alarms', { controls: { weather: 'bise', isMinimal: true }, alarms: [alarm()] });
  await expect(app.text('Next match today')).toBeVisible();
  await page.getByTestId('notification').getByText('Lake Biel').click();
  await expect(app.heading('Tribise')).toBeVisible();
});

test('a new language resends the alarms, for the notification', async ({ app, page, standIn }) => {
  await app.open('/settings', { controls: calm, alarms: [alarm()] });
  await expect.poll(() => held(standIn)).toHaveLength(1);
  await Promise.all([page.waitForResponse(/alarms\//), app.radio('Deutsch').click()]);
  await standIn.set({ weather: 'bise' });
  expect(await standIn.runModels()).toMatchObject({ notifications: [{ title: 'Bielersee' }] });
});

test('the limit of ten is explained, and so is a model that the lake lacks', async ({ app }) => {
  const alarms = Array.from({ length: 10 }, (_, index) =>
    alarm(index, index === 0 ? { modelId: 'gone' } : {}),
  );
  await app.open('/alarms', { controls: calm, alarms });
  await expect(app.text('Cannot ring: this lake lacks its model')).toBeVisible();
  await app.link('Add alarm').click();
  await expect(app.text('You have 10 alarms, which is the limit.')).toBeVisible();
  await expect(app.button('Save alarm')).toBeHidden();
});
