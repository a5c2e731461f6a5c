import { expect, type Page } from '@playwright/test';
import type { ExchangeAccount } from '@shelfroute/dev/integration/FakeOneC';

import { PanelShell } from './PanelShell';

export class IntegrationPage {
  readonly heldPricesNotice;

  constructor(private readonly page: Page) {
    this.heldPricesNotice = page.getByText('Prices are on hold');
  }

  async open() {
    await new PanelShell(this.page).openSection('Integration');
  }

  getRuns(name: string) {
    return this.page.getByRole('table', { name: 'Runs' }).getByRole('row', { name });
  }

  /** Switches to 1C and returns what the page gives a 1C administrator to paste. */
  async connectOneC(): Promise<ExchangeAccount> {
    const getField = (name: string) => this.page.getByRole('textbox', { name, exact: true });
    await this.page.getByRole('radio', { name: '1C' }).click();
    await this.page.getByRole('button', { name: 'Use 1C' }).click();
    await this.page.getByRole('button', { name: 'Create password' }).click();
    await expect(getField('Password')).toHaveValue(/\w+/);
    return {
      url: await getField('Site address').inputValue(),
      user: await getField('User name').inputValue(),
      password: await getField('Password').inputValue(),
    };
  }

  async choosePriceType(name: string) {
    await this.page.getByRole('combobox', { name: 'Price type' }).click();
    await this.page.getByRole('option', { name }).click();
    await this.page.getByRole('button', { name: 'Save options' }).click();
  }
}
