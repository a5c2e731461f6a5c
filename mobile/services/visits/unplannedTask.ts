import { AppError } from '@shelfroute/core/errors';
import type { Outlet } from '@shelfroute/core/records/outlet';
import { stepsSchema, type Task, type TaskStep } from '@shelfroute/core/records/task';
import { UNSTARTED_TASK_FIELDS } from '@shelfroute/core/taskEdits';
import { getTaskAssigneeFields, getTaskOutletFields } from '@shelfroute/core/taskFields';

import { getOutletRecord } from '../../database/outlets';
import { listOfferedTemplates } from '../../database/templates';
import type { SqlExecutor } from '../../types/sql';
import { getAccount } from '../account';

export interface UnplannedVisitRequest {
  outletId: string;
  steps: TaskStep[];
  /** The `template_id` of an offered template. Required with the questionnaire step. */
  templateId: string | null;
}

/** A pending outlet on this phone is always the worker's own. */
export function isVisitable(outlet: Outlet): boolean {
  return !outlet.is_archived && (outlet.status === 'approved' || outlet.status === 'pending');
}

/** Returns the local copy of the task that the server creates from an unplanned visit. */
export async function buildUnplannedTask(
  sql: SqlExecutor,
  visitId: string,
  { outletId, steps, templateId }: UnplannedVisitRequest,
): Promise<Task> {
  const outlet = await getOutletRecord(sql, outletId);
  if (!outlet || !isVisitable(outlet))
    throw new AppError('outlet_not_visitable', `outlet ${outletId} is not approved or pending`);
  if (!stepsSchema.safeParse(steps).success)
    throw new AppError('invalid_request', `steps [${steps.join()}] are invalid`, {
      field: 'steps',
    });
  const templates = steps.includes('questionnaire') ? await listOfferedTemplates(sql) : [];
  const template = templates.find(({ template_id }) => template_id === templateId);
  const { user } = await getAccount(sql);
  const now = Date.now();
  return {
    ...getTaskOutletFields(outlet),
    ...getTaskAssigneeFields(user),
    ...UNSTARTED_TASK_FIELDS,
    id: visitId,
    org_id: user.org_id,
    template_id: template?.template_id ?? null,
    template_version: template?.version ?? null,
    steps,
    instructions: '',
    due_from: now,
    due_to: now,
    status: 'in_progress',
    origin: 'unplanned',
    plan_id: null,
    current_visit_id: visitId,
    created_at: now,
  };
}
