import type { Template } from '@shelfroute/core/records/template';
import { onDocumentCreated } from 'firebase-functions/v2/firestore';

import { queryOrganisation } from '../shared/collections';
import { updateMatchingTasks } from '../tasks/writeTasks';

/** Moves planned tasks to this version. A started task keeps the version that its visit uses. */
export async function updateTemplateTasks({
  org_id,
  template_id,
  version,
}: Template): Promise<void> {
  const plannedTasks = queryOrganisation('tasks', org_id)
    .where('template_id', '==', template_id)
    .where('status', '==', 'planned');
  await updateMatchingTasks(plannedTasks, (task) => {
    const isOutdated = task.template_id === template_id && (task.template_version ?? 0) < version;
    return task.status === 'planned' && isOutdated ? { ...task, template_version: version } : null;
  });
}

/** A trigger, because a template can have more planned tasks than a request has time to update. */
export const onTemplateCreated = onDocumentCreated(
  { document: 'templates/{templateId}', retry: true, timeoutSeconds: 540 },
  async ({ data }) => {
    const template = data?.data() as Template | undefined;
    if (template && template.version > 1) await updateTemplateTasks(template);
  },
);
