import { callFunction } from '@shelfroute/client/callFunction';
import { discardVisitContract } from '@shelfroute/core/callables/visits';
import type { Task } from '@shelfroute/core/records/task';

import { getSetting, setSetting } from '../../database/settings';
import { deleteSyncItems, getItemAtRevision } from '../../database/syncItems';
import { deleteTask } from '../../database/tasks';
import { deleteVisit } from '../../database/visits';
import type { SqlExecutor } from '../../types/sql';
import { deleteLocalFiles } from '../mediaFiles';
import type { UserContext } from '../userContext';
import { loadContents, requireOpenVisit } from './visitContents';
import { deleteCapturedItems } from './visitMedia';

const MAX_REMEMBERED_VISIT_COUNT = 100;

async function listDiscardedVisitIds(sql: SqlExecutor): Promise<string[]> {
  return (await getSetting(sql, 'discarded_visit_ids')) ?? [];
}

async function rememberDiscardedVisit(sql: SqlExecutor, visitId: string): Promise<void> {
  const visitIds = [visitId, ...(await listDiscardedVisitIds(sql))];
  await setSetting(sql, 'discarded_visit_ids', visitIds.slice(0, MAX_REMEMBERED_VISIT_COUNT));
}

function discardOnServer({ firebase }: UserContext, visitId: string) {
  return callFunction(firebase.functions, discardVisitContract, { visit_id: visitId });
}

/** Deletes an open visit with its entries. Once its start is sent, this needs the network. */
export async function discardVisit(context: UserContext, visitId: string): Promise<void> {
  const { database } = context;
  const startItem = await database.read(async (sql) =>
    getItemAtRevision(sql, await requireOpenVisit(sql, visitId)),
  );
  // Only a sent item expires, so a missing one was sent too.
  const isStartSent = !startItem || startItem.state === 'sent';
  if (isStartSent) await discardOnServer(context, visitId);

  const deletedItems = await database.write(['visits', 'tasks', 'queue'], async (sql) => {
    const { visit, media } = await loadContents(sql, await requireOpenVisit(sql, visitId));
    await deleteVisit(sql, visitId);
    await deleteSyncItems(sql, [visitId]);
    await rememberDiscardedVisit(sql, visitId);
    // The task of an unplanned visit has the visit's id.
    if (visit.task_id === visitId) await deleteTask(sql, visit.task_id);
    return deleteCapturedItems(sql, visitId, media);
  });
  // The server can have an unacknowledged start. If this request fails, `repeatDiscards` follows.
  if (!isStartSent) discardOnServer(context, visitId).catch(() => undefined);
  await deleteLocalFiles(context, deletedItems);
}

/**
 * Discards on the server each discarded visit that holds one of `serverTasks` in progress. This
 * happens when the acknowledgement of its start was lost, or the start arrived late.
 */
export async function repeatDiscards(context: UserContext, serverTasks: readonly Task[]) {
  const discardedIds = await context.database.read(listDiscardedVisitIds);
  for (const { current_visit_id } of serverTasks) {
    if (current_visit_id && discardedIds.includes(current_visit_id))
      await discardOnServer(context, current_visit_id);
  }
}
