import type { Page, Route } from '@playwright/test';

/** Includes the public image that the Firestore SDK requests to test a failing connection. */
const LISTENER_URL = /Firestore\/Listen\/channel|cleardot\.gif/;

export const RETRY_BUTTON_NAME = /^(Retry|Повторить)$/;

/** What Chromium logs for each listener request that is aborted. */
export const FAILED_REQUEST_ERROR = /ERR_FAILED .*(Listen\/channel|cleardot\.gif)/;

export const stallRequest = () => {};
export const abortRequest = (route: Route) => route.abort();

/** Restarts the phone app, whose listener requests go to `handleRoute` from then on. */
export async function restartWithListenerRoute(
  page: Page,
  handleRoute: (route: Route) => unknown,
): Promise<void> {
  await page.route(LISTENER_URL, handleRoute);
  await page.reload();
  await page.getByRole('tablist').waitFor();
}
