import { AppError } from '@shelfroute/core/errors';
import type { DeviceMediaItem } from '@shelfroute/core/records/media';
import { MAX_VISIT_MEDIA_COUNT } from '@shelfroute/core/records/visit';

import { deleteMediaItems, getMediaItems, saveMediaItems } from '../../database/mediaItems';
import { updateVisit } from '../../database/visits';
import type { CapturedFile, LocalVisit } from '../../types/records';
import type { SqlExecutor } from '../../types/sql';
import { deleteLocalFiles, storeCapturedFile } from '../mediaFiles';
import { isRecent } from '../position';
import type { UserContext } from '../userContext';
import { setAnswer } from './visitEdits';
import { requireOpenVisit } from './visitContents';

/** Stores `mediaIds` on the visit, and derives the answer to the photo question `questionId`. */
async function saveMediaIds(
  sql: SqlExecutor,
  visit: LocalVisit,
  mediaIds: string[],
  questionId: string | null,
): Promise<void> {
  const edited = { ...visit, media_ids: mediaIds };
  if (!questionId) return updateVisit(sql, edited);
  const media = await getMediaItems(sql, mediaIds);
  const answer = media.filter((item) => item.question_id === questionId).map((item) => item.id);
  return updateVisit(sql, setAnswer(questionId, answer)(edited));
}

/** Adds `file` to the Media step, or with `questionId` to the answer of that photo question. */
export async function addMedia(
  context: UserContext,
  visitId: string,
  file: CapturedFile,
  questionId: string | null = null,
): Promise<DeviceMediaItem> {
  const storedFile = await storeCapturedFile(context, file);
  const lastKnownFix = await context.location.getLastKnownFix().catch(() => null);
  try {
    return await context.database.write(['draft'], async (sql) => {
      const visit = await requireOpenVisit(sql, visitId);
      if (visit.media_ids.length >= MAX_VISIT_MEDIA_COUNT)
        throw new AppError('too_many_files', `visit ${visitId} has the maximum number of files`, {
          max_count: MAX_VISIT_MEDIA_COUNT,
        });
      // A fix from before the visit may be of another outlet.
      const fix = lastKnownFix && isRecent(lastKnownFix, visit.started_at) ? lastKnownFix : null;
      const item: DeviceMediaItem = {
        ...storedFile,
        outlet_id: visit.outlet_id,
        task_id: visit.task_id,
        visit_id: visitId,
        question_id: questionId,
        lat: fix?.lat ?? null,
        lon: fix?.lon ?? null,
      };
      await saveMediaItems(sql, [item]);
      await saveMediaIds(sql, visit, [...visit.media_ids, item.id], questionId);
      return item;
    });
  } catch (error) {
    await deleteLocalFiles(context, [storedFile]);
    throw error;
  }
}

/** Deletes those of `items` that `visitId` captured. A reused file still belongs to its own visit. */
export async function deleteCapturedItems(
  sql: SqlExecutor,
  visitId: string,
  items: readonly DeviceMediaItem[],
): Promise<DeviceMediaItem[]> {
  const capturedItems = items.filter((item) => item.visit_id === visitId);
  await deleteMediaItems(
    sql,
    capturedItems.map((item) => item.id),
  );
  return capturedItems;
}

export async function deleteMedia(context: UserContext, visitId: string, mediaId: string) {
  const deletedItems = await context.database.write(['draft'], async (sql) => {
    const visit = await requireOpenVisit(sql, visitId);
    const items = await getMediaItems(sql, [mediaId]);
    const remainingIds = visit.media_ids.filter((id) => id !== mediaId);
    await saveMediaIds(sql, visit, remainingIds, items[0]?.question_id ?? null);
    return deleteCapturedItems(sql, visitId, items);
  });
  await deleteLocalFiles(context, deletedItems);
}
