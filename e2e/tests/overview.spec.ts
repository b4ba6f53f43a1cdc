import { DAY, HOUR, MINUTE } from '../../src/domain/lake-time';
import { iso, NOW, repeat, repliesFor } from '../../test/replies';
import { expect, test } from '../support/fixtures';

const cards = (page) => page.getByRole('main').getByRole('link');
const rising = Array.from({ length: 30 }, (_, hour) => hour);

test.describe('on a French device', () => {
  test.use({ locale: 'fr-CH' });

  test('check 1: a fresh install shows three lakes in the default order, in French', async ({
    app,
    page,
  }) => {
    await app.open();
    await expect(cards(page)).toHaveText([
      /^Lac de Bienne.*rafales/,
      /^Lac de Neuchâtel/,
      /^Lac de Morat/,
    ]);
    await expect(app.tab('Réglages')).toBeVisible();
    await expect(page.locator('html')).toHaveAttribute('lang', 'fr-CH');
  });
});

test('a card tells the wind now, the water and the next wind, and all three fit the screen', async ({
  app,
  page,
}) => {
  const hours = [{ windKn: 7, gustKn: 18 }, ...repeat(21, 4), 14, 17, 15, ...repeat(40, 3)];
  const water = { valueC: 11.2, measuredAt: iso(NOW), source: 'Alplakes' };
  await app.open('/', {
    controls: {
      replies: { ...repliesFor({ a: hours, b: hours }), '/watertemp?lakeId=biel': water },
    },
  });

  await expect(cards(page).first()).toHaveAccessibleName(
    'Lake Biel, 7 kn, gusts 18 kn, from south-west, water 11.2 °C, Next wind, Tomorrow 08–11, 14–17 kn, agree',
  );
  const lastCard = await cards(page).last().boundingBox();
  const tabBar = await page.getByRole('navigation').boundingBox();
  expect(lastCard.y + lastCard.height).toBeLessThan(tabBar.y);
});

test('the card paints from the default model, and next wind waits for the others', async ({
  app,
}) => {
  await app.open('/', { controls: { fault: 'hanging', faultOn: 'modelId=gfs' } });
  await expect(app.link('Lake Biel')).toContainText(/gusts.*Asking the models/);
  await expect.poll(() => app.calls('modelId=gfs')).toHaveLength(3);
  expect(app.calls('forecast?lakeId=biel')[0]).toContain('icon-ch2');

  await app.wait(11_000);
  await expect(app.link('Lake Biel')).toContainText('Now until');
});

test('check 8: offline, the saved forecast shows the current hour with its stamp', async ({
  app,
  page,
  context,
  standIn,
}) => {
  const seven = Date.parse('2026-06-04T05:00:00Z');
  await app.open('/', {
    now: seven,
    controls: { replies: repliesFor({ a: rising }, { from: seven }) },
  });
  await expect.poll(app.cachedKeys).toHaveLength(9);
  await expect(app.text('as of')).toBeHidden();

  await context.setOffline(true);
  await expect(app.text('as of 07:00')).toBeVisible();

  // A browser cannot load the app itself while offline, so from here only the backend is gone.
  await context.setOffline(false);
  await standIn.set({ fault: 'offline' });
  await app.wait(9 * HOUR + 10 * MINUTE);
  await page.reload();
  await expect(app.link('Lake Biel, 9 kn')).toBeVisible();
  await expect(app.text('as of 07:00')).toBeVisible();

  await app.wait(DAY);
  await expect(app.link('Lake Biel')).toContainText('The forecast is out of date');
  await expect(app.text('as of yesterday 07:00')).toBeVisible();
});

test('with nothing saved it asks for a retry, and recovers', async ({ app, standIn }) => {
  await app.open('/', { controls: { fault: 'offline' } });
  await expect(app.text('No connection – pull to retry')).toHaveCount(3);
  await standIn.set({ fault: 'none' });
  await app.button('Refresh').click();
  await expect(app.link(/gusts/)).toHaveCount(3);
});

test('replies are asked for again after 10 and 30 minutes, or on refresh', async ({
  app,
  page,
}) => {
  const topics = () => [...new Set(app.calls().map((call) => /\/(\w+)/.exec(call)[1]))].sort();
  const settled = async (count) => {
    await expect.poll(app.calls).toHaveLength(count);
    await Promise.all(
      app.requests.map((request) => request.response().then((reply) => reply?.finished())),
    );
  };
  await app.open('/', { controls: { modelCount: 1 } });
  await expect.poll(app.cachedKeys).toHaveLength(9);

  app.requests.length = 0;
  await app.wait(8 * MINUTE);
  await page.reload();
  await expect(app.link(/gusts/)).toHaveCount(3);
  expect(app.calls()).toEqual([]);

  await app.wait(4 * MINUTE);
  await settled(3);
  expect(topics()).toEqual(['watertemp']);

  await app.wait(20 * MINUTE);
  await settled(12);
  expect(topics()).toEqual(['forecast', 'models', 'watertemp']);

  await app.button('Refresh').click();
  await settled(21);
  expect(await app.cachedKeys()).toHaveLength(9);
});

test('a lake without water still shows its wind, and old water is marked', async ({ app }) => {
  const old = { valueC: 9, measuredAt: iso(NOW - 25 * HOUR), source: '<b>Buoy</b> {{stamp}}' };
  await app.open('/', {
    controls: {
      fault: 'failing',
      faultOn: 'watertemp?lakeId=biel',
      replies: { '/watertemp?lakeId=murten': old },
    },
  });
  await expect(app.link(/^Lake Biel, \d+ kn/)).not.toContainText('°C');
  await app.link('water 9.0 °C, old').click();
  await expect(app.text('Measured yesterday 09:20 · <b>Buoy</b> {{stamp}}')).toBeVisible();
});

test('a storm is no invitation', async ({ app }) => {
  await app.open('/', { controls: { weather: 'storm' } });
  await expect(app.link('Lake Biel')).toContainText('Storm now until 21:00');
  await expect(app.link('Lake Biel').getByTestId('storm-gusts')).toHaveCount(2);
});

test('a refresh gives up after one timeout, however many models wait', async ({ app, standIn }) => {
  await app.open('/', { pro: true });
  await expect.poll(app.cachedKeys).toHaveLength(50);
  await standIn.set({ fault: 'hanging' });
  await app.button('Refresh').click();
  await app.wait(10_000);
  await expect(app.button('Refresh')).toHaveAttribute('aria-busy', 'false');
  await expect(app.text('as of 10:20')).toBeVisible();
});
