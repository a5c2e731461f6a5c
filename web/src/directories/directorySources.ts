import { downloadCatalogue, INITIAL_CURSOR } from '@shelfroute/client/catalogue';
import { listenToChanges } from '@shelfroute/client/changes';
import { queryManaged, queryOrganisation, type ReadContext } from '@shelfroute/client/queries';
import type { Outlet } from '@shelfroute/core/records/outlet';
import type { Product } from '@shelfroute/core/records/product';
import type { Firestore as LiteFirestore } from 'firebase/firestore/lite';

import { openDirectoryCache } from './directoryCache';
import type { DirectorySource } from './directoryStore';

export interface DirectoryContext extends ReadContext {
  liteFirestore: LiteFirestore;
  userId: string;
}

export function createProductSource(context: DirectoryContext): DirectorySource<Product> {
  return {
    cache: openDirectoryCache('products', context.userId),
    async download() {
      const pages: Product[][] = [];
      const cursor = await downloadCatalogue(context.liteFirestore, context.user.org_id, (page) => {
        pages.push(page);
      });
      return { records: pages.flat(), cursor };
    },
    listen: (cursor, observer) =>
      listenToChanges(queryOrganisation(context, 'products'), cursor, observer),
  };
}

/** A change cursor cannot see an outlet leave the user's region, so `regionVersion` voids the cache. */
export function createOutletSource(
  context: DirectoryContext,
  regionVersion: number,
): DirectorySource<Outlet> {
  const scope = JSON.stringify([context.userId, context.user.region, regionVersion]);
  return {
    cache: openDirectoryCache('outlets', scope),
    download: () => Promise.resolve({ records: [], cursor: INITIAL_CURSOR }),
    listen: (cursor, observer) =>
      listenToChanges(queryManaged(context, 'outlets'), cursor, observer),
  };
}
