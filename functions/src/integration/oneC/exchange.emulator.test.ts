import { FakeOneC, listOrderNumbers } from '@shelfroute/dev/integration/FakeOneC';
import { startLocalServer } from '@shelfroute/dev/integration/startLocalServer';
import { callAs } from '@shelfroute/dev/testing/functionHarness';
import { createIntegrationScenario } from '@shelfroute/dev/testing/integrationScenario';
import express from 'express';
import { beforeEach, expect, test } from 'vitest';

import { createExchangePassword } from '../callables/createExchangePassword';
import { exchangeWith1c } from './exchangeWith1c';

let scenario;
let account;
let oneC;

beforeEach(async () => {
  scenario = await createIntegrationScenario({ transport: 'one_c', next_order_number: 500 });
  const { password } = await callAs(scenario.admin, createExchangePassword, {});
  const server = await startLocalServer(express().use(exchangeWith1c));
  account = { url: server.url, user: scenario.org_id, password };
  oneC = new FakeOneC(account);
  return server.stop;
});

async function listSignInErrors(attemptCount) {
  const client = new FakeOneC({ ...account, password: 'wrong' });
  const messages = [];
  while (messages.length < attemptCount) messages.push(await client.signIn('sale').catch(String));
  return messages;
}

test('stores no password', async () => {
  expect(JSON.stringify(await scenario.listRecords('integrationCredentials'))).not.toContain(
    account.password,
  );
});

test('limits failed sign-ins to 10', async () => {
  expect((await listSignInErrors(11)).slice(9)).toEqual([
    expect.stringContaining('wrong user name or password'),
    expect.stringContaining('allows 10 requests'),
  ]);
});

test('refuses a request with no session', async () => {
  await expect(oneC.confirmOrders()).rejects.toThrow('session is missing');
});

test('a new password ends the session', async () => {
  await oneC.signIn('sale');

  await callAs(scenario.admin, createExchangePassword, {});

  await expect(oneC.confirmOrders()).rejects.toThrow('has ended');
});

test('hands over no order before its visit is approved', async () => {
  await scenario.sendVisit({}, { order: {} });

  expect(listOrderNumbers(await oneC.queryOrders())).toEqual([]);
});

test('success confirms only the orders that its own session received', async () => {
  await scenario.addApprovedOrder();
  await oneC.queryOrders();
  await scenario.addApprovedOrder();

  await oneC.confirmOrders();

  expect(listOrderNumbers(await oneC.queryOrders())).toEqual(['501']);
});

test('the hourly job leaves orders for 1C to collect', async () => {
  await scenario.addApprovedOrder();

  await scenario.runExchange();

  expect(await scenario.listRecords('exportBatches')).toMatchObject([{ subject: 'visits' }]);
});

test('the order number cannot be lowered', async () => {
  await expect(scenario.saveSettings({ next_order_number: 499 })).rejects.toMatchObject({
    code: 'order_number_too_low',
  });
});
