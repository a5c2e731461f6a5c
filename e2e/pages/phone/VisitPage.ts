import { expect, type Page } from '@playwright/test';

type StepName = 'Questionnaire' | 'Media' | 'Stock check' | 'Order';

/** The checklist, with its Media step and its "Can't do this visit" form. */
export class VisitPage {
  readonly finishButton;

  constructor(private readonly page: Page) {
    this.finishButton = this.getButton('Finish visit');
  }

  getStep(name: StepName) {
    return this.page.getByRole('button', { name: new RegExp(`^${name},`) });
  }

  async openStep(name: StepName) {
    await this.getStep(name).click();
  }

  /** Returns from a step to the checklist. */
  async closeStep() {
    await this.getButton('Done').click();
    await this.finishButton.waitFor();
  }

  async addPhotos(photoCount: number) {
    await this.openStep('Media');
    await this.takePhotos(photoCount);
    await this.closeStep();
  }

  /** Opens the camera from the present screen, and returns to that screen. */
  async takePhotos(photoCount: number) {
    const shutter = this.getButton('Take photo');
    await this.getButton('Add photo').click();
    for (let index = 0; index < photoCount; index += 1) await shutter.click();
    await expect(shutter).toBeEnabled();
    await this.getButton('Done').click();
    await shutter.waitFor({ state: 'hidden' });
  }

  async finish() {
    await this.finishButton.click();
    await this.waitForToday();
  }

  /** Works from the task and from the checklist. */
  async reportNotPossible(reason: string) {
    await this.getButton("Can't do this visit").click();
    await this.page.getByRole('radio', { name: reason }).click();
    await this.takePhotos(1);
    await this.getButton('Send report').click();
    await this.waitForToday();
  }

  private getButton(name: string) {
    return this.page.getByRole('button', { name, exact: true });
  }

  private async waitForToday() {
    await this.page.getByRole('heading', { name: 'Today', exact: true }).waitFor();
  }
}
