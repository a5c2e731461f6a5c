import type { Page } from '@playwright/test';

export class TodayPage {
  readonly heading;
  readonly syncBadge;

  constructor(private readonly page: Page) {
    this.heading = page.getByRole('heading', { name: 'Today', exact: true });
    this.syncBadge = page.getByRole('button', { name: /^(\d+ unsent|All sent)$/ });
  }

  getTask(outletName: string) {
    return this.page.getByRole('button', { name: new RegExp(`^${outletName},`) });
  }

  async openTask(outletName: string) {
    await this.getTask(outletName).click();
  }

  async startVisit(outletName: string) {
    await this.openTask(outletName);
    await this.page.getByRole('button', { name: /^(Start|Reopen) visit$/ }).click();
    await this.page.getByRole('button', { name: 'Finish visit' }).waitFor();
  }

  async continueVisit(outletName: string) {
    await this.page.getByRole('button', { name: `Continue the visit to ${outletName}` }).click();
  }
}
