import type { Page } from '@playwright/test';

export class ProfilePage {
  readonly signOutDialog;

  constructor(private readonly page: Page) {
    this.signOutDialog = page.getByRole('dialog', { name: /^Sign out/ });
  }

  async open() {
    await this.page.getByRole('tab', { name: 'Profile' }).click();
  }

  async requestSignOut() {
    await this.page.getByRole('button', { name: 'Sign out', exact: true }).click();
  }

  async turnOnLock(pin: string) {
    await this.page.getByRole('switch', { name: 'App lock' }).click();
    await this.enterPin(pin);
    await this.enterPin(pin);
    await this.page.getByText('PIN saved').waitFor();
  }

  /** Types on the keypad of the lock screen or of the PIN setup. */
  async enterPin(pin: string) {
    for (const digit of pin) {
      await this.page.getByRole('button', { name: digit, exact: true }).click();
    }
  }
}
