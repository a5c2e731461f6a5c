import type { DeviceVisit } from '@shelfroute/core/records/visit';
import { startTask } from '@shelfroute/core/taskTransitions';

import { getReference, runTransaction } from '../shared/collections';
import { writeTaskChanges } from '../tasks/writeTasks';
import { loadVisitContext } from './loadVisitContext';

/** Moves the task of an unfinished visit to in_progress. It writes nothing to the visit. */
export async function startVisit(visitId: string): Promise<void> {
  await runTransaction(async (transaction) => {
    const snapshot = await transaction.get(getReference('visits', visitId));
    const visit: DeviceVisit | undefined = snapshot.data();
    if (!visit || !snapshot.updateTime || visit.finished_at !== null) return;

    const context = await loadVisitContext(transaction, visit, snapshot.updateTime.toMillis());
    if (context.conflict || context.isOutletUnavailable) return;
    const after = startTask(context.task, visit);
    writeTaskChanges(transaction, [{ before: context.storedTask, after }]);
  });
}
