import type { Page } from '@playwright/test';

/** The Visits and Statistics tabs of a manager. */
export class ReviewPage {
  constructor(private readonly page: Page) {}

  /** Returns the row of a visit to an outlet, or of a worker in Statistics. */
  getRow(name: string) {
    return this.page.getByRole('button', { name: new RegExp(`^${name},`) });
  }

  async openVisit(outletName: string) {
    await this.getRow(outletName).click();
    await this.page.getByRole('heading', { name: outletName }).waitFor();
  }

  async openStatistics() {
    await this.page.getByRole('tab', { name: 'Statistics' }).click();
  }
}
