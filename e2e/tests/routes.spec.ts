import { alarm } from '../../test/replies';
import { expect, test } from '../support/fixtures';

for (const [route, title, parent] of [
  ['/lake/murten', 'Lake Murten', '/'],
  ['/lake/biel/compare', 'Compare models', '/lake/biel'],
  ['/lake/biel/webcam/ligerz', 'Ligerz', '/lake/biel'],
  ['/alarms/new', 'New alarm', '/alarms'],
  [`/alarms/${alarm().id}`, 'Edit alarm', '/alarms'],
  ['/settings/about', 'About Tribise', '/settings'],
  ['/settings/backend', 'Backend address', '/settings'],
  ['/pro', 'Tribise Pro', '/'],
]) {
  test(`${route} opens by its address, and has a way back`, async ({ app, page }) => {
    await app.open(route, { alarms: [alarm(1, { enabled: false })] });
    await expect(app.heading(title)).toBeVisible();
    await expect(page).toHaveTitle(`${title} · Tribise`);
    await app.button(/^(Back|Close)$/).click();
    await expect(page).toHaveURL(parent);
  });
}

for (const route of [
  '/nowhere',
  '/_sitemap',
  '/lake/geneva',
  '/lake/geneva/compare',
  '/lake/biel/webcam/none',
  '/alarms/none',
]) {
  test(`${route} is not found`, async ({ app }) => {
    await app.open(route);
    await expect(app.heading('Page not found')).toBeVisible();
    await app.button('Back to the lakes').click();
    await expect(app.link('Lake Biel')).toBeVisible();
  });
}
