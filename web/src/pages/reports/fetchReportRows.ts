import { fetchCount } from '@shelfroute/client/fetchCount';
import type { CollectionRecords } from '@shelfroute/core/records/collections';
import type { Task } from '@shelfroute/core/records/task';
import { limit, type Query, query } from 'firebase/firestore';

import type { Session } from '../../hooks/useSession';
import type { EqualityFilters } from './fetchRecordsById';
import { fetchVisitRecords, readTaskPages, type VisitCollectionName } from './reportQueries';
import { assertReportSize, MAX_REPORT_VISIT_COUNT } from './reportSize';
import type { VisitRecord } from './reportVisit';

const TASK_PAGE_SIZE = 600;

export interface ReportProgress {
  doneCount: number;
  totalCount: number;
}

export interface ProgressOptions {
  signal: AbortSignal;
  onProgress: (progress: ReportProgress) => void;
}

export interface ReportOptions extends ProgressOptions {
  /** Whether the user asked for this report, which a large one requires. */
  isConfirmed: boolean;
}

export interface ReportSource<Name extends VisitCollectionName, Row> {
  collectionName: Name;
  /** Whether the document of the task's visit can add a row, and so has to be read. */
  isRelevant: (task: Task) => boolean;
  /** Only documents with these values are read. */
  filters?: EqualityFilters;
  toRows: (visitRecord: VisitRecord<CollectionRecords[Name]>) => Row[];
}

/** Reads the tasks of `taskQuery` page by page, and keeps only the rows that `source` derives. */
export async function fetchReportRows<Name extends VisitCollectionName, Row>(
  session: Session,
  taskQuery: Query<Task>,
  source: ReportSource<Name, Row>,
  { isConfirmed, signal, onProgress }: ReportOptions,
): Promise<Row[]> {
  const countQuery = query(taskQuery, limit(MAX_REPORT_VISIT_COUNT + 1));
  const totalCount = await fetchCount(countQuery);
  assertReportSize(totalCount, isConfirmed);

  const rowsByPage: Row[][] = [];
  let doneCount = 0;
  onProgress({ doneCount, totalCount });
  const pages = readTaskPages(taskQuery, { direction: 'asc', pageSize: TASK_PAGE_SIZE, signal });
  for await (const { tasks } of pages) {
    const relevantTasks = tasks.filter(source.isRelevant);
    const visitRecords = await fetchVisitRecords(
      session,
      source.collectionName,
      relevantTasks,
      source.filters,
    );
    rowsByPage.push(visitRecords.flatMap(source.toRows));
    doneCount += tasks.length;
    signal.throwIfAborted();
    onProgress({ doneCount, totalCount });
  }
  return rowsByPage.flat();
}
