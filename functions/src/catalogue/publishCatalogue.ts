import { randomUUID } from 'node:crypto';

import {
  type CatalogueManifest,
  getCatalogueManifestId,
  getCataloguePageId,
} from '@shelfroute/core/records/catalogue';
import { mapAsync } from 'es-toolkit';

import { getReference, queryOrganisation, runTransaction } from '../shared/collections';
import { countRecords } from '../shared/streamRecords';
import { fetchCurrentProducts, fetchManifest, queryUnpublishedProducts } from './readCatalogue';
import { splitIntoPages } from './splitIntoPages';

/** A new phone reads each unpublished product separately, so this bounds its extra reads. */
export const REPUBLISH_CHANGE_COUNT = 25;

/** For a function that may publish, which holds the whole catalogue in the instance's memory. */
export const PUBLISHER_OPTIONS = { timeoutSeconds: 300, concurrency: 2 };
const WRITE_OPTIONS = { concurrency: 8 };

/** Generations are unique per organisation, and sort as text in the order in which they started. */
async function startGeneration(orgId: string) {
  const { writeTime } = await getReference('cataloguePublications', orgId).set({
    id: orgId,
    nonce: randomUUID(),
  });
  const { seconds, nanoseconds } = writeTime;
  return {
    generation: `${seconds}-${String(nanoseconds).padStart(9, '0')}`,
    snapshot_at: { seconds, nanoseconds, id: '' },
  };
}

async function writePages(orgId: string, generation: string, pages: string[]): Promise<void> {
  const documents = pages.map((products_json, index) => ({
    id: getCataloguePageId(orgId, generation, index),
    org_id: orgId,
    generation,
    products_json,
  }));
  await mapAsync(
    documents,
    (page) => getReference('cataloguePages', page.id).set(page),
    WRITE_OPTIONS,
  );
}

/** Stores `manifest` unless a later generation is published. Returns the generation it found. */
function writeManifestIfLatest(manifest: CatalogueManifest): Promise<string> {
  return runTransaction(async (transaction) => {
    const storedGeneration = (await fetchManifest(manifest.org_id, transaction))?.generation ?? '';
    if (storedGeneration < manifest.generation)
      transaction.set(getReference('cataloguePages', manifest.id), manifest);
    return storedGeneration;
  });
}

async function deletePages(orgId: string, isObsolete: (generation: string) => boolean) {
  const { docs } = await queryOrganisation('cataloguePages', orgId).select('generation').get();
  const obsoletePages = docs.filter((page) => isObsolete(page.get('generation') as string));
  await mapAsync(obsoletePages, (page) => page.ref.delete(), WRITE_OPTIONS);
}

/**
 * Publishes the organisation's products as a new generation of pages. Of overlapping calls, the
 * one that started last wins. The replaced generation is kept for downloads in progress.
 */
export async function publishCatalogue(orgId: string): Promise<void> {
  const { generation, snapshot_at } = await startGeneration(orgId);
  const products = await fetchCurrentProducts(orgId);
  const pages = splitIntoPages(products);
  await writePages(orgId, generation, pages);
  const storedGeneration = await writeManifestIfLatest({
    id: getCatalogueManifestId(orgId),
    org_id: orgId,
    generation,
    page_count: pages.length,
    product_count: products.length,
    snapshot_at,
  });

  if (storedGeneration > generation) await deletePages(orgId, (other) => other === generation);
  else await deletePages(orgId, (other) => other < generation && other !== storedGeneration);
}

/** Publishes once `REPUBLISH_CHANGE_COUNT` products have changed since the last publication. */
export async function publishCatalogueIfStale(orgId: string): Promise<void> {
  const unpublishedProducts = queryUnpublishedProducts(orgId, await fetchManifest(orgId));
  const changeCount = await countRecords(unpublishedProducts, REPUBLISH_CHANGE_COUNT);
  if (changeCount >= REPUBLISH_CHANGE_COUNT) await publishCatalogue(orgId);
}
