import type { ChangeField } from '@shelfroute/client/changeFields';
import { listenToChanges } from '@shelfroute/client/changes';
import { downloadChanges } from '@shelfroute/client/downloadChanges';
import type { ChangeCursor } from '@shelfroute/core/records/catalogue';
import type { CollectionRecords } from '@shelfroute/core/records/collections';
import { where } from 'firebase/firestore';
import { collection, query as queryLite, where as whereLite } from 'firebase/firestore/lite';

import type { UserContext } from '../userContext';
import { consume, queryCollection } from './listen';

type ChangeCollectionName = 'products' | 'outlets' | 'lastVisitPages';

interface ChangeSource<Name> {
  collectionName: Name;
  /** Equality filters beside `org_id`. */
  filters?: Record<string, string | null>;
  field?: ChangeField;
  cursor: ChangeCursor;
}

/** Reads the records that changed after `cursor` in pages, and returns them with the next cursor. */
export function downloadBacklog<Name extends ChangeCollectionName>(
  { firebase, orgId }: UserContext,
  { collectionName, filters = {}, field, cursor }: ChangeSource<Name>,
) {
  const backlogQuery = queryLite(
    collection(firebase.liteFirestore, collectionName),
    whereLite('org_id', '==', orgId),
    ...Object.entries(filters).map(([name, value]) => whereLite(name, '==', value)),
  );
  return downloadChanges<CollectionRecords[Name]>(backlogQuery, cursor, field);
}

/**
 * Passes the records that changed after the source's cursor, with the cursor to store beside them.
 * The backlog is read first, because a listener would keep all of it in memory.
 */
export async function consumeChanges<Name extends ChangeCollectionName>(
  context: UserContext,
  signal: AbortSignal,
  source: ChangeSource<Name>,
  store: (records: CollectionRecords[Name][], cursor: ChangeCursor) => Promise<void>,
): Promise<void> {
  const backlog = await downloadBacklog(context, source);
  if (signal.aborted) return;
  await store(backlog.records, backlog.cursor);

  const liveQuery = queryCollection(
    context,
    source.collectionName,
    ...Object.entries(source.filters ?? {}).map(([name, value]) => where(name, '==', value)),
  );
  await consume(signal, (enqueue, onError) =>
    listenToChanges(
      liveQuery,
      backlog.cursor,
      { onChanges: (records, cursor) => enqueue(() => store(records, cursor)), onError },
      source.field,
    ),
  );
}
