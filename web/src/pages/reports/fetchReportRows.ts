import { fetchCount } from '@shelfroute/client/fetchCount';
import type { ReadContext } from '@shelfroute/client/queries';
import type { CollectionRecords } from '@shelfroute/core/records/collections';
import type { Task } from '@shelfroute/core/records/task';
import { limit, type Query, query } from 'firebase/firestore';

import { fetchVisitRecords, readTaskPages, type VisitCollectionName } from './reportQueries';
import type { VisitRecord } from './reportVisit';

/** Above a month of the largest organisation planned for, which has 90,000 tasks. */
export const MAX_REPORT_VISIT_COUNT = 100_000;
const TASK_PAGE_SIZE = 600;

export class ReportTooLargeError extends Error {
  constructor() {
    super(`the filters match more than ${MAX_REPORT_VISIT_COUNT} finished tasks`);
    this.name = 'ReportTooLargeError';
  }
}

export interface ReportProgress {
  doneCount: number;
  totalCount: number;
}

export interface ProgressOptions {
  signal: AbortSignal;
  onProgress: (progress: ReportProgress) => void;
}

export interface ReportSource<Name extends VisitCollectionName, Row> {
  collectionName: Name;
  /** Whether the document of the task's visit can add a row, and so has to be read. */
  isRelevant: (task: Task) => boolean;
  toRows: (visitRecord: VisitRecord<CollectionRecords[Name]>) => Row[];
}

/** Reads the tasks of `taskQuery` page by page, and keeps only the rows that `source` derives. */
export async function fetchReportRows<Name extends VisitCollectionName, Row>(
  context: ReadContext,
  taskQuery: Query<Task>,
  source: ReportSource<Name, Row>,
  { signal, onProgress }: ProgressOptions,
): Promise<Row[]> {
  const countQuery = query(taskQuery, limit(MAX_REPORT_VISIT_COUNT + 1));
  const totalCount = await fetchCount(countQuery);
  if (totalCount > MAX_REPORT_VISIT_COUNT) throw new ReportTooLargeError();

  const rowsByPage: Row[][] = [];
  let doneCount = 0;
  const pages = readTaskPages(taskQuery, { direction: 'asc', pageSize: TASK_PAGE_SIZE, signal });
  for await (const { tasks } of pages) {
    const relevantTasks = tasks.filter(source.isRelevant);
    const visitRecords = await fetchVisitRecords(context, source.collectionName, relevantTasks);
    rowsByPage.push(visitRecords.flatMap(source.toRows));
    doneCount += tasks.length;
    signal.throwIfAborted();
    onProgress({ doneCount, totalCount });
  }
  return rowsByPage.flat();
}
