import { defineConfig } from '@playwright/test';

export default defineConfig({
  outputDir: 'artifacts/test-results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  workers: '75%',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    // Far from the lakes, so that any use of the device's own time zone shows.
    timezoneId: 'America/New_York',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'tests', testDir: 'e2e/tests' },
    { name: 'screenshots', testMatch: 'screenshots/states.spec.ts', use: { deviceScaleFactor: 2 } },
    { name: 'readme', testMatch: 'screenshots/readme.spec.ts', dependencies: ['screenshots'] },
    { name: 'bench', testDir: 'e2e/bench', timeout: 900_000 },
  ],
});
