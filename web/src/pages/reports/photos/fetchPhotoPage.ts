import type { Task } from '@shelfroute/core/records/task';
import type { Query } from 'firebase/firestore';

import type { PageCursor } from '../../../hooks/pageCursor';
import type { Session } from '../../../hooks/useSession';
import { fetchRecordsById } from '../fetchRecordsById';
import { fetchVisitRecords, readTaskPages } from '../reportQueries';
import type { ReportVisit } from '../reportVisit';

const TASK_BATCH_SIZE = 15;
/** A page ends with the batch of tasks that reaches either limit, so a visit is never split. */
const MIN_PAGE_PHOTO_COUNT = 24;
const MAX_PAGE_TASK_COUNT = 300;

export interface Photo {
  id: string;
  visit: ReportVisit;
}

export interface PhotoPage {
  photos: Photo[];
  /** Null on the last page. */
  nextCursor: PageCursor | null;
}

async function fetchPhotos(session: Session, tasks: readonly Task[]): Promise<Photo[]> {
  const visitRecords = await fetchVisitRecords(session, 'visits', tasks);
  const files = visitRecords.flatMap(({ visit, record }) =>
    record.media_ids.map((id) => ({ id, visit })),
  );
  const itemsById = await fetchRecordsById(
    session,
    'mediaItems',
    files.map(({ id }) => id),
  );
  return files.filter(({ id }) => {
    const item = itemsById.get(id);
    return item?.kind === 'photo' && item.upload_state === 'done';
  });
}

/** Reads the uploaded photos of the tasks after `cursor`, latest task first. */
export async function fetchPhotoPage(
  session: Session,
  taskQuery: Query<Task>,
  cursor: PageCursor | null,
  signal: AbortSignal,
): Promise<PhotoPage> {
  const photos: Photo[] = [];
  let taskCount = 0;
  const batches = readTaskPages(taskQuery, {
    direction: 'desc',
    pageSize: TASK_BATCH_SIZE,
    cursor,
    signal,
  });
  for await (const { tasks, nextCursor } of batches) {
    photos.push(...(await fetchPhotos(session, tasks)));
    taskCount += tasks.length;
    const isPageFull = photos.length >= MIN_PAGE_PHOTO_COUNT || taskCount >= MAX_PAGE_TASK_COUNT;
    if (isPageFull && nextCursor) {
      return {
        photos,
        nextCursor: { ...nextCursor, offset: (cursor?.offset ?? 0) + photos.length },
      };
    }
  }
  return { photos, nextCursor: null };
}
