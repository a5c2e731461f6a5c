import type { Product } from '@shelfroute/core/records/product';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import { getReference } from '../shared/collections';

/** Every product is written through this function, so that change cursors see the write. */
export function writeProduct(transaction: Transaction, product: Product): void {
  const document = { ...product, updated_at: FieldValue.serverTimestamp() };
  transaction.set(getReference('products', product.id), document);
}
