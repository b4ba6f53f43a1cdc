import { test } from '../support/fixtures';
import { RECORDINGS } from '../support/recordings';
import { showState, STATES, switchToDark } from '../support/states';

const READERS = [
  { language: 'en', unit: 'kn' },
  { language: 'fr', unit: 'kmh' },
  { language: 'de', unit: 'bft' },
];

const RECORDED_STATES = RECORDINGS.flatMap(({ name, setup }) =>
  Object.entries({ overview: '/', lake: '/lake/biel', compare: '/lake/biel/compare' }).map(
    ([screen, route]) => [`recorded-${name}-${screen}`, { route, ...setup }],
  ),
);

const save = (page, folder, name) =>
  page.screenshot({ path: `artifacts/screenshots/${folder}/${name}.png` });

for (const [name, state] of [...Object.entries(STATES), ...RECORDED_STATES]) {
  for (const reader of READERS) {
    test(`${name} in ${reader.language}`, async ({ app, page }) => {
      await showState({ app, page }, state, reader);
      await save(page, `${reader.language}-light`, name);
      await switchToDark(page);
      await save(page, `${reader.language}-dark`, name);
    });
  }
}

for (const [folder, viewport] of Object.entries({
  small: { width: 320, height: 900 },
  wide: { width: 1280, height: 800 },
})) {
  for (const name of [
    'overview-storm',
    'lake',
    'lake-short-model',
    'lake-broken-webcam',
    'compare',
    'webcam-stale',
    'alarms',
    'editor-errors',
    'settings',
    'pro',
  ]) {
    test(`${name} on a ${folder} screen`, async ({ app, page }) => {
      await page.setViewportSize(viewport);
      await showState({ app, page }, STATES[name], { language: 'de', unit: 'kmh' });
      await save(page, folder, name);
    });
  }
}
