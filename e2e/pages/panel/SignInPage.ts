import type { Page } from '@playwright/test';

export class SignInPage {
  readonly alert;
  readonly codeField;

  constructor(private readonly page: Page) {
    this.alert = page.getByRole('alert');
    this.codeField = page.getByLabel('Six-digit code');
  }

  async open() {
    await this.page.goto('/');
    await this.page.getByLabel('Work e-mail').waitFor();
  }

  async requestCode(email: string) {
    await this.page.getByLabel('Work e-mail').fill(email);
    await this.page.getByRole('button', { name: 'Send code' }).click();
  }

  async retry() {
    await this.page.getByRole('button', { name: 'Retry' }).click();
  }
}
