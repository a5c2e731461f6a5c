import type { Page } from '@playwright/test';

/** The Census tab and its New outlet form. */
export class CensusPage {
  readonly newOutletButton;
  readonly nameField;
  readonly facadePhoto;
  readonly duplicatePrompt;

  constructor(private readonly page: Page) {
    this.newOutletButton = this.getButton('New outlet');
    this.nameField = page.getByRole('textbox', { name: 'Name', exact: true });
    this.facadePhoto = this.getButton('Photo 1');
    this.duplicatePrompt = page.getByRole('dialog', { name: 'Possible duplicate' });
  }

  async open() {
    await this.page.getByRole('tab', { name: 'Census' }).click();
  }

  getPin(outletName: string) {
    return this.getButton(outletName);
  }

  /** Opens the form and fills in its required fields. */
  async enterOutlet(name: string) {
    await this.newOutletButton.click();
    await this.nameField.fill(name);
    await this.page.getByRole('radio', { name: 'Kiosk' }).click();
    await this.getButton('Add photo').click();
    await this.getButton('Take photo').click();
    await this.getButton('Retake').waitFor();
  }

  async continueDraft() {
    await this.getButton('Continue new outlet').click();
  }

  async save() {
    await this.getButton('Save outlet').click();
  }

  async saveDespiteDuplicate() {
    await this.getButton('Save anyway').click();
  }

  private getButton(name: string) {
    return this.page.getByRole('button', { name, exact: true });
  }
}
