import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('src', import.meta.url)) } },
  test: {
    include: ['{src,dev}/**/*.test.ts'],
    setupFiles: ['test/unit-setup.ts'],
    // Far from the lakes, so that any use of the device's own time zone shows.
    env: { TZ: 'America/New_York' },
    testTimeout: 120_000,
  },
});
