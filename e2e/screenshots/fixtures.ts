import type { Page } from '@playwright/test';

import { PreviewDevice } from '../pages/phone/PreviewDevice';
import { test as base } from '../support/fixtures';
import { listAxeViolations, listUnlabelledControls } from './accessibility';
import { type AppProfile, saveUserLocale, ScreenCapturer } from './ScreenCapturer';

const PHONE: AppProfile = {
  directoryName: 'phone',
  viewports: [
    { width: 320, height: 640 },
    // Shows the content that a phone reaches by scrolling.
    { width: 320, height: 1400 },
    { width: 390, height: 844 },
  ],
  renderDelayMs: 100,
  setLocale: (page, _userId, locale) => new PreviewDevice(page).setLocale(locale),
  listAccessibilityFaults: listUnlabelledControls,
};

const PANEL: AppProfile = {
  directoryName: 'panel',
  viewports: [
    { width: 1024, height: 768 },
    { width: 1440, height: 900 },
  ],
  renderDelayMs: 400,
  setLocale: (_page, userId, locale) => saveUserLocale(userId, locale),
  listAccessibilityFaults: listAxeViolations,
};

export const test = base.extend<{ phoneScreens: ScreenCapturer; panelScreens: ScreenCapturer }>({
  phoneScreens: ({ phone }, provide) => provide(new ScreenCapturer(phone, PHONE)),
  panelScreens: ({ panel }, provide) => provide(new ScreenCapturer(panel, PANEL)),
});

/** Clicks the first element that has `role` and the English accessible name `name`. */
export async function clickControl(
  page: Page,
  name: string | RegExp,
  role: Parameters<Page['getByRole']>[0] = 'button',
): Promise<void> {
  await page.getByRole(role, { name, exact: true }).first().click();
}

/** Waits for English `text` on the screen in front. Screens behind it keep their text, hidden. */
export async function waitForText(page: Page, text: string | RegExp): Promise<void> {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
}

/** Waits until the snackbar with the English `message` no longer covers the screen. */
export async function waitForSnackbarToClose(page: Page, message: string): Promise<void> {
  await page.getByText(message, { exact: true }).waitFor({ state: 'hidden' });
}
