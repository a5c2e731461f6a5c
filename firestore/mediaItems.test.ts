import { randomUUID } from 'node:crypto';

import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { MAX_MEDIA_SIZE_BYTES } from '@shelfroute/core/records/media';
import {
  buildCensusOutlet,
  buildDeviceMediaItem,
  buildOutlet,
  buildVisit,
} from '@shelfroute/dev/testing/builders';
import { doc, setDoc } from 'firebase/firestore';
import { beforeAll, beforeEach, expect, test } from 'vitest';

import {
  getFirestoreFor,
  listAllowedActors,
  seedRecords,
  setUpRulesEnvironment,
} from './test/environment';

let id;

function writeMediaItem(overrides = {}) {
  return setDoc(
    doc(getFirestoreFor('owner'), 'mediaItems', id),
    buildDeviceMediaItem({ id, ...overrides }),
  );
}

setUpRulesEnvironment();
beforeAll(async () => {
  await seedRecords(
    'visits',
    buildVisit(),
    buildVisit({ id: 'colleague-visit', owner_id: 'worker-2' }),
  );
  await seedRecords('outlets', buildOutlet(), buildCensusOutlet({ id: 'census-outlet' }));
});
beforeEach(() => {
  id = randomUUID();
});

test('only the owner of a visit adds media to it', async () => {
  const actors = await listAllowedActors((firestore) =>
    setDoc(doc(firestore, 'mediaItems', id), buildDeviceMediaItem({ id })),
  );

  expect(actors).toEqual(['owner']);
});

test("accepts a facade photo of the worker's census outlet", async () => {
  await assertSucceeds(
    writeMediaItem({ visit_id: null, task_id: null, outlet_id: 'census-outlet' }),
  );
});

test("refuses a facade photo of someone else's outlet", async () => {
  await assertFails(writeMediaItem({ visit_id: null, task_id: null, outlet_id: 'outlet-1' }));
});

test('accepts an update until the upload is done', async () => {
  await seedRecords('mediaItems', buildDeviceMediaItem({ id, upload_state: 'failed' }));

  await assertSucceeds(writeMediaItem());
});

test('refuses an update once the upload is done', async () => {
  await seedRecords('mediaItems', buildDeviceMediaItem({ id }));

  await assertFails(writeMediaItem({ upload_state: 'queued' }));
});

test("refuses taking over a colleague's item", async () => {
  await seedRecords(
    'mediaItems',
    buildDeviceMediaItem({ id, owner_id: 'worker-2', upload_state: 'queued' }),
  );

  await assertFails(writeMediaItem());
});

test.each([
  { visit_id: 'colleague-visit' },
  { visit_id: 'missing-visit' },
  { task_id: 'task-2' },
  { storage_path: 'media/org-1/worker-2/media-1' },
  { owner_id: 'worker-2' },
  { org_id: 'org-2' },
  { region: 'South' },
  { content_type: 'text/html' },
  { size_bytes: MAX_MEDIA_SIZE_BYTES + 1 },
])('refuses an item with %o', async (forgedFields) => {
  await assertFails(writeMediaItem(forgedFields));
});
