import {
  type CatalogueManifest,
  type CataloguePage,
  type ChangeCursor,
  getCatalogueManifestId,
  getCataloguePageId,
  unpackProducts,
} from '@shelfroute/core/records/catalogue';
import { AppError } from '@shelfroute/core/errors';
import type { Product } from '@shelfroute/core/records/product';
import { doc, type Firestore, getDoc } from 'firebase/firestore/lite';

import { awaitResponse } from './request';

/** The cursor that precedes every document. */
export const INITIAL_CURSOR: ChangeCursor = { seconds: 0, nanoseconds: 0, id: '' };

const PAGE_CONCURRENCY = 4;
const PAGE_TIMEOUT_MS = 60_000;

async function fetchCatalogueDocument<Data>(
  liteFirestore: Firestore,
  id: string,
): Promise<Data | undefined> {
  const snapshot = await awaitResponse(
    getDoc(doc(liteFirestore, 'cataloguePages', id)),
    PAGE_TIMEOUT_MS,
  );
  return snapshot.data() as Data | undefined;
}

/**
 * Passes each page of the published catalogue to `onPage`, one at a time, and returns the cursor
 * from which `listenToChanges` continues. With nothing published, that is `INITIAL_CURSOR`.
 */
export async function downloadCatalogue(
  liteFirestore: Firestore,
  orgId: string,
  onPage: (products: Product[], manifest: CatalogueManifest) => Promise<void> | void,
): Promise<ChangeCursor> {
  const manifest = await fetchCatalogueDocument<CatalogueManifest>(
    liteFirestore,
    getCatalogueManifestId(orgId),
  );
  if (!manifest) return INITIAL_CURSOR;

  const pageIds = Array.from({ length: manifest.page_count }, (_, index) =>
    getCataloguePageId(orgId, manifest.generation, index),
  );
  for (let start = 0; start < pageIds.length; start += PAGE_CONCURRENCY) {
    const pages = await Promise.all(
      pageIds
        .slice(start, start + PAGE_CONCURRENCY)
        .map((id) => fetchCatalogueDocument<CataloguePage>(liteFirestore, id)),
    );
    for (const page of pages) {
      if (!page)
        throw new AppError(
          'not_found',
          `catalogue generation ${manifest.generation} was replaced during the download`,
        );
      await onPage(unpackProducts(page), manifest);
    }
  }
  return manifest.snapshot_at;
}
