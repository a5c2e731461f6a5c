import { expect, type Page } from '@playwright/test';

import { PanelShell } from './PanelShell';

export class CataloguePage {
  constructor(private readonly page: Page) {}

  async open(): Promise<void> {
    await new PanelShell(this.page).openSection('Catalogue');
  }

  async addProduct(product: { name: string; price: string }): Promise<void> {
    const dialog = this.page.getByRole('dialog');
    await this.page.getByRole('button', { name: 'Add product' }).first().click();
    await dialog.getByLabel('Name').fill(product.name);
    await dialog.getByLabel('Price').fill(product.price);
    await dialog.getByRole('button', { name: 'Save' }).click();
    await expect(dialog).toBeHidden();
  }
}
