/** Additive figures of a set of tasks. */
export interface TaskTotals {
  planned_count: number;
  done_count: number;
  on_time_count: number;
  not_possible_count: number;
  unplanned_count: number;
  /** The number of visits in `duration_s`. */
  timed_visit_count: number;
  duration_s: number;
  order_total_cents: number;
  out_of_stock_count: number;
}

/** The totals of one worker in one region and month. */
export interface WorkerStats {
  id: string;
  org_id: string;
  worker_id: string;
  worker_name: string;
  region: string;
  /** `yyyy-MM`. */
  month: string;
  /** Totals by `yyyy-MM-dd`, encoded as JSON: one string decodes far faster than nested maps. */
  days_json: string;
}

export function parseDailyTotals(
  stats: Pick<WorkerStats, 'days_json'>,
): Record<string, TaskTotals> {
  return JSON.parse(stats.days_json) as Record<string, TaskTotals>;
}
