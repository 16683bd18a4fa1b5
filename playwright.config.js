import path from 'node:path';
import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './e2e/support/chromium.js';

/** A shared CI machine can run several times slower than an idle one. */
const STEP_TIMEOUT_MS = 60_000;

export default defineConfig({
  testDir: 'e2e',
  testIgnore: '**/screenshots/**',
  globalSetup: path.join(import.meta.dirname, 'e2e/support/exportPreview.js'),
  // A worker runs a server and a browser, so it uses two cores.
  workers: '50%',
  retries: 0,
  forbidOnly: true,
  reporter: 'list',
  timeout: 360_000,
  expect: { timeout: STEP_TIMEOUT_MS },
  use: {
    launchOptions: getLaunchOptions(),
    actionTimeout: STEP_TIMEOUT_MS,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    screenshot: 'only-on-failure',
  },
});
