import type { Product } from '@shelfroute/core/records/product';

import { type Directory, useDirectory } from './directoryContext';

/** Returns the whole catalogue, deactivated products included, live and sorted by name. */
export function useProducts(): Directory<Product> {
  return useDirectory((stores) => stores.products);
}
