import { zip } from 'es-toolkit';
import {
  type DocumentReference,
  onSnapshot,
  type Query,
  queryEqual,
  refEqual,
} from 'firebase/firestore';

import { type QueryState, useSubscription } from './useSubscription';

// A snapshot from the cache can be empty or partial, so only the server's answers are delivered.
const LISTEN_OPTIONS = { includeMetadataChanges: true };

function subscribeToQuery<Record>(
  recordQuery: Query<Record>,
  onData: (records: Record[]) => void,
  onError: (error: unknown) => void,
) {
  return onSnapshot(
    recordQuery,
    LISTEN_OPTIONS,
    (snapshot) => {
      if (!snapshot.metadata.fromCache) onData(snapshot.docs.map((document) => document.data()));
    },
    onError,
  );
}

function subscribeToQueries<Record>(
  queries: readonly Query<Record>[],
  onData: (records: Record[]) => void,
  onError: (error: unknown) => void,
) {
  const recordsByQuery = new Map<Query<Record>, Record[]>();
  const unsubscribers = queries.map((recordQuery) =>
    subscribeToQuery(
      recordQuery,
      (records) => {
        recordsByQuery.set(recordQuery, records);
        if (recordsByQuery.size === queries.length) onData([...recordsByQuery.values()].flat());
      },
      onError,
    ),
  );
  if (queries.length === 0) onData([]);
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}

function areQueriesEqual<Record>(
  first: readonly Query<Record>[],
  second: readonly Query<Record>[],
) {
  return (
    first.length === second.length &&
    zip(first, second).every(([firstQuery, secondQuery]) => queryEqual(firstQuery, secondQuery))
  );
}

function subscribeToRecord<Record>(
  reference: DocumentReference<Record>,
  onData: (record: Record | null) => void,
  onError: (error: unknown) => void,
) {
  return onSnapshot(
    reference,
    LISTEN_OPTIONS,
    (snapshot) => {
      if (!snapshot.metadata.fromCache) onData(snapshot.data() ?? null);
    },
    onError,
  );
}

/** Listens to `recordQuery`, which is compared by value. Null listens to nothing. */
export function useLiveQuery<Record>(recordQuery: Query<Record> | null): QueryState<Record[]> {
  return useSubscription(recordQuery, { isEqual: queryEqual, subscribe: subscribeToQuery<Record> });
}

/** Listens to all of `queries`. `data` has their records, in no order, once each has answered. */
export function useLiveQueries<Record>(
  queries: readonly Query<Record>[] | null,
): QueryState<Record[]> {
  return useSubscription(queries, {
    isEqual: areQueriesEqual<Record>,
    subscribe: subscribeToQueries<Record>,
  });
}

/** Listens to one document. `data` is null when it does not exist. */
export function useLiveRecord<Record>(
  reference: DocumentReference<Record> | null,
): QueryState<Record | null> {
  return useSubscription(reference, { isEqual: refEqual, subscribe: subscribeToRecord<Record> });
}
