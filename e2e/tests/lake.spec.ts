import { HOUR } from '../../src/domain/lake-time';
import { repeat, repliesFor } from '../../test/replies';
import { expect, test } from '../support/fixtures';
import { drag } from '../support/touch';

const HOURS = [
  ...repeat(23, 4),
  { windKn: 14, gustKn: 22 },
  { windKn: 27, gustKn: 30 },
  ...repeat(47, 3),
];
const controls = { replies: repliesFor({ a: HOURS }) };

const valueOf = async (slider) => Number(await slider.getAttribute('aria-valuenow'));

test('the keyboard steps through the hours, and the readout and the scene follow', async ({
  app,
  page,
}) => {
  await app.open('/lake/biel', { controls });
  const chart = page.getByRole('slider');
  const sky = page.getByRole('main').locator('> div').first();
  await expect(app.heading('Tomorrow 09–11')).toBeVisible();

  await app.button('Next wind').click();
  await expect(chart).toHaveAttribute(
    'aria-valuetext',
    'Friday 09:00, 14 kn, gusts 22 kn, from 225°',
  );
  await expect(app.text('Moderate breeze')).toBeVisible();
  await expect(app.text('225° Westerly')).toBeVisible();
  await expect(sky).toHaveCSS('background-color', 'rgb(50, 85, 164)');

  await chart.press('ArrowRight');
  await expect(chart).toHaveAttribute('aria-valuetext', /^Friday 10:00, 27 kn.*strong gusts$/);
  await expect(sky).toHaveCSS('background-color', 'rgb(201, 56, 74)');

  await chart.press('End');
  await expect(chart).toHaveAttribute('aria-valuetext', /^Sunday 09:00/);
  await chart.press('Home');
  await chart.press('ArrowLeft');
  await expect(chart).toHaveAttribute('aria-valuetext', /^Thursday 10:00/);
});

test('a sideways drag or a tap picks an hour, and a vertical drag scrolls the page', async ({
  app,
  page,
}) => {
  await app.open('/lake/biel', { controls });
  const chart = page.getByRole('slider');
  await app.heading('Three days').waitFor();
  const { y } = await chart.boundingBox();

  await drag(chart, { dx: 100, dy: -20 });
  await expect.poll(() => valueOf(chart)).toBeGreaterThan(50);
  expect(await chart.boundingBox()).toMatchObject({ y });

  await app.button('Now').click();
  await expect(chart).toHaveAttribute('aria-valuenow', '0');
  await chart.tap({ position: { x: 76, y: 60 } });
  await expect(chart).toHaveAttribute('aria-valuenow', '10');

  await drag(chart, { dx: 15, dy: -200 });
  await expect.poll(() => chart.boundingBox().then((box) => box.y)).toBeLessThan(y - 100);
  expect(await valueOf(chart)).toBe(10);
});

test('a short model says where it ends, and offers one that goes further', async ({
  app,
  page,
}) => {
  await app.open('/lake/biel');
  await app.radio('ICON-CH1').click();
  await expect(app.text('ICON-CH1 ends tomorrow at 17:00.')).toBeVisible();
  await expect(app.text('MeteoSwiss · 1 km · run 08:00, 2 h ago')).toBeVisible();
  await expect(page.getByRole('table')).toHaveCount(2);
  await app.button('Show ICON-CH2').click();
  await expect(page.getByRole('table')).toHaveCount(4);
});

test('a model that a lake lacks is hidden, and the default is named in its place', async ({
  app,
}) => {
  await app.open('/', { pro: true, settings: { defaultModelId: 'icon-2i' } });
  await expect(app.link('Lake Biel')).toContainText('ICON-2I');
  await expect(app.link('Lake Murten')).toContainText('ICON-CH2');
  await app.link('Lake Murten').click();
  await expect(app.text('not available here, so this is ICON-CH2')).toBeVisible();
  await expect(app.radio('ICON-2I')).toBeHidden();
  expect(await app.stored('settings')).toMatchObject({ defaultModelId: 'icon-2i' });
});

for (const [midnight, rows, twos] of [
  ['2025-10-25T22:00:00Z', 25, 2],
  ['2026-03-28T23:00:00Z', 23, 0],
]) {
  test(`the day that starts at ${midnight} has ${rows} rows`, async ({ app, page }) => {
    const now = Date.parse(midnight);
    await app.open('/lake/biel', {
      now,
      controls: { replies: repliesFor({ a: repeat(48, 5) }, { from: now }) },
    });
    const today = page.getByRole('table', { name: 'Today' });
    await expect(today.getByRole('row', { name: /^\d\d:00/ })).toHaveCount(rows);
    await expect(today.getByRole('row', { name: /^02:00/ })).toHaveCount(twos);
  });
}

test('an unknown gust or direction is a dash, and zero is data', async ({ app, page }) => {
  const hours = [
    { windKn: 14, gustKn: 9 },
    { windKn: 14, gustKn: null, dirDeg: null },
    null,
    { windKn: 0, gustKn: 0, dirDeg: 360 },
  ];
  await app.open('/lake/biel', { controls: { replies: repliesFor({ a: hours }) } });
  await expect(page.getByRole('cell')).toHaveText(
    '10:00 14 – 225° 11:00 14 – – 12:00 – – – 13:00 0 0 0°'.split(' '),
  );

  await app.wait(HOUR);
  await expect(page.getByRole('cell').first()).toHaveText('11:00');
});
