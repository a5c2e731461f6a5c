import type { Page, Route } from '@playwright/test';

import { PreviewDevice } from '../pages/phone/PreviewDevice';

export interface NetworkState {
  enter(page: Page): Promise<void>;
  leave(page: Page): Promise<void>;
}

const QUERY_URL = /documents:run(Aggregation)?Query/;
const LISTENER_URL = /Firestore\/Listen\/channel/;
/** The Firestore SDK requests this public image when a listener fails, to test the connection. */
const CONNECTION_TEST_URL = /cleardot\.gif/;
const SKELETON_NAME = /^(Loading|Загрузка)/;
const RETRY_BUTTON_NAME = /^(Retry|Повторить)$/;

/** What Chromium logs for each request that a failing state aborts. */
export const FAILED_REQUEST_ERROR = /ERR_FAILED .*(documents:run|Listen\/channel|cleardot\.gif)/;

const stallRequest = () => {};
const abortRequest = (route: Route) => route.abort();

const waitForNavigation = (page: Page) =>
  page.getByRole('tablist').or(page.getByRole('navigation')).first().waitFor();
const waitForSkeleton = (page: Page) =>
  page.getByRole('progressbar', { name: SKELETON_NAME }).first().waitFor();
const waitForRetryButton = (page: Page) =>
  page.getByRole('button', { name: RETRY_BUTTON_NAME }).first().waitFor();

/** Restarts the app with the requests to `url` intercepted, and again without. */
function defineInterceptedState(
  url: RegExp,
  handleRoute: (route: Route) => unknown,
  waitForState: (page: Page) => Promise<void>,
): NetworkState {
  return {
    async enter(page) {
      await page.route(CONNECTION_TEST_URL, abortRequest);
      await page.route(url, handleRoute);
      await page.reload();
      await waitForState(page);
    },
    async leave(page) {
      await page.unroute(url);
      await page.reload();
      // Until the app has started, the page's language is the default, not the user's.
      await waitForNavigation(page);
    },
  };
}

export const QUERIES_STALLED = defineInterceptedState(QUERY_URL, stallRequest, waitForNavigation);
export const QUERIES_FAILING = defineInterceptedState(QUERY_URL, abortRequest, waitForRetryButton);
export const LISTENERS_STALLED = defineInterceptedState(
  LISTENER_URL,
  stallRequest,
  waitForSkeleton,
);
export const LISTENERS_FAILING = defineInterceptedState(
  LISTENER_URL,
  abortRequest,
  waitForRetryButton,
);

export const PHONE_OFFLINE: NetworkState = {
  enter: (page) => new PreviewDevice(page).setOffline(true),
  leave: (page) => new PreviewDevice(page).setOffline(false),
};

export const PANEL_OFFLINE: NetworkState = {
  enter: (page) => page.context().setOffline(true),
  leave: (page) => page.context().setOffline(false),
};
