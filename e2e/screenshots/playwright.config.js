import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config.js';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testIgnore: [],
  fullyParallel: true,
  // The server needs no Babel transform, and has hundreds of files.
  build: { external: ['**/server/**'] },
  outputDir: '../../test-results/screenshots',
  use: { ...baseConfig.use, previewQuery: { safeArea: 'phone' } },
});
