import type { Page } from '@playwright/test';
import { LOCALES } from '@shelfroute/core/records/fields';
import { fetchSignInCode } from '@shelfroute/dev/inbox/client';

import { PreviewDevice } from '../pages/phone/PreviewDevice';
import { INBOX_URL } from '../support/addresses';
import { test } from './fixtures';
import { abortRequest, RETRY_BUTTON_NAME, stallRequest } from './networkStates';

const ACCOUNT_URL = /documents:batchGet/;
const DOWNLOAD_URL = /documents:runQuery|Firestore\/Listen\/channel|cleardot\.gif/;
const TAB_NAMES = ['today', 'outlets', 'census', 'sync'] as const;

function openTab(page: Page, name: (typeof TAB_NAMES)[number]) {
  return page.getByRole('tab').nth(TAB_NAMES.indexOf(name)).click();
}

/** Uses no label, so it works in any language. */
async function submitSignIn(page: Page, email: string) {
  await page.goto('/');
  await page.getByRole('textbox').fill(email);
  await page.getByRole('textbox').press('Enter');
  const codeField = page.locator('[autocomplete="one-time-code"]');
  await codeField.waitFor();
  await codeField.fill(await fetchSignInCode(INBOX_URL, email));
}

// Until the account is loaded, the app follows the browser's language.
for (const locale of LOCALES) {
  test.describe(locale, () => {
    test.use({ locale });

    test('phone first start', async ({ phone, phoneScreens, organisation, expectedErrors }) => {
      const device = new PreviewDevice(phone);
      const worker = await organisation.addUser({ locale });
      const capture = (name: string) => phoneScreens.captureLocale(name, locale);
      const retryButton = phone.getByRole('button', { name: RETRY_BUTTON_NAME });
      expectedErrors.push(/ERR_FAILED .*documents:batchGet/);

      await test.step('account', async () => {
        await phone.route(ACCOUNT_URL, abortRequest);
        await phone.route(DOWNLOAD_URL, stallRequest);
        await submitSignIn(phone, worker.email);
        await retryButton.waitFor();
        await capture('account-error');
        await phone.unroute(ACCOUNT_URL);
        await retryButton.click();
      });

      await test.step('first download', async () => {
        await phone.getByRole('tablist').waitFor();
        await capture('today-loading');
        await device.setOffline(true);
        await capture('today-not-downloaded');
        await openTab(phone, 'outlets');
        await capture('outlets-not-downloaded');
      });

      await test.step('database', async () => {
        await device.update({ isOffline: false, database: 'stalled' });
        await phone.reload();
        for (const name of ['outlets', 'sync'] as const) {
          await openTab(phone, name);
          await capture(`${name}-loading`);
        }
        await device.update({ database: 'failing' });
        await phone.reload();
        for (const name of TAB_NAMES) {
          await openTab(phone, name);
          await retryButton.filter({ visible: true }).first().waitFor();
          await capture(`${name}-error`);
        }
      });
    });
  });
}
