import { toAppError } from '@shelfroute/client/errors';

import { feedFailed, feedErrorCleared } from '../../store/transferSlice';
import { getRetryDelayMs } from '../backoff';
import { refreshIdToken } from '../session/idToken';
import type { UserContext } from '../userContext';

/** Keeps one kind of record up to date, from its stored cursor, until `signal` aborts. */
export type RunFeed = (context: UserContext, signal: AbortSignal) => Promise<void>;

/** Runs a `RunFeed`, and restarts it with backoff when it rejects. */
export class Feed {
  private abortController = new AbortController();
  private retryTimer: ReturnType<typeof setTimeout> | null = null;

  constructor(
    private readonly context: UserContext,
    private readonly name: string,
    private readonly run: RunFeed,
  ) {}

  restart(failureCount = 0): void {
    this.stop();
    this.abortController = new AbortController();
    const { signal } = this.abortController;
    this.run(this.context, signal).catch((error: unknown) => {
      if (!signal.aborted) this.scheduleRetry(error, failureCount + 1);
    });
  }

  /** Restarts at once if the feed is waiting after a failure. */
  retryNow(): void {
    if (this.retryTimer) this.restart();
  }

  stop(): void {
    this.abortController.abort();
    if (this.retryTimer) clearTimeout(this.retryTimer);
    this.retryTimer = null;
    this.context.dispatch(feedErrorCleared(this.name));
  }

  private scheduleRetry(error: unknown, failureCount: number): void {
    const errorCode = toAppError(error).code;
    this.stop();
    this.context.dispatch(feedFailed({ feedName: this.name, errorCode }));
    // After a role change, the rules refuse the old token.
    if (errorCode === 'forbidden')
      refreshIdToken(this.context.firebase.auth).catch(() => undefined);
    this.retryTimer = setTimeout(() => this.restart(failureCount), getRetryDelayMs(failureCount));
  }
}
