import type { Page } from '@playwright/test';

export class TaskPage {
  readonly startButton;
  readonly locationNotice;

  constructor(private readonly page: Page) {
    this.startButton = page.getByRole('button', { name: 'Start visit' });
    this.locationNotice = page.getByRole('alert');
  }

  /** Returns the message with which the preview stands in for the phone's maps app. */
  async openDirections(): Promise<string> {
    const message = this.page.waitForEvent('dialog').then(async (dialog) => {
      await dialog.dismiss();
      return dialog.message();
    });
    await this.page.getByRole('button', { name: 'Directions' }).click();
    return message;
  }
}
