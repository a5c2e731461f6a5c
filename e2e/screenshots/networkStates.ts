import type { Page, Route } from '@playwright/test';

import { PreviewDevice } from '../pages/phone/PreviewDevice';

export interface NetworkState {
  enter(page: Page): Promise<void>;
  leave(page: Page): Promise<void>;
}

const LISTENER_URL = /Firestore\/Listen\/channel/;
/** The Firestore SDK requests this public image when a listener fails, to test the connection. */
const CONNECTION_TEST_URL = /cleardot\.gif/;
/** The emulator can corrupt a listener that is added during a write, such as a change of language. */
const LISTENER_SETUP_MS = 1500;

export const RETRY_BUTTON_NAME = /^(Retry|Повторить)$/;

/** What Chromium logs for each request that a failing state aborts. */
export const FAILED_REQUEST_ERROR = /ERR_FAILED .*(Listen\/channel|cleardot\.gif)/;

export const stallRequest = () => {};
export const abortRequest = (route: Route) => route.abort();

async function restartApp(page: Page): Promise<void> {
  await page.reload();
  // Until the app has started, the page's language is the default, not the user's.
  await page.getByRole('tablist').waitFor();
}

/** Restarts the phone app with its listeners intercepted, and again without. */
function defineListenerState(
  handleRoute: (route: Route) => unknown,
  waitForState: (page: Page) => Promise<void>,
): NetworkState {
  return {
    async enter(page) {
      await page.route(CONNECTION_TEST_URL, abortRequest);
      await page.route(LISTENER_URL, handleRoute);
      await restartApp(page);
      await waitForState(page);
    },
    async leave(page) {
      await page.unroute(LISTENER_URL);
      await restartApp(page);
      await page.waitForTimeout(LISTENER_SETUP_MS);
    },
  };
}

export const LISTENERS_STALLED = defineListenerState(stallRequest, (page) =>
  page.getByRole('progressbar').first().waitFor(),
);
export const LISTENERS_FAILING = defineListenerState(abortRequest, (page) =>
  page.getByRole('button', { name: RETRY_BUTTON_NAME }).waitFor(),
);

export const PHONE_OFFLINE: NetworkState = {
  enter: (page) => new PreviewDevice(page).setOffline(true),
  async leave(page) {
    await new PreviewDevice(page).setOffline(false);
    await page.waitForTimeout(LISTENER_SETUP_MS);
  },
};
