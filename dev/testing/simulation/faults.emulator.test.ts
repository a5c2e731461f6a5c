import fc from 'fast-check';
import { test } from 'vitest';

import { schedule } from './actions';
import { runSchedule } from './runSchedule';

// `npm run test:faults` raises the count and varies the seed.
const scheduleCount = Number(process.env.FAULT_SCHEDULE_COUNT ?? 8);
const seed = Number(process.env.FAULT_SEED ?? 1);
const TIMEOUT_PER_SCHEDULE_MS = 30_000;

test(
  `no finished work is lost, changed or doubled in ${scheduleCount} faulty days from seed ${seed}`,
  { timeout: scheduleCount * TIMEOUT_PER_SCHEDULE_MS },
  () =>
    fc.assert(fc.asyncProperty(schedule, runSchedule), {
      numRuns: scheduleCount,
      seed,
      includeErrorInReport: true,
      // Shrinking replays hundreds of schedules, and would end in a timeout instead of a report.
      endOnFailure: true,
    }),
);
