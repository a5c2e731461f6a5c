import { packProducts } from '@shelfroute/core/records/catalogue';
import type { Product } from '@shelfroute/core/records/product';
import { chunk } from 'es-toolkit';

/** A phone stores a page in one transaction, whose commit rewrites most of the search index. */
const MAX_PAGE_PRODUCT_COUNT = 2500;
/** Leaves room for the other fields below Firestore's 1 MiB document limit. */
export const MAX_PAGE_BYTES = 900_000;

function packWithinLimit(products: Product[]): string[] {
  const json = packProducts(products);
  if (Buffer.byteLength(json) <= MAX_PAGE_BYTES) return [json];
  return chunk(products, Math.ceil(products.length / 2)).flatMap(packWithinLimit);
}

/** Returns the `products_json` of each page. */
export function splitIntoPages(products: Product[]): string[] {
  return chunk(products, MAX_PAGE_PRODUCT_COUNT).flatMap(packWithinLimit);
}
