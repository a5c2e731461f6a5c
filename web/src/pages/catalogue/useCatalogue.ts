import type { Product } from '@shelfroute/core/records/product';
import { useMemo } from 'react';

import { searchProducts } from '../../directories/searchRecords';
import { useProducts } from '../../directories/useProducts';
import { indexBarcodes, listProductsWithSharedBarcode } from './sharedBarcodes';

export const PRODUCT_CATEGORIES = ['active', 'shared', 'unpriced', 'inactive'] as const;
type ProductCategory = (typeof PRODUCT_CATEGORIES)[number];

/** Returns the catalogue, its barcode index, and the products of each list that match `search`. */
export function useCatalogue(search: string) {
  const productsQuery = useProducts();
  const products = productsQuery.data;
  const barcodeIndex = useMemo(() => indexBarcodes(products ?? []), [products]);
  const sharingProducts = useMemo(
    () => listProductsWithSharedBarcode(barcodeIndex),
    [barcodeIndex],
  );

  const matchesByCategory = useMemo((): Record<ProductCategory, Product[]> => {
    const matches = searchProducts(products ?? [], search);
    const active = matches.filter((product) => product.active);
    return {
      active,
      shared: searchProducts(sharingProducts, search),
      unpriced: active.filter((product) => product.price_cents === null),
      inactive: matches.filter((product) => !product.active),
    };
  }, [products, sharingProducts, search]);

  return { productsQuery, barcodeIndex, matchesByCategory };
}
