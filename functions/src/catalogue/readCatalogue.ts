import {
  type CatalogueManifest,
  type CataloguePage,
  getCatalogueManifestId,
  getCataloguePageId,
  unpackProducts,
} from '@shelfroute/core/records/catalogue';
import type { Product } from '@shelfroute/core/records/product';
import { getFirestore, Timestamp, type Transaction } from 'firebase-admin/firestore';

import { fetchRecord, fetchRecordsById, queryOrganisation } from '../shared/collections';
import { streamRecords } from '../shared/streamRecords';

export async function fetchManifest(orgId: string, transaction?: Transaction) {
  const manifest = await fetchRecord('cataloguePages', getCatalogueManifestId(orgId), transaction);
  return manifest as CatalogueManifest | undefined;
}

/** Queries the products that `manifest` may lack: all of them when nothing is published. */
export function queryUnpublishedProducts(orgId: string, manifest: CatalogueManifest | undefined) {
  const products = queryOrganisation('products', orgId);
  if (!manifest) return products;
  const { seconds, nanoseconds } = manifest.snapshot_at;
  return products.where('updated_at', '>=', new Timestamp(seconds, nanoseconds));
}

/** Reads in one transaction, because another publication may delete the pages meanwhile. */
export function fetchPublishedCatalogue(orgId: string) {
  return getFirestore().runTransaction(
    async (transaction) => {
      const manifest = await fetchManifest(orgId, transaction);
      if (!manifest) return { manifest, products: [] };
      const pageIds = Array.from({ length: manifest.page_count }, (_, index) =>
        getCataloguePageId(orgId, manifest.generation, index),
      );
      const pages = await fetchRecordsById('cataloguePages', pageIds, transaction);
      const products = [...pages.values()].flatMap((page) => unpackProducts(page as CataloguePage));
      return { manifest, products };
    },
    { readOnly: true },
  );
}

/** Returns every product, at the cost of one read per published page and per later change. */
export async function fetchCurrentProducts(orgId: string): Promise<Product[]> {
  const { manifest, products } = await fetchPublishedCatalogue(orgId);
  const changedProducts = await streamRecords(queryUnpublishedProducts(orgId, manifest));
  const productsById = new Map(
    [...products, ...changedProducts].map((product) => [product.id, product]),
  );
  return [...productsById.values()];
}
