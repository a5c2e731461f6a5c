import { awaitResponse } from '@shelfroute/client/request';
import { MINUTE_MS } from '@shelfroute/core/days';
import {
  type CollectionName,
  type CollectionRecords,
  MAX_IN_FILTER_SIZE,
} from '@shelfroute/core/records/collections';
import { chunk } from 'es-toolkit';
import { collection, getDocs, query, where } from 'firebase/firestore/lite';

import type { Session } from '../../hooks/useSession';

export const PAGE_TIMEOUT_MS = MINUTE_MS;

/** Required values by field name. */
export type EqualityFilters = Record<string, string>;

/**
 * Reads those of `ids` that the user manages and that match `filters`. It uses Firestore Lite,
 * because the full SDK would open and close a listener for every 30 ids.
 */
export async function fetchRecordsById<Name extends CollectionName>(
  { liteFirestore, user: { org_id, region } }: Session,
  name: Name,
  ids: readonly string[],
  filters: EqualityFilters = {},
): Promise<Map<string, CollectionRecords[Name]>> {
  const conditions = Object.entries({ org_id, ...(region && { region }), ...filters });
  const managedRecords = query(
    collection(liteFirestore, name),
    ...conditions.map(([field, value]) => where(field, '==', value)),
  );
  const snapshots = await Promise.all(
    chunk(ids, MAX_IN_FILTER_SIZE).map((batchIds) =>
      awaitResponse(getDocs(query(managedRecords, where('id', 'in', batchIds))), PAGE_TIMEOUT_MS),
    ),
  );
  const documents = snapshots.flatMap((snapshot) => snapshot.docs);
  return new Map(
    documents.map((document) => [document.id, document.data() as CollectionRecords[Name]]),
  );
}
