import { DAY_MS, getDay, HOUR_MS, MINUTE_MS, toInstant } from '@shelfroute/core/days';
import type { Outlet } from '@shelfroute/core/records/outlet';
import type { Task } from '@shelfroute/core/records/task';
import type { User } from '@shelfroute/core/records/user';
import { REVIEW_FLAGS } from '@shelfroute/core/records/visit';
import { getTaskAssigneeFields, getTaskOutletFields } from '@shelfroute/core/taskFields';

import { buildTask } from '../testing/builders';
import { finishTask } from './finishTask';
import { CORNER_MARKET } from './outlets';
import { FULL_VISIT, PLANNED_OUTLET_COUNT, type Territory } from './plans';
import { getCyclicItem } from './random';
import { SHELF_AUDIT } from './templates';
import type { SeedContext, TaskRecords, VisitOptions } from './types';

const RETURN_COMMENT = 'The top shelf is cut off. Please retake it.';

/** One visit of each kind that a manager meets in review. */
const REVIEW_CASES: Partial<VisitOptions>[] = [
  ...REVIEW_FLAGS.map((flag) => ({ flag })),
  { notPossibleReason: 'closed' },
  { reviewStatus: 'returned', reviewComment: RETURN_COMMENT },
  { reviewStatus: 'returned', reviewComment: 'Please count the tea and coffee again.' },
  { hasRecordings: true },
];

function buildSingleTask(
  worker: User,
  outlet: Outlet,
  dueFrom: number,
  fields: Partial<Task> = {},
) {
  return buildTask({
    id: `${outlet.id}-${worker.id}-${dueFrom / MINUTE_MS}`,
    org_id: worker.org_id,
    ...getTaskOutletFields(outlet),
    ...getTaskAssigneeFields(worker),
    ...FULL_VISIT,
    template_version: SHELF_AUDIT.version,
    due_from: dueFrom,
    ...fields,
  });
}

function getOutletWithoutPlan({ outlets }: Territory, index: number): Outlet {
  return getCyclicItem(outlets.slice(PLANNED_OUTLET_COUNT), index);
}

function getTodayInstant({ now, timeZone }: SeedContext, timeOfDay: string): number {
  return toInstant(getDay(now, timeZone), timeOfDay, timeZone);
}

/** Yesterday's visits that await review, and an unplanned visit by each worker before that. */
export function buildReviewCases(context: SeedContext, territories: Territory[]): TaskRecords[] {
  const yesterday = getTodayInstant(context, '15:00') - DAY_MS;
  const reviewCases = REVIEW_CASES.map((options, index) => {
    const territory = getCyclicItem(territories, index);
    const dueFrom = yesterday - index * 15 * MINUTE_MS;
    const task = buildSingleTask(territory.worker, getOutletWithoutPlan(territory, 0), dueFrom);
    const startedAt = dueFrom + 4 * MINUTE_MS;
    return finishTask(context, task, { startedAt, reviewStatus: 'submitted', ...options });
  });
  const unplannedVisits = territories.map((territory, index) => {
    const startedAt = yesterday + 2 * HOUR_MS - index * DAY_MS;
    const task = buildSingleTask(territory.worker, getOutletWithoutPlan(territory, 1), startedAt, {
      origin: 'unplanned',
      instructions: '',
    });
    return finishTask(context, task, {
      startedAt,
      reviewStatus: index === 0 ? 'submitted' : 'approved',
    });
  });
  return [...reviewCases, ...unplannedVisits];
}

/** A day with approved, submitted, returned and planned tasks, whatever the time of day. */
export function buildWorkerDay(context: SeedContext, territory: Territory): TaskRecords[] {
  const { worker } = territory;
  const currentHour = Math.floor(context.now / HOUR_MS) * HOUR_MS;
  const baseInstant = Math.min(currentHour, getTodayInstant(context, '20:00'));
  const buildTodayTask = (outletIndex: number, hourOffset: number, fields?: Partial<Task>) =>
    buildSingleTask(
      worker,
      getOutletWithoutPlan(territory, outletIndex),
      baseInstant + hourOffset * HOUR_MS,
      fields,
    );
  const finishOnTime = (task: Task, options: Omit<VisitOptions, 'startedAt'>) =>
    finishTask(context, task, { startedAt: task.due_from + 4 * MINUTE_MS, ...options });

  return [
    finishOnTime(
      buildSingleTask(worker, CORNER_MARKET, getTodayInstant(context, '10:00') - 7 * DAY_MS),
      { reviewStatus: 'approved', orderLineCount: 20 },
    ),
    finishOnTime(buildTodayTask(2, -3), { reviewStatus: 'approved' }),
    finishOnTime(buildTodayTask(3, -2), { reviewStatus: 'submitted', hasRecordings: true }),
    finishOnTime(buildTodayTask(4, -1), {
      reviewStatus: 'returned',
      reviewComment: RETURN_COMMENT,
    }),
    {
      task: buildSingleTask(worker, CORNER_MARKET, baseInstant, {
        due_to: baseInstant + 3 * HOUR_MS,
      }),
    },
    { task: buildTodayTask(5, 1, { steps: ['questionnaire', 'media'] }) },
  ];
}
