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

/** The phone stores a batch in one transaction, and each commit rewrites most index pages. */
const BATCH_PAGE_COUNT = 5;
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

async function fetchPage(liteFirestore: Firestore, manifest: CatalogueManifest, index: number) {
  const { org_id, generation } = manifest;
  const pageId = getCataloguePageId(org_id, generation, index);
  const page = await fetchCatalogueDocument<CataloguePage>(liteFirestore, pageId);
  if (page) return unpackProducts(page);
  throw new AppError(
    'not_found',
    `catalogue generation ${generation} was replaced during the download`,
  );
}

async function fetchBatch(
  liteFirestore: Firestore,
  manifest: CatalogueManifest,
  firstIndex: number,
) {
  const length = Math.min(BATCH_PAGE_COUNT, manifest.page_count - firstIndex);
  const requests = Array.from({ length }, (_, offset) =>
    fetchPage(liteFirestore, manifest, firstIndex + offset),
  );
  return (await Promise.all(requests)).flat();
}

/**
 * Passes the published catalogue to `onBatch`, one batch at a time, and returns the cursor
 * from which `listenToChanges` continues. With nothing published, that is `INITIAL_CURSOR`.
 */
export async function downloadCatalogue(
  liteFirestore: Firestore,
  orgId: string,
  onBatch: (products: Product[], manifest: CatalogueManifest) => Promise<void> | void,
): Promise<ChangeCursor> {
  const manifest = await fetchCatalogueDocument<CatalogueManifest>(
    liteFirestore,
    getCatalogueManifestId(orgId),
  );
  if (!manifest) return INITIAL_CURSOR;

  let batch: Product[] | undefined;
  for (let firstIndex = 0; firstIndex < manifest.page_count; firstIndex += BATCH_PAGE_COUNT) {
    // This batch downloads while `onBatch` stores the previous one.
    [batch] = await Promise.all([
      fetchBatch(liteFirestore, manifest, firstIndex),
      batch && onBatch(batch, manifest),
    ]);
  }
  if (batch) await onBatch(batch, manifest);
  return manifest.snapshot_at;
}
