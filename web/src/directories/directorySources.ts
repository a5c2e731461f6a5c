import { downloadCatalogue, INITIAL_CURSOR } from '@shelfroute/client/catalogue';
import { listenToChanges } from '@shelfroute/client/changes';
import { countChanges, downloadChanges } from '@shelfroute/client/downloadChanges';
import { queryManaged, queryOrganisation, type ReadContext } from '@shelfroute/client/queries';
import type { Outlet } from '@shelfroute/core/records/outlet';
import type { Product } from '@shelfroute/core/records/product';
import { collection, type Firestore as LiteFirestore, query, where } from 'firebase/firestore/lite';

import { openDirectoryCache } from './directoryCache';
import type { DirectorySource } from './directoryStore';

/** From this many changed products on, the catalogue pages are the cheaper way to update. */
const CATALOGUE_RELOAD_CHANGE_COUNT = 1000;

interface DirectoryContext extends ReadContext {
  liteFirestore: LiteFirestore;
  userId: string;
}

function queryWithLite({ liteFirestore, user }: DirectoryContext, name: 'outlets' | 'products') {
  return query(collection(liteFirestore, name), where('org_id', '==', user.org_id));
}

export function createProductSource(context: DirectoryContext): DirectorySource<Product> {
  const products = queryWithLite(context, 'products');
  return {
    cache: openDirectoryCache('products', context.userId),
    async download(cursor) {
      const limit = CATALOGUE_RELOAD_CHANGE_COUNT;
      if (cursor && (await countChanges(products, cursor, limit)) < limit)
        return { records: [], cursor };

      const pages: Product[][] = [];
      const pagesCursor = await downloadCatalogue(
        context.liteFirestore,
        context.user.org_id,
        (page) => {
          pages.push(page);
        },
      );
      const changes = await downloadChanges<Product>(products, pagesCursor);
      return { records: [...pages, changes.records].flat(), cursor: changes.cursor };
    },
    listen: (cursor, observer) =>
      listenToChanges(queryOrganisation(context, 'products'), cursor, observer),
  };
}

/** A change cursor cannot see an outlet leave the user's region, so `regionVersion` invalidates the cache. */
export function createOutletSource(
  context: DirectoryContext,
  regionVersion: number,
): DirectorySource<Outlet> {
  const { region } = context.user;
  const allOutlets = queryWithLite(context, 'outlets');
  const outlets = region ? query(allOutlets, where('region', '==', region)) : allOutlets;
  return {
    cache: openDirectoryCache('outlets', JSON.stringify([context.userId, region, regionVersion])),
    download: (cursor) => downloadChanges(outlets, cursor ?? INITIAL_CURSOR),
    listen: (cursor, observer) =>
      listenToChanges(queryManaged(context, 'outlets'), cursor, observer),
  };
}
