import { CRM_TOKEN, FakeCrm } from '@shelfroute/dev/integration/FakeCrm';
import { startLocalServer } from '@shelfroute/dev/integration/startLocalServer';
import { callAs } from '@shelfroute/dev/testing/functionHarness';
import {
  createIntegrationScenario,
  networkFunctions,
} from '@shelfroute/dev/testing/integrationScenario';
import { beforeEach, expect, test } from 'vitest';

import { reviewVisit } from '../../visits/reviewVisit';
import { retryExports } from '../callables/retryExports';

let crm;
let scenario;

beforeEach(async () => {
  crm = new FakeCrm();
  const server = await startLocalServer(crm.app);
  scenario = await createIntegrationScenario({
    transport: 'json_api',
    api_url: server.url,
    api_token: CRM_TOKEN,
  });
  return server.stop;
});

async function retryFailures() {
  await callAs(scenario.admin, retryExports, { failure_id: null });
  await scenario.runQueuedJobs();
}

test('imports the valid records and reports the others', async () => {
  crm.listings.products.push(
    { external_code: 'P1', name: 'Tea' },
    { external_code: 'P2', name: 'Honey', price_cents: -1 },
  );
  crm.listings.outlets.push({ external_code: 'O1', name: 'Kiosk' });

  await scenario.runExchange();

  const runs = await scenario.listRecords('integrationRuns');
  expect(runs.find(({ subject }) => subject === 'products')).toMatchObject({
    created_count: 1,
    errors: [{ label: 'Honey' }],
  });
  expect(runs.find(({ subject }) => subject === 'outlets')).toMatchObject({ created_count: 1 });
});

test('field case 23: of a returned and redone visit, only the last order is exported', async () => {
  const first = await scenario.sendVisit({}, { order: {} });
  await callAs(scenario.admin, reviewVisit, {
    visit_id: first.id,
    decision: 'returned',
    comment: 'Redo',
  });
  const last = await scenario.sendVisit({ previous_visit_id: first.id }, { order: {} });
  await scenario.approveVisit(last.id);

  await scenario.runExchange();

  expect(crm.received).toMatchObject({ orders: [{ id: last.id }], visits: [{ id: last.id }] });
});

test('overlapping runs deliver an order once', async () => {
  const id = await scenario.addApprovedOrder();

  await Promise.all([scenario.runExchange(), scenario.runExchange()]);

  expect(crm.received.orders).toMatchObject([{ id, number: '1', total_cents: 18_200 }]);
});

test('an order whose receipt was lost is not doubled by Retry, even beside a newer order', async () => {
  const id = await scenario.addApprovedOrder();
  crm.isDroppingReceipts = true;
  await scenario.runExchange();
  expect(await scenario.listRecords('orders')).toMatchObject([{ status: 'export_failed' }]);
  crm.isDroppingReceipts = false;
  const newerId = await scenario.addApprovedOrder();

  await retryFailures();

  expect(crm.received.orders).toMatchObject([{ id }, { id: newerId }]);
  expect(await scenario.listRecords('orders')).toMatchObject([
    { status: 'exported' },
    { status: 'exported' },
  ]);
});

test('a rejected order is listed with its reason, and the rest of its batch is exported', async () => {
  const [rejectedId, acceptedId] = [
    await scenario.addApprovedOrder(),
    await scenario.addApprovedOrder(),
  ];
  crm.rejectionReasonsById.set(rejectedId, 'Credit limit');

  await scenario.runExchange();

  expect(crm.received.orders).toMatchObject([{ id: acceptedId }]);
  const { failures } = await scenario.fetchOverview();
  expect(failures.find(({ subject }) => subject === 'orders')).toMatchObject({
    record_id: rejectedId,
    error: { parameters: { reason: 'Credit limit' } },
  });
});

test('Retry sends a rejected order again under its first number', async () => {
  const id = await scenario.addApprovedOrder();
  crm.rejectionReasonsById.set(id, 'Credit limit');
  await scenario.runExchange();
  crm.rejectionReasonsById.clear();

  await retryFailures();

  expect(crm.received.orders).toMatchObject([{ id, number: '1' }]);
});

test('Test connection reports a wrong token', async () => {
  await scenario.saveSettings({ api_token: 'wrong' });

  await expect(callAs(scenario.admin, networkFunctions.testIntegration, {})).rejects.toMatchObject({
    code: 'api_unauthorised',
  });
});

test('the panel never receives the token', async () => {
  expect(JSON.stringify(await scenario.fetchOverview())).not.toContain(CRM_TOKEN);
});

test('another host does not inherit the token', async () => {
  const otherServer = await startLocalServer(new FakeCrm().app);

  await scenario.saveSettings({ api_url: otherServer.url }).finally(otherServer.stop);

  expect((await scenario.fetchOverview()).has_api_token).toBe(false);
});
