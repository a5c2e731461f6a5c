import { toAppError } from '@shelfroute/client/errors';
import { fetchRecords, queryOrganisation } from '@shelfroute/client/queries';
import { type CollectionName, MAX_IN_FILTER_SIZE } from '@shelfroute/core/records/collections';
import {
  type DocumentReference,
  onSnapshot,
  type Query,
  type QueryConstraint,
  where,
} from 'firebase/firestore';

import type { Unsubscribe } from '../../types/dataDependencies';
import type { UserContext } from '../userContext';

const WITH_METADATA = { includeMetadataChanges: true };

type Subscribe = (
  enqueue: (store: () => Promise<void>) => void,
  onError: (error: unknown) => void,
) => Unsubscribe;

/**
 * Stores a listener's results in order until `signal` aborts. The first failure rejects and skips
 * the later results, so a cursor never moves past records that were not stored.
 */
export function consume(signal: AbortSignal, subscribe: Subscribe): Promise<void> {
  return new Promise((resolve, reject) => {
    if (signal.aborted) return resolve();
    let queue = Promise.resolve();
    const unsubscribe = subscribe((store) => {
      queue = queue.then(() => (signal.aborted ? undefined : store()));
      queue.catch(fail);
    }, fail);
    signal.addEventListener('abort', () => {
      unsubscribe();
      resolve();
    });

    function fail(error: unknown) {
      unsubscribe();
      reject(toAppError(error));
    }
  });
}

export function queryCollection<Name extends CollectionName>(
  { firebase, orgId }: UserContext,
  name: Name,
  ...constraints: QueryConstraint[]
) {
  const readContext = { firestore: firebase.firestore, user: { org_id: orgId, region: null } };
  return queryOrganisation(readContext, name, ...constraints);
}

/** Fetches the records whose `field` is one of `values`. */
export async function fetchWhereIn<Name extends CollectionName>(
  context: UserContext,
  name: Name,
  [field, values]: [string, readonly string[]],
  ...constraints: QueryConstraint[]
) {
  const chunks = Array.from({ length: Math.ceil(values.length / MAX_IN_FILTER_SIZE) }, (_, index) =>
    values.slice(index * MAX_IN_FILTER_SIZE, (index + 1) * MAX_IN_FILTER_SIZE),
  );
  const results = await Promise.all(
    chunks.map((chunk) =>
      fetchRecords(queryCollection(context, name, where(field, 'in', chunk), ...constraints)),
    ),
  );
  return results.flat();
}

/** Passes the whole result on each change. A cached snapshot is not an answer and is skipped. */
export function consumeQuery<Record>(
  signal: AbortSignal,
  recordQuery: Query<Record>,
  store: (records: Record[]) => Promise<void>,
): Promise<void> {
  return consume(signal, (enqueue, onError) =>
    onSnapshot(
      recordQuery,
      WITH_METADATA,
      ({ metadata, docs }) => {
        if (!metadata.fromCache) enqueue(() => store(docs.map((document) => document.data())));
      },
      onError,
    ),
  );
}

export function consumeDocument<Record>(
  signal: AbortSignal,
  reference: DocumentReference<Record>,
  store: (record: Record) => Promise<void>,
): Promise<void> {
  return consume(signal, (enqueue, onError) =>
    onSnapshot(
      reference,
      WITH_METADATA,
      (snapshot) => {
        const record = snapshot.data();
        if (record && !snapshot.metadata.fromCache) enqueue(() => store(record));
      },
      onError,
    ),
  );
}
