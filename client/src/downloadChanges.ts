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

import { type ChangeField, splitChangeCursor } from './changeFields';
import { awaitResponse } from './request';

const PAGE_SIZE = 2000;
const PAGE_TIMEOUT_MS = 60_000;

function queryChanges(
  baseQuery: Query,
  field: ChangeField,
  cursor: ChangeCursor,
  maxCount: number,
): Query {
  const updatedAt = new Timestamp(cursor.seconds, cursor.nanoseconds);
  return query(
    baseQuery,
    orderBy(field),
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
  const snapshot = await awaitResponse(
    getCount(queryChanges(baseQuery, 'updated_at', cursor, maxCount)),
  );
  return snapshot.data().count;
}

/**
 * Reads the documents of a Firestore Lite `baseQuery` that changed after `cursor`, oldest first and
 * without timestamps. One that changes during the download appears twice. Use this before
 * `listenToChanges`, since a listener keeps all its documents in memory and cannot be paged.
 */
export async function downloadChanges<Record>(
  baseQuery: Query,
  cursor: ChangeCursor,
  field: ChangeField = 'updated_at',
): Promise<{ records: Record[]; cursor: ChangeCursor }> {
  const result = { records: [] as Record[], cursor };
  let hasNextPage = true;
  while (hasNextPage) {
    const page = await awaitResponse(
      getDocs(queryChanges(baseQuery, field, result.cursor, PAGE_SIZE)),
      PAGE_TIMEOUT_MS,
    );
    for (const document of page.docs) {
      const change = splitChangeCursor<Record>(document, field);
      result.records.push(change.record);
      result.cursor = change.cursor;
    }
    hasNextPage = page.size === PAGE_SIZE;
  }
  return result;
}
