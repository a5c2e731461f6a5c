import { downloadCatalogue } from '@shelfroute/client/catalogue';
import { awaitResponse } from '@shelfroute/client/request';
import {
  type CatalogueManifest,
  type ChangeCursor,
  getCatalogueManifestId,
} from '@shelfroute/core/records/catalogue';
import {
  collection,
  doc,
  getCount,
  getDoc,
  limit,
  query,
  Timestamp,
  where,
} from 'firebase/firestore/lite';

import { saveProducts } from '../../database/products';
import { getSetting, setSetting } from '../../database/settings';
import { catalogueProgressed } from '../../store/transferSlice';
import type { UserContext } from '../userContext';
import { consumeChanges } from './consumeChanges';
import type { RunFeed } from './Feed';

/** From this many changes on, reloading the pages is cheaper than reading each product. */
export const PAGE_RELOAD_CHANGE_COUNT = 1000;

async function isCursorOutdated({ firebase, orgId }: UserContext, cursor: ChangeCursor) {
  const { liteFirestore } = firebase;
  const manifestReference = doc(liteFirestore, 'cataloguePages', getCatalogueManifestId(orgId));
  const manifestSnapshot = await awaitResponse(getDoc(manifestReference));
  const snapshotAt = (manifestSnapshot.data() as CatalogueManifest | undefined)?.snapshot_at;
  if (!snapshotAt || snapshotAt.seconds < cursor.seconds) return false;
  const packedChanges = query(
    collection(liteFirestore, 'products'),
    where('org_id', '==', orgId),
    where('updated_at', '>', new Timestamp(cursor.seconds, cursor.nanoseconds)),
    where('updated_at', '<=', new Timestamp(snapshotAt.seconds, snapshotAt.nanoseconds)),
    limit(PAGE_RELOAD_CHANGE_COUNT),
  );
  const { count } = (await awaitResponse(getCount(packedChanges))).data();
  return count >= PAGE_RELOAD_CHANGE_COUNT;
}

/** Loads the catalogue pages into SQLite and returns the cursor that follows them. */
export async function loadCataloguePages(context: UserContext): Promise<ChangeCursor> {
  const { database, dispatch, firebase, orgId } = context;
  let loadedCount = 0;
  try {
    const cursor = await downloadCatalogue(
      firebase.liteFirestore,
      orgId,
      async (products, manifest) => {
        await database.write(['products'], (sql) => saveProducts(sql, products));
        loadedCount += products.length;
        dispatch(catalogueProgressed({ loadedCount, totalCount: manifest.product_count }));
      },
    );
    // Without pages nothing is loaded yet, and the first changes store the cursor instead.
    if (loadedCount > 0)
      await database.write(['cursors'], (sql) => setSetting(sql, 'products_cursor', cursor));
    return cursor;
  } finally {
    dispatch(catalogueProgressed(null));
  }
}

export const receiveProducts: RunFeed = async (context, signal) => {
  const { database } = context;
  const storedCursor = await database.read((sql) => getSetting(sql, 'products_cursor'));
  const cursor =
    storedCursor && !(await isCursorOutdated(context, storedCursor))
      ? storedCursor
      : await loadCataloguePages(context);
  await consumeChanges(context, signal, { collectionName: 'products', cursor }, (products, next) =>
    database.write(['products', 'cursors'], async (sql) => {
      await saveProducts(sql, products);
      await setSetting(sql, 'products_cursor', next);
    }),
  );
};
