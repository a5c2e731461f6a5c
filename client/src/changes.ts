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

import { type ChangeField, splitChangeCursor } from './changeFields';
import { toAppError } from './errors';

export interface ChangeObserver<Record> {
  /** Receives the new and changed records, without timestamps, and the cursor to store with them. */
  onChanges: (records: Record[], cursor: ChangeCursor) => void;
  onError: (error: AppError) => void;
}

/**
 * Listens to the documents of `baseQuery` whose `field` is after `cursor`. The first call of
 * `onChanges` comes once the server has answered, even with no records. Removals are not reported.
 */
export function listenToChanges<Record>(
  baseQuery: Query<Record>,
  cursor: ChangeCursor,
  { onChanges, onError }: ChangeObserver<Record>,
  field: ChangeField = 'updated_at',
): Unsubscribe {
  const updatedAt = new Timestamp(cursor.seconds, cursor.nanoseconds);
  const changesQuery = query(
    baseQuery,
    orderBy(field),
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
      const records = [...undelivered.values()].map(
        (document) => splitChangeCursor<Record>(document, field).record,
      );
      undelivered.clear();
      onChanges(records, lastDocument ? splitChangeCursor(lastDocument, field).cursor : cursor);
    },
    (error) => onError(toAppError(error)),
  );
}
