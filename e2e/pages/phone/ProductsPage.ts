import type { Page } from '@playwright/test';

/** The Stock check and Order steps, with their scanner and quantity dialog. */
export class ProductsPage {
  readonly quantityDialog;

  constructor(private readonly page: Page) {
    this.quantityDialog = page.getByRole('dialog');
  }

  getQuantityField(productName: string) {
    return this.page.getByRole('textbox', { name: `Quantity of ${productName}`, exact: true });
  }

  async openScanner() {
    await this.page.getByRole('button', { name: 'Scan a barcode' }).click();
  }

  async enterQuantity(quantity: number) {
    await this.quantityDialog.getByRole('textbox').fill(String(quantity));
  }

  async saveQuantity() {
    await this.quantityDialog.getByRole('button', { name: 'Save' }).click();
    await this.quantityDialog.waitFor({ state: 'hidden' });
  }

  async repeatLastOrder() {
    await this.page.getByRole('button', { name: 'Repeat' }).click();
  }

  async reviewOrder() {
    await this.page.getByRole('button', { name: 'Review order' }).click();
  }
}
