import { fetchSignInCode } from '@shelfroute/dev/inbox/client';

import { PanelShell } from './pages/panel/PanelShell';
import { SignInPage } from './pages/panel/SignInPage';
import { INBOX_URL } from './support/addresses';
import { saveRecords } from './support/backend';
import { expect, test } from './support/fixtures';
import { signIn } from './support/signIn';

const REFUSED_REQUEST = /status of 4\d\d/;

test('a manager signs in with the e-mailed code after a wrong one', async ({
  organisation,
  panel,
  expectedErrors,
}) => {
  expectedErrors.push(REFUSED_REQUEST);
  const signInPage = new SignInPage(panel);
  await signInPage.open();
  await signInPage.requestCode(organisation.manager.email.toUpperCase());
  await signInPage.codeField.waitFor();
  const code = await fetchSignInCode(INBOX_URL, organisation.manager.email);

  await signInPage.codeField.fill(code.replace(/\d/g, (digit) => String(9 - Number(digit))));
  await expect(signInPage.alert).toHaveText("That code isn't right. Attempts left: 4.");
  await signInPage.codeField.fill(code);

  await expect(new PanelShell(panel).getLink('Tasks')).toBeVisible();
});

test('an unknown address is told to ask for an invitation', async ({ panel, expectedErrors }) => {
  expectedErrors.push(REFUSED_REQUEST);
  const signInPage = new SignInPage(panel);
  await signInPage.open();

  await signInPage.requestCode(`${crypto.randomUUID()}@example.com`);

  await expect(signInPage.alert).toHaveText('Ask your administrator for an invitation.');
});

test('a code request made offline can be retried once the network returns', async ({
  organisation,
  panel,
}) => {
  const signInPage = new SignInPage(panel);
  await signInPage.open();
  await panel.context().setOffline(true);
  await signInPage.requestCode(organisation.manager.email);
  await expect(signInPage.alert).toHaveText("You're offline. Signing in needs a connection.");

  await panel.context().setOffline(false);
  await signInPage.retry();

  await expect(signInPage.codeField).toBeVisible();
});

test('a worker is told to use the phone app', async ({ organisation, panel }) => {
  await signIn(panel, organisation.worker);

  await expect(panel.getByRole('heading', { name: 'Use the phone app' })).toBeVisible();
});

test('field case 24: a manager who is deactivated loses the open panel', async ({
  organisation,
  panel,
  expectedErrors,
}) => {
  // The rules refuse any read that is still in flight.
  expectedErrors.push(/status of 403/);
  await signIn(panel, organisation.manager);
  await new PanelShell(panel).openSection('Tasks');
  const deactivatedManager = { ...organisation.manager, active: false };

  await saveRecords('users', deactivatedManager);

  await expect(panel.getByRole('heading', { name: 'You no longer have access' })).toBeVisible();
});
