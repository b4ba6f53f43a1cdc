import { expect } from './fixtures';
import { drag } from './touch';
import { DAY, HOUR } from '../../src/domain/lake-time';
import { de } from '../../src/i18n/de';
import { en } from '../../src/i18n/en';
import { fr } from '../../src/i18n/fr';
import { alarm, iso, NOW } from '../../test/replies';

const WORDS = { de, en, fr };

export const ALARMS = [
  alarm(1, { dirFrom: 200, dirTo: 280 }),
  alarm(2, {
    lakeId: 'neuchatel',
    minWindKn: 15,
    maxGustKn: 30,
    dirFrom: 20,
    dirTo: 90,
    weekdays: [6, 7],
    modelId: 'consensus',
    needsPro: true,
  }),
  alarm(3, {
    lakeId: 'murten',
    minWindKn: 8,
    weekdays: [1, 2, 3, 4, 5],
    startHour: 16,
    endHour: 21,
    modelId: 'gfs',
    enabled: false,
  }),
];

const OLD_WATER = {
  '/watertemp?lakeId=neuchatel': {
    valueC: 17.2,
    measuredAt: iso(NOW - 3 * DAY),
    source: 'Alplakes (Eawag)',
  },
};
const TIMELESS_WEBCAM = {
  '/webcams?lakeId=biel': [
    { id: 'ipsach', title: 'Ipsach', imageUrl: 'http://localhost:4010/cams/ipsach.jpg' },
  ],
};

const scrollTo = (locator) => locator.evaluate((element) => element.scrollIntoView());
const press = (label) => (app, words) => app.button(label(words)).click();
const showSection = (name) => async (app, words, page) => {
  await page.getByRole('table').first().waitFor();
  await scrollTo(app.heading(words.lake[name]));
};
const askStore = (action, outcome) => async (app, words) => {
  await app.button(words.pro[action]).click();
  await app.text(words.pro.outcome[outcome]).waitFor();
};

/** Every screen and state. The screenshots, the layout test and the axe test all go through them. */
export const STATES = {
  overview: { route: '/', alarms: ALARMS, now: NOW - 17 * HOUR },
  'overview-windy': { route: '/' },
  'overview-calm': { route: '/', controls: { weather: 'calm', replies: OLD_WATER } },
  'overview-storm': { route: '/', controls: { weather: 'storm' } },
  'overview-offline-at-night': {
    route: '/',
    now: NOW + 13 * HOUR,
    act: (app, words, page) => page.context().setOffline(true),
  },
  'overview-loading': { route: '/', controls: { fault: 'hanging' }, isLoading: true },
  'overview-failed': { route: '/', controls: { fault: 'offline' } },
  'overview-no-address': { route: '/', settings: { backendAddress: '' } },
  lake: { route: '/lake/biel', now: NOW - 17 * HOUR, act: press((words) => words.nextWind.title) },
  'lake-calm': { route: '/lake/murten', controls: { weather: 'calm' } },
  'lake-storm': { route: '/lake/neuchatel', controls: { weather: 'storm' } },
  'lake-short-model': {
    route: '/lake/neuchatel',
    settings: { defaultModelId: 'icon-ch1' },
    now: NOW + 3 * HOUR,
    act: showSection('hourByHour'),
  },
  'lake-webcams-and-table': {
    route: '/lake/biel',
    now: NOW + 7 * HOUR,
    act: showSection('onTheLake'),
  },
  'lake-broken-webcam': {
    route: '/lake/neuchatel',
    controls: { camera: 'broken', weather: 'storm', replies: OLD_WATER },
    act: showSection('onTheLake'),
  },
  'lake-no-webcams': {
    route: '/lake/biel',
    controls: { fault: 'empty', faultOn: '/w' },
    act: showSection('onTheLake'),
  },
  'lake-loading': { route: '/lake/biel', controls: { fault: 'hanging' }, isLoading: true },
  'lake-failed': { route: '/lake/biel', controls: { fault: 'failing' } },
  compare: {
    route: '/lake/biel/compare',
    now: NOW - 17 * HOUR,
    act: (app, words, page) => page.getByRole('slider').tap({ position: { x: 120, y: 60 } }),
  },
  'compare-15-models': { route: '/lake/neuchatel/compare', pro: true },
  'compare-lifted-line': {
    route: '/lake/biel/compare',
    pro: true,
    act: (app, words, page) => page.getByRole('switch').first().click(),
  },
  'compare-storm-gusts': {
    route: '/lake/biel/compare',
    pro: true,
    controls: { weather: 'storm' },
    async act(app, words) {
      await app.radio(words.wind.gusts).click();
      await scrollTo(app.text(/^GEM$/));
    },
  },
  'compare-one-model': { route: '/lake/biel/compare', controls: { modelCount: 1 } },
  'compare-failed-model': {
    route: '/lake/biel/compare',
    controls: { fault: 'failing', faultOn: 'gfs' },
  },
  'compare-sheet': { route: '/lake/biel/compare', act: press((words) => words.compare.models) },
  webcam: { route: '/lake/biel/webcam/ipsach' },
  'webcam-panorama': { route: '/lake/biel/webcam/ligerz', now: NOW + 3.1 * HOUR },
  'webcam-stale': { route: '/lake/biel/webcam/la-neuveville', now: NOW - 3 * HOUR },
  'webcam-unknown-time': {
    route: '/lake/biel/webcam/ipsach',
    controls: { replies: TIMELESS_WEBCAM },
  },
  'webcam-loading': {
    route: '/lake/biel/webcam/ipsach',
    controls: { camera: 'hanging' },
    isLoading: true,
  },
  'webcam-unavailable': { route: '/lake/biel/webcam/ipsach', controls: { camera: 'broken' } },
  alarms: { route: '/alarms', alarms: ALARMS },
  'alarms-empty': { route: '/alarms' },
  'alarms-denied': { route: '/alarms', alarms: ALARMS, controls: { permission: 'denied' } },
  'alarms-unsynced': {
    route: '/alarms',
    alarms: ALARMS,
    controls: { fault: 'failing', faultOn: 'PUT' },
  },
  'alarms-full': {
    route: '/alarms/new',
    alarms: Array.from({ length: 10 }, (_, index) => alarm(index, { enabled: false })),
  },
  editor: {
    route: '/alarms/new',
    act: (app, words) => app.radio(words.wind.local.westerly).click(),
  },
  'editor-errors': {
    route: `/alarms/${ALARMS[1].id}`,
    alarms: ALARMS,
    async act(app, words) {
      await app.field(words.editor.maxGust).fill('2');
      await app.button(words.editor.save).click();
    },
  },
  'editor-hours': {
    route: '/alarms/new',
    act: press((words) => `${words.editor.startHour}, 08:00`),
  },
  'editor-models': { route: '/alarms/new', act: press((words) => `${words.lake.model} ICON-CH2`) },
  'editor-delete': {
    route: `/alarms/${ALARMS[0].id}`,
    alarms: ALARMS,
    act: press((words) => words.editor.deleteAlarm),
  },
  settings: { route: '/settings' },
  'settings-dragging': {
    route: '/settings',
    act: (app, words, page) => drag(page.getByTestId('grip-murten'), { dy: -44 }, { hold: true }),
  },
  'settings-kept-aside': { route: '/settings', storage: { 'tribise.alarms': '{"version":' } },
  backend: {
    route: '/settings/backend',
    controls: { fault: 'html' },
    async act(app, words) {
      await app.button(words.backend.save).click();
      await app.button(words.backend.saveAnyway).waitFor();
    },
  },
  about: { route: '/settings/about' },
  'about-sources': {
    route: '/settings/about',
    act: (app, words) => scrollTo(app.heading(words.about.privacyTitle)),
  },
  pro: { route: '/pro?modelId=ukmo' },
  'pro-active': { route: '/pro', pro: true },
  'pro-restored': { route: '/settings', pro: true, act: askStore('restore', 'success') },
  'pro-success': { route: '/pro', act: askStore('buy', 'success'), isPassing: true },
  'pro-cancelled': {
    route: '/pro',
    controls: { purchase: 'cancelled' },
    act: askStore('buy', 'cancelled'),
  },
  'pro-error': { route: '/pro', controls: { purchase: 'error' }, act: askStore('buy', 'error') },
  'not-found': { route: '/lake/geneva' },
};

export async function showState({ app, page }, state, settings) {
  const { route, act, isLoading, isPassing, ...setup } = state;
  const words = WORDS[settings.language];
  await app.open(route, { ...setup, settings: { ...setup.settings, ...settings } });
  await page.getByRole('heading', { level: 1 }).waitFor();
  if (!isLoading) {
    const waiting = page
      .getByRole('progressbar')
      .or(app.text(words.nextWind.waiting))
      .or(app.text(words.common.loading, { exact: true }));
    await app.settle();
    await expect(waiting).toHaveCount(0);
  }
  await act?.(app, words, page);
  if (act && !isPassing) await app.settle();
  // These states would end by themselves while they are looked at.
  if (isLoading) await page.clock.runFor(200);
  if (isLoading || isPassing)
    await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 700);
}

export async function switchToDark(page) {
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(page.locator('main').last()).toHaveCSS('background-color', 'rgb(18, 21, 28)');
}
