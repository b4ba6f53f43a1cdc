import { test } from '../support/fixtures';
import { showState, STATES, switchToDark } from '../support/states';

const READERS = [
  { language: 'en', unit: 'kn' },
  { language: 'fr', unit: 'kmh' },
  { language: 'de', unit: 'bft' },
];

for (const name of Object.keys(STATES)) {
  for (const reader of READERS) {
    test(`${name} in ${reader.language}`, async ({ app, page }) => {
      await showState({ app, page }, name, reader);
      const save = (look) =>
        page.screenshot({ path: `artifacts/screenshots/${reader.language}-${look}/${name}.png` });
      await save('light');
      await switchToDark(page);
      await save('dark');
      await page.setViewportSize({ width: 320, height: 640 });
      await save('dark-320');
    });
  }
}
