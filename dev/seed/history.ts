import { DAY_MS, HOUR_MS, MINUTE_MS } from '@shelfroute/core/days';
import type { Task } from '@shelfroute/core/records/task';
import { NOT_POSSIBLE_REASONS } from '@shelfroute/core/records/visit';

import { finishTask } from './finishTask';
import type { SeedContext, TaskRecords } from './types';

/** Managers have not yet reviewed the visits of this last period. */
const REVIEW_DELAY_MS = 6 * HOUR_MS;

/** Returns the records of a planned task at `context.now`. */
export function simulateTask(context: SeedContext, task: Task): TaskRecords {
  const { random, now } = context;
  const startedAt = random.nextBoolean(8)
    ? task.due_to + random.nextInteger(5, 50) * MINUTE_MS
    : random.nextInteger(task.due_from, task.due_to - 30 * MINUTE_MS);
  if (startedAt + HOUR_MS > now) return { task };
  if (task.due_to + DAY_MS < now && random.nextBoolean(5))
    return { task: { ...task, status: 'missed' } };

  return finishTask(context, task, {
    startedAt,
    reviewStatus: startedAt + REVIEW_DELAY_MS < now ? 'approved' : 'submitted',
    flag: random.nextBoolean(3)
      ? random.pickItem(['far_from_outlet', 'low_accuracy'] as const)
      : undefined,
    notPossibleReason: random.nextBoolean(2)
      ? random.pickItem(NOT_POSSIBLE_REASONS.slice(0, 2))
      : undefined,
  });
}
