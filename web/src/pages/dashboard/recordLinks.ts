import type { DayCounts, SeriesName } from '@shelfroute/core/daySeries';
import type { FigureName } from '@shelfroute/core/figures';

import type { ScopeFilterValues } from '../../hooks/useScopeFilters';
import type { TaskResultFilter } from '../tasks/taskQuery';

/** Returns `path` with those of `parameters` that are set. */
export function createLink(path: string, parameters: Record<string, string | null>): string {
  const entries = Object.entries(parameters).filter(
    (entry): entry is [string, string] => entry[1] !== null,
  );
  return `${path}?${new URLSearchParams(entries)}`;
}

function toParameters({ range, region, workerId }: ScopeFilterValues) {
  return { ...range, region, worker: workerId };
}

export function getTasksLink(filters: ScopeFilterValues, result: TaskResultFilter | null): string {
  return createLink('/tasks', { ...toParameters(filters), result });
}

/** Returns the address of the records behind a figure. For the on-time rate, those are the late ones. */
export function getFigureLink(name: FigureName, filters: ScopeFilterValues): string {
  switch (name) {
    case 'visits_done':
      return getTasksLink(filters, 'done');
    case 'average_visit':
      return getTasksLink(filters, 'completed');
    case 'on_time_rate':
      return getTasksLink(filters, 'late');
    case 'orders_total':
      return createLink('/reports', { report: 'orders', ...toParameters(filters) });
    case 'out_of_stock':
      return createLink('/reports', { report: 'stock', ...toParameters(filters) });
  }
}

/**
 * Returns the address of the tasks that a chart series counts.
 * `not_done` and `to_do` share a task filter, so the link spans only the series' own days.
 */
export function getSeriesLink(
  name: SeriesName,
  dayCounts: readonly DayCounts[],
  filters: ScopeFilterValues,
): string {
  const days = dayCounts.filter((counts) => counts[name] > 0).map(({ day }) => day);
  const [from, to] = [days[0], days.at(-1)];
  const result = name === 'to_do' ? 'not_done' : name;
  if (from && to) return getTasksLink({ ...filters, range: { from, to } }, result);
  // Over the whole range, `not_done` would list the tasks that are still to do.
  return name === 'not_done'
    ? createLink('/tasks', { ...toParameters(filters), status: 'missed' })
    : getTasksLink(filters, result);
}
