import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { buildUser } from '@shelfroute/dev/testing/builders';
import { deleteDoc, doc, getDoc, setDoc, updateDoc } from 'firebase/firestore';
import { expect, test } from 'vitest';

import { getFirestoreFor, listAllowedActors, setUpRulesEnvironment } from './test/environment';

setUpRulesEnvironment();

test('a user document is read by the user and their managers', async () => {
  const actors = await listAllowedActors((firestore) => getDoc(doc(firestore, 'users/worker-1')));

  expect(actors).toEqual(['owner', 'regional manager', 'manager', 'admin']);
});

test('a demoted user reads their own new role', async () => {
  await assertSucceeds(getDoc(doc(getFirestoreFor('demoted admin'), 'users/admin-4')));
});

test('a deactivated user cannot read their own document', async () => {
  await assertFails(getDoc(doc(getFirestoreFor('deactivated admin'), 'users/admin-3')));
});

test('only the user changes their locale', async () => {
  const actors = await listAllowedActors((firestore) =>
    updateDoc(doc(firestore, 'users/worker-1'), { locale: 'ru' }),
  );

  expect(actors).toEqual(['owner']);
});

test.each([
  { role: 'admin' },
  { region: null },
  { active: false },
  { org_id: 'org-2' },
  { email: 'other@example.com' },
  { locale: 'xx' },
])('no client writes %o to a user', async (change) => {
  const actors = await listAllowedActors((firestore) =>
    updateDoc(doc(firestore, 'users/worker-1'), change),
  );

  expect(actors).toEqual([]);
});

test('no client creates a user', async () => {
  const actors = await listAllowedActors((firestore) =>
    setDoc(doc(firestore, 'users/new-user'), buildUser({ id: 'new-user' })),
  );

  expect(actors).toEqual([]);
});

test('no client deletes a user', async () => {
  const actors = await listAllowedActors((firestore) =>
    deleteDoc(doc(firestore, 'users/worker-1')),
  );

  expect(actors).toEqual([]);
});
