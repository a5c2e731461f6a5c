import { listenToChanges } from '@shelfroute/client/changes';
import { downloadChanges } from '@shelfroute/client/downloadChanges';
import type { ChangeCursor } from '@shelfroute/core/records/catalogue';
import type { CollectionRecords } from '@shelfroute/core/records/collections';
import { where } from 'firebase/firestore';
import { collection, query as queryLite, where as whereLite } from 'firebase/firestore/lite';

import type { UserContext } from '../userContext';
import { consume, queryCollection } from './listen';

interface ChangeSource<Name> {
  collectionName: Name;
  /** Equality filters beside `org_id`. */
  filters?: Record<string, string | null>;
  cursor: ChangeCursor;
}

/**
 * Passes the records that changed after `cursor`, with the cursor to store beside them. The backlog
 * is read in pages first, because a listener would keep all of it in memory.
 */
export async function consumeChanges<Name extends 'products' | 'outlets'>(
  context: UserContext,
  signal: AbortSignal,
  { collectionName, filters = {}, cursor }: ChangeSource<Name>,
  store: (records: CollectionRecords[Name][], cursor: ChangeCursor) => Promise<void>,
): Promise<void> {
  const conditions = Object.entries(filters);
  const backlogQuery = queryLite(
    collection(context.firebase.liteFirestore, collectionName),
    whereLite('org_id', '==', context.orgId),
    ...conditions.map(([field, value]) => whereLite(field, '==', value)),
  );
  const backlog = await downloadChanges<CollectionRecords[Name]>(backlogQuery, cursor);
  if (signal.aborted) return;
  await store(backlog.records, backlog.cursor);

  const liveQuery = queryCollection(
    context,
    collectionName,
    ...conditions.map(([field, value]) => where(field, '==', value)),
  );
  await consume(signal, (enqueue, onError) =>
    listenToChanges(liveQuery, backlog.cursor, {
      onChanges: (records, nextCursor) => enqueue(() => store(records, nextCursor)),
      onError,
    }),
  );
}
