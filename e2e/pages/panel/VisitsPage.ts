import type { Page } from '@playwright/test';

import { PanelShell } from './PanelShell';

export class VisitsPage {
  readonly queue;
  /** The open visit. */
  readonly review;
  readonly media;
  readonly photos;

  constructor(private readonly page: Page) {
    this.queue = page.getByRole('region', { name: 'Visit queue' });
    this.review = page.getByRole('region', { name: 'Visit', exact: true });
    this.media = this.review.getByRole('region', { name: 'Media' });
    this.photos = this.media.getByRole('img');
  }

  async open() {
    await new PanelShell(this.page).openSection('Visits');
  }

  getRows(outletName: string) {
    return this.queue.getByRole('button', { name: outletName });
  }

  async openVisit(outletName: string) {
    await this.getRows(outletName).click();
    await this.review.getByRole('heading', { name: outletName }).waitFor();
  }

  async approve() {
    await this.review.getByRole('button', { name: 'Approve' }).click();
    await this.page.getByText(/^Visit to .+ approved\.$/).waitFor();
  }

  async returnWithComment(comment: string) {
    await this.review.getByRole('button', { name: 'Return with comment' }).click();
    const dialog = this.page.getByRole('dialog');
    await dialog.getByLabel('What needs to be redone?').fill(comment);
    await dialog.getByRole('button', { name: 'Return visit' }).click();
    await dialog.waitFor({ state: 'hidden' });
  }
}
