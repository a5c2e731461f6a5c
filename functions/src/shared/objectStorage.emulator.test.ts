import { randomUUID } from 'node:crypto';

import { mapAsync, range } from 'es-toolkit';
import { afterAll, expect, test } from 'vitest';

import { ObjectStorage } from './objectStorage';

// The contract of an S3-compatible server. `npm test` checks the local object server against it,
// and `npm run test:storage` the server that the STORAGE_ variables name.

const storage = new ObjectStorage(process.env);
const ROOT_PREFIX = `contract-tests/${randomUUID()}/`;
const UPLOAD_OPTIONS = { contentType: 'text/plain', sizeBytes: 5, expiresInS: 60 };
const CONCURRENCY = { concurrency: 16 };

const fetchText = async (path) => (await storage.getObject(path))?.text();
const listPaths = async (prefix) => (await storage.listObjects(prefix)).map(({ path }) => path);
const putText = (path, text = 'hello') => storage.putObject(path, text, 'text/plain');
const uploadText = (url, body, type = 'text/plain') =>
  fetch(url, { method: 'PUT', headers: { 'content-type': type }, body });

afterAll(async () => {
  await mapAsync(await listPaths(ROOT_PREFIX), (path) => storage.deleteObject(path), CONCURRENCY);
});

test('returns the bytes that were stored', async () => {
  const path = `${ROOT_PREFIX}bytes`;

  await storage.putObject(path, Uint8Array.of(0, 255, 10), 'application/octet-stream');

  expect([...new Uint8Array(await (await storage.getObject(path)).arrayBuffer())]).toEqual([
    0, 255, 10,
  ]);
});

test('returns null for a missing object', async () => {
  expect(await storage.getObject(`${ROOT_PREFIX}missing`)).toBeNull();
});

test('lists and reads a path with spaces, symbols and Cyrillic', async () => {
  const prefix = `${ROOT_PREFIX}names/`;
  await putText(`${prefix}Цены (1) a+b&c.csv`);

  const [path] = await listPaths(prefix);

  expect([path, await fetchText(path)]).toEqual([`${prefix}Цены (1) a+b&c.csv`, 'hello']);
});

test('lists only the prefix, in path order and with sizes', async () => {
  const prefix = `${ROOT_PREFIX}order/`;
  await Promise.all([
    putText(`${prefix}b/c`, '12'),
    putText(`${prefix}a`, '1'),
    putText(`${ROOT_PREFIX}order-other`),
  ]);

  expect(await storage.listObjects(prefix)).toMatchObject([
    { path: `${prefix}a`, sizeBytes: 1 },
    { path: `${prefix}b/c`, sizeBytes: 2 },
  ]);
});

test('lists more objects than one page holds', async () => {
  const paths = range(1001).map((index) => `${ROOT_PREFIX}pages/${String(index).padStart(4, '0')}`);
  await mapAsync(paths, (path) => putText(path), CONCURRENCY);

  expect(await listPaths(`${ROOT_PREFIX}pages/`)).toEqual(paths);
});

test('a replaced object has another etag', async () => {
  const path = `${ROOT_PREFIX}replaced`;
  await putText(path, 'first');
  const [before] = await storage.listObjects(path);

  await putText(path, 'second');

  expect(await storage.listObjects(path)).toEqual([
    { path, sizeBytes: 6, etag: expect.not.stringContaining(before.etag) },
  ]);
});

test('deletes an object, and succeeds again when it is gone', async () => {
  const path = `${ROOT_PREFIX}deleted`;
  await putText(path);

  await storage.deleteObject(path);
  await storage.deleteObject(path);

  expect(await listPaths(path)).toEqual([]);
});

test('stores an upload to a signed URL', async () => {
  const path = `${ROOT_PREFIX}uploaded`;

  await uploadText(await storage.createUploadUrl(path, UPLOAD_OPTIONS), 'hello');

  expect(await fetchText(path)).toBe('hello');
});

test.each([
  ['size', 'hello!', 'text/plain'],
  ['content type', 'hello', 'text/html'],
])('refuses an upload with another %s than was signed', async (_field, body, type) => {
  const url = await storage.createUploadUrl(`${ROOT_PREFIX}refused`, UPLOAD_OPTIONS);

  expect((await uploadText(url, body, type)).status).toBe(403);
});

test('serves a byte range from a signed URL', async () => {
  const path = `${ROOT_PREFIX}range`;
  await putText(path);

  const response = await fetch(await storage.createDownloadUrl(path, 60), {
    headers: { range: 'bytes=1-3' },
  });

  expect(await response.text()).toBe('ell');
});
