import { expect, type Page } from '@playwright/test';
import { REQUEST_TIMEOUT_MS } from '@shelfroute/client/request';
import { LOCALES } from '@shelfroute/core/records/fields';

import { signIn } from '../support/signIn';
import { test } from './fixtures';
import { ALL_PAGES, DATA_PAGES, openPath } from './panelPages';

const DATA_REQUEST_URL = /Firestore\/Listen\/channel|documents:run|getIntegration/;
/** Time for the router to replace the previous page. */
const NAVIGATION_DELAY_MS = 400;
const RETRY_BUTTON_NAME = /^(Retry|Повторить)$/;

/** Lets every request for data remain unanswered from now on. */
function stallDataRequests(page: Page) {
  return page.route(DATA_REQUEST_URL, () => {});
}

async function waitForSkeleton(page: Page) {
  await page.getByRole('progressbar').first().waitFor();
}

async function waitForContent(page: Page) {
  await page.waitForTimeout(NAVIGATION_DELAY_MS);
  await expect(page.locator('.mantine-Skeleton-root')).toHaveCount(0);
}

/** Advances the page's clock until its stalled requests time out. */
async function expireRequests(page: Page) {
  await page.clock.fastForward(REQUEST_TIMEOUT_MS);
  await page.getByRole('button', { name: RETRY_BUTTON_NAME }).first().waitFor();
}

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
  }) => {
    await organisation.addProduct();
    await organisation.addTemplate();
    await organisation.addFinishedVisit(await organisation.addTask());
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
