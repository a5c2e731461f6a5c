import { approveVisitsContract } from '@shelfroute/core/callables/visits';
import { AppError } from '@shelfroute/core/errors';
import type { User } from '@shelfroute/core/records/user';
import { uniq } from 'es-toolkit';
import pLimit from 'p-limit';

import { MANAGER_ROLES } from '../shared/access';
import { runTransaction } from '../shared/collections';
import { defineCallable } from '../shared/defineCallable';
import { approveVisit, requireVisit } from './applyDecision';

const CONCURRENT_APPROVAL_COUNT = 10;

/** Returns false for a visit that is flagged, reviewed, or that `reviewer` cannot approve. */
async function approveIfUnflagged(visitId: string, reviewer: User): Promise<boolean> {
  try {
    return await runTransaction(async (transaction) => {
      const visit = await requireVisit(transaction, visitId, reviewer);
      if (visit.is_flagged || visit.review_status !== 'submitted') return false;
      await approveVisit(transaction, visit, reviewer);
      return true;
    });
  } catch (error) {
    if (error instanceof AppError) return false;
    throw error;
  }
}

export const approveVisits = defineCallable(
  approveVisitsContract,
  { roles: MANAGER_ROLES },
  async ({ visit_ids }, caller) => {
    const limit = pLimit(CONCURRENT_APPROVAL_COUNT);
    const results = await Promise.all(
      uniq(visit_ids).map((visitId) => limit(approveIfUnflagged, visitId, caller)),
    );
    const approved_count = results.filter(Boolean).length;
    return { approved_count, skipped_count: results.length - approved_count };
  },
);
