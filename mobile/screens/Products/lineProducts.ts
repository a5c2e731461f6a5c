import { getProductId, type LineProduct } from '../../services/visits/visitEdits';
import type { LocalVisit, ProductStep } from '../../types/records';

/** Returns the quantity that `visit` has for a product in `step`, or null when it has no line. */
export function findQuantity(
  visit: LocalVisit,
  step: ProductStep,
  productId: string,
): number | null {
  const hasProductId = (line: { product_id: string }) => line.product_id === productId;
  const quantity =
    step === 'stock'
      ? visit.stock_lines.find(hasProductId)?.quantity
      : visit.order_lines.find(hasProductId)?.qty;
  return quantity ?? null;
}

/** Returns the price that the order's line copied, or else the catalogue price. */
export function findUnitPriceCents(visit: LocalVisit, product: LineProduct): number | null {
  const line = visit.order_lines.find(({ product_id }) => product_id === getProductId(product));
  return line?.unit_price_cents ?? ('price_cents' in product ? product.price_cents : null);
}

/** Returns `lines` with the latest first, so that a product just added is in view. */
export function listLatestFirst<Line>(lines: readonly Line[]): Line[] {
  return [...lines].reverse();
}
