import type { Page } from '@playwright/test';

/** One-time Firestore queries. Listeners, which deliver the language, use another path. */
const QUERY_URL = /documents:run(Aggregation)?Query/;

/** What Chromium logs for each query that `failQueries` aborts. */
export const FAILED_QUERY_ERROR = /ERR_FAILED .*documents:run/;

export async function stallQueries(page: Page): Promise<void> {
  await page.route(QUERY_URL, () => {});
}

export async function failQueries(page: Page): Promise<void> {
  await page.route(QUERY_URL, (route) => route.abort());
}
