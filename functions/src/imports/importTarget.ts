import type { Transaction } from 'firebase-admin/firestore';
import type { z } from 'zod';

import type { Records } from '../shared/collections';
import { deriveId } from '../shared/deriveId';

export type ImportCollection = 'products' | 'outlets';

export interface ImportInput {
  external_code?: string | null;
  name?: string;
}

/** Describes how the import pipeline matches, merges and writes the records of one collection. */
export interface ImportTarget<Name extends ImportCollection, Input extends ImportInput> {
  orgId: string;
  collectionName: Name;
  schema: z.ZodType<Input>;
  getKey: (input: Input) => string;
  /** Returns every key by which an input can refer to `stored`. */
  listStoredKeys: (stored: Records[Name]) => string[];
  /** Returns a field and a value that every stored match of `input` has. */
  getLookup: (input: Input) => { field: string; value: string };
  /** Returns the record to store. Throws an AppError to refuse this input only. */
  merge: (input: Input, stored: Records[Name] | undefined, id: string) => Records[Name];
  write: (
    transaction: Transaction,
    changes: { before: Records[Name] | undefined; after: Records[Name] }[],
  ) => void;
}

/** Returns the id of a new record. Overlapping imports derive the same one, so they create it once. */
export function deriveRecordId(
  { orgId, collectionName }: { orgId: string; collectionName: ImportCollection },
  key: string,
): string {
  return deriveId(orgId, collectionName, key);
}
