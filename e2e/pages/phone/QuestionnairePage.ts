import type { Page } from '@playwright/test';

export class QuestionnairePage {
  constructor(private readonly page: Page) {}

  getQuestion(label: string) {
    return this.page.getByRole('group', { name: label, exact: true }).first();
  }

  getField(label: string) {
    return this.page.getByRole('textbox', { name: label, exact: true });
  }

  async choose(label: string, option: string) {
    await this.getQuestion(label).getByLabel(option, { exact: true }).click();
  }
}
