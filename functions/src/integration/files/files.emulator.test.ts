import { getExportPrefix, getImportPrefix } from '@shelfroute/core/records/integration';
import {
  buildOfferElement,
  buildOffers,
  SAMPLE_FILES,
} from '@shelfroute/dev/integration/commerceMlFiles';
import { callAs } from '@shelfroute/dev/testing/functionHarness';
import { createIntegrationScenario } from '@shelfroute/dev/testing/integrationScenario';
import { beforeEach, expect, test, vi } from 'vitest';

import { getObjectStorage } from '../../shared/objectStorage';
import { createImportUploadUrl } from '../callables/createImportUploadUrl';
import { retryExports } from '../callables/retryExports';
import { runIntegration } from '../callables/runIntegration';
import { onIntegrationSchedule } from '../jobs/onIntegrationSchedule';

const storage = getObjectStorage();
let scenario;

beforeEach(async () => {
  scenario = await createIntegrationScenario({ transport: 'files' });
});

async function importFiles(files) {
  for (const [name, text] of Object.entries(files))
    await storage.putObject(getImportPrefix(scenario.org_id) + name, text, 'text/plain');
  await scenario.runExchange();
}

async function fetchPricesByCode() {
  const products = await scenario.listRecords('products');
  return Object.fromEntries(
    products.map((product) => [product.external_code, product.price_cents]),
  );
}

async function choosePriceType(price_type_id) {
  await scenario.saveSettings({ price_type_id });
  await scenario.runQueuedJobs();
}

test('imports a file once while it is unchanged', async () => {
  await importFiles({ 'outlets.csv': 'code;name\nO1;Kiosk' });

  await scenario.runExchange();

  expect(await scenario.listRecords('integrationRuns')).toMatchObject([
    { subject: 'outlets', created_count: 1 },
  ]);
});

test('reads Outlets.csv as outlets, whatever the letter case of its name', async () => {
  await importFiles({ 'Outlets.csv': 'code;name\nO1;Kiosk' });

  expect(await scenario.listRecords('integrationRuns')).toMatchObject([{ subject: 'outlets' }]);
});

test('the hourly schedule queues a job for the organisation', async () => {
  await onIntegrationSchedule.run({});

  expect(await scenario.listRecords('integrationJobs')).toHaveLength(1);
});

test('records a failed run when the import prefix cannot be listed', async () => {
  vi.spyOn(storage, 'listObjects').mockRejectedValueOnce(new Error('connection reset'));

  await scenario.runExchange();

  expect(await scenario.listRecords('integrationRuns')).toMatchObject([
    { failure: { code: 'storage_unavailable' } },
  ]);
});

test('a truncated file changes nothing', async () => {
  await importFiles({ 'import.xml': SAMPLE_FILES['import0_1.xml'].slice(0, -30) });

  expect(await scenario.listRecords('products')).toEqual([]);
  expect(await scenario.listRecords('integrationRuns')).toMatchObject([
    { failure: { code: 'xml_malformed' } },
  ]);
});

test('holds prices until the admin chooses one of several types', async () => {
  await importFiles(SAMPLE_FILES);
  expect(await fetchPricesByCode()).toEqual({ tea: null, honey: null });

  await choosePriceType('wholesale');

  expect(await fetchPricesByCode()).toEqual({ tea: 4550, honey: 18_900 });
});

test('a product keeps no price of the earlier type', async () => {
  await importFiles({
    'offers.xml': buildOffers({ cost: 'Cost' }, [
      buildOfferElement('tea', { cost: '30' }, '<Наименование>Tea</Наименование>'),
    ]),
  });
  await importFiles({ 'prices.xml': buildOffers({ retail: 'Retail' }, []) });
  expect(await fetchPricesByCode()).toEqual({ tea: 3000 });

  await choosePriceType('retail');

  expect(await fetchPricesByCode()).toEqual({ tea: null });
});

test('imports a file that the admin uploads', async () => {
  const body = 'code,name,price\ntea,Tea,45.50';
  const { upload_id, url } = await callAs(scenario.admin, createImportUploadUrl, {
    size_bytes: body.length,
  });
  await fetch(url, {
    method: 'PUT',
    headers: { 'content-type': 'application/octet-stream' },
    body,
  });

  await callAs(scenario.admin, runIntegration, {
    uploads: [{ id: upload_id, file_name: 'list.csv', subject: 'products' }],
  });
  await scenario.runQueuedJobs();

  expect(await fetchPricesByCode()).toEqual({ tea: 4550 });
});

test('an order is in exactly one file after a lost acknowledgement and Retry', async () => {
  const id = await scenario.addApprovedOrder();
  const putObject = storage.putObject.bind(storage);
  vi.spyOn(storage, 'putObject').mockImplementationOnce(async (...args) => {
    await putObject(...args);
    throw new Error('connection reset');
  });
  await scenario.runExchange();
  const [failure] = (await scenario.fetchOverview()).failures;

  await callAs(scenario.admin, retryExports, { failure_id: failure.id });
  await scenario.runQueuedJobs();

  const files = await storage.listObjects(`${getExportPrefix(scenario.org_id)}orders`);
  const batches = await Promise.all(
    files.map(async ({ path }) => (await storage.getObject(path)).json()),
  );
  expect(batches).toMatchObject([{ items: [{ id }] }]);
  expect(await scenario.listRecords('orders')).toMatchObject([{ status: 'exported' }]);
});
