import { getBarcodeKey } from '@shelfroute/core/barcode';
import type { Product } from '@shelfroute/core/records/product';

/** Active products by the result of `getBarcodeKey`. */
export type BarcodeIndex = Map<string, Product[]>;

export function indexBarcodes(products: readonly Product[]): BarcodeIndex {
  const index: BarcodeIndex = new Map();
  for (const product of products) {
    if (!product.active || product.barcode === '') continue;
    const key = getBarcodeKey(product.barcode);
    const group = index.get(key);
    if (group) group.push(product);
    else index.set(key, [product]);
  }
  return index;
}

/** Returns the active products whose barcode a scan cannot tell from another's, grouped by barcode. */
export function listProductsWithSharedBarcode(index: BarcodeIndex): Product[] {
  return [...index.values()].filter((group) => group.length > 1).flat();
}

export function findOtherProductsWithBarcode(
  index: BarcodeIndex,
  { id, barcode }: Pick<Product, 'id' | 'barcode'>,
): Product[] {
  return index.get(getBarcodeKey(barcode))?.filter((product) => product.id !== id) ?? [];
}
