import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config.js';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testIgnore: [],
  // Software GL uses every core, and a frame slower than the ping timeout disconnects the page.
  workers: 1,
  outputDir: '../../test-results/screenshots',
  use: { ...baseConfig.use, deviceScaleFactor: 1.5, previewQuery: { safeArea: 'phone' } },
});
