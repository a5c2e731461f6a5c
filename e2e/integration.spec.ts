import { randomUUID } from 'node:crypto';

import { SAMPLE_FILES } from '@shelfroute/dev/integration/commerceMlFiles';
import { FakeOneC, listOrderNumbers } from '@shelfroute/dev/integration/FakeOneC';
import { buildDeviceOrder } from '@shelfroute/dev/testing/builders';

import { IntegrationPage } from './pages/panel/IntegrationPage';
import { VisitsPage } from './pages/panel/VisitsPage';
import { saveRecords } from './support/backend';
import { expect, test } from './support/fixtures';
import { signIn } from './support/signIn';

const PART_BYTES = 501;

test('1C sends its catalogue and collects an approved order exactly once', async ({
  organisation,
  panel,
}) => {
  const { org_id, admin, worker, outlet } = organisation;
  const id = randomUUID();
  await saveRecords(
    'orders',
    buildDeviceOrder({ id, org_id, owner_id: worker.id, outlet_id: outlet.id }),
  );
  await organisation.addFinishedVisit(await organisation.addTask(), { id });
  await signIn(panel, admin);
  const integration = new IntegrationPage(panel);
  await integration.open();
  const oneC = new FakeOneC(await integration.connectOneC());

  await test.step('a catalogue arrives in parts', async () => {
    await oneC.sendCatalogue(SAMPLE_FILES, PART_BYTES);
    await expect(integration.getRuns('import0_1.xml')).toContainText('2 new');
  });

  await test.step('the order is approved', async () => {
    const visits = new VisitsPage(panel);
    await visits.open();
    await visits.approve();
  });

  await test.step('prices are held until the admin chooses their type', async () => {
    await integration.open();
    await expect(integration.heldPricesNotice).toBeVisible();
    await integration.choosePriceType('Оптовая');
    await expect
      .poll(() => organisation.listRecords('products'))
      .toContainEqual(expect.objectContaining({ external_code: 'tea', price_cents: 4550 }));
  });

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
