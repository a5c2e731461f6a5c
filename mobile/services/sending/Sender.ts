import {
  getNextAttemptTime,
  listDueItems,
  makeUnsentItemsDue,
  type Pool,
} from '../../database/syncItems';
import { sendEnded, sendProgressed } from '../../store/transferSlice';
import type { SyncItem } from '../../types/records';
import type { SqlExecutor } from '../../types/sql';
import { MAX_RETRY_DELAY_MS, MIN_RETRY_DELAY_MS } from '../backoff';
import type { UserContext } from '../userContext';
import { type Delivery, loadDelivery } from './deliveries';
import { sendItem } from './sendItem';

const POOL_SIZES: Record<Pool, number> = { records: 8, files: 2 };

/** Sends the queue through two pools, refilling each as soon as one of its items settles. */
export class Sender {
  private readonly activeIds: Record<Pool, Set<string>> = { records: new Set(), files: new Set() };
  private readonly abortController = new AbortController();
  private readonly unsubscribe;
  private idleCallbacks: (() => void)[] = [];
  private timer?: ReturnType<typeof setTimeout>;
  private isPaused = true;
  private isRefillQueued = false;

  constructor(private readonly context: UserContext) {
    this.unsubscribe = context.database.subscribe((topics) => {
      if (topics.includes('queue')) this.requestRefill();
    });
  }

  /** Attempts every unsent item whatever its backoff, and resolves once no item is in flight. */
  async sendNow(): Promise<void> {
    this.isPaused = false;
    await this.context.database.write(['queue'], makeUnsentItemsDue);
    await new Promise<void>((resolve) => {
      this.idleCallbacks.push(resolve);
      this.requestRefill();
    });
  }

  /** Starts no further attempt until `sendNow`. */
  pause(): void {
    this.isPaused = true;
  }

  /** Abandons the attempts in flight. Their items stay queued, and sending them again is safe. */
  stop(): void {
    this.abortController.abort();
    this.unsubscribe();
    clearTimeout(this.timer);
    this.reportIdle();
  }

  private get isStopped(): boolean {
    return this.abortController.signal.aborted;
  }

  private requestRefill(): void {
    if (this.isStopped) return this.reportIdle();
    if (this.isRefillQueued) return;
    this.isRefillQueued = true;
    this.context.database
      .read((sql) => this.refill(sql))
      .catch(() => {
        this.scheduleRefill(MIN_RETRY_DELAY_MS);
        this.reportIdle();
      });
  }

  /** Runs as one read, so an item and its record are loaded at the same revision. */
  private async refill(sql: SqlExecutor): Promise<void> {
    this.isRefillQueued = false;
    const startedAt = Date.now();
    for (const pool of ['records', 'files'] as const) {
      const activeIds = [...this.activeIds[pool]];
      const freeCount = POOL_SIZES[pool] - activeIds.length;
      if (this.isPaused || this.isStopped || freeCount === 0) continue;
      for (const item of await listDueItems(sql, pool, activeIds, freeCount))
        void this.send(pool, item, await loadDelivery(this.context, sql, item));
    }
    const nextAttemptAt = await getNextAttemptTime(sql, startedAt);
    if (nextAttemptAt !== null) this.scheduleRefill(nextAttemptAt - Date.now());
    const activeCount = this.activeIds.records.size + this.activeIds.files.size;
    if (activeCount === 0 && !this.isRefillQueued) this.reportIdle();
  }

  private async send(pool: Pool, item: SyncItem, delivery: Delivery | null): Promise<void> {
    if (this.isStopped) return;
    this.activeIds[pool].add(item.id);
    this.context.dispatch(sendProgressed({ itemId: item.id, fraction: 0 }));
    try {
      await sendItem(this.context, item, delivery, this.abortController.signal);
    } catch {
      // The outcome was not stored, so the item is still due: releasing it at once would loop.
      await new Promise((resolve) => setTimeout(resolve, MIN_RETRY_DELAY_MS));
    }
    this.activeIds[pool].delete(item.id);
    this.context.dispatch(sendEnded(item.id));
    this.requestRefill();
  }

  private scheduleRefill(delayMs: number): void {
    clearTimeout(this.timer);
    if (this.isStopped) return;
    this.timer = setTimeout(() => this.requestRefill(), Math.min(delayMs, MAX_RETRY_DELAY_MS));
  }

  private reportIdle(): void {
    this.idleCallbacks.forEach((callback) => callback());
    this.idleCallbacks = [];
  }
}
