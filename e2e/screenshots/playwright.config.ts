import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

const PHONE_FILES = 'phone*.capture.ts';

function addLaunchArgument(argument: string) {
  const launchOptions = baseConfig.use?.launchOptions;
  return { ...launchOptions, args: [...(launchOptions?.args ?? []), argument] };
}

export default defineConfig({
  outputDir: '../../test-results/screenshots',
  // The captures share the demo users, whose language they change.
  workers: 1,
  reporter: baseConfig.reporter,
  timeout: 600_000,
  expect: baseConfig.expect,
  use: { ...baseConfig.use, contextOptions: { reducedMotion: 'reduce' } },
  projects: [
    {
      name: 'preview',
      testMatch: PHONE_FILES,
      // The preview needs no WebGL, and an emulated GPU costs about as much CPU time as the page.
      use: { launchOptions: addLaunchArgument('--disable-gpu') },
    },
    {
      name: 'web',
      testMatch: '*.capture.ts',
      testIgnore: PHONE_FILES,
      // Only the maps need the emulated GPU. Compositing whole pages on it costs CPU time.
      use: { launchOptions: addLaunchArgument('--disable-gpu-compositing') },
    },
  ],
});
