import type { ChangeObserver } from '@shelfroute/client/changes';
import type { ChangeCursor } from '@shelfroute/core/records/catalogue';
import { throttle } from 'es-toolkit';

import type { DirectoryCache, DirectorySnapshot } from './directoryCache';
import { applyChanges, type NamedRecord } from './namedRecords';

const CACHE_WRITE_INTERVAL_MS = 10_000;

export interface DirectorySource<Record> {
  cache: DirectoryCache<Record>;
  /** Reads every record, in any order. Called only when the cache is empty. */
  download: () => Promise<DirectorySnapshot<Record>>;
  listen: (cursor: ChangeCursor, observer: ChangeObserver<Record>) => () => void;
}

export interface DirectoryState<Record> {
  data: Record[] | undefined;
  error: Error | null;
}

/**
 * Keeps a large collection in memory, for `useSyncExternalStore`. It listens to the server only
 * while it has a subscriber, and resumes from its cursor, so that reads grow with what changed.
 */
export class DirectoryStore<Record extends NamedRecord> {
  private readonly subscribers = new Set<() => void>();
  private state: DirectoryState<Record> = { data: undefined, error: null };
  private snapshot: DirectorySnapshot<Record> | null = null;
  private cachedSnapshot: DirectorySnapshot<Record> | null = null;
  private initialLoad: Promise<DirectorySnapshot<Record>> | null = null;
  private connection: AbortController | null = null;

  constructor(private readonly source: DirectorySource<Record>) {}

  getState = (): DirectoryState<Record> => this.state;

  subscribe = (onChange: () => void): (() => void) => {
    this.subscribers.add(onChange);
    if (this.subscribers.size === 1) this.reconnect();
    return () => {
      this.subscribers.delete(onChange);
      if (this.subscribers.size === 0) this.connection?.abort();
    };
  };

  reconnect = (): void => {
    this.connection?.abort();
    this.connection = new AbortController();
    if (this.state.error) this.publish(null);
    this.connect(this.connection.signal).catch((error: Error) => {
      this.initialLoad = null;
      this.publish(error);
    });
  };

  private async loadSnapshot(): Promise<DirectorySnapshot<Record>> {
    this.cachedSnapshot = await this.source.cache.readSnapshot();
    if (this.cachedSnapshot) return this.cachedSnapshot;
    const { records, cursor } = await this.source.download();
    return { records: applyChanges([], records), cursor };
  }

  private async connect(signal: AbortSignal): Promise<void> {
    const initialSnapshot = await (this.initialLoad ??= this.loadSnapshot());
    if (signal.aborted) return;
    let snapshot = (this.snapshot ??= initialSnapshot);
    // An empty snapshot proves nothing until the listener has answered.
    if (snapshot.records.length > 0) this.publish(null);

    const writeCache = throttle(() => this.writeCache(), CACHE_WRITE_INTERVAL_MS, { signal });
    const stopListening = this.source.listen(snapshot.cursor, {
      onChanges: (changes, cursor) => {
        if (changes.length > 0)
          this.snapshot = snapshot = { records: applyChanges(snapshot.records, changes), cursor };
        this.publish(null);
        writeCache();
      },
      onError: (error) => this.publish(error),
    });
    signal.addEventListener('abort', stopListening);
  }

  private writeCache(): void {
    if (!this.snapshot || this.snapshot === this.cachedSnapshot) return;
    this.cachedSnapshot = this.snapshot;
    void this.source.cache.writeSnapshot(this.snapshot);
  }

  private publish(error: Error | null): void {
    const data = this.snapshot?.records;
    if (data === this.state.data && error === this.state.error) return;
    this.state = { data, error };
    for (const onChange of this.subscribers) onChange();
  }
}
