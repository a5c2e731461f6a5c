import { expect, type Page } from '@playwright/test';

export class CataloguePage {
  constructor(private readonly page: Page) {}

  async open(): Promise<void> {
    await this.page.getByRole('navigation').getByRole('link', { name: 'Catalogue' }).click();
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
