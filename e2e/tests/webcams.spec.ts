import sharp from 'sharp';

import { HOUR, MINUTE } from '../../src/domain/lake-time';
import { iso, NOW } from '../../test/replies';
import { BACKEND, expect, test } from '../support/fixtures';
import { centreOf, drag, touch } from '../support/touch';

const IPSACH = '/lake/biel/webcam/ipsach';
const UNTIL_NIGHT = 13 * HOUR;

const stage = (page) => page.getByRole('group', { name: 'Zoom and pan the picture' });
const picture = (page) => page.getByAltText('Webcam picture').filter({ visible: true }).first();
const boxOf = (page, side) =>
  picture(page)
    .boundingBox()
    .then((box) => Math.round(box[side]));

const listing = (changes) => ({
  replies: {
    '/webcams?lakeId=biel': [
      { id: 'ipsach', title: 'Ipsach', imageUrl: `${BACKEND}/cams/ipsach.jpg`, ...changes },
    ],
  },
});

/** Tells the morning's picture from the night's by the pixels that are really on screen. */
async function lightOnScreen(page) {
  const { channels } = await sharp(await picture(page).screenshot()).stats();
  return channels[2].mean > 110 ? 'day' : 'night';
}

test('check 9: a picture from two hours ago shows with the stale label', async ({ app, page }) => {
  await app.open('/lake/biel');
  await expect(app.link('Ipsach')).toHaveAccessibleName('Ipsach, Webcam, 10:20 · just now');
  await app.link('La Neuveville, Webcam, 08:20 · 2 h ago, stale').click();
  await expect(app.text('Older than 60 minutes')).toBeVisible();
  await expect(app.text('stale', { exact: true })).toBeVisible();
  await expect(app.text('Forecast for 08:00')).toBeVisible();
  expect(await lightOnScreen(page)).toBe('day');
});

test('a picture is fresh at exactly 60 minutes, and stale a moment later with no refetch', async ({
  app,
  page,
}) => {
  await app.open(IPSACH, { controls: listing({ capturedAt: iso(NOW - 55 * MINUTE) }) });
  await expect(app.text('55 min ago')).toBeVisible();
  await page.clock.pauseAt(NOW + 5 * MINUTE);
  await expect(app.text('60 min ago')).toBeVisible();
  await expect(app.text('stale')).toBeHidden();

  const before = app.calls('cams');
  await page.clock.runFor(1000);
  await expect(app.text('stale')).toBeVisible();
  expect(app.calls('cams')).toEqual(before);
});

test('stale appears on return from the background, with the day', async ({ app, page }) => {
  await app.open(IPSACH, { controls: listing({ capturedAt: iso(NOW) }) });
  await expect(app.text('just now')).toBeVisible();
  await page.clock.setSystemTime(NOW + 20 * HOUR);
  await app.leaveAndReturn();
  await expect(app.text('stale')).toBeVisible();
  await expect(app.text('Captured yesterday')).toBeVisible();
});

for (const [name, capturedAt, label] of [
  ['5 minutes ahead', iso(NOW + 5 * MINUTE), 'just now'],
  ['8 minutes ahead', iso(NOW + 8 * MINUTE), 'capture time unknown'],
  ['missing', undefined, 'capture time unknown'],
]) {
  test(`a capture time that is ${name} reads "${label}"`, async ({ app }) => {
    await app.open(IPSACH, { controls: listing({ capturedAt }) });
    await expect(app.text(label)).toBeVisible();
  });
}

test('an address cached for a day still shows the new picture, in viewer and thumbnail', async ({
  app,
  page,
}) => {
  await app.open('/lake/biel', { controls: { camera: 'cachedForADay' } });
  await app.link('Ipsach, Webcam, 10:20').click();
  await expect(app.text('Captured today')).toBeVisible();
  expect(await lightOnScreen(page)).toBe('day');

  await app.wait(UNTIL_NIGHT);
  await expect(app.text('23:20')).toBeVisible();
  await expect(app.text('in the dark, after sunset')).toBeVisible();
  expect(await lightOnScreen(page)).toBe('night');

  await app.button('Back').click();
  await expect(app.link('Ipsach, Webcam, 23:20')).toBeVisible();
  expect(await lightOnScreen(page)).toBe('night');
});

test('a signed address is requested exactly as given', async ({ app }) => {
  await app.open(IPSACH, { controls: { camera: 'signed' } });
  await expect(app.text('just now')).toBeVisible();
  await app.button('Reload').click();
  await expect(app.text('No newer picture yet')).toBeVisible();
  expect(new Set(app.calls('/cams'))).toEqual(new Set(['GET /cams/ipsach.jpg?exp=1&sig=abc']));
});

test('the old picture keeps its own time while the new one loads, and after 20 seconds', async ({
  app,
  page,
  standIn,
}) => {
  await app.open(IPSACH);
  await expect(app.text('just now')).toBeVisible();
  await standIn.set({ camera: 'hanging' });
  await Promise.all([page.waitForRequest(/ipsach\.jpg/), app.wait(UNTIL_NIGHT)]);

  await expect(app.text('10:20', { exact: true })).toBeVisible();
  await expect(app.text('stale')).toBeVisible();
  expect(await lightOnScreen(page)).toBe('day');

  await app.wait(20_000);
  await expect(app.text('Webcam unavailable')).toBeVisible();
  await expect(app.text('10:20', { exact: true })).toBeVisible();
});

for (const camera of ['broken', 'notAPicture']) {
  test(`a reload that is ${camera} dims the old picture, and a retry recovers`, async ({
    app,
    page,
    standIn,
  }) => {
    await app.open(IPSACH, { controls: { camera: 'cachedForADay' } });
    await expect(app.text('just now')).toBeVisible();
    await standIn.set({ camera });
    await app.wait(6 * MINUTE);
    await standIn.setClock(NOW + 10 * MINUTE);
    await app.button('Reload').click();
    await expect(app.text('Webcam unavailable')).toBeVisible();
    await expect(app.text('10:20')).toBeVisible();
    await expect(picture(page)).toBeVisible();

    await standIn.set({ camera: 'fine' });
    await app.button('Try again').click();
    await expect(app.text('10:30')).toBeVisible();
    await expect(app.text('Webcam unavailable')).toBeHidden();
  });
}

test('one broken camera leaves the others alone', async ({ app }) => {
  await app.open('/lake/biel', { controls: { camera: 'broken' } });
  await expect(app.link('Ipsach')).toContainText('Webcam unavailable');
  await expect(app.link('Ligerz')).toContainText('just now');
});

test('an address that is not http(s) is never loaded, and a title stays text', async ({
  app,
  page,
}) => {
  const title = '<img src=x> & co';
  await app.open(IPSACH, {
    controls: listing({ title, imageUrl: 'data:image/gif;base64,R0lGODlhAQABAAAAACw=' }),
  });
  await expect(app.text('Webcam unavailable')).toBeVisible();
  await expect(app.heading(title)).toBeVisible();
  await expect(page.locator('img')).toHaveCount(0);
});

test('offline after a restart, the last picture shows with its true time and the stamp', async ({
  app,
  page,
  standIn,
}) => {
  await app.open(IPSACH, { controls: { camera: 'cachedForADay' } });
  await expect(app.text('just now')).toBeVisible();
  await standIn.set({ fault: 'offline' });
  await app.wait(UNTIL_NIGHT);
  await page.reload();
  await expect(app.text('13 h ago')).toBeVisible();
  await expect(app.text('as of 10:20')).toBeVisible();
  expect(await lightOnScreen(page)).toBe('day');
});

test('zoom, swipe and pull never fight', async ({ app, page }) => {
  await app.open(IPSACH);
  await expect.poll(() => boxOf(page, 'width')).toBe(390);
  const { x, y } = await centreOf(stage(page));

  await touch(page, [
    { x: x - 30, y, dx: -90 },
    { x: x + 30, y, dx: 90 },
  ]);
  await expect.poll(() => boxOf(page, 'width')).toBeGreaterThan(780);
  const left = await boxOf(page, 'x');
  await drag(stage(page), { dx: -150 });
  await drag(stage(page), { dy: 150 });
  expect(await boxOf(page, 'x')).toBeLessThan(left - 80);
  await expect(app.heading('Ipsach')).toBeVisible();
  expect(app.calls('/webcams')).toHaveLength(1);

  await page.mouse.dblclick(x, y);
  await expect.poll(() => boxOf(page, 'width')).toBe(390);
  await drag(stage(page), { dy: 150 });
  await expect(app.text('No newer picture yet')).toBeVisible();

  await drag(stage(page), { dx: -150 });
  await expect(app.text('Lake Biel · 2 of 3')).toBeVisible();
});

test('a panorama fills the height, and moves by finger, wheel, keys and buttons', async ({
  app,
  page,
}) => {
  await app.open('/lake/biel/webcam/ligerz');
  await expect(app.text('Forecast for')).toBeVisible();
  const { height } = await stage(page).boundingBox();
  await expect.poll(() => boxOf(page, 'height')).toBe(Math.round(height));

  const left = await boxOf(page, 'x');
  await page.keyboard.press('ArrowRight');
  await expect.poll(() => boxOf(page, 'x')).toBe(left - 160);
  await drag(stage(page), { dx: -150 });
  await expect.poll(() => boxOf(page, 'x')).toBeLessThan(left - 250);

  await stage(page).hover();
  await page.mouse.wheel(0, -300);
  await expect.poll(() => boxOf(page, 'height')).toBe(Math.round(2 * height));
  await app.button('Zoom out').click();
  await expect.poll(() => boxOf(page, 'height')).toBe(Math.round(height));

  await app.button('Next webcam').click();
  await expect(page).toHaveURL(/la-neuveville$/);
});

test('a picture that failed offline loads once the network is back', async ({ app, context }) => {
  await app.open(IPSACH);
  await expect(app.text('just now')).toBeVisible();
  await context.setOffline(true);
  await app.button('Previous webcam').click();
  await expect(app.text('Webcam unavailable')).toBeVisible();
  await context.setOffline(false);
  await expect(app.text('2 h ago')).toBeVisible();
});
