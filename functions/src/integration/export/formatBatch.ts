import type { ExportFormat } from '@shelfroute/core/records/integration';

import { formatCommerceMl } from './formatCommerceMl';
import { formatCsv } from './formatCsv';
import type { BatchContent } from './loadBatch';

/** Returns the body of a JSON file and of a request to a CRM. */
export function formatJson({ batch, records }: BatchContent): string {
  return JSON.stringify({ batch_id: batch.id, items: records });
}

/** Returns the batch as a file, whose name is the same on every call with this `format`. */
export function formatBatch(content: BatchContent, format: ExportFormat) {
  const { batch, subject, records, settings, timeZone } = content;
  const timestamp = new Date(batch.created_at).toISOString().replace(/[-:]|\.\d+/g, '');
  const createFile = (extension: string, mediaType: string, text: string) => ({
    file_name: `${subject}_${timestamp}_${batch.id}.${extension}`,
    content_type: `${mediaType}; charset=utf-8`,
    content: text,
  });

  if (format === 'csv') return createFile('csv', 'text/csv', formatCsv(content, ','));
  if (format === 'csv_semicolon') return createFile('csv', 'text/csv', formatCsv(content, ';'));
  if (format === 'commerceml' && subject === 'orders')
    return createFile('xml', 'application/xml', formatCommerceMl(records, settings, timeZone));
  return createFile('json', 'application/json', formatJson(content));
}
