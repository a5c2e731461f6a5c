import {
  type Browser,
  type BrowserContextOptions,
  expect,
  type Page,
  test as base,
} from '@playwright/test';

import { PANEL_URL, PHONE_URL } from './addresses';
import { createOrganisation, type TestOrganisation } from './organisation';

interface Fixtures {
  organisation: TestOrganisation;
  panel: Page;
  phone: Page;
  /** A test adds a pattern for each console error that it provokes. Any other one fails it. */
  expectedErrors: RegExp[];
}

const PANEL_OPTIONS = { baseURL: PANEL_URL, viewport: { width: 1440, height: 900 } };
const PHONE_OPTIONS = { baseURL: PHONE_URL, viewport: { width: 390, height: 844 }, hasTouch: true };

/** What Chromium and the Firestore SDK log while a test keeps a page offline. */
const OFFLINE_ERRORS = [/ERR_INTERNET_DISCONNECTED/, /Could not reach Cloud Firestore backend/];

/** The emulator aborts a write that waits for a trigger's lock. The phone then sends it again. */
const LOCK_TIMEOUT_ERROR = /status of 409 .*documents:commit/;

function definePageFixture(options: BrowserContextOptions) {
  return async (
    { browser, expectedErrors }: { browser: Browser; expectedErrors: RegExp[] },
    providePage: (page: Page) => Promise<void>,
  ) => {
    const page = await browser.newPage(options);
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') errors.push(`${message.text()} (${message.location().url})`);
    });

    await providePage(page);

    const unexpectedErrors = errors.filter(
      (error) => !expectedErrors.some((pattern) => pattern.test(error)),
    );
    // Unloading the app closes its listeners on the emulator, which closing the page does not.
    await page.goto('about:blank');
    await page.context().close();
    expect(unexpectedErrors, 'unexpected console errors').toEqual([]);
  };
}

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured parameter.
  organisation: async ({}, provide) => provide(await createOrganisation()),
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured parameter.
  expectedErrors: async ({}, provide) => provide([...OFFLINE_ERRORS, LOCK_TIMEOUT_ERROR]),
  panel: definePageFixture(PANEL_OPTIONS),
  phone: definePageFixture(PHONE_OPTIONS),
});

export { expect };
