import { expect, type Page } from '@playwright/test';
import { LOCALES } from '@shelfroute/core/records/fields';

import { signIn } from '../support/signIn';
import { test } from './fixtures';
import { ALL_PAGES, DATA_PAGES, openPath } from './panelPages';
import { waitForStatistics } from './panelRecords';

const DATA_REQUEST_URL = /Firestore\/Listen\/channel|documents:run|getIntegration/;
/** The Firestore SDK requests this public image when a listener fails, to test the connection. */
const CONNECTION_TEST_URL = /cleardot\.gif/;
/** That of a catalogue page. */
const LONGEST_TIMEOUT_MS = 60_000;
/** What is logged when a page goes offline while it downloads a directory or the map's code. */
const INTERRUPTED_DOWNLOAD_ERROR = /RPC_ERROR HTTP error has no status|assets\/MapCanvas/;
/** Time for a page to replace one of its views with the skeleton of another. */
const VIEW_CHANGE_DELAY_MS = 400;
const SKELETON_SELECTOR = '.mantine-Skeleton-root';
const RETRY_BUTTON_NAME = /^(Retry|Повторить)$/;

/** Lets every request for data remain unanswered from now on. */
function stallDataRequests(page: Page) {
  return page.route(DATA_REQUEST_URL, () => {});
}

async function waitForSkeleton(page: Page) {
  await page.locator(SKELETON_SELECTOR).first().waitFor();
}

async function waitForContent(page: Page) {
  await page.waitForTimeout(VIEW_CHANGE_DELAY_MS);
  await expect(page.locator(SKELETON_SELECTOR)).toHaveCount(0);
}

/** Advances the page's clock until its stalled requests time out. */
async function expireRequests(page: Page) {
  await page.clock.fastForward(LONGEST_TIMEOUT_MS);
  await page.getByRole('button', { name: RETRY_BUTTON_NAME }).first().waitFor();
}

test.beforeEach(async ({ panel }) => {
  await panel.route(CONNECTION_TEST_URL, (route) => route.fulfill({ status: 204 }));
});

// The language arrives from the server, so it cannot be switched while requests are stalled.
for (const locale of LOCALES) {
  test(`panel pages loading and failing in ${locale}`, async ({
    panel,
    panelScreens: screens,
    organisation,
  }) => {
    await panel.clock.install();
    await signIn(panel, await organisation.addUser({ role: 'admin', region: null, locale }));
    await panel.goto('/settings');
    await panel.getByRole('heading', { level: 1 }).waitFor();
    await stallDataRequests(panel);

    for (const { name, path } of DATA_PAGES) {
      await openPath(panel, path);
      await waitForSkeleton(panel);
      await screens.captureLocale(`${name}-loading`, locale);
      await expireRequests(panel);
      await screens.captureLocale(`${name}-error`, locale);
    }

    await panel.reload();
    await waitForSkeleton(panel);
    await screens.captureLocale('shell-loading', locale);
    await expireRequests(panel);
    await screens.captureLocale('shell-error', locale);
  });

  test(`panel pages offline in ${locale}`, async ({
    panel,
    panelScreens: screens,
    organisation,
    expectedErrors,
  }) => {
    expectedErrors.push(INTERRUPTED_DOWNLOAD_ERROR);
    await organisation.addProduct();
    await organisation.addTemplate();
    await organisation.addFinishedVisit(await organisation.addTask());
    await waitForStatistics(organisation);
    await signIn(panel, await organisation.addUser({ role: 'admin', region: null, locale }));
    await panel.getByRole('heading', { level: 1 }).waitFor();

    for (const { name, path } of ALL_PAGES) {
      await openPath(panel, path);
      await waitForContent(panel);
      await panel.context().setOffline(true);
      await screens.captureLocale(`${name}-offline`, locale);
      await panel.context().setOffline(false);
    }
  });
}
