import { SAMPLE_FILES } from '@shelfroute/dev/integration/commerceMlFiles';
import { FakeOneC, listOrderNumbers } from '@shelfroute/dev/integration/FakeOneC';

import { IntegrationPage } from './pages/panel/IntegrationPage';
import { PanelShell } from './pages/panel/PanelShell';
import { VisitsPage } from './pages/panel/VisitsPage';
import { expect, test } from './support/fixtures';
import { signIn } from './support/signIn';

const PART_BYTES = 501;

test.beforeEach(async ({ organisation, panel }) => {
  await signIn(panel, organisation.admin);
  await new IntegrationPage(panel).open();
});

test('a catalogue that 1C sends in parts gets its prices once the admin chooses their type', async ({
  organisation,
  panel,
}) => {
  const integration = new IntegrationPage(panel);
  const oneC = new FakeOneC(await integration.connectOneC());
  await oneC.sendCatalogue(SAMPLE_FILES, PART_BYTES);
  await expect(integration.getRuns('import0_1.xml')).toContainText('2 new');
  await expect(integration.heldPricesNotice).toBeVisible();

  await integration.choosePriceType('Оптовая');

  await expect
    .poll(() => organisation.listRecords('products'))
    .toContainEqual(expect.objectContaining({ external_code: 'tea', price_cents: 4550 }));
});

test('1C collects an approved order exactly once', async ({ organisation, panel }) => {
  const integration = new IntegrationPage(panel);
  const visits = new VisitsPage(panel);
  await organisation.addFinishedVisit(await organisation.addTask(), {}, { order: {} });
  const oneC = new FakeOneC(await integration.connectOneC());
  await visits.open();
  await visits.approve();
  await integration.open();

  await test.step('an exchange that stops before success exports nothing', async () => {
    expect(listOrderNumbers(await oneC.queryOrders())).toEqual(['1']);
    expect(await organisation.listRecords('orders')).toMatchObject([{ status: 'sent' }]);
  });

  await test.step('the next exchange gets the same number, and later ones get nothing', async () => {
    expect(listOrderNumbers(await oneC.queryOrders())).toEqual(['1']);
    await oneC.confirmOrders();
    expect(listOrderNumbers(await oneC.queryOrders())).toEqual([]);
    await expect(integration.getRuns('Order export')).toHaveText([/Done/]);
  });
});

test('leaving Integration asks about a CRM address that was typed before viewing another connection', async ({
  panel,
}) => {
  await panel.getByRole('radio', { name: /^CRM/ }).click();
  await panel.getByPlaceholder('https://crm.example.com').fill('https://crm.example.com/api');
  await panel.getByRole('radio', { name: /^1C/ }).click();

  await new PanelShell(panel).getLink('Users').click();

  await expect(panel.getByRole('dialog', { name: 'Discard your changes?' })).toBeVisible();
});
