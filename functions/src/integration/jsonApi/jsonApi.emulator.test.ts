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

async function fetchRun(subject) {
  const runs = await scenario.listRecords('integrationRuns');
  return runs.find((run) => run.subject === subject);
}

/** Returns the id of an order that the CRM stored without confirming it. */
async function exportOrderWithLostReceipt() {
  const id = await scenario.addApprovedOrder();
  crm.isDroppingReceipts = true;
  await scenario.runExchange();
  crm.isDroppingReceipts = false;
  return id;
}

async function addRejectedOrder() {
  const id = await scenario.addApprovedOrder();
  crm.rejectionReasonsById.set(id, 'Credit limit');
  return id;
}

test.each(['products', 'outlets'])('imports the listed %s', async (subject) => {
  crm.listings[subject].push({ external_code: '1', name: 'Quay' });

  await scenario.runExchange();

  expect(await fetchRun(subject)).toMatchObject({ created_count: 1 });
});

test('reports an invalid record and imports the rest', async () => {
  crm.listings.products.push(
    { external_code: 'P1', name: 'Tea' },
    { external_code: 'P2', name: 'Honey', price_cents: -1 },
  );

  await scenario.runExchange();

  expect(await fetchRun('products')).toMatchObject({
    created_count: 1,
    errors: [{ label: 'Honey' }],
  });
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

test('an order whose receipt was lost is marked as failed', async () => {
  await exportOrderWithLostReceipt();

  expect(await scenario.listRecords('orders')).toMatchObject([{ status: 'export_failed' }]);
});

test('Retry marks an order whose receipt was lost, and a newer one, as exported', async () => {
  await exportOrderWithLostReceipt();
  await scenario.addApprovedOrder();

  await retryFailures();

  expect(await scenario.listRecords('orders')).toMatchObject([
    { status: 'exported' },
    { status: 'exported' },
  ]);
});

test('Retry does not duplicate an order whose receipt was lost, even beside a newer one', async () => {
  const id = await exportOrderWithLostReceipt();
  const newerId = await scenario.addApprovedOrder();

  await retryFailures();

  expect(crm.received.orders).toMatchObject([{ id }, { id: newerId }]);
});

test('a rejected order is listed with its reason', async () => {
  const id = await addRejectedOrder();

  await scenario.runExchange();

  const { failures } = await scenario.fetchOverview();
  expect(failures.find(({ subject }) => subject === 'orders')).toMatchObject({
    record_id: id,
    error: { parameters: { reason: 'Credit limit' } },
  });
});

test('the rest of the batch of a rejected order is exported', async () => {
  await addRejectedOrder();
  const acceptedId = await scenario.addApprovedOrder();

  await scenario.runExchange();

  expect(crm.received.orders).toMatchObject([{ id: acceptedId }]);
});

test('Retry sends a rejected order again under its first number', async () => {
  const id = await addRejectedOrder();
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
