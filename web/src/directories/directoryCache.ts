import type { ChangeCursor } from '@shelfroute/core/records/catalogue';
import { clear, createStore, get, set } from 'idb-keyval';

/** Every record of a directory as of `cursor`, sorted by name. */
export interface DirectorySnapshot<Record> {
  records: Record[];
  cursor: ChangeCursor;
}

export interface DirectoryCache<Record> {
  readSnapshot: () => Promise<DirectorySnapshot<Record> | null>;
  writeSnapshot: (snapshot: DirectorySnapshot<Record>) => Promise<void>;
}

type CacheEntry<Record> = DirectorySnapshot<Record> & { scope: string };

const store = createStore('shelfroute', 'directories');

/**
 * Returns the IndexedDB entry `name`. A snapshot written with another `scope` (such as another
 * user's) reads as null. Storage failures are logged, since the server can supply everything again.
 */
export function openDirectoryCache<Record>(name: string, scope: string): DirectoryCache<Record> {
  return {
    async readSnapshot() {
      const entry = await get<CacheEntry<Record>>(name, store).catch(console.warn);
      return entry && entry.scope === scope ? entry : null;
    },
    writeSnapshot: (snapshot) => set(name, { ...snapshot, scope }, store).catch(console.warn),
  };
}

export function clearDirectoryCache(): Promise<void> {
  return clear(store);
}
