import { reviewVisitContract } from '@shelfroute/core/callables/visits';
import { AppError } from '@shelfroute/core/errors';

import { MANAGER_ROLES } from '../shared/access';
import { runTransaction } from '../shared/collections';
import { defineCallable } from '../shared/defineCallable';
import { approveVisit, requireVisit, returnVisit } from './applyDecision';

export const reviewVisit = defineCallable(
  reviewVisitContract,
  { roles: MANAGER_ROLES },
  async (request, caller) => {
    await runTransaction(async (transaction) => {
      const visit = await requireVisit(transaction, request.visit_id, caller);
      if (visit.review_status === request.decision) return;
      if (visit.review_status !== 'submitted') {
        throw new AppError('already_reviewed', `visit ${visit.id} is ${visit.review_status}`);
      }
      if (request.decision === 'approved') await approveVisit(transaction, visit, caller);
      else await returnVisit(transaction, visit, caller, request.comment);
    });
    return {};
  },
);
