import type { CollectionName, CollectionRecords } from '@shelfroute/core/records/collections';
import type { User } from '@shelfroute/core/records/user';
import {
  collection,
  type CollectionReference,
  doc,
  type DocumentReference,
  type Firestore,
  getDocFromServer,
  getDocsFromServer,
  query,
  type Query,
  type QueryConstraint,
  where,
} from 'firebase/firestore';

import { awaitResponse } from './request';

/** A Firestore connection and the signed-in user, whose organisation and region limit every query. */
export interface ReadContext {
  firestore: Firestore;
  user: Pick<User, 'org_id' | 'region'>;
}

export function getCollection<Name extends CollectionName>(firestore: Firestore, name: Name) {
  return collection(firestore, name) as CollectionReference<CollectionRecords[Name]>;
}

export function getReference<Name extends CollectionName>(
  firestore: Firestore,
  name: Name,
  id: string,
) {
  return doc(getCollection(firestore, name), id);
}

export function queryOrganisation<Name extends CollectionName>(
  { firestore, user }: ReadContext,
  name: Name,
  ...constraints: QueryConstraint[]
): Query<CollectionRecords[Name]> {
  return query(getCollection(firestore, name), where('org_id', '==', user.org_id), ...constraints);
}

/** Queries the records that a manager or admin may read: those of their region, if they have one. */
export function queryManaged<Name extends CollectionName>(
  context: ReadContext,
  name: Name,
  ...constraints: QueryConstraint[]
): Query<CollectionRecords[Name]> {
  return queryOrganisation(
    context,
    name,
    ...whereIfSet('region', context.user.region),
    ...constraints,
  );
}

/** Returns an equality constraint for an optional filter, or none when `value` is not set. */
export function whereIfSet(field: string, value: string | null | undefined): QueryConstraint[] {
  return value ? [where(field, '==', value)] : [];
}

/** Reads from the server, so that an offline client gets an AppError and not an empty result. */
export async function fetchRecords<Record>(
  recordQuery: Query<Record>,
  timeoutMs?: number,
): Promise<Record[]> {
  const snapshot = await awaitResponse(getDocsFromServer(recordQuery), timeoutMs);
  return snapshot.docs.map((document) => document.data());
}

export async function fetchRecord<Record>(
  reference: DocumentReference<Record>,
): Promise<Record | null> {
  const snapshot = await awaitResponse(getDocFromServer(reference));
  return snapshot.data() ?? null;
}
