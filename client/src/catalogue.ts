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

const PAGE_CONCURRENCY = 3;
/** Three concurrent pages of a usual 330 kB arrive within this time at 70 kbit/s. */
const PAGE_TIMEOUT_MS = 120_000;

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
  if (page) return page;
  throw new AppError(
    'not_found',
    `catalogue generation ${generation} was replaced during the download`,
  );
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

  // Later pages download while `onPage` stores an earlier one.
  const requests: Promise<CataloguePage>[] = [];
  for (let index = 0; index < manifest.page_count; index += 1) {
    const request = fetchPage(liteFirestore, manifest, index);
    // A rejection is reported when its page is awaited, unless an earlier page has failed.
    request.catch(() => undefined);
    requests.push(request);
    const oldestRequest = requests.length === PAGE_CONCURRENCY ? requests.shift() : undefined;
    if (oldestRequest) await onPage(unpackProducts(await oldestRequest), manifest);
  }
  for (const request of requests) await onPage(unpackProducts(await request), manifest);
  return manifest.snapshot_at;
}
