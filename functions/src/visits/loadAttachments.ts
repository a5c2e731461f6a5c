import { validateOrder, validateStockCount } from '@shelfroute/core/lineValidation';
import { countOutOfStock } from '@shelfroute/core/records/stockCount';
import type { Transaction } from 'firebase-admin/firestore';

import { fetchRecord } from '../shared/collections';

/** Loads and validates the order and stock count of a visit, each of which may be absent. */
export async function loadAttachments(transaction: Transaction, visitId: string) {
  const [storedOrder, storedStockCount] = await Promise.all([
    fetchRecord('orders', visitId, transaction),
    fetchRecord('stockCounts', visitId, transaction),
  ]);
  const order = storedOrder && validateOrder(storedOrder);
  const stockCount = storedStockCount && validateStockCount(storedStockCount);
  const figures = {
    order_total_cents: order?.totalCents ?? 0,
    out_of_stock_count: countOutOfStock(stockCount?.lines ?? []),
  };
  return { order, stockCount, figures };
}
export type Attachments = Awaited<ReturnType<typeof loadAttachments>>;
