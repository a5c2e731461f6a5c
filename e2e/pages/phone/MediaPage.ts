import type { Page } from '@playwright/test';

/** The recorders of a visit's Media step. Each stop button is enabled after one second. */
export class MediaPage {
  constructor(private readonly page: Page) {}

  async recordVideo() {
    await this.clickButton('Add video');
    await this.clickButton('Start recording');
    await this.clickButton('Stop recording');
    await this.page.getByRole('button', { name: 'Video 1' }).waitFor();
    await this.clickButton('Close');
  }

  async recordAudio() {
    await this.clickButton('Add audio note');
    await this.clickButton('Start recording');
    await this.clickButton('Stop and save');
    await this.page.getByRole('button', { name: /^Audio \d+$/ }).waitFor();
  }

  private async clickButton(name: string) {
    await this.page.getByRole('button', { name, exact: true }).click();
  }
}
