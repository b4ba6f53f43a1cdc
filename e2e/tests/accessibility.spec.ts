import { AxeBuilder } from '@axe-core/playwright';

import { expect, test } from '../support/fixtures';
import { showState, STATES, switchToDark } from '../support/states';

async function violationsOn(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.slice(0, 160)}`),
  );
}

// A passing state would be gone before axe is done. Its parts are in other states too.
for (const name of Object.keys(STATES).filter((each) => !STATES[each].isPassing)) {
  test(`${name} has no axe violation, light or dark`, async ({ app, page }) => {
    await showState({ app, page }, STATES[name], { language: 'en' });
    await page.clock.resume();
    expect(await violationsOn(page)).toEqual([]);
    await switchToDark(page);
    expect(await violationsOn(page)).toEqual([]);
  });
}

test('an alarm can be set, switched off and deleted by keyboard alone', async ({ app, page }) => {
  const use = async (control, key = 'Enter') => {
    await control.waitFor();
    for (
      let stops = 0;
      stops < 80 && !(await control.evaluate((element) => element === document.activeElement));
      stops++
    ) {
      await page.keyboard.press('Tab');
    }
    await expect(control).toBeFocused();
    await page.keyboard.press(key);
  };
  await app.open('/', { controls: { weather: 'calm' } });
  await use(app.link('Lake Murten'));
  await use(app.link('Add an alarm'));
  await use(app.button('Increase: Minimum wind'));
  await use(app.radio('Bise'), 'Space');
  await use(page.getByRole('checkbox', { name: 'Monday' }), 'Space');
  await use(app.button('End time, 20:00'));
  await use(app.radio('24:00'));
  await use(app.button('Save alarm'));
  await expect(app.link('13 kn or more')).toContainText('Bise 20–90°Tue–Sun · 08–24');

  await use(page.getByRole('switch'), 'Space');
  await expect(page.getByRole('switch')).not.toBeChecked();
  await use(app.link('13 kn or more'));
  await use(app.button('Delete alarm'));
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
  await use(app.button('Delete alarm'));
  await use(app.button('Delete'));
  await expect(app.text('No alarms yet')).toBeVisible();
});

test('the scene moves only while it is in view, and never with reduced motion', async ({
  app,
  page,
}) => {
  const running = () =>
    page.evaluate(
      () => document.getAnimations().filter(({ playState }) => playState === 'running').length,
    );
  await app.open('/lake/biel');
  await expect.poll(running).toBe(2);
  await app.heading('Three days').scrollIntoViewIfNeeded();
  await expect.poll(running).toBe(0);

  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.reload();
  await app.heading('Three days').waitFor();
  expect(await running()).toBe(0);
});
