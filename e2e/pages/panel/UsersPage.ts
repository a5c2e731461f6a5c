import { expect, type Locator, type Page } from '@playwright/test';
import type { User } from '@shelfroute/core/records/user';

import { PanelShell } from './PanelShell';

export class UsersPage {
  constructor(private readonly page: Page) {}

  async open(): Promise<void> {
    await new PanelShell(this.page).openSection('Users');
  }

  getRow(name: string): Locator {
    return this.page.getByRole('row', { name });
  }

  async inviteWorker({ full_name, email }: Pick<User, 'full_name' | 'email'>): Promise<void> {
    const dialog = this.page.getByRole('dialog');
    await this.page.getByRole('button', { name: 'Invite user' }).click();
    await dialog.getByLabel('Name').fill(full_name);
    await dialog.getByLabel('E-mail').fill(email);
    await dialog.getByRole('button', { name: 'Send invitation' }).click();
    await expect(dialog).toBeHidden();
  }
}
