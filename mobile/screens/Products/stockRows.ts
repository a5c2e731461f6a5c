import type { StockLine } from '@shelfroute/core/records/stockCount';

import type { LineProduct } from '../../services/visits/visitEdits';
import type { LocalProduct } from '../../types/records';
import { listLatestFirst } from './lineProducts';

export interface StockRow {
  product: LineProduct;
  /** Null until the product is counted in this visit. */
  quantity: number | null;
  /** Whether the row comes from the last count, and so stays when it has no quantity. */
  isPrefilled: boolean;
}

/** Lists the newly added products, then those of the last count in their unchanging order. */
export function getStockRows(lines: StockLine[], lastCountedProducts: LocalProduct[]): StockRow[] {
  const quantities = new Map(lines.map((line) => [line.product_id, line.quantity]));
  const prefilledIds = new Set(lastCountedProducts.map((product) => product.id));
  const addedLines = listLatestFirst(lines).filter((line) => !prefilledIds.has(line.product_id));

  return [
    ...addedLines.map((line) => ({ product: line, quantity: line.quantity, isPrefilled: false })),
    ...lastCountedProducts.map((product) => ({
      product,
      quantity: quantities.get(product.id) ?? null,
      isPrefilled: true,
    })),
  ];
}
