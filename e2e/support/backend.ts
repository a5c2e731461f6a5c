import type { CollectionName } from '@shelfroute/core/records/collections';
import { getChangeTimestamps } from '@shelfroute/dev/changeTimestamps';
import { getBackendVariables, getPortOffset } from '@shelfroute/dev/stack/environment';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

// From here on, firebase-admin and the functions' own code address the local stack.
Object.assign(process.env, getBackendVariables(getPortOffset()));
export const firestore = getFirestore(initializeApp());

/** Writes `records` as the server would. Triggers run for them. */
export async function saveRecords(
  name: CollectionName,
  ...records: { id: string }[]
): Promise<void> {
  const batch = firestore.batch();
  for (const record of records) {
    batch.set(firestore.collection(name).doc(record.id), {
      ...record,
      ...getChangeTimestamps(name),
    });
  }
  await batch.commit();
}
