import { z } from 'zod';

import {
  daySchema,
  idSchema,
  instantSchema,
  regionSchema,
  textSchema,
  timeOfDaySchema,
} from './fields';
import { stepsSchema } from './task';

export const PLAN_HORIZON_DAY_COUNT = 14;
export const MAX_PLAN_OUTLET_COUNT = 200;

/** The fields that a manager enters for a recurring plan. */
export const planDetailsSchema = z.object({
  assignee_id: idSchema,
  outlet_ids: z.array(idSchema).min(1).max(MAX_PLAN_OUTLET_COUNT),
  /** ISO weekdays: 1 is Monday, 7 is Sunday. */
  weekdays: z.array(z.int().min(1).max(7)).min(1).max(7),
  interval_weeks: z.int().min(1).max(12),
  /** The first day of the plan. Intervals count from the ISO week that contains it. */
  start_day: daySchema,
  time_from: timeOfDaySchema,
  time_to: timeOfDaySchema,
  steps: stepsSchema,
  template_id: idSchema.nullable(),
  instructions: textSchema,
  is_paused: z.boolean(),
});
export type PlanDetails = z.infer<typeof planDetailsSchema>;

export const planSchema = planDetailsSchema.extend({
  id: idSchema,
  org_id: idSchema,
  /** The assignee's region. */
  region: regionSchema,
  created_at: instantSchema,
  /** The plan's tasks match it up to `last_day`. Not set while they may be outdated. */
  synchronised: z.object({ last_day: daySchema, time_zone: z.string() }).nullish(),
  /** Random for each change to one of the plan's outlets, so that a running job notices it. */
  nonce: z.string().optional(),
});
export type Plan = z.infer<typeof planSchema>;
