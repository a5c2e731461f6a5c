import { canVisitOutlet } from '@shelfroute/core/assignment';
import { UNASSIGNED_REGION } from '@shelfroute/core/records/fields';
import type { Outlet } from '@shelfroute/core/records/outlet';
import type { Task } from '@shelfroute/core/records/task';
import type { User } from '@shelfroute/core/records/user';
import type { DeviceVisit } from '@shelfroute/core/records/visit';
import type { TaskOutlet } from '@shelfroute/core/taskFields';
import {
  createUnplannedTask,
  getTaskConflict,
  isTaskOfVisit,
} from '@shelfroute/core/taskTransitions';
import type { Transaction } from 'firebase-admin/firestore';

import { isIncomplete } from '../outlets/outletAccess';
import { fetchRecord, requireRecord } from '../shared/collections';
import { followMerges } from '../shared/followMerges';

async function fetchSurvivingOutlet(transaction: Transaction, visit: DeviceVisit) {
  const outlet = await fetchRecord('outlets', visit.outlet_id, transaction);
  if (outlet?.org_id !== visit.org_id || isIncomplete(outlet)) return undefined;
  return followMerges(outlet, transaction);
}

function getUnknownOutlet(visit: DeviceVisit, owner: User): TaskOutlet {
  const region = owner.region ?? UNASSIGNED_REGION;
  return { id: visit.outlet_id, region, name: '', address: '', lat: null, lon: null };
}

function isAvailableTo(outlet: Outlet | undefined, owner: User): boolean {
  if (!outlet || !canVisitOutlet(outlet, owner.id)) return false;
  return outlet.region === owner.region || outlet.owner_id === owner.id;
}

/** Loads the owner, outlet and task of a visit. `task` is new for a first unplanned visit. */
export async function loadVisitContext(
  transaction: Transaction,
  visit: DeviceVisit,
  receivedAt: number,
) {
  const [owner, storedOutlet, storedTask] = await Promise.all([
    requireRecord('users', visit.owner_id),
    fetchSurvivingOutlet(transaction, visit),
    fetchRecord('tasks', visit.task_id, transaction),
  ]);
  const outlet = storedOutlet ?? getUnknownOutlet(visit, owner);
  const task: Task = storedTask ?? createUnplannedTask(visit, outlet, owner, receivedAt);
  const isOwnTask = isTaskOfVisit(task, visit);
  const outletIds = [visit.outlet_id, outlet.id, ...(storedOutlet?.merged_outlet_ids ?? [])];
  return {
    owner,
    outlet,
    storedOutlet,
    task,
    storedTask,
    region: isOwnTask ? task.region : outlet.region,
    conflict: isOwnTask ? getTaskConflict(task, visit, outletIds) : 'task_changed',
    isOutletUnavailable: task.origin === 'unplanned' && !isAvailableTo(storedOutlet, owner),
  };
}
export type VisitContext = Awaited<ReturnType<typeof loadVisitContext>>;
