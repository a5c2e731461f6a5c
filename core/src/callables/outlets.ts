import { z } from 'zod';

import { idSchema, textSchema } from '../records/fields';
import { outletDetailsSchema, outletSchema } from '../records/outlet';
import { type CallableContract, emptySchema } from './contract';

/** Creates an approved outlet with this client-generated id, or edits the existing one. */
export const saveOutletContract = {
  name: 'saveOutlet',
  request: outletSchema
    .pick({
      id: true,
      region: true,
      external_code: true,
      legal_name: true,
      tax_number: true,
      tax_registration_code: true,
    })
    .extend(outletDetailsSchema.shape),
  response: emptySchema,
} satisfies CallableContract;

export const reviewOutletContract = {
  name: 'reviewOutlet',
  request: z.object({
    outlet_id: idSchema,
    decision: z.enum(['approved', 'rejected']),
    comment: textSchema,
  }),
  response: emptySchema,
} satisfies CallableContract;

/** Archives or restores an outlet. */
export const archiveOutletContract = {
  name: 'archiveOutlet',
  request: z.object({ outlet_id: idSchema, is_archived: z.boolean() }),
  response: emptySchema,
} satisfies CallableContract;

export const MAX_OUTLETS_PER_MOVE = 200;

/** Sets the region of all the outlets, or of none if any of them is refused. */
export const moveOutletsContract = {
  name: 'moveOutlets',
  request: z.object({
    outlet_ids: z.array(idSchema).min(1).max(MAX_OUTLETS_PER_MOVE),
    region: outletSchema.shape.region,
  }),
  response: emptySchema,
} satisfies CallableContract;

export const mergeOutletsContract = {
  name: 'mergeOutlets',
  request: z.object({ duplicate_id: idSchema, survivor_id: idSchema }),
  response: emptySchema,
} satisfies CallableContract;
