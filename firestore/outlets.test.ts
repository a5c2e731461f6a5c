import { randomUUID } from 'node:crypto';

import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { MAX_NAME_LENGTH, MAX_TEXT_LENGTH } from '@shelfroute/core/records/fields';
import { buildCensusOutlet } from '@shelfroute/dev/testing/builders';
import { doc, setDoc } from 'firebase/firestore';
import { beforeEach, expect, test } from 'vitest';

import {
  getFirestoreFor,
  listAllowedActors,
  seedRecords,
  setUpRulesEnvironment,
} from './test/environment';

let id;

function writeOutlet(overrides = {}) {
  return setDoc(
    doc(getFirestoreFor('owner'), 'outlets', id),
    buildCensusOutlet({ id, ...overrides }),
  );
}

setUpRulesEnvironment();
beforeEach(() => {
  id = randomUUID();
});

test('only its owner creates a census outlet', async () => {
  const actors = await listAllowedActors((firestore) =>
    setDoc(doc(firestore, 'outlets', id), buildCensusOutlet({ id })),
  );

  expect(actors).toEqual(['owner']);
});

test('accepts Cyrillic text of the maximum length', async () => {
  await assertSucceeds(
    writeOutlet({ name: 'я'.repeat(MAX_NAME_LENGTH), notes: 'я'.repeat(MAX_TEXT_LENGTH) }),
  );
});

test('refuses an edit by the owner', async () => {
  await seedRecords('outlets', buildCensusOutlet({ id }));

  await assertFails(writeOutlet({ name: 'Renamed' }));
});

test.each([
  { status: 'approved' },
  { region: 'South' },
  { owner_id: 'worker-2' },
  { created_by: 'worker-2' },
  { org_id: 'org-2' },
  { external_code: 'C-1' },
  { name: ' ' },
  { facade_media_id: null },
])('refuses a census outlet with %o', async (forgedFields) => {
  await assertFails(writeOutlet(forgedFields));
});
