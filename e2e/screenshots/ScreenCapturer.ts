import { expect, type Page, type ViewportSize } from '@playwright/test';
import { type Locale, LOCALES } from '@shelfroute/core/records/fields';
import { getProjectPath } from '@shelfroute/dev/stack/paths';

import { firestore } from '../support/backend';
import { signIn } from '../support/signIn';

const SKELETON_SELECTOR = '[role="progressbar"][aria-label="Loading"], .mantine-Skeleton-root';

export interface AppProfile {
  directoryName: string;
  /** The page keeps the last size after a capture. */
  viewports: ViewportSize[];
  /** Time for transitions, charts and maps to be drawn after a change of size or language. */
  renderDelayMs: number;
  setLocale(page: Page, userId: string, locale: Locale): Promise<unknown>;
  listAccessibilityFaults(page: Page): Promise<string[]>;
}

interface PageState {
  enter(page: Page): Promise<void>;
  leave?(page: Page): Promise<void>;
}

export function saveUserLocale(userId: string, locale: Locale): Promise<unknown> {
  return firestore.collection('users').doc(userId).update({ locale });
}

/** Saves what a page shows at each size and in both languages, and leaves the page in English. */
export class ScreenCapturer {
  private userId: string | null = null;

  constructor(
    private readonly page: Page,
    private readonly app: AppProfile,
  ) {}

  async signIn(user: { id: string; email: string }): Promise<void> {
    this.userId = user.id;
    await saveUserLocale(user.id, 'en');
    await signIn(this.page, user);
  }

  /** Captures the page once its skeletons have disappeared. */
  async capture(name: string): Promise<void> {
    await this.waitForRender();
    await expect(this.page.locator(SKELETON_SELECTOR).filter({ visible: true })).toHaveCount(0);
    await this.captureImmediately(name);
  }

  /** Captures the page with any skeletons that it shows. */
  async captureImmediately(name: string): Promise<void> {
    await this.captureLocale(name, 'en');
    await this.switchLocale('ru');
    await this.captureLocale(name, 'ru');
    await expect(this.page.locator('html'), `language of ${name}`).toHaveAttribute('lang', 'ru');
    await this.switchLocale('en');
  }

  /** Enters `state` once in each language, for a state that a change of language would spoil. */
  async captureState(name: string, state: PageState): Promise<void> {
    for (const locale of LOCALES) {
      await this.switchLocale(locale);
      await state.enter(this.page);
      await this.captureLocale(name, locale);
      await state.leave?.(this.page);
    }
    await this.switchLocale('en');
  }

  /** Captures the page in the language that it already has, which is `locale`. */
  async captureLocale(name: string, locale: Locale): Promise<void> {
    for (const viewport of this.app.viewports) {
      await this.page.setViewportSize(viewport);
      await this.waitForRender();
      const fileName = `${name}.${locale}.${viewport.width}x${viewport.height}.png`;
      const path = getProjectPath(`screenshots/${this.app.directoryName}/${fileName}`);
      await this.page.screenshot({ path });
    }
    if (locale === 'en') {
      const faults = await this.app.listAccessibilityFaults(this.page);
      expect.soft(faults, `accessibility faults of ${name}`).toEqual([]);
    }
  }

  private async waitForRender(): Promise<void> {
    await this.page.waitForTimeout(this.app.renderDelayMs);
    await this.page.evaluate(
      () => new Promise((resolve) => requestIdleCallback(resolve, { timeout: 1000 })),
    );
  }

  private async switchLocale(locale: Locale): Promise<void> {
    if (!this.userId) throw new Error(`signIn must be called before switching to locale ${locale}`);
    await this.app.setLocale(this.page, this.userId, locale);
    await this.page.locator(`html[lang="${locale}"]`).waitFor({ state: 'attached' });
  }
}
