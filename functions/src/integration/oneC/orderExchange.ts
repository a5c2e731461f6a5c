import { createDefaultSettings } from '@shelfroute/core/records/integration';

import { getReference, requireRecord } from '../../shared/collections';
import { openBatch } from '../export/batches';
import { confirmBatch } from '../export/exportStatus';
import { formatBatch } from '../export/formatBatch';
import { formatCommerceMl } from '../export/formatCommerceMl';
import { loadBatch } from '../export/loadBatch';
import { recordRun } from '../recordRun';
import type { ExchangeSession } from '../records';

/** Returns the orders that await export as CommerceML, and remembers them for `confirmOrders`. */
export async function queryOrders({ id, org_id }: ExchangeSession): Promise<string> {
  const batch = await openBatch(org_id, 'orders');
  const xml = batch
    ? formatBatch(await loadBatch(batch), 'commerceml').content
    : formatCommerceMl([], createDefaultSettings(org_id), 'UTC');
  await getReference('exchangeSessions', id).update({
    batch_id: batch?.id ?? null,
    queried_at: Date.now(),
  });
  return xml;
}

/** Marks as exported exactly the orders that this session's last query returned. */
export async function confirmOrders({ org_id, batch_id, queried_at }: ExchangeSession) {
  if (!batch_id || !(await confirmBatch(batch_id))) return;
  const { record_ids } = await requireRecord('exportBatches', batch_id);
  await recordRun(
    {
      org_id,
      direction: 'export',
      subject: 'orders',
      batch_id,
      started_at: queried_at ?? Date.now(),
    },
    async () => ({ records: record_ids.length }),
  );
}
