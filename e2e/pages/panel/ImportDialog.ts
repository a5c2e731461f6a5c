import type { Locator, Page } from '@playwright/test';

export class ImportDialog {
  readonly root: Locator;

  constructor(private readonly page: Page) {
    this.root = page.getByRole('dialog', { name: /^Import / });
  }

  /** Opens the dialog of the current page and chooses a CSV file. */
  async openFile(content: Buffer): Promise<void> {
    await this.page.getByRole('button', { name: 'Import', exact: true }).click();
    await this.root
      .getByLabel('File to import')
      .setInputFiles({ name: 'export.csv', mimeType: 'text/csv', buffer: content });
  }

  async startImport(): Promise<void> {
    await this.root.getByRole('button', { name: /^Import \d/ }).click();
  }

  getCount(label: 'Added' | 'Updated' | 'Unchanged' | 'Skipped'): Locator {
    return this.root.getByRole('group', { name: label }).getByText(/^\d/);
  }

  async close(): Promise<void> {
    await this.root.getByRole('button', { name: 'Done' }).click();
  }
}
