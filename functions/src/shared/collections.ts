import { AppError } from '@shelfroute/core/errors';
import type { CollectionRecords } from '@shelfroute/core/records/collections';
import type { Organisation } from '@shelfroute/core/records/organisation';
import {
  type CollectionReference,
  type DocumentReference,
  getFirestore,
  type Query,
  type Transaction,
} from 'firebase-admin/firestore';

import type { ServerRecords } from './serverRecords';

/** The largest number of writes in one batch or transaction. */
export const MAX_BATCH_SIZE = 500;

export type Records = CollectionRecords & ServerRecords;
export type RecordName = keyof Records;

export function getCollection<Name extends RecordName>(name: Name) {
  return getFirestore().collection(name) as CollectionReference<Records[Name]>;
}

export function getReference<Name extends RecordName>(name: Name, id: string) {
  return getCollection(name).doc(id);
}

export function queryOrganisation<Name extends RecordName>(name: Name, orgId: string) {
  return getCollection(name).where('org_id', '==', orgId);
}

export function runTransaction<Result>(update: (transaction: Transaction) => Promise<Result>) {
  return getFirestore().runTransaction(update);
}

export async function fetchRecord<Name extends RecordName>(
  name: Name,
  id: string,
  transaction?: Transaction,
): Promise<Records[Name] | undefined> {
  const reference = getReference(name, id);
  const snapshot = await (transaction ? transaction.get(reference) : reference.get());
  return snapshot.data();
}

/** Returns the records that exist, by id. */
export async function fetchRecordsById<Name extends RecordName>(
  name: Name,
  ids: readonly string[],
  transaction?: Transaction,
): Promise<Map<string, Records[Name]>> {
  if (ids.length === 0) return new Map();
  const references = [...new Set(ids)].map((id) => getReference(name, id) as DocumentReference);
  const snapshots = await (transaction
    ? transaction.getAll(...references)
    : getFirestore().getAll(...references));
  const existing = snapshots.filter((snapshot) => snapshot.exists);
  return new Map(existing.map((snapshot) => [snapshot.id, snapshot.data() as Records[Name]]));
}

export async function fetchRecords<Data>(
  query: Query<Data>,
  transaction?: Transaction,
): Promise<Data[]> {
  const snapshot = await (transaction ? transaction.get(query) : query.get());
  return snapshot.docs.map((document) => document.data());
}

/** Throws `not_found` when the document does not exist. */
export async function requireRecord<Name extends RecordName>(
  name: Name,
  id: string,
  transaction?: Transaction,
): Promise<Records[Name]> {
  const record = await fetchRecord(name, id, transaction);
  if (!record) throw new AppError('not_found', `${name}/${id} does not exist`);
  return record;
}

export function fetchOrganisation(orgId: string, transaction?: Transaction): Promise<Organisation> {
  return requireRecord('organisations', orgId, transaction);
}
