import { createHash } from 'node:crypto';

/** Returns a document id that depends only on `parts`, which makes a repeated write idempotent. */
export function deriveId(...parts: unknown[]): string {
  return createHash('sha256').update(JSON.stringify(parts)).digest('hex').slice(0, 32);
}
