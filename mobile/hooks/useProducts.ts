import type { TaskStep } from '@shelfroute/core/records/task';
import { keepPreviousData } from '@tanstack/react-query';
import { useCallback } from 'react';

import { findProductsByBarcode, getProducts, searchProducts } from '../database/products';
import { type CatalogueProblem, getCatalogueProblems } from '../services/catalogue';
import { getLastOrder, getLastStockCount } from '../services/outletHistory';
import { useUserContext } from './sessionContexts';
import { useLocalQuery } from './useLocalQuery';

/** Searches active products by name, SKU or barcode. The last result stays while the next loads. */
export function useProductSearch(text: string) {
  return useLocalQuery(['productSearch', text], ['products'], (sql) => searchProducts(sql, text), {
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

export function useFindProductsByBarcode() {
  const { database } = useUserContext();
  return useCallback(
    (barcode: string) => database.read((sql) => findProductsByBarcode(sql, barcode)),
    [database],
  );
}

/** Returns the active products among `ids`, in that order. */
export function useProducts(ids: readonly string[]) {
  return useLocalQuery(['products', ids], ['products'], (sql) => getProducts(sql, ids), {
    placeholderData: keepPreviousData,
  });
}

export function useLastStockCount(outletId: string) {
  return useLocalQuery(['lastStockCount', outletId], ['visits', 'products', 'outlets'], (sql) =>
    getLastStockCount(sql, outletId),
  );
}

export function useLastOrder(outletId: string) {
  return useLocalQuery(['lastOrder', outletId], ['visits', 'products', 'outlets'], (sql) =>
    getLastOrder(sql, outletId),
  );
}

/** Returns why the catalogue makes a step impossible. A step that is possible has no value. */
export function useCatalogueProblems(): Partial<Record<TaskStep, CatalogueProblem | null>> {
  const query = useLocalQuery(['catalogueProblems'], ['products', 'cursors'], getCatalogueProblems);
  return query.data ?? {};
}
