import { z } from 'zod';

import { idSchema, MAX_TEXT_LENGTH } from '../records/fields';
import { type CallableContract, emptySchema } from './contract';

export const MAX_VISITS_PER_APPROVAL = 50;

/** Repeating a decision succeeds and changes nothing; a different one fails with `already_reviewed`. */
export const reviewVisitContract = {
  name: 'reviewVisit',
  request: z.discriminatedUnion('decision', [
    z.object({ visit_id: idSchema, decision: z.literal('approved') }),
    z.object({
      visit_id: idSchema,
      decision: z.literal('returned'),
      comment: z.string().trim().min(1).max(MAX_TEXT_LENGTH),
    }),
  ]),
  response: emptySchema,
} satisfies CallableContract;

/** Approves those of the visits that are unflagged and await review, and skips the rest. */
export const approveVisitsContract = {
  name: 'approveVisits',
  request: z.object({ visit_ids: z.array(idSchema).min(1).max(MAX_VISITS_PER_APPROVAL) }),
  response: z.object({ approved_count: z.int(), skipped_count: z.int() }),
} satisfies CallableContract;

/** Deletes the caller's unfinished visit and undoes its start. An unknown visit is not an error. */
export const discardVisitContract = {
  name: 'discardVisit',
  request: z.object({ visit_id: idSchema }),
  response: emptySchema,
} satisfies CallableContract;
