import type { Visit } from '@shelfroute/core/records/visit';
import {
  documentId,
  limit,
  orderBy,
  type QueryConstraint,
  startAfter,
  where,
} from 'firebase/firestore';

import { fetchRecords, queryManaged, type ReadContext } from './queries';

export const QUEUES = ['review', 'flagged', 'all'] as const;
export type Queue = (typeof QUEUES)[number];
export type VisitCursor = Pick<Visit, 'id' | 'received_at'>;

export const VISIT_PAGE_SIZE = 30;

export function whereInQueue(queue: Queue): QueryConstraint[] {
  return [
    ...(queue === 'all' ? [] : [where('review_status', '==', 'submitted')]),
    ...(queue === 'flagged' ? [where('is_flagged', '==', true)] : []),
  ];
}

/** Returns up to `VISIT_PAGE_SIZE` visits of `queue` that follow `cursor`, latest arrival first. */
export function fetchVisitPage(context: ReadContext, queue: Queue, cursor: VisitCursor | null) {
  return fetchRecords(
    queryManaged(
      context,
      'visits',
      ...whereInQueue(queue),
      orderBy('received_at', 'desc'),
      orderBy(documentId(), 'desc'),
      ...(cursor ? [startAfter(cursor.received_at, cursor.id)] : []),
      limit(VISIT_PAGE_SIZE),
    ),
  );
}
