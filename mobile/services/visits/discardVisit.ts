import { callFunction } from '@shelfroute/client/callFunction';
import { discardVisitContract } from '@shelfroute/core/callables/visits';

import { deleteSyncItems, getItemAtRevision } from '../../database/syncItems';
import { deleteTask } from '../../database/tasks';
import { deleteVisit } from '../../database/visits';
import { deleteLocalFiles } from '../mediaFiles';
import type { UserContext } from '../userContext';
import { loadContents, requireOpenVisit } from './visitContents';
import { deleteCapturedItems } from './visitMedia';

/** Deletes an open visit with its entries. Once its start is sent, this needs the network. */
export async function discardVisit(context: UserContext, visitId: string): Promise<void> {
  const { database, firebase } = context;
  const startItem = await database.read(async (sql) =>
    getItemAtRevision(sql, await requireOpenVisit(sql, visitId)),
  );
  // Only a sent item expires, so a missing one was sent too.
  if (!startItem || startItem.state === 'sent')
    await callFunction(firebase.functions, discardVisitContract, { visit_id: visitId });

  const deletedItems = await database.write(['visits', 'tasks', 'queue'], async (sql) => {
    const { visit, media } = await loadContents(sql, await requireOpenVisit(sql, visitId));
    await deleteVisit(sql, visitId);
    await deleteSyncItems(sql, [visitId]);
    // The task of an unplanned visit has the visit's id.
    if (visit.task_id === visitId) await deleteTask(sql, visit.task_id);
    return deleteCapturedItems(sql, visitId, media);
  });
  await deleteLocalFiles(context, deletedItems);
}
