import { expect, type Locator, type Page } from '@playwright/test';
import type { Coordinates } from '@shelfroute/core/geo';

import { PanelShell } from './PanelShell';

type OutletList = 'Active' | 'To approve' | 'Rejected' | 'Merged' | 'Archived';

export class OutletsPage {
  private readonly dialog: Locator;

  constructor(private readonly page: Page) {
    this.dialog = page.getByRole('dialog');
  }

  async open(): Promise<void> {
    await new PanelShell(this.page).openSection('Outlets');
  }

  async showList(name: OutletList): Promise<void> {
    await this.page.getByRole('group', { name: 'Status' }).getByRole('button', { name }).click();
  }

  getRow(name: string): Locator {
    return this.page.getByRole('row', { name });
  }

  async addOutlet(name: string, { lat, lon }: Coordinates): Promise<void> {
    await this.page.getByRole('button', { name: 'Add outlet' }).first().click();
    await this.dialog.getByRole('textbox', { name: /^Name/ }).fill(name);
    await this.dialog.getByLabel('Latitude').fill(String(lat));
    await this.dialog.getByLabel('Longitude').fill(String(lon));
    await this.submitDialog('Save');
  }

  async approveOutlet(name: string): Promise<void> {
    await this.getRow(name).click();
    await this.submitDialog('Approve');
  }

  async mergeIntoPossibleDuplicate(name: string): Promise<void> {
    await this.getRow(name).click();
    await this.dialog.getByRole('button', { name: 'Compare and merge' }).click();
    await this.page.getByRole('dialog', { name: 'Merge duplicates' }).waitFor();
    await this.submitDialog('Merge');
  }

  /** Moves them to the organisation's first region. */
  async moveUnassignedOutlets(): Promise<void> {
    await this.page.getByRole('button', { name: 'Show', exact: true }).click();
    await this.page.getByRole('button', { name: 'Move those listed' }).click();
    await this.submitDialog('Move');
  }

  private async submitDialog(buttonName: string): Promise<void> {
    await this.dialog.getByRole('button', { name: buttonName, exact: true }).click();
    await expect(this.dialog).toBeHidden();
  }
}
