import { type DayRange, listDays } from './days';
import type { Task } from './records/task';
import { parseDailyTotals, type TaskTotals, type WorkerStats } from './records/workerStats';

export interface WorkerSummary {
  worker_id: string;
  worker_name: string;
  regions: string[];
  totals: TaskTotals;
}

export interface StatisticsSummary {
  totals: TaskTotals;
  /** Every day of the range, in order. */
  days: { day: string; totals: TaskTotals }[];
  /** Workers with a task in the range, most visits done first. */
  workers: WorkerSummary[];
}

export function createEmptyTotals(): TaskTotals {
  return {
    planned_count: 0,
    done_count: 0,
    on_time_count: 0,
    not_possible_count: 0,
    unplanned_count: 0,
    timed_visit_count: 0,
    duration_s: 0,
    order_total_cents: 0,
    out_of_stock_count: 0,
  };
}

const TOTAL_KEYS = Object.keys(createEmptyTotals()) as (keyof TaskTotals)[];

function addTotals(target: TaskTotals, addend: TaskTotals): void {
  for (const key of TOTAL_KEYS) target[key] += addend[key];
}

export function isOnTime(task: Pick<Task, 'first_started_at' | 'due_to'>): boolean {
  return task.first_started_at !== null && task.first_started_at <= task.due_to;
}

function getTaskTotals(task: Task): TaskTotals {
  const isPlanned = task.origin === 'planned' && task.status !== 'cancelled';
  const result = task.status === 'submitted' || task.status === 'approved' ? task.result : null;
  const isCompleted = result?.outcome === 'completed';
  const isTimed = isCompleted && result.duration_s !== null;
  return {
    planned_count: Number(isPlanned),
    done_count: Number(isPlanned && isCompleted),
    on_time_count: Number(isPlanned && isCompleted && isOnTime(task)),
    not_possible_count: Number(isPlanned && result?.outcome === 'not_possible'),
    unplanned_count: Number(task.origin === 'unplanned' && result !== null),
    timed_visit_count: Number(isTimed),
    duration_s: isTimed ? (result.duration_s ?? 0) : 0,
    order_total_cents: result?.order_total_cents ?? 0,
    out_of_stock_count: result?.out_of_stock_count ?? 0,
  };
}

export function sumTaskTotals(tasks: readonly Task[]): TaskTotals {
  const totals = createEmptyTotals();
  for (const task of tasks) addTotals(totals, getTaskTotals(task));
  return totals;
}

/** Returns a fraction from 0 to 1, or null when no task is done. */
export function getOnTimeRate(totals: TaskTotals): number | null {
  return totals.done_count === 0 ? null : totals.on_time_count / totals.done_count;
}

export function getAverageVisitMinutes(totals: TaskTotals): number | null {
  return totals.timed_visit_count === 0 ? null : totals.duration_s / totals.timed_visit_count / 60;
}

/** Returns the number of planned tasks that are neither done nor reported as not possible. */
export function getNotDoneCount(totals: TaskTotals): number {
  return totals.planned_count - totals.done_count - totals.not_possible_count;
}

/** Sums the days of `range` in `monthlyStats`, overall, by day and by worker. */
export function summariseStatistics(
  monthlyStats: readonly WorkerStats[],
  range: DayRange,
): StatisticsSummary {
  const totals = createEmptyTotals();
  const totalsByDay = new Map(listDays(range).map((day) => [day, createEmptyTotals()]));
  const workersById = new Map<string, WorkerSummary>();

  for (const stats of monthlyStats) {
    const { worker_id, worker_name, region } = stats;
    for (const [day, entry] of Object.entries(parseDailyTotals(stats))) {
      const dayTotals = totalsByDay.get(day);
      if (!dayTotals) continue;
      const worker = workersById.get(worker_id) ?? {
        worker_id,
        worker_name,
        regions: [],
        totals: createEmptyTotals(),
      };
      workersById.set(worker_id, worker);
      if (!worker.regions.includes(region)) worker.regions.push(region);
      for (const target of [totals, dayTotals, worker.totals]) addTotals(target, entry);
    }
  }

  return {
    totals,
    days: [...totalsByDay].map(([day, dayTotals]) => ({ day, totals: dayTotals })),
    workers: [...workersById.values()].sort(
      (first, second) => second.totals.done_count - first.totals.done_count,
    ),
  };
}
