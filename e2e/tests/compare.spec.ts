import { repeat, repliesFor } from '../../test/replies';
import { expect, test } from '../support/fixtures';
import { touch } from '../support/touch';

const grid = (page) => page.getByRole('group', { name: 'Hours and models' });
const column = (page, name) => grid(page).getByRole('button', { name });

test('check 4: with Pro, 15 models are compared by the 3 and 7 kn bands', async ({ app, page }) => {
  const others = Object.fromEntries(
    Array.from({ length: 14 }, (_, index) => [`m${index}`, [1.4, 10, 1.3, 10]]),
  );
  const forecasts = { ...others, odd: [4.4, 13.1, 8.3, 17.1, 5] };
  await app.open('/lake/biel/compare', {
    pro: true,
    controls: { replies: repliesFor(forecasts, { locked: Object.keys(forecasts).slice(5) }) },
  });

  await expect(app.text('15 of 15 models')).toBeVisible();
  await expect(column(page, /^Thursday/)).toHaveText([
    '10agree',
    '11mixed',
    '12mixed',
    '13disagree',
    '14n/a',
  ]);
  await column(page, 'Thursday 13:00').click();
  await expect(page.getByRole('slider')).toHaveAttribute(
    'aria-valuetext',
    'Thursday 13:00, disagree, 10 to 17 kn, 15 models',
  );
  await expect(app.text('spread 7.1 kn')).toBeVisible();
  await expect(
    app.text(
      '1 of 15 models reaches 11 kn. Median 10 kn from south-west. Only ODD differs, at 17 kn.',
    ),
  ).toBeVisible();

  await app.button('Models').click();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(15);
  await page.getByRole('checkbox', { name: 'ODD' }).click();
  await page.reload();
  await expect(app.text('14 of 15 models')).toBeVisible();
  await expect(column(page, /^Thursday/)).toHaveText(['10agree', '11agree', '12agree', '13agree']);
});

test('a free user compares the free models, and locked ones are never requested', async ({
  app,
  page,
}) => {
  await app.open('/lake/biel/compare');
  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuetext', /5 models$/);
  await expect(page.getByRole('switch')).toHaveCount(5);
  expect(app.calls('/forecast')).toHaveLength(5);
  await app.link('10 more models with Pro').click();
  await expect(app.heading('Tribise Pro')).toBeVisible();
});

test('the picked hour comes along from the lake, and the grid follows the chart', async ({
  app,
  page,
}) => {
  await app.open('/lake/biel', { pro: true });
  await page.getByRole('slider').press('PageUp');
  await app.link('Compare models').click();

  await expect(page.getByRole('slider')).toHaveAttribute(
    'aria-valuetext',
    /^Friday 10:00.*15 models$/,
  );
  await expect(column(page, 'Friday 10:00')).toBeInViewport({ ratio: 0.95 });
  await page.getByRole('slider').press('End');
  await expect(column(page, 'Sunday 09:00')).toBeInViewport({ ratio: 0.95 });
  await expect(app.text('Sun 7')).toBeVisible();
});

test('the grid keeps its names, hours and day label as it scrolls', async ({ app, page }) => {
  await page.setViewportSize({ width: 390, height: 640 });
  await app.open('/lake/biel/compare', { pro: true });
  await app.radio('Fri').click();
  await app.text('GEM').scrollIntoViewIfNeeded();
  await expect(column(page, 'Friday 08:00')).toBeInViewport({ ratio: 0.95 });
  await expect(app.text('Fri 5')).toBeInViewport();

  for (const swipe of repeat(3, { x: 130, y: 400, dx: 230 })) await touch(page, [swipe]);
  await expect(app.text('Thu 4')).toBeInViewport();
  await expect(app.text('GEM')).toBeInViewport();
  await expect(app.radio('Today')).toBeChecked();
});

test('the grid switches to gusts, and a name lifts its line', async ({ app, page }) => {
  const replies = repliesFor({
    a: [{ windKn: 18, gustKn: 26, dirDeg: 50 }, 5],
    b: [{ windKn: 17, gustKn: null, dirDeg: 240 }, 5],
  });
  await app.open('/lake/biel/compare', { controls: { replies } });
  await expect(app.text('Directions split.')).toBeVisible();
  await app.radio('Gusts').click();
  await expect(column(page, 'Gusts 10:00')).toHaveText('26 –');
  await expect(grid(page).getByTestId('strong-gusts')).toHaveCount(1);

  const liftedLine = page.getByRole('slider').locator('path[stroke-width="3"]');
  await expect(liftedLine).toHaveCount(0);
  await page.getByRole('switch', { name: 'Highlight B' }).click();
  await expect(liftedLine).toHaveCount(1);
});

test('a failed model is named, the rest are compared, and a retry brings it back', async ({
  app,
  page,
  standIn,
}) => {
  await app.open('/lake/biel/compare', { controls: { fault: 'failing', faultOn: 'modelId=gfs' } });
  await expect(app.text('GFS could not be loaded.')).toBeVisible();
  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuetext', /4 models$/);
  await standIn.set({ fault: 'none' });
  await app.button('Try again').click();
  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuetext', /5 models$/);
});

test('after the Overview alone, the comparison works offline', async ({ app, page, context }) => {
  await app.open();
  await expect(app.link('Lake Murten')).toContainText(/\d\d–\d\d/);
  await context.setOffline(true);
  await app.link('Lake Murten').click();
  await app.link('Compare models').click();
  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuetext', /5 models$/);
  await expect(app.text('as of 10:20')).toBeVisible();
});
