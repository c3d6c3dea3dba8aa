import { defineConfig } from '@playwright/test';

import { LAUNCH_OPTIONS, PREVIEW_PORT, PREVIEW_URL } from './e2e/support/browser';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    launchOptions: LAUNCH_OPTIONS,
    locale: 'en-US',
    timezoneId: 'Asia/Tokyo',
    hasTouch: true,
    actionTimeout: 30_000,
  },
  webServer: {
    command: `sirv dist/preview --single --quiet --etag --host 127.0.0.1 --port ${PREVIEW_PORT}`,
    url: PREVIEW_URL,
  },
  projects: [
    { name: 'flows', testMatch: 'flows/*.spec.ts' },
    { name: 'screens', testMatch: 'screens/*.spec.ts' },
  ],
});
