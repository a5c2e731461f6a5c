import { z } from 'zod';

import {
  idSchema,
  instantSchema,
  latitudeSchema,
  longitudeSchema,
  regionSchema,
  textSchema,
} from './fields';

export const TASK_STEPS = ['questionnaire', 'media', 'stock', 'order'] as const;
export type TaskStep = (typeof TASK_STEPS)[number];
export const TASK_STATUSES = [
  'planned',
  'in_progress',
  'submitted',
  'approved',
  'returned',
  'cancelled',
  'missed',
] as const;
export type TaskStatus = (typeof TASK_STATUSES)[number];
export const VISIT_OUTCOMES = ['completed', 'not_possible'] as const;

export const stepsSchema = z.array(z.enum(TASK_STEPS)).min(1).max(TASK_STEPS.length);

/** The figures of a task's current finished visit, so that statistics read tasks only. */
const taskResultSchema = z.object({
  outcome: z.enum(VISIT_OUTCOMES),
  /** Null when the device clock was wrong. */
  duration_s: z.int().min(0).nullable(),
  /** The negation of `isOnTime`; stored so that it can be queried. */
  is_late: z.boolean(),
  order_total_cents: z.int().min(0),
  out_of_stock_count: z.int().min(0),
});
export type TaskResult = z.infer<typeof taskResultSchema>;

export const taskSchema = z.object({
  id: idSchema,
  org_id: idSchema,
  region: regionSchema,
  outlet_id: idSchema,
  outlet_name: z.string(),
  outlet_address: z.string(),
  outlet_lat: latitudeSchema.nullable(),
  outlet_lon: longitudeSchema.nullable(),
  assignee_id: idSchema,
  assignee_name: z.string(),
  /** Everyone who was ever assigned. The rules accept a visit from any of them. */
  assignee_ids: z.array(idSchema),
  template_id: idSchema.nullable(),
  template_version: z.int().min(1).nullable(),
  steps: stepsSchema,
  instructions: textSchema,
  due_from: instantSchema,
  due_to: instantSchema,
  status: z.enum(TASK_STATUSES),
  manager_comment: textSchema.nullable(),
  origin: z.enum(['planned', 'unplanned']),
  plan_id: idSchema.nullable(),
  /** A deleted task is kept as a tombstone, with status `cancelled`. */
  is_deleted: z.boolean(),
  current_visit_id: idSchema.nullable(),
  /** Start of the first finished visit; its `received_at` when the device clock was wrong. */
  first_started_at: instantSchema.nullable(),
  /** Null unless the current visit is finished. */
  result: taskResultSchema.nullable(),
  created_at: instantSchema,
});
export type Task = z.infer<typeof taskSchema>;
