import { test as base, expect } from '@playwright/test';
import which from 'which';

import { serveExport, startStandIn } from './servers';
import { STAND_IN_PORT } from '../../dev/device-protocol';
import { NOW, storageFor } from '../../test/replies';

export { expect } from '@playwright/test';

export const BACKEND = `http://localhost:${STAND_IN_PORT}`;

function findChromium() {
  const found =
    process.env.CHROMIUM_PATH ??
    ['chromium', 'chromium-browser', 'google-chrome']
      .map((name) => which.sync(name, { nothrow: true }))
      .find(Boolean);
  if (!found) throw new Error('Chromium is not on the PATH. Install it, or set CHROMIUM_PATH.');
  return found;
}

const perWorker = (start) => [
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  async ({}, provide) => {
    const server = await start();
    await provide(server);
    server.stop();
  },
  { scope: 'worker' },
];

export const test = base.extend({
  standIn: perWorker(startStandIn),
  demo: perWorker(() => serveExport('dev/dist')),
  release: perWorker(() => serveExport('dist')),

  // Each worker's browser finds its own stand-in at the default address, and no other host at all.
  launchOptions: [
    ({ standIn }, provide) =>
      provide({
        executablePath: findChromium(),
        args: [
          `--host-resolver-rules=MAP ${new URL(BACKEND).host} ${new URL(standIn.url).host}, MAP * ~NOTFOUND, EXCLUDE 127.0.0.1`,
        ],
      }),
    { scope: 'worker' },
  ],

  baseURL: ({ demo }, provide) => provide(demo.url),

  app: async ({ page, standIn }, provide) => {
    const requests = [];
    const crashes = [];
    const underWay = new Set();
    page.on('request', (request) => requests.push(request) && underWay.add(request));
    for (const end of ['requestfinished', 'requestfailed'])
      page.on(end, (request) => underWay.delete(request));
    page.on('pageerror', (error) => crashes.push(error));
    await standIn.reset();

    await provide({
      requests,

      /** The calls to the backend so far, as "GET /models?lakeId=biel". */
      calls: (part = '') =>
        requests
          .filter((request) => request.url().startsWith(BACKEND))
          .map((request) => `${request.method()} ${request.url().slice(BACKEND.length)}`)
          .filter((call) => call.includes(part)),

      /** With `now: null` the real clock runs, as the benchmark needs. */
      async open(route = '/', { now = NOW, controls = {}, storage = {}, ...saved } = {}) {
        await standIn.set(controls);
        if (now !== null)
          await Promise.all([standIn.setClock(now), page.clock.install({ time: now })]);
        await page.addInitScript(
          (entries) => {
            if (globalThis.name !== 'seeded') Object.assign(localStorage, entries);
            globalThis.name = 'seeded';
          },
          { ...storageFor(saved), ...storage },
        );
        await page.goto(route);
      },

      /** Moves the app's clock and the stand-in's together. */
      async wait(ms) {
        await standIn.setClock((await page.evaluate(() => Date.now())) + ms);
        await page.clock.fastForward(ms);
      },

      /** Waits until no request is under way and the page has stopped changing. */
      async settle() {
        const content = () => page.locator('body').innerHTML();
        let before;
        const isStill = async () => {
          const [earlier, current] = [before, await content()];
          before = current;
          return underWay.size === 0 && current === earlier;
        };
        await expect.poll(isStill, { intervals: [400], timeout: 60_000 }).toBe(true);
      },

      async leaveAndReturn() {
        for (const state of ['hidden', 'visible']) {
          await page.evaluate((value) => {
            Object.defineProperty(document, 'visibilityState', { value, configurable: true });
            document.dispatchEvent(new Event('visibilitychange'));
          }, state);
        }
      },

      stored: (name) =>
        page.evaluate((key) => JSON.parse(localStorage[key] ?? '{}').data, `tribise.${name}`),

      cachedKeys: () =>
        page.evaluate(() =>
          Object.keys(localStorage).filter((key) => key.startsWith('tribise.cache')),
        ),

      /** Screens underneath stay in the page, so text is looked for among what shows. */
      text: (text, options?) => page.getByText(text, options).filter({ visible: true }),
      link: (name) => page.getByRole('link', { name }),
      button: (name) => page.getByRole('button', { name, exact: true }),
      radio: (name) => page.getByRole('radio', { name, exact: true }),
      heading: (name) => page.getByRole('heading', { name, exact: true }),
      field: (name) => page.getByRole('textbox', { name }),
      tab: (name) => page.getByRole('navigation').getByRole('link', { name }),
    });

    expect(crashes).toEqual([]);
  },
});
