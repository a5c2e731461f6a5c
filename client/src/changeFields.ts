import type { ChangeCursor } from '@shelfroute/core/records/catalogue';

/** The server timestamps that a change cursor can follow. Only outlets have the second. */
export type ChangeField = 'updated_at' | 'details_updated_at';

/** The part of a document snapshot that the full and the Lite SDK share. */
interface ChangedDocument {
  id: string;
  data(): unknown;
}
type ChangeTimes = Record<ChangeField, Omit<ChangeCursor, 'id'>>;

/** Returns the record of `document` without its server timestamps, and its cursor in `field`. */
export function splitChangeCursor<Data>(document: ChangedDocument, field: ChangeField) {
  const { updated_at, details_updated_at, ...record } = document.data() as ChangeTimes;
  const { seconds, nanoseconds } = field === 'updated_at' ? updated_at : details_updated_at;
  const cursor: ChangeCursor = { seconds, nanoseconds, id: document.id };
  return { record: record as Data, cursor };
}
