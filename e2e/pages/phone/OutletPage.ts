import type { Page } from '@playwright/test';

/** One outlet and its history. */
export class OutletPage {
  readonly pendingNotice;

  constructor(private readonly page: Page) {
    this.pendingNotice = page.getByText("Waiting for your manager's approval");
  }

  /** Starts a visit with the default step, Media. */
  async startUnplannedVisit() {
    await this.page.getByRole('button', { name: 'Start unplanned visit' }).click();
    await this.page.getByRole('button', { name: 'Start visit' }).click();
    await this.page.getByRole('button', { name: 'Finish visit' }).waitFor();
  }
}
