import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { ObjectStorage } from '@shelfroute/functions/shared/objectStorage';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { getLocalUrl } from '../ports';
import { getBackendVariables } from '../stack/environment';
import { listenOnPort } from '../stack/network';
import { ObjectDirectory } from './ObjectDirectory';
import { createObjectServer } from './server';

const UPLOAD_OPTIONS = { contentType: 'image/jpeg', sizeBytes: 5, expiresInS: 60 };

let endpoint;
let storage;

beforeEach(async () => {
  const directory = await mkdtemp(join(tmpdir(), 'shelfroute-objects-'));
  const server = await listenOnPort(createObjectServer(new ObjectDirectory(directory)), 0);
  endpoint = getLocalUrl(server.address().port);
  storage = new ObjectStorage({ ...getBackendVariables(0), STORAGE_ENDPOINT: endpoint });
  return async () => {
    server.close();
    await rm(directory, { recursive: true });
  };
});
afterEach(() => vi.useRealTimers());

function uploadPhoto(url, body) {
  return fetch(url, { method: 'PUT', headers: { 'Content-Type': 'image/jpeg' }, body });
}

test('serves an object that was uploaded to a signed URL', async () => {
  await uploadPhoto(await storage.createUploadUrl('media/photo', UPLOAD_OPTIONS), 'photo');

  const response = await fetch(await storage.createDownloadUrl('media/photo', 60));

  expect([response.headers.get('Content-Type'), await response.text()]).toEqual([
    'image/jpeg',
    'photo',
  ]);
});

test('serves a byte range', async () => {
  await storage.putObject('video', '0123456789', 'video/mp4');

  const response = await fetch(await storage.createDownloadUrl('video', 60), {
    headers: { Range: 'bytes=2-4' },
  });

  expect(await response.text()).toBe('234');
});

test('refuses an upload whose size differs from the signed size', async () => {
  const url = await storage.createUploadUrl('media/photo', UPLOAD_OPTIONS);

  expect((await uploadPhoto(url, 'larger photo')).status).toBe(403);
});

test('refuses an expired URL', async () => {
  const url = await storage.createUploadUrl('media/photo', UPLOAD_OPTIONS);
  vi.setSystemTime(Date.now() + 61_000);

  expect((await uploadPhoto(url, 'photo')).status).toBe(403);
});

test('refuses an unsigned request', async () => {
  expect((await fetch(`${endpoint}/shelfroute/media/photo`)).status).toBe(403);
});

test('lists only the keys with the given prefix', async () => {
  await storage.putObject('import/товары 1&2.csv', 'a,b', 'text/csv');
  await storage.putObject('export/orders.csv', 'a,b', 'text/csv');

  expect(await storage.listObjects('import/')).toMatchObject([
    { path: 'import/товары 1&2.csv', sizeBytes: 3 },
  ]);
});

test('does not serve a deleted object', async () => {
  await storage.putObject('media/photo', 'photo', 'image/jpeg');

  await storage.deleteObject('media/photo');

  expect(await storage.getObject('media/photo')).toBeNull();
});
