import type { Outlet } from '@shelfroute/core/records/outlet';
import type { Product } from '@shelfroute/core/records/product';
import { createContext, use, useState, useSyncExternalStore } from 'react';

import type { QueryState } from '../hooks/useSubscription';
import type { DirectoryStore } from './directoryStore';
import type { NamedRecord } from './namedRecords';

interface DirectoryStores {
  outlets: DirectoryStore<Outlet>;
  products: DirectoryStore<Product>;
}

export type Directory<Record> = QueryState<Record[]>;

export const DirectoryStoresContext = createContext<DirectoryStores | null>(null);

const subscribeToNothing = () => () => {};

/** With `isEnabled` false, this caller starts no download and is not told of changes. */
export function useDirectory<Record extends NamedRecord>(
  selectStore: (stores: DirectoryStores) => DirectoryStore<Record>,
  isEnabled = true,
): Directory<Record> {
  const stores = use(DirectoryStoresContext);
  if (!stores) throw new Error('useDirectory must be called inside DirectoryProvider');
  const store = selectStore(stores);
  const { data, error } = useSyncExternalStore(
    isEnabled ? store.subscribe : subscribeToNothing,
    store.getState,
  );

  // While a replaced store reloads, the previous records stay, so that open forms survive.
  const [previousData, setPreviousData] = useState(data);
  if (data && data !== previousData) setPreviousData(data);

  return { data: data ?? previousData, error, refetch: store.reconnect };
}
