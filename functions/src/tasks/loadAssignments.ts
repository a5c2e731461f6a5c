import { assertValidAssignment, type Assignment } from '@shelfroute/core/assignment';
import type { TaskDetails } from '@shelfroute/core/callables/tasks';
import { AppError } from '@shelfroute/core/errors';
import type { Template } from '@shelfroute/core/records/template';
import type { User } from '@shelfroute/core/records/user';
import { compact, uniq } from 'es-toolkit';

import { assertAccess } from '../shared/access';
import { fetchRecordsById } from '../shared/collections';
import { fetchLatestTemplate } from '../templates/fetchLatestTemplate';

/** Returns the template that the details need: none without a questionnaire step. */
export function getTemplateId(details: Pick<TaskDetails, 'steps' | 'template_id'>): string | null {
  return details.steps.includes('questionnaire') ? details.template_id : null;
}

/** Loads the records that each of `tasks` refers to, and throws unless `caller` may assign them. */
export async function loadAssignments(
  caller: User,
  tasks: readonly TaskDetails[],
): Promise<Assignment[]> {
  const outletIds = tasks.map((task) => task.outlet_id);
  const assigneeIds = tasks.map((task) => task.assignee_id);
  const templateIds = uniq(tasks.map(getTemplateId));
  const [outletsById, usersById, templates] = await Promise.all([
    fetchRecordsById('outlets', outletIds),
    fetchRecordsById('users', assigneeIds),
    Promise.all(templateIds.map((id) => fetchLatestTemplate(caller.org_id, id))),
  ]);
  const templatesById = new Map<string | null, Template>(
    compact(templates).map((template) => [template.template_id, template]),
  );

  return tasks.map((details) => {
    const outlet = outletsById.get(details.outlet_id);
    const assignee = usersById.get(details.assignee_id);
    // A census outlet has no region until its trigger has run.
    if (!outlet?.region || !assignee) {
      const { outlet_id, assignee_id } = details;
      throw new AppError('not_found', `outlet ${outlet_id} or user ${assignee_id} does not exist`);
    }
    assertAccess(caller, outlet);
    assertAccess(caller, assignee);
    const template = templatesById.get(getTemplateId(details)) ?? null;
    const assignment = { details, outlet, assignee, template };
    assertValidAssignment(assignment);
    return assignment;
  });
}

export async function loadAssignment(caller: User, details: TaskDetails): Promise<Assignment> {
  const [assignment] = await loadAssignments(caller, [details]);
  return assignment as Assignment;
}
