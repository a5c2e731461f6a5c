import type { Locator, Page } from '@playwright/test';

/** The dialog in which a task, a plan or a hand-over is entered. */
export class AssignmentForm {
  readonly dialog: Locator;

  constructor(private readonly page: Page) {
    this.dialog = page.getByRole('dialog');
  }

  async chooseOption(label: string, optionName: string) {
    await this.dialog.getByRole('combobox', { name: label, exact: true }).fill(optionName);
    await this.page.getByRole('option', { name: optionName }).click();
  }

  /** Adds the outlet called `searchText`, or with `isEveryMatch` all outlets that match it. */
  async addOutlets(searchText: string, isEveryMatch = false) {
    const field = this.dialog.getByLabel('Outlets', { exact: true });
    await field.fill(searchText);
    await this.page.getByRole('option', { name: isEveryMatch ? 'Select all' : searchText }).click();
    await field.blur();
  }

  async setTime(label: string, time: string) {
    await this.dialog.getByLabel(`${label}: hours`).click();
    await this.page.keyboard.type(time.replace(':', ''), { delay: 20 });
  }

  /** `day` is `yyyy-MM-dd`. */
  async setDay(label: string, day: string) {
    await this.dialog.getByLabel(label).fill(day);
    await this.dialog.getByLabel(label).blur();
  }

  async setSteps(stepNames: readonly string[]) {
    for (const name of ['Questionnaire', 'Media', 'Stock check', 'Order']) {
      await this.dialog.getByRole('checkbox', { name }).setChecked(stepNames.includes(name));
    }
  }

  async submit() {
    await this.dialog.locator('button[type=submit]').click();
  }

  async submitAndClose() {
    await this.submit();
    await this.dialog.waitFor({ state: 'hidden' });
  }
}
