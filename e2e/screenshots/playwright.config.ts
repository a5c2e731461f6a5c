import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

export default defineConfig({
  testMatch: '*.capture.ts',
  outputDir: '../../test-results/screenshots',
  // The captures share the demo users, whose language they change.
  workers: 1,
  reporter: baseConfig.reporter,
  timeout: 600_000,
  expect: baseConfig.expect,
  use: { ...baseConfig.use, contextOptions: { reducedMotion: 'reduce' } },
});
