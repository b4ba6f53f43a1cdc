import { alarm, repeat, repliesFor } from '../../test/replies';
import { BACKEND, expect, test } from '../support/fixtures';
import { startStandIn } from '../support/servers';
import { drag } from '../support/touch';

for (const [unit, wind, gust] of [
  ['kn', '10', '22'],
  ['km/h', '18.5', '40.7'],
  ['Bft', '3', '6'],
]) {
  test(`check 2: 10 kn shows as ${wind} ${unit} everywhere`, async ({ app, page }) => {
    const hours = repeat(72, { windKn: 10, gustKn: 22 });
    const spoken = `${wind} ${unit}, gusts ${gust} ${unit}`;
    await app.open('/settings', {
      controls: { replies: repliesFor({ a: hours, b: hours }) },
      alarms: [alarm(1, { minWindKn: 10, maxGustKn: 22, modelId: 'a', weekdays: [5] })],
    });
    await app.radio(unit).click();

    await app.tab('Alarms').click();
    await expect(app.text(`Next match tomorrow 08:00 · ${wind} ${unit}`)).toBeVisible();
    await expect(app.text(`gusts up to ${gust} ${unit}`)).toBeVisible();
    await app.link(`${wind} ${unit} or more`).click();
    await expect(app.field('Minimum wind')).toHaveValue(wind);
    await expect(app.field('Maximum gust')).toHaveValue(gust);
    await expect(app.text(`Would match tomorrow 08:00 · ${wind} ${unit}`)).toBeVisible();
    await app.button('Back').click();

    await app.tab('Lakes').click();
    await expect(app.link(`Lake Biel, ${spoken}`)).toContainText(
      `${wind}${unit}gusts ${gust}SW 225°A${wind}`,
    );
    await expect(app.link('Lake Biel')).toContainText(`at most ${wind} ${unit}`);

    await app.link('Lake Biel').click();
    await expect(app.text(`brings ${wind} ${unit}`)).toBeVisible();
    await expect(page.getByRole('slider')).toHaveAttribute(
      'aria-valuetext',
      `Thursday 10:00, ${spoken}, from 225°`,
    );
    await expect(page.getByRole('main')).toContainText(
      `Wind${wind}${unit}Gentle breezeGusts${gust}${unit}`,
    );
    await expect(page.getByRole('row').nth(1).getByRole('cell')).toHaveText([
      '10:00',
      wind,
      gust,
      '225°',
    ]);

    await app.link('Ipsach').click();
    await expect(app.text(`${wind} ${unit}, gusts ${gust}`)).toBeVisible();
    await app.button('Back').click();

    await app.link('Compare models').click();
    await expect(app.text(`Median ${wind} ${unit}`)).toBeVisible();
    await expect(app.button(/^Wind 10:00/)).toHaveText(`${wind} ${wind}`);
    await app.radio('Gusts').click();
    await expect(app.button(/^Gusts 10:00/)).toHaveText(`${gust} ${gust}`);
  });
}

test('check 10: Murten dragged to the top stays there after a restart', async ({ app, page }) => {
  await app.open('/settings');
  await drag(page.getByTestId('grip-murten'), { dy: -110 });
  await expect(page.getByRole('listitem')).toHaveText([
    'Lake Murten',
    'Lake Biel',
    'Lake Neuchâtel',
  ]);
  await page.goto('/');
  await expect(page.getByRole('main').getByRole('link')).toHaveText([
    /^Lake Murten/,
    /^Lake Biel/,
    /^Lake Neuchâtel/,
  ]);
});

test('a lake also moves by holding its name, and by keyboard', async ({ app, page }) => {
  await app.open('/settings');
  await drag(app.text('Lake Biel'), { dy: 55 }, { waitFirstMs: 600 });
  await expect(page.getByRole('listitem')).toHaveText([
    'Lake Neuchâtel',
    'Lake Biel',
    'Lake Murten',
  ]);
  await app.button('Move Lake Neuchâtel down').press('Enter');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('listitem')).toHaveText([
    'Lake Biel',
    'Lake Murten',
    'Lake Neuchâtel',
  ]);
});

test('language and default model survive a restart, with no flash of the defaults', async ({
  app,
  page,
}) => {
  await app.open('/settings');
  await app.button('Default model ICON-CH2').click();
  await app.radio(/^AROME/).click();
  await app.radio('Deutsch').click();
  await expect(app.heading('Einstellungen')).toBeVisible();

  await page.addInitScript(() => {
    globalThis.seen = '';
    new MutationObserver(
      () => (globalThis.seen += document.querySelector('#root')?.textContent),
    ).observe(document, { childList: true, subtree: true });
  });
  await page.goto('/');
  await expect(app.link('Bielersee')).toContainText('AROME');
  expect(await page.evaluate(() => globalThis.seen)).not.toMatch(/Lake|ICON-CH2/);
});

test('an address is checked before it is saved, moves the alarms, and can be reset', async ({
  app,
  standIn,
}) => {
  const other = await startStandIn();
  const enter = async (text) => {
    await app.field('Backend address').fill(text);
    await app.button('Check and save').click();
  };
  try {
    await other.set({ weather: 'calm', fault: 'html' });
    await app.open('/settings', { controls: { weather: 'calm' }, alarms: [alarm()] });
    await app.link('Backend address').click();
    await enter('http://wind.example.org');
    await expect(app.text('Plain http is not encrypted')).toBeVisible();
    await enter(other.url);
    await expect(app.text('The server’s answer could not be read.')).toBeVisible();

    await other.set({ fault: 'none' });
    await standIn.set({ fault: 'offline' });
    await enter(`  ${other.url.toUpperCase()}/ `);
    await expect(app.link('Backend address')).toContainText(other.url);
    await expect(app.text(`not yet deleted from ${BACKEND}`)).toBeVisible();
    await expect.poll(other.state).toMatchObject({ alarms: [{}] });
    expect(String(await app.cachedKeys())).not.toContain(BACKEND);

    await standIn.set({ fault: 'none' });
    await app.button('Try again').click();
    await expect.poll(standIn.state).toMatchObject({ alarms: [] });

    await app.link('Backend address').click();
    await app.button('Reset to default').click();
    await expect(app.link('Backend address')).toContainText(BACKEND);
    await expect.poll(other.state).toMatchObject({ alarms: [] });
  } finally {
    other.stop();
  }
});

test('About names the version, the sources and what leaves the device', async ({ app }) => {
  await app.open('/settings/about');
  for (const text of [
    /^Version \d+\.\d+\.\d+$/,
    'Météo-France',
    'no official storm warning',
    'the app’s language',
  ]) {
    await expect(app.text(text)).toBeVisible();
  }
});

test('leaving while an address is checked saves nothing', async ({ app, standIn }) => {
  await app.open('/settings/backend', { controls: { fault: 'slow', faultOn: '/models' } });
  await app.field('Backend address').fill(standIn.url);
  await app.button('Check and save').click();
  await app.button('Back').click();
  await app.settle();
  await expect(app.link('Backend address')).toContainText(BACKEND);
});
