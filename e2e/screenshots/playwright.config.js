import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config.js';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testIgnore: [],
  outputDir: '../../test-results/screenshots',
  use: { ...baseConfig.use, deviceScaleFactor: 1.5, previewQuery: { safeArea: 'phone' } },
});
