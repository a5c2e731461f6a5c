import { AppError } from '@shelfroute/core/errors';
import { MAX_NAME_LENGTH } from '@shelfroute/core/records/fields';
import type { ImportSubject, RunError } from '@shelfroute/core/records/integrationRun';
import { MAX_ROW_COUNT } from '@shelfroute/importers/limits';
import { z } from 'zod';

import { formatJson } from '../export/formatBatch';
import type { BatchContent } from '../export/loadBatch';
import { toRunError } from '../recordRun';
import type { ApiClient } from './ApiClient';

const PAGE_SIZE = 1000;
/** These refuse the content of a batch, so sending it again would block every later record. */
const REJECTION_STATUSES = [400, 413, 422];

const pageSchema = z.object({ items: z.array(z.unknown()), next_cursor: z.string().nullish() });

/** `rejected` is required, so that the answer of an unrelated server confirms nothing. */
const receiptSchema = z.object({
  rejected: z.array(z.object({ id: z.string(), reason: z.string() })),
});

export function fetchPage(client: ApiClient, subject: ImportSubject, cursor?: string | null) {
  return client.get(subject, { limit: String(PAGE_SIZE), ...(cursor && { cursor }) }, pageSchema);
}

/** Returns the records of every page. An empty page that has a cursor does not end the listing. */
export async function fetchAllPages(client: ApiClient, subject: ImportSubject, deadline: number) {
  const pages: unknown[][] = [];
  const seenCursors = new Set<string>();
  let recordCount = 0;
  let cursor: string | null | undefined;
  do {
    if (Date.now() > deadline)
      throw new AppError('api_timeout', `listing of ${subject} exceeded its deadline`);
    const page = await fetchPage(client, subject, cursor);
    pages.push(page.items);
    recordCount += page.items.length;
    if (recordCount > MAX_ROW_COUNT)
      throw new AppError('api_too_many_records', `${subject} exceed ${MAX_ROW_COUNT} records`, {
        max_count: MAX_ROW_COUNT,
      });
    cursor = page.next_cursor;
    if (cursor && seenCursors.has(cursor))
      throw new AppError('api_cursor_repeated', `next_cursor of ${subject} was returned twice`);
    if (cursor) seenCursors.add(cursor);
  } while (cursor);
  return pages.flat();
}

/** Posts a batch, and returns the errors of the records that the CRM rejected, by id. */
export async function postBatch(client: ApiClient, content: BatchContent) {
  const { id: batchId, subject, record_ids } = content.batch;
  try {
    const { rejected } = await client.post(subject, formatJson(content), batchId, receiptSchema);
    // A rejection under a wrong id would leave the intended record marked as exported.
    if (rejected.some(({ id }) => !record_ids.includes(id)))
      throw new AppError('api_invalid_response', 'rejected has an id that is not in the batch', {
        field: 'rejected.id',
      });
    return new Map(
      rejected.map(({ id, reason }): [string, RunError] => [
        id,
        {
          origin: 'app',
          code: 'record_rejected',
          parameters: { reason: reason.slice(0, MAX_NAME_LENGTH) },
        },
      ]),
    );
  } catch (error) {
    const isRejection =
      error instanceof AppError && REJECTION_STATUSES.includes(Number(error.parameters.status));
    if (!isRejection) throw error;
    return new Map(record_ids.map((id) => [id, toRunError(error)]));
  }
}
