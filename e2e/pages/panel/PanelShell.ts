import { expect, type Page } from '@playwright/test';

export class PanelShell {
  constructor(private readonly page: Page) {}

  getLink(name: string) {
    return this.page.getByRole('navigation', { name: 'Main' }).getByRole('link', { name });
  }

  async openSection(name: string) {
    await this.getLink(name).click();
    await expect(this.page.getByRole('heading', { level: 1, name })).toBeVisible();
  }

  async signOut(fullName: string) {
    await this.page.getByRole('button', { name: fullName }).click();
    await this.page.getByRole('menuitem', { name: 'Sign out' }).click();
  }
}
