import { getOrderTotalCents } from '@shelfroute/core/money';
import type { OrderLine } from '@shelfroute/core/records/order';

import { getOutletRecord } from '../database/outlets';
import { getProducts } from '../database/products';
import { listFinishedVisits } from '../database/visits';
import type { LocalProduct, LocalVisit } from '../types/records';
import type { SqlExecutor } from '../types/sql';

export interface LastStockCount {
  finishedAt: number;
  products: LocalProduct[];
}

export interface LastOrder {
  finishedAt: number;
  lines: OrderLine[];
  totalCents: number;
}

/** Returns the worker's finished visits to an outlet and to those merged into it, newest first. */
export async function listOutletHistory(sql: SqlExecutor, outletId: string): Promise<LocalVisit[]> {
  const outlet = await getOutletRecord(sql, outletId);
  return listFinishedVisits(sql, [outletId, ...(outlet?.merged_outlet_ids ?? [])]);
}

/** Returns the still active products of the worker's last stock count at an outlet. */
export async function getLastStockCount(
  sql: SqlExecutor,
  outletId: string,
): Promise<LastStockCount | null> {
  const history = await listOutletHistory(sql, outletId);
  const visit = history.find(({ stock_lines }) => stock_lines.length > 0);
  if (!visit) return null;
  const productIds = visit.stock_lines.map((line) => line.product_id);
  const products = await getProducts(sql, productIds);
  return products.length > 0 ? { finishedAt: visit.finished_at ?? 0, products } : null;
}

/** Returns the worker's last order at an outlet at today's prices, without unavailable products. */
export async function getLastOrder(sql: SqlExecutor, outletId: string): Promise<LastOrder | null> {
  const history = await listOutletHistory(sql, outletId);
  const visit = history.find(({ order_lines }) => order_lines.length > 0);
  if (!visit) return null;
  const quantities = new Map(visit.order_lines.map((line) => [line.product_id, line.qty]));
  const products = await getProducts(sql, [...quantities.keys()]);
  const lines = products.flatMap(({ id, name, sku, price_cents }): OrderLine[] =>
    price_cents === null
      ? []
      : [
          {
            product_id: id,
            name,
            sku,
            qty: quantities.get(id) ?? 0,
            unit_price_cents: price_cents,
          },
        ],
  );
  if (lines.length === 0) return null;
  return { finishedAt: visit.finished_at ?? 0, lines, totalCents: getOrderTotalCents(lines) };
}
