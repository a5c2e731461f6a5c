import { localNetwork } from '@shelfroute/dev/functions/network';
import { CRM_TOKEN, FakeCrm } from '@shelfroute/dev/integration/FakeCrm';
import { startLocalServer } from '@shelfroute/dev/integration/startLocalServer';
import { beforeEach, expect, test } from 'vitest';

import { ApiClient, parseRetryAfterMs } from './ApiClient';
import { fetchAllPages, postBatch } from './apiTransport';

const BATCH_CONTENT = {
  batch: { id: 'batch-1', subject: 'orders', record_ids: ['order-1'] },
  records: [{ id: 'order-1' }],
};

let crm;
let baseUrl;

beforeEach(async () => {
  crm = new FakeCrm();
  crm.listings.products.push('tea');
  const server = await startLocalServer(crm.app);
  baseUrl = server.url;
  return server.stop;
});

const createClient = (options = {}) =>
  new ApiClient({ ...localNetwork, baseUrl, token: CRM_TOKEN, retryDelaysMs: [0, 0], ...options });
const fetchProducts = (options) => fetchAllPages(createClient(options), 'products', Infinity);
const createJsonHandler = (body) => (_request, response) => response.json(body);
const createStatusHandler =
  (status, headers = {}) =>
  (_request, response) =>
    response.set(headers).sendStatus(status);

test('reads every page', async () => {
  crm.listings.products = Array.from({ length: 2001 }, (_, index) => index);

  expect(await fetchProducts()).toEqual(crm.listings.products);
});

test('continues after an empty page that has a cursor', async () => {
  crm.scriptedHandlers.push(createJsonHandler({ items: [], next_cursor: '0' }));

  expect(await fetchProducts()).toEqual(['tea']);
});

test('stops at a repeated cursor', async () => {
  crm.scriptedHandlers.push(...Array(2).fill(createJsonHandler({ items: [], next_cursor: 'a' })));

  await expect(fetchProducts()).rejects.toMatchObject({ code: 'api_cursor_repeated' });
});

test('retries after a server error', async () => {
  crm.scriptedHandlers.push(createStatusHandler(500), createStatusHandler(502));

  expect(await fetchProducts()).toEqual(['tea']);
});

test('waits for the Retry-After of a 429', async () => {
  crm.scriptedHandlers.push(createStatusHandler(429, { 'Retry-After': '1' }));
  const startedAt = performance.now();

  await fetchProducts();

  expect(performance.now() - startedAt).toBeGreaterThan(990);
});

test('reads a Retry-After date', () => {
  expect(parseRetryAfterMs('Sun, 10 Jan 2027 12:00:05 GMT', Date.parse('2027-01-10T12:00Z'))).toBe(
    5000,
  );
});

test('times out when the server never answers', async () => {
  crm.scriptedHandlers.push(...Array(3).fill(() => {}));

  await expect(fetchProducts({ timeoutMs: 50 })).rejects.toMatchObject({ code: 'api_timeout' });
});

test.each([
  ['api_redirect', createStatusHandler(302, { Location: '/products' })],
  ['api_unauthorised', createStatusHandler(401)],
  ['api_refused', createStatusHandler(404)],
  ['api_unavailable', createStatusHandler(429, { 'Retry-After': '3600' })],
  ['api_invalid_response', createStatusHandler(200)],
])('fails with %s and does not retry', async (code, handler) => {
  crm.scriptedHandlers.push(handler);

  await expect(fetchProducts()).rejects.toMatchObject({ code });
});

test.each([{}, { rejected: [{ id: 'order-2', reason: 'Unknown' }] }])(
  'does not take %j as a confirmation',
  async (body) => {
    crm.scriptedHandlers.push(createJsonHandler(body));

    await expect(postBatch(createClient(), BATCH_CONTENT)).rejects.toMatchObject({
      code: 'api_invalid_response',
    });
  },
);

test('takes a 422 as the rejection of every record', async () => {
  crm.scriptedHandlers.push(createStatusHandler(422));

  expect([...(await postBatch(createClient(), BATCH_CONTENT)).keys()]).toEqual(['order-1']);
});
