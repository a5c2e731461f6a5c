import { addDays } from '@shelfroute/core/days';
import { TASK_STATUSES } from '@shelfroute/core/records/task';

import { useScopeFilters } from '../../hooks/useScopeFilters';
import { useToday } from '../../hooks/useToday';
import { useUrlParameters } from '../../hooks/useUrlParameters';
import { TASK_RESULTS, type TaskFilters } from './taskQuery';

/** Reads the task filters from the URL. The dates default to the seven days from today. */
export function useTaskFilters(): TaskFilters {
  const today = useToday();
  const scope = useScopeFilters({ from: today, to: addDays(today, 6) });
  const [parameters] = useUrlParameters();
  const status = TASK_STATUSES.find((name) => name === parameters.status);
  return {
    ...scope,
    outletId: parameters.outlet,
    search: parameters.outlet ? undefined : parameters.search?.trim(),
    status,
    result: status ? undefined : TASK_RESULTS.find((name) => name === parameters.result),
  };
}
