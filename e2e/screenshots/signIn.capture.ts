import type { Page } from '@playwright/test';
import { type Locale, LOCALES } from '@shelfroute/core/records/fields';

import { test } from './fixtures';
import type { ScreenCapturer } from './ScreenCapturer';

async function captureSignIn(page: Page, screens: ScreenCapturer, locale: Locale, email: string) {
  const emailField = page.getByPlaceholder('@').or(page.locator('[type="email"]'));
  await page.goto('/');
  await emailField.waitFor();
  await screens.captureLocale('sign-in', locale);

  await emailField.fill('anna');
  await emailField.press('Enter');
  await screens.captureLocale('sign-in-error', locale);

  await emailField.fill(email);
  await emailField.press('Enter');
  await emailField.waitFor({ state: 'hidden' });
  await screens.captureLocale('sign-in-code', locale);
}

for (const locale of LOCALES) {
  test.describe(locale, () => {
    // Until sign-in, both apps follow the browser's language.
    test.use({ locale });

    test('phone sign-in', ({ phone, phoneScreens, organisation }) =>
      captureSignIn(phone, phoneScreens, locale, organisation.worker.email));

    test('panel sign-in', ({ panel, panelScreens, organisation }) =>
      captureSignIn(panel, panelScreens, locale, organisation.manager.email));
  });
}
