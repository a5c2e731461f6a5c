import { defineConfig } from '@playwright/test';
import which from 'which';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];
/** Chromium otherwise renders two hidden pages for each window, at a second of CPU time. */
const DISABLE_ADDRESS_BAR_PAGES = '--disable-features=WebUIOmniboxPopup,WebUIOmniboxAimPopup';

function findChromium(): string {
  const path =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!path) throw new Error('Chromium is not on PATH: install it or set CHROMIUM_PATH.');
  return path;
}

export default defineConfig({
  testDir: 'e2e',
  globalTeardown: './e2e/support/checkIndexes.ts',
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  // The emulator starts a process, which takes seconds, on the first call of each function.
  timeout: 120_000,
  expect: { timeout: 30_000 },
  use: {
    actionTimeout: 30_000,
    locale: 'en-GB',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: [DISABLE_ADDRESS_BAR_PAGES] },
  },
});
