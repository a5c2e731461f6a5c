import { z } from 'zod';

import { daySchema, idSchema } from '../records/fields';
import { planDetailsSchema } from '../records/plan';
import { taskSchema } from '../records/task';
import { type CallableContract, emptySchema } from './contract';

/** A larger assignment is sent as several requests, which is what drives its progress bar. */
export const MAX_TASKS_PER_REQUEST = 250;
export const MAX_TASKS_PER_ASSIGNMENT = 5000;

/** The fields that a manager enters for a task. */
export const taskDetailsSchema = taskSchema.pick({
  outlet_id: true,
  assignee_id: true,
  template_id: true,
  steps: true,
  instructions: true,
  due_from: true,
  due_to: true,
});
export type TaskDetails = z.infer<typeof taskDetailsSchema>;

/**
 * Idempotent: a task's id is derived from `request_id` and its details, and an existing task is
 * left unchanged. A form uses a random `request_id`; a file import uses a constant one.
 */
export const createTasksContract = {
  name: 'createTasks',
  request: z.object({
    request_id: idSchema,
    tasks: z.array(taskDetailsSchema).min(1).max(MAX_TASKS_PER_REQUEST),
  }),
  response: z.object({ created_count: z.int(), existing_count: z.int() }),
} satisfies CallableContract;

/** Edits or reassigns a task. */
export const updateTaskContract = {
  name: 'updateTask',
  request: taskDetailsSchema.extend({ id: idSchema }),
  response: emptySchema,
} satisfies CallableContract;

/** With `is_deleted`, deletes the tasks, which must still be planned. */
export const cancelTasksContract = {
  name: 'cancelTasks',
  request: z.object({
    task_ids: z.array(idSchema).min(1).max(MAX_TASKS_PER_REQUEST),
    is_deleted: z.boolean(),
  }),
  response: emptySchema,
} satisfies CallableContract;

/** Reassigns one worker's planned tasks from `from_day` to `to_day`, both inclusive. */
export const handOverTasksContract = {
  name: 'handOverTasks',
  request: z.object({
    from_worker_id: idSchema,
    to_worker_id: idSchema,
    from_day: daySchema,
    to_day: daySchema,
  }),
  response: z.object({ reassigned_count: z.int(), skipped_count: z.int() }),
} satisfies CallableContract;

/** Creates, edits, pauses or resumes the plan with this client-generated id. */
export const savePlanContract = {
  name: 'savePlan',
  request: planDetailsSchema.extend({ id: idSchema }),
  response: emptySchema,
} satisfies CallableContract;

export const deletePlanContract = {
  name: 'deletePlan',
  request: z.object({ plan_id: idSchema }),
  response: emptySchema,
} satisfies CallableContract;
