import { randomUUID } from 'node:crypto';

import type { IntegrationSettings } from '@shelfroute/core/records/integration';
import type { ExportSubject } from '@shelfroute/core/records/integrationRun';
import type { Order } from '@shelfroute/core/records/order';
import type { Transaction } from 'firebase-admin/firestore';

import {
  fetchRecords,
  getReference,
  queryOrganisation,
  runTransaction,
} from '../../shared/collections';
import type { ExportBatch } from '../records';
import { fetchIntegrationSettings } from '../settings';

const MAX_ORDER_COUNT = 200;
const MAX_VISIT_COUNT = 100;
/** Keeps a batch of orders below about 10 MB in every format. */
const MAX_BATCH_LINE_COUNT = 10_000;

function takeWithinLineLimit(orders: Order[]): Order[] {
  let lineCount = 0;
  return orders.filter(({ lines }) => (lineCount += lines.length) <= MAX_BATCH_LINE_COUNT);
}

/** Returns the ids of approved orders that await export, and numbers those that have no number. */
async function selectOrders(transaction: Transaction, settings: IntegrationSettings) {
  const query = queryOrganisation('orders', settings.org_id)
    .where('is_approved', '==', true)
    .where('status', '==', 'sent')
    .limit(MAX_ORDER_COUNT);
  const orders = takeWithinLineLimit(await fetchRecords(query, transaction));
  const newOrders = orders.filter(({ number }) => number === null);
  newOrders.forEach(({ id }, index) =>
    transaction.update(getReference('orders', id), { number: settings.next_order_number + index }),
  );
  if (newOrders.length > 0) {
    transaction.set(getReference('integrationSettings', settings.id), {
      ...settings,
      next_order_number: settings.next_order_number + newOrders.length,
    });
  }
  return orders.map(({ id }) => id);
}

async function selectVisits(transaction: Transaction, { org_id }: IntegrationSettings) {
  const query = queryOrganisation('visits', org_id)
    .where('export_status', '==', 'pending')
    .limit(MAX_VISIT_COUNT);
  return (await fetchRecords(query, transaction)).map(({ id }) => id);
}

/**
 * Returns the batch to deliver, or null if nothing awaits export. An unconfirmed batch may have
 * arrived, so it is returned again, with the same id and records, until it is confirmed.
 */
export function openBatch(orgId: string, subject: ExportSubject): Promise<ExportBatch | null> {
  return runTransaction(async (transaction) => {
    const settings = await fetchIntegrationSettings(orgId, transaction);
    const query = queryOrganisation('exportBatches', orgId)
      .where('subject', '==', subject)
      .where('is_open', '==', true);
    const [unconfirmedBatch] = await fetchRecords(query, transaction);
    if (unconfirmedBatch) return unconfirmedBatch;

    const selectRecords = subject === 'orders' ? selectOrders : selectVisits;
    const record_ids = await selectRecords(transaction, settings);
    if (record_ids.length === 0) return null;
    const batch = {
      id: randomUUID(),
      org_id: orgId,
      subject,
      record_ids,
      file_format: settings.export_format,
      created_at: Date.now(),
      is_open: true,
      has_failed: false,
    };
    transaction.create(getReference('exportBatches', batch.id), batch);
    return batch;
  });
}
