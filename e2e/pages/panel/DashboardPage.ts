import type { Locator, Page } from '@playwright/test';

import { PanelShell } from './PanelShell';

export class DashboardPage {
  constructor(private readonly page: Page) {}

  async open(): Promise<void> {
    await new PanelShell(this.page).openSection('Dashboard');
  }

  getFigure(name: string): Locator {
    return this.page.getByRole('link', { name: new RegExp(`^${name}`) });
  }

  /** Returns the chart legend's entry for a series, which includes its total. */
  getSeries(name: string): Locator {
    return this.page
      .getByRole('region', { name: 'Visits by day' })
      .getByRole('link', { name: new RegExp(`^${name}`) });
  }

  getSetupChecklist(): Locator {
    return this.page.getByRole('region', { name: 'Set up your team' });
  }
}
