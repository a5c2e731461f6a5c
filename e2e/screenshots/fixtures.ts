import type { Page } from '@playwright/test';

import { PreviewDevice } from '../pages/phone/PreviewDevice';
import { test as base } from '../support/fixtures';
import { listAxeViolations, listUnlabelledControls } from './accessibility';
import { type AppProfile, ScreenCapturer } from './ScreenCapturer';

const PHONE: AppProfile = {
  directoryName: 'phone',
  wideViewport: { width: 390, height: 844 },
  narrowViewport: { width: 320, height: 640 },
  listAccessibilityFaults: listUnlabelledControls,
  setOffline: (page, isOffline) => new PreviewDevice(page).setOffline(isOffline),
};

const PANEL: AppProfile = {
  directoryName: 'panel',
  wideViewport: { width: 1440, height: 900 },
  narrowViewport: { width: 1024, height: 768 },
  listAccessibilityFaults: listAxeViolations,
  setOffline: (page, isOffline) => page.context().setOffline(isOffline),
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
