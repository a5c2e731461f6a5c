import { downloadExportBatchContract } from '@shelfroute/core/callables/integration';

import { ADMIN_ROLES, assertAccess } from '../../shared/access';
import { requireRecord } from '../../shared/collections';
import { defineCallable } from '../../shared/defineCallable';
import { loadBatch } from '../export/loadBatch';

export const downloadExportBatch = defineCallable(
  downloadExportBatchContract,
  // A request holds the whole batch in the instance's memory.
  { roles: ADMIN_ROLES, concurrency: 2 },
  async ({ batch_id, format }, caller) => {
    const batch = await requireRecord('exportBatches', batch_id);
    assertAccess(caller, batch);
    // Loaded on demand to keep the file writers out of every function's cold start.
    const { formatBatch } = await import('../export/formatBatch');
    return formatBatch(await loadBatch(batch), format);
  },
);
