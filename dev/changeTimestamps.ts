import { FieldValue } from 'firebase-admin/firestore';

/** Returns the change cursor fields that the server sets on each write to `collectionName`. */
export function getChangeTimestamps(collectionName: string) {
  const timestamp = FieldValue.serverTimestamp();
  if (collectionName === 'outlets') return { updated_at: timestamp, details_updated_at: timestamp };
  return collectionName === 'products' ? { updated_at: timestamp } : {};
}
