import type { ChangeObserver } from '@shelfroute/client/changes';
import type { ChangeCursor } from '@shelfroute/core/records/catalogue';
import { throttle } from 'es-toolkit';

import type { DirectoryCache, DirectorySnapshot } from './directoryCache';
import { applyChanges, type NamedRecord } from './namedRecords';

const CACHE_WRITE_INTERVAL_MS = 10_000;

export interface DirectorySource<Record> {
  cache: DirectoryCache<Record>;
  /** Reads in bulk what precedes the returned cursor and follows `cursor`; with null, everything. */
  download: (cursor: ChangeCursor | null) => Promise<DirectorySnapshot<Record>>;
  listen: (cursor: ChangeCursor, observer: ChangeObserver<Record>) => () => void;
}

interface DirectoryState<Record> {
  data: Record[] | undefined;
  error: unknown;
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
  private pendingDownload: Promise<void> | null = null;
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
    if (this.state.error) this.publishState(null);
    void this.connect(this.connection.signal);
  };

  private async connect(signal: AbortSignal): Promise<void> {
    await (this.pendingDownload ??= this.downloadChanges());
    // A failed download leaves any earlier snapshot, which the listener updates once it is online.
    if (signal.aborted || !this.snapshot) return;

    const writeCache = throttle(() => this.writeCache(), CACHE_WRITE_INTERVAL_MS, { signal });
    const stopListening = this.source.listen(this.snapshot.cursor, {
      onChanges: (records, cursor) => {
        this.updateSnapshot({ records, cursor });
        writeCache();
      },
      onError: (error) => this.publishState(error),
    });
    signal.addEventListener('abort', stopListening);
  }

  private async downloadChanges(): Promise<void> {
    try {
      this.snapshot ??= this.cachedSnapshot = await this.source.cache.readSnapshot();
      this.publishState(null);
      this.updateSnapshot(await this.source.download(this.snapshot?.cursor ?? null));
    } catch (error) {
      this.publishState(error);
    } finally {
      this.pendingDownload = null;
    }
  }

  private updateSnapshot({ records, cursor }: DirectorySnapshot<Record>): void {
    if (!this.snapshot || records.length > 0)
      this.snapshot = { records: applyChanges(this.snapshot?.records ?? [], records), cursor };
    this.publishState(null);
  }

  private writeCache(): void {
    if (!this.snapshot || this.snapshot === this.cachedSnapshot) return;
    this.cachedSnapshot = this.snapshot;
    void this.source.cache.writeSnapshot(this.snapshot);
  }

  private publishState(error: unknown): void {
    const data = this.snapshot?.records;
    if (data === this.state.data && error === this.state.error) return;
    this.state = { data, error };
    for (const onChange of this.subscribers) onChange();
  }
}
