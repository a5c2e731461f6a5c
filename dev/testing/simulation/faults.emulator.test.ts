import fc from 'fast-check';
import { beforeAll, test } from 'vitest';

import { loadRules } from '../phone/emulatorProject';
import { schedule } from './actions';
import { runSchedule } from './runSchedule';

// `npm run test:faults` raises the count and varies the seed.
const scheduleCount = Number(process.env.FAULT_SCHEDULE_COUNT ?? 12);
const seed = Number(process.env.FAULT_SEED ?? 1);
const TIMEOUT_PER_SCHEDULE_MS = 30_000;

beforeAll(loadRules);

test(
  `no finished work is lost, changed or doubled in ${scheduleCount} faulty days from seed ${seed}`,
  { timeout: scheduleCount * TIMEOUT_PER_SCHEDULE_MS },
  () =>
    fc.assert(fc.asyncProperty(schedule, runSchedule), {
      numRuns: scheduleCount,
      seed,
      includeErrorInReport: true,
    }),
);
