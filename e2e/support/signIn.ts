import { expect, type Page } from '@playwright/test';
import { fetchSignInCode } from '@shelfroute/dev/inbox/client';

import { INBOX_URL } from './addresses';

/** Opens the panel or the phone preview and signs in through its form with the e-mailed code. */
export async function signIn(page: Page, { email }: { email: string }): Promise<void> {
  await page.goto('/');
  await page.getByLabel('Work e-mail').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();

  const codeField = page.getByLabel('Six-digit code').first();
  await codeField.waitFor();
  await codeField.fill(await fetchSignInCode(INBOX_URL, email));
  await expect(codeField).toBeHidden();
}
