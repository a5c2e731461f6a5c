import { updateUserContract } from '@shelfroute/core/callables/users';
import { AppError } from '@shelfroute/core/errors';
import type { User } from '@shelfroute/core/records/user';
import { isOpenTask, OPEN_TASK_STATUSES } from '@shelfroute/core/taskFields';
import type { Transaction } from 'firebase-admin/firestore';

import { ADMIN_ROLES, assertAccess, assertKnownRegion } from '../shared/access';
import {
  fetchOrganisation,
  fetchRecords,
  getReference,
  queryOrganisation,
  requireRecord,
  runTransaction,
} from '../shared/collections';
import { defineCallable } from '../shared/defineCallable';
import { updateMatchingTasks } from '../tasks/writeTasks';
import { getRegionForRole, setTokenClaims } from './accounts';

function isActiveAdmin(user: User): boolean {
  return user.active && user.role === 'admin';
}

async function assertAnotherAdminExists(transaction: Transaction, user: User): Promise<void> {
  const query = queryOrganisation('users', user.org_id).where('role', '==', 'admin');
  const admins = await fetchRecords(query, transaction);
  if (!admins.some((admin) => admin.active && admin.id !== user.id)) {
    throw new AppError('last_admin', `user ${user.id} is the only active admin`);
  }
}

/** Updates the copies of the user's name in open tasks and statistics. */
async function propagateName({ id, org_id, full_name }: User): Promise<void> {
  await updateMatchingTasks(
    queryOrganisation('tasks', org_id)
      .where('assignee_id', '==', id)
      .where('status', 'in', OPEN_TASK_STATUSES),
    (task) =>
      isOpenTask(task) && task.assignee_id === id ? { ...task, assignee_name: full_name } : null,
  );
  const stats = await queryOrganisation('workerStats', org_id).where('worker_id', '==', id).get();
  await Promise.all(stats.docs.map(({ ref }) => ref.update({ worker_name: full_name })));
}

export const updateUser = defineCallable(
  updateUserContract,
  { roles: ADMIN_ROLES },
  async (request, caller) => {
    const region = getRegionForRole(request);
    if (region !== null) assertKnownRegion(await fetchOrganisation(caller.org_id), region);
    const { before, after } = await runTransaction(async (transaction) => {
      const before = await requireRecord('users', request.id, transaction);
      assertAccess(caller, before);
      const after = { ...before, ...request, region };
      if (isActiveAdmin(before) && !isActiveAdmin(after)) {
        await assertAnotherAdminExists(transaction, before);
      }
      transaction.set(getReference('users', after.id), after);
      return { before, after };
    });
    await setTokenClaims(after);
    if (before.full_name !== after.full_name) await propagateName(after);
    return {};
  },
);
