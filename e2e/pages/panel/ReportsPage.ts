import type { Locator, Page } from '@playwright/test';
import readXlsxFile from 'read-excel-file/node';

import { PanelShell } from './PanelShell';

export class ReportsPage {
  constructor(private readonly page: Page) {}

  async open(): Promise<void> {
    await new PanelShell(this.page).openSection('Reports');
  }

  async showReport(name: string): Promise<void> {
    await this.page.getByRole('tab', { name }).click();
  }

  getQuestionTotals(label: string): Locator {
    return this.page.getByRole('region', { name: label });
  }

  getRows(text: string): Locator {
    return this.page.getByRole('row').filter({ hasText: text });
  }

  getPhotos(): Locator {
    return this.page.getByRole('img', { name: /^Photo/ });
  }

  /** Downloads the open report and returns the rows of each sheet, without the header row. */
  async downloadSheets() {
    const download = this.page.waitForEvent('download');
    await this.page.getByRole('button', { name: 'Download XLSX' }).click();
    const sheets = await readXlsxFile(await (await download).path());
    return Object.fromEntries(sheets.map(({ sheet, data }) => [sheet, data.slice(1)]));
  }
}
