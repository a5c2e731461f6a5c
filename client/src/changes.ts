import type { AppError } from '@shelfroute/core/errors';
import type { ChangeCursor } from '@shelfroute/core/records/catalogue';
import {
  documentId,
  onSnapshot,
  orderBy,
  type Query,
  query,
  type QueryDocumentSnapshot,
  startAfter,
  startAt,
  Timestamp,
  type Unsubscribe,
} from 'firebase/firestore';

import { toAppError } from './errors';

export interface ChangeObserver<Record> {
  /** Receives the new and changed records, without `updated_at`, and the cursor to store with them. */
  onChanges: (records: Record[], cursor: ChangeCursor) => void;
  onError: (error: AppError) => void;
}

function splitUpdateTime<Record>(document: QueryDocumentSnapshot<Record>) {
  const { updated_at, ...record } = document.data() as Record & { updated_at: Timestamp };
  const cursor: ChangeCursor = {
    seconds: updated_at.seconds,
    nanoseconds: updated_at.nanoseconds,
    id: document.id,
  };
  return { record: record as Record, cursor };
}

/**
 * Listens to the documents of `baseQuery` whose `updated_at` is after `cursor`. The first call of
 * `onChanges` comes once the server has answered, even with no records. Removals are not reported.
 */
export function listenToChanges<Record>(
  baseQuery: Query<Record>,
  cursor: ChangeCursor,
  { onChanges, onError }: ChangeObserver<Record>,
): Unsubscribe {
  const updatedAt = new Timestamp(cursor.seconds, cursor.nanoseconds);
  const changesQuery = query(
    baseQuery,
    orderBy('updated_at'),
    orderBy(documentId()),
    cursor.id ? startAfter(updatedAt, cursor.id) : startAt(updatedAt),
  );
  // A cached snapshot can have gaps, so its documents wait here until the server confirms them.
  const undelivered = new Map<string, QueryDocumentSnapshot<Record>>();

  return onSnapshot(
    changesQuery,
    { includeMetadataChanges: true },
    (snapshot) => {
      for (const change of snapshot.docChanges()) {
        if (change.type === 'removed') undelivered.delete(change.doc.id);
        else undelivered.set(change.doc.id, change.doc);
      }
      if (snapshot.metadata.fromCache) return;
      const lastDocument = snapshot.docs.at(-1);
      const records = [...undelivered.values()].map((document) => splitUpdateTime(document).record);
      undelivered.clear();
      onChanges(records, lastDocument ? splitUpdateTime(lastDocument).cursor : cursor);
    },
    (error) => onError(toAppError(error)),
  );
}
