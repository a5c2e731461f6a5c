import type { ChangeCursor } from '@shelfroute/core/records/catalogue';
import {
  documentId,
  getCount,
  getDocs,
  limit,
  orderBy,
  type Query,
  query,
  startAfter,
  startAt,
  Timestamp,
} from 'firebase/firestore/lite';

import { awaitResponse } from './request';

const PAGE_SIZE = 2000;
const PAGE_TIMEOUT_MS = 60_000;

function queryChanges(baseQuery: Query, cursor: ChangeCursor, maxCount: number): Query {
  const updatedAt = new Timestamp(cursor.seconds, cursor.nanoseconds);
  return query(
    baseQuery,
    orderBy('updated_at'),
    orderBy(documentId()),
    cursor.id ? startAfter(updatedAt, cursor.id) : startAt(updatedAt),
    limit(maxCount),
  );
}

/** Counts the documents of `baseQuery` that changed after `cursor`, up to `maxCount`. */
export async function countChanges(
  baseQuery: Query,
  cursor: ChangeCursor,
  maxCount: number,
): Promise<number> {
  const snapshot = await awaitResponse(getCount(queryChanges(baseQuery, cursor, maxCount)));
  return snapshot.data().count;
}

/**
 * Reads the documents of a Firestore Lite `baseQuery` that changed after `cursor`, oldest first and
 * without `updated_at`. One that changes during the download appears twice. Use this before
 * `listenToChanges`, since a listener keeps all its documents in memory and cannot be paged.
 */
export async function downloadChanges<Record>(
  baseQuery: Query,
  cursor: ChangeCursor,
): Promise<{ records: Record[]; cursor: ChangeCursor }> {
  const result = { records: [] as Record[], cursor };
  let hasNextPage = true;
  while (hasNextPage) {
    const page = await awaitResponse(
      getDocs(queryChanges(baseQuery, result.cursor, PAGE_SIZE)),
      PAGE_TIMEOUT_MS,
    );
    for (const document of page.docs) {
      const { updated_at, ...record } = document.data() as { updated_at: Timestamp };
      result.records.push(record as Record);
      result.cursor = {
        seconds: updated_at.seconds,
        nanoseconds: updated_at.nanoseconds,
        id: document.id,
      };
    }
    hasNextPage = page.size === PAGE_SIZE;
  }
  return result;
}
