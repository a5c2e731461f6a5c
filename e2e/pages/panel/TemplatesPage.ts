import type { Page } from '@playwright/test';

import { PanelShell } from './PanelShell';

export class TemplatesPage {
  constructor(private readonly page: Page) {}

  async open(): Promise<void> {
    await new PanelShell(this.page).openSection('Templates');
  }

  async publishYesNoTemplate(title: string, question: string): Promise<void> {
    await this.page.getByRole('link', { name: 'New template' }).first().click();
    await this.page.getByRole('textbox', { name: 'Title', exact: true }).fill(title);
    await this.page.getByRole('button', { name: 'Yes or no' }).click();
    await this.page.getByRole('textbox', { name: 'Question', exact: true }).fill(question);
    await this.page.getByRole('button', { name: 'Publish' }).click();
    await this.page.getByRole('row', { name: title }).waitFor();
  }
}
