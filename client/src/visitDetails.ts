import type { MediaItem } from '@shelfroute/core/records/media';
import type { Order } from '@shelfroute/core/records/order';
import type { StockCount } from '@shelfroute/core/records/stockCount';
import type { Task } from '@shelfroute/core/records/task';
import { getReferencedVersionId, type Template } from '@shelfroute/core/records/template';
import type { Visit } from '@shelfroute/core/records/visit';
import { where } from 'firebase/firestore';

import { fetchRecord, fetchRecords, getReference, queryManaged, type ReadContext } from './queries';

export interface VisitDetails {
  /** Null when the task has since moved to a region that the reader cannot see. */
  task: Task | null;
  /** The version that the visit used. */
  template: Template | null;
  order: Order | null;
  stockCount: StockCount | null;
  /** The files received so far, in the order of `media_ids`. */
  mediaItems: MediaItem[];
}

/** Reads everything that a manager sees beside `visit` in review. */
export async function fetchVisitDetails(context: ReadContext, visit: Visit): Promise<VisitDetails> {
  const versionId = getReferencedVersionId(visit);
  const [[task], template, [order], [stockCount], taskMediaItems] = await Promise.all([
    fetchRecords(queryManaged(context, 'tasks', where('id', '==', visit.task_id))),
    versionId ? fetchRecord(getReference(context.firestore, 'templates', versionId)) : null,
    fetchRecords(queryManaged(context, 'orders', where('id', '==', visit.id))),
    fetchRecords(queryManaged(context, 'stockCounts', where('id', '==', visit.id))),
    fetchRecords(queryManaged(context, 'mediaItems', where('task_id', '==', visit.task_id))),
  ]);
  return {
    task: task ?? null,
    template,
    order: order ?? null,
    stockCount: stockCount ?? null,
    mediaItems: visit.media_ids.flatMap((id) =>
      taskMediaItems.filter((item) => item.id === id && item.upload_state === 'done'),
    ),
  };
}
