import { queryManaged, whereIfSet } from '@shelfroute/client/queries';
import { getInstantRange } from '@shelfroute/core/days';
import type { TaskStatus } from '@shelfroute/core/records/task';
import { type QueryConstraint, where } from 'firebase/firestore';

import type { ScopeFilterValues } from '../../hooks/useScopeFilters';
import type { Session } from '../../hooks/useSession';

export const TASK_RESULTS = [
  'done',
  'late',
  'not_done',
  'not_possible',
  'unplanned',
  'completed',
] as const;
export type TaskResultFilter = (typeof TASK_RESULTS)[number];

export interface TaskFilters extends ScopeFilterValues {
  outletId?: string;
  /** Words of an outlet's name, address or code. */
  search?: string;
  /** At most one of `status` and `result` is set. */
  status?: TaskStatus;
  result?: TaskResultFilter;
}

const isPlanned = where('origin', '==', 'planned');
const isFinished = where('status', 'in', ['submitted', 'approved']);
const isCompleted = where('result.outcome', '==', 'completed');

/** Selects the tasks behind each figure of core/statistics. */
const CONSTRAINTS_BY_RESULT: Record<TaskResultFilter, QueryConstraint[]> = {
  done: [isPlanned, isFinished, isCompleted],
  late: [isPlanned, isFinished, isCompleted, where('result.is_late', '==', true)],
  not_done: [isPlanned, where('status', 'in', ['planned', 'in_progress', 'returned', 'missed'])],
  not_possible: [isPlanned, isFinished, where('result.outcome', '==', 'not_possible')],
  unplanned: [where('origin', '==', 'unplanned'), isFinished],
  completed: [isFinished, isCompleted],
};

/** Every filter but the dates is an equality, so Firestore merges one `due_from` index per field. */
export function queryTasks(session: Session, filters: TaskFilters) {
  const { start, end } = getInstantRange(filters.range, session.organisation.time_zone);
  return queryManaged(
    session,
    'tasks',
    where('is_deleted', '==', false),
    ...whereIfSet('region', filters.region),
    ...whereIfSet('assignee_id', filters.workerId),
    ...whereIfSet('outlet_id', filters.outletId),
    ...whereIfSet('status', filters.status),
    ...(filters.result ? CONSTRAINTS_BY_RESULT[filters.result] : []),
    where('due_from', '>=', start),
    where('due_from', '<', end),
  );
}
