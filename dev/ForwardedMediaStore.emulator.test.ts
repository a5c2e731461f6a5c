import { randomUUID } from 'node:crypto';

import { createMediaDownloadUrls } from '@shelfroute/functions/media/createMediaDownloadUrls';
import { getObjectStorage } from '@shelfroute/functions/shared/objectStorage';
import { beforeEach, expect, test } from 'vitest';

import { uploadBlob } from './fakes/uploadBlob';
import { ForwardedMediaStore } from './ForwardedMediaStore';
import { serveCallables } from './testing/phone/callableServer';
import { createVisitScenario } from './testing/visitScenario';

const HOST = 'localhost';

let scenario;
let store;

beforeEach(async () => {
  scenario = await createVisitScenario();
  const functions = await serveCallables(scenario.worker, { createMediaDownloadUrls });
  store = new ForwardedMediaStore(functions, uploadBlob, HOST);
});

test('serves an uploaded file from the given host', async () => {
  const id = randomUUID();
  await scenario.sendVisit({ media_ids: [id] });
  const item = await scenario.sendMedia({ id });
  await getObjectStorage().putObject(item.storage_path, 'photo', 'image/jpeg');

  const url = new URL(await store.getDownloadUrl(item));

  expect(url.hostname).toBe(HOST);
  expect(await (await fetch(url)).text()).toBe('photo');
});

test('has no download URL for a file that was not uploaded', async () => {
  expect(await store.getDownloadUrl({ id: randomUUID(), storage_path: 'missing' })).toBeNull();
});
