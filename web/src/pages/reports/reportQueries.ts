import { fetchRecords } from '@shelfroute/client/queries';
import type { CollectionRecords } from '@shelfroute/core/records/collections';
import type { Task } from '@shelfroute/core/records/task';
import {
  documentId,
  limit,
  orderBy,
  type Query,
  query,
  startAfter,
  where,
} from 'firebase/firestore';

import type { PageCursor } from '../../hooks/pageCursor';
import type { ScopeFilterValues } from '../../hooks/useScopeFilters';
import type { Session } from '../../hooks/useSession';
import { queryTasks } from '../tasks/taskQuery';
import { type EqualityFilters, fetchRecordsById, PAGE_TIMEOUT_MS } from './fetchRecordsById';
import { toReportVisits, type VisitRecord } from './reportVisit';

/** Selects the tasks whose current visit the dashboard counts. */
export function queryFinishedTasks(session: Session, filters: ScopeFilterValues): Query<Task> {
  return query(queryTasks(session, filters), where('status', 'in', ['submitted', 'approved']));
}

interface TaskPageOptions {
  direction: 'asc' | 'desc';
  pageSize: number;
  cursor?: Pick<PageCursor, 'sortValue' | 'id'> | null;
  signal: AbortSignal;
}

/** Yields the tasks after `cursor` in pages ordered by `due_from`. Throws once `signal` aborts. */
export async function* readTaskPages(
  taskQuery: Query<Task>,
  { direction, pageSize, cursor, signal }: TaskPageOptions,
): AsyncGenerator<{ tasks: Task[]; nextCursor: TaskPageOptions['cursor'] }> {
  do {
    signal.throwIfAborted();
    const tasks: Task[] = await fetchRecords(
      query(
        taskQuery,
        orderBy('due_from', direction),
        orderBy(documentId(), direction),
        ...(cursor ? [startAfter(cursor.sortValue, cursor.id)] : []),
        // The extra task tells whether there is a next page.
        limit(pageSize + 1),
      ),
      PAGE_TIMEOUT_MS,
    );
    signal.throwIfAborted();
    const lastTask = tasks.length > pageSize ? tasks[pageSize - 1] : undefined;
    cursor = lastTask && { sortValue: lastTask.due_from, id: lastTask.id };
    yield { tasks: tasks.slice(0, pageSize), nextCursor: cursor };
  } while (cursor);
}

/** The collections whose documents have the id of their visit. */
export type VisitCollectionName = 'visits' | 'orders' | 'stockCounts';

/** Reads the document of each task's current visit, in the order of `tasks`. */
export async function fetchVisitRecords<Name extends VisitCollectionName>(
  session: Session,
  name: Name,
  tasks: readonly Task[],
  filters?: EqualityFilters,
): Promise<VisitRecord<CollectionRecords[Name]>[]> {
  const visits = toReportVisits(tasks);
  const recordsById = await fetchRecordsById(
    session,
    name,
    visits.map(({ id }) => id),
    filters,
  );
  return visits.flatMap((visit) => {
    const record = recordsById.get(visit.id);
    return record ? [{ visit, record }] : [];
  });
}
