import { randomUUID } from 'node:crypto';

import { groupBy } from 'es-toolkit';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import { getReference } from '../shared/collections';
import { deriveId } from '../shared/deriveId';
import type { StatisticsMarker } from '../shared/serverRecords';

export type StaleDays = Pick<StatisticsMarker, 'org_id' | 'worker_id' | 'region' | 'instants'>;

/** Requests that `entries` be recomputed, with one write and no read per worker and region. */
export function markStaleDays(transaction: Transaction, entries: readonly StaleDays[]): void {
  const entriesByMarkerId = groupBy(entries, ({ org_id, worker_id, region }) =>
    deriveId(org_id, worker_id, region),
  );
  for (const [id, group] of Object.entries(entriesByMarkerId)) {
    const instants = FieldValue.arrayUnion(...new Set(group.flatMap((entry) => entry.instants)));
    const marker = { ...group[0], id, instants, nonce: randomUUID() };
    transaction.set(getReference('statisticsMarkers', id), marker, { merge: true });
  }
}
