import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { getMediaStoragePath } from '@shelfroute/core/records/media';
import { uploadBlob } from '@shelfroute/dev/fakes/uploadBlob';
import { createTestOrganisation } from '@shelfroute/dev/testing/functionHarness';
import { serveCallables } from '@shelfroute/dev/testing/phone/callableServer';
import { PhoneHardware } from '@shelfroute/dev/testing/phone/PhoneHardware';
import { createMediaUploadUrl } from '@shelfroute/functions/media/createMediaUploadUrl';
import { deleteMediaFile } from '@shelfroute/functions/media/deleteMediaFile';
import { getObjectStorage } from '@shelfroute/functions/shared/objectStorage';
import { afterEach, describe, expect, onTestFinished, test, vi } from 'vitest';

import type { UploadFile, UploadOptions } from '../types/files';
import { SignedUrlMediaStore, UPLOAD_STALL_TIMEOUT_MS } from './SignedUrlMediaStore';

const CONTENT = 'photo bytes';

const uploadLocalFile: UploadFile = async (localUri, url, options) =>
  uploadBlob(`data:;base64,${await readFile(localUri, 'base64')}`, url, options);

function buildOptions(overrides: Partial<UploadOptions> = {}): UploadOptions {
  const { signal } = new AbortController();
  return {
    contentType: 'image/jpeg',
    sizeBytes: CONTENT.length,
    onProgress() {},
    signal,
    ...overrides,
  };
}

async function createFakeStore() {
  const hardware = new PhoneHardware();
  onTestFinished(() => hardware.dispose());
  const path = randomUUID();
  return {
    store: hardware.mediaStore,
    uri: (await hardware.capturePhoto(CONTENT)).uri,
    path,
    readStoredFile: () => hardware.readUploadedFile(path).catch(() => undefined),
  };
}

async function createSignedUrlStore(uploadFile = uploadLocalFile) {
  const { worker, org_id } = await createTestOrganisation();
  const functions = await serveCallables(worker, { createMediaUploadUrl, deleteMediaFile });
  const path = getMediaStoragePath({ org_id, owner_id: worker.id, id: randomUUID() });
  return {
    store: new SignedUrlMediaStore(functions, uploadFile),
    uri: (await createFakeStore()).uri,
    path,
    readStoredFile: async () => (await getObjectStorage().getObject(path))?.text(),
  };
}

describe.each([
  ['FakeMediaStore', createFakeStore],
  ['SignedUrlMediaStore', () => createSignedUrlStore()],
])('%s meets the MediaStore contract', (_, createStore) => {
  test('put stores the bytes of the file', async () => {
    const { store, uri, path, readStoredFile } = await createStore();

    expect(await store.put(uri, path, buildOptions())).toEqual({ status: 'done' });
    expect(await readStoredFile()).toBe(CONTENT);
  });

  test('put reports complete progress', async () => {
    const { store, uri, path } = await createStore();
    const onProgress = vi.fn();

    await store.put(uri, path, buildOptions({ onProgress }));

    expect(onProgress).toHaveBeenLastCalledWith(1);
  });

  test('put can be repeated', async () => {
    const { store, uri, path } = await createStore();
    await store.put(uri, path, buildOptions());

    expect(await store.put(uri, path, buildOptions())).toEqual({ status: 'done' });
  });

  test('put returns a failure for a file that does not exist', async () => {
    const { store, uri, path } = await createStore();

    const result = await store.put(`${uri}.missing`, path, buildOptions());

    expect(result).toMatchObject({ status: 'failed' });
  });

  test('an aborted put stores nothing', async () => {
    const { store, uri, path, readStoredFile } = await createStore();

    await store.put(uri, path, buildOptions({ signal: AbortSignal.abort() }));

    expect(await readStoredFile()).toBeUndefined();
  });

  test('remove deletes the stored file', async () => {
    const { store, uri, path, readStoredFile } = await createStore();
    await store.put(uri, path, buildOptions());

    await store.remove(path);

    expect(await readStoredFile()).toBeUndefined();
  });
});

describe('SignedUrlMediaStore', () => {
  afterEach(() => vi.useRealTimers());

  test.each([
    ['a refusal by the storage server', { status: 403, contentType: 'application/xml' }],
    ['the page of a captive portal', { status: 200, contentType: 'text/html; charset=utf-8' }],
  ])('field case 17: %s is not an upload', async (_, response) => {
    const { store, uri, path } = await createSignedUrlStore(async () => response);

    const result = await store.put(uri, path, buildOptions());

    expect(result).toMatchObject({ status: 'failed', error: { code: 'upload_failed' } });
  });

  test('aborts an upload that makes no progress', async () => {
    const stallUpload: UploadFile = (_uri, _url, { signal }) =>
      new Promise((_, reject) => {
        signal.addEventListener('abort', reject);
        vi.advanceTimersByTime(UPLOAD_STALL_TIMEOUT_MS);
      });
    const { store, uri, path } = await createSignedUrlStore(stallUpload);
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'], shouldAdvanceTime: true });

    expect(await store.put(uri, path, buildOptions())).toMatchObject({ status: 'failed' });
  });
});
