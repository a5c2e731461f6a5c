import type { FigureName } from '@shelfroute/core/figures';

import type { ScopeFilterValues } from '../../hooks/useScopeFilters';

export type TaskResultFilter = 'done' | 'late' | 'not_done' | 'not_possible' | 'unplanned';

/** Returns `path` with those of `parameters` that are set. */
export function createLink(path: string, parameters: Record<string, string | null>): string {
  const entries = Object.entries(parameters).filter((entry): entry is [string, string] => entry[1] !== null);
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
    case 'average_visit':
      return getTasksLink(filters, 'done');
    case 'on_time_rate':
      return getTasksLink(filters, 'late');
    case 'orders_total':
      return createLink('/reports', { report: 'orders', ...toParameters(filters) });
    case 'out_of_stock':
      return createLink('/reports', { report: 'stock', ...toParameters(filters) });
  }
}
