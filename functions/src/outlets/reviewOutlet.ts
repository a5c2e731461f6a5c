import { reviewOutletContract } from '@shelfroute/core/callables/outlets';
import { AppError } from '@shelfroute/core/errors';

import { MANAGER_ROLES } from '../shared/access';
import { runTransaction } from '../shared/collections';
import { defineCallable } from '../shared/defineCallable';
import { fetchManagedOutlet } from './outletAccess';
import { writeOutletChanges } from './writeOutlets';

export const reviewOutlet = defineCallable(
  reviewOutletContract,
  { roles: MANAGER_ROLES },
  async ({ outlet_id, decision, comment }, caller) => {
    await runTransaction(async (transaction) => {
      const before = await fetchManagedOutlet(transaction, caller, outlet_id);
      if (before.status === decision) return;
      if (before.status !== 'pending')
        throw new AppError('already_reviewed', `outlet ${outlet_id} is already ${before.status}`);
      const after = { ...before, status: decision, review_comment: comment.trim() || null };
      writeOutletChanges(transaction, [{ before, after }]);
    });
    return {};
  },
);
