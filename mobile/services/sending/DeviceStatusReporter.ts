import { callFunction } from '@shelfroute/client/callFunction';
import { reportDeviceStatusContract } from '@shelfroute/core/callables/users';
import { MINUTE_MS } from '@shelfroute/core/days';

import { countUnsentItems } from '../../database/syncItems';
import type { UserContext } from '../userContext';

/** Lets a burst of sends finish, so that it causes one report. */
const REPORT_DELAY_MS = 5000;
const MIN_REPORT_INTERVAL_MS = MINUTE_MS;
const UNCHANGED_REPORT_INTERVAL_MS = 15 * MINUTE_MS;

/** Tells the server this phone's unsent count after sync activity, at most once a minute. */
export class DeviceStatusReporter {
  private readonly unsubscribe;
  private timer: ReturnType<typeof setTimeout> | null = null;
  private lastAttemptAt = -Infinity;
  private lastReport: { unsentCount: number; reportedAt: number } | null = null;

  constructor(private readonly context: UserContext) {
    this.unsubscribe = context.database.subscribe((topics) => {
      if (topics.includes('queue')) this.scheduleReport();
    });
  }

  stop(): void {
    this.unsubscribe();
    if (this.timer) clearTimeout(this.timer);
  }

  /** Never rejects: the next sync activity repeats a report that failed. */
  async report(): Promise<void> {
    const { database, firebase, deviceId } = this.context;
    try {
      const unsentCount = await database.read(countUnsentItems);
      if (this.isAlreadyReported(unsentCount)) return;
      this.lastAttemptAt = Date.now();
      await callFunction(firebase.functions, reportDeviceStatusContract, {
        device_id: deviceId,
        unsent_count: unsentCount,
      });
      this.lastReport = { unsentCount, reportedAt: Date.now() };
    } catch {
      this.lastReport = null;
    }
  }

  private isAlreadyReported(unsentCount: number): boolean {
    return (
      this.lastReport?.unsentCount === unsentCount &&
      Date.now() - this.lastReport.reportedAt < UNCHANGED_REPORT_INTERVAL_MS
    );
  }

  private scheduleReport(): void {
    const isThrottled = Date.now() - this.lastAttemptAt < MIN_REPORT_INTERVAL_MS;
    this.timer ??= setTimeout(
      () => {
        this.timer = null;
        void this.report();
      },
      isThrottled ? MIN_REPORT_INTERVAL_MS : REPORT_DELAY_MS,
    );
  }
}
