import { IntegrationPage } from './pages/panel/IntegrationPage';
import { OutletsPage } from './pages/panel/OutletsPage';
import { PanelShell } from './pages/panel/PanelShell';
import { expect, test } from './support/fixtures';
import { signIn } from './support/signIn';

test('leaving Integration asks about a CRM address that was typed before viewing another connection', async ({
  organisation,
  panel,
}) => {
  await signIn(panel, organisation.admin);
  await new IntegrationPage(panel).open();
  await panel.getByRole('radio', { name: /^CRM/ }).click();
  await panel.getByPlaceholder('https://crm.example.com').fill('https://crm.example.com/api');
  await panel.getByRole('radio', { name: /^1C/ }).click();

  await new PanelShell(panel).getLink('Users').click();

  await expect(panel.getByRole('dialog', { name: 'Discard your changes?' })).toBeVisible();
});

test('the listed outlets without a region move to the chosen one', async ({
  organisation,
  panel,
}) => {
  await organisation.addOutlet({ name: 'Quay Deli', region: 'unassigned' });
  await organisation.addOutlet({ name: 'Station Kiosk', region: 'unassigned' });
  const outlets = new OutletsPage(panel);
  await signIn(panel, organisation.manager);
  await outlets.open();

  await outlets.moveUnassignedOutlets();

  const regions = (await organisation.listRecords('outlets')).map(({ region }) => region);
  expect(regions).toEqual(['North', 'North', 'North']);
});
