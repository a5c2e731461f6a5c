import type { Order, OrderLine } from '@shelfroute/core/records/order';
import type { Organisation } from '@shelfroute/core/records/organisation';

import type { ReportSource } from '../fetchReportRows';
import type { ReportVisit } from '../reportVisit';

export interface OrderRow {
  id: string;
  visit: ReportVisit;
  order: Order;
}
export type OrderLineRow = OrderRow & { line: OrderLine };

export type ExportStatus =
  'awaiting_approval' | 'approved' | 'awaiting_export' | 'exported' | 'export_failed';

export const orderSource: ReportSource<'orders', OrderRow> = {
  collectionName: 'orders',
  // An order of free products has a total of 0.
  isRelevant: ({ result, steps }) =>
    result !== null &&
    (result.order_total_cents > 0 || (result.outcome === 'completed' && steps.includes('order'))),
  toRows: ({ visit, record }) => [{ id: record.id, visit, order: record }],
};

export function listOrderLines(rows: readonly OrderRow[]): OrderLineRow[] {
  return rows.flatMap((row) => row.order.lines.map((line) => ({ ...row, line })));
}

export function getExportStatus(
  order: Order,
  integrationMode: Organisation['integration_mode'],
): ExportStatus {
  if (order.status === 'exported' || order.status === 'export_failed') return order.status;
  if (!order.is_approved) return 'awaiting_approval';
  return integrationMode === 'none' ? 'approved' : 'awaiting_export';
}
