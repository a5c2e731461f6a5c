import { type ReactNode, useMemo } from 'react';

import { useSession } from '../hooks/useSession';
import { DirectoryStoresContext } from './directoryContext';
import { createOutletSource, createProductSource } from './directorySources';
import { DirectoryStore } from './directoryStore';

/** Holds the outlets and products of the signed-in user. Each is read when a page first uses it. */
export function DirectoryProvider({ children }: { children: ReactNode }) {
  const { firestore, liteFirestore, user, organisation } = useSession();
  const { id: userId, org_id, region } = user;
  // Outlets are never deleted, so none can leave the query of a user who sees all regions.
  const regionVersion = region ? (organisation.outlets_version[region] ?? 0) : 0;

  const context = useMemo(
    () => ({ firestore, liteFirestore, userId, user: { org_id, region } }),
    [firestore, liteFirestore, userId, org_id, region],
  );
  const products = useMemo(() => new DirectoryStore(createProductSource(context)), [context]);
  const stores = useMemo(
    () => ({ products, outlets: new DirectoryStore(createOutletSource(context, regionVersion)) }),
    [products, context, regionVersion],
  );

  return <DirectoryStoresContext value={stores}>{children}</DirectoryStoresContext>;
}
