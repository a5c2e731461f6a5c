import { randomUUID } from 'node:crypto';

import { DAY_MS } from '@shelfroute/core/days';
import { getTaskAssigneeFields } from '@shelfroute/core/taskFields';
import { buildTask } from '@shelfroute/dev/testing/builders';
import { runOrganisationJob } from '@shelfroute/functions/nightly/runNightlyJob';
import { writeTasks } from '@shelfroute/functions/tasks/writeTasks';

import { DashboardPage } from './pages/panel/DashboardPage';
import { expect, test } from './support/fixtures';
import { signIn } from './support/signIn';

test('acceptance 10: the nightly job marks an overdue task missed, and the dashboard counts it as not done', async ({
  organisation,
  panel,
}) => {
  const task = buildTask({
    id: randomUUID(),
    org_id: organisation.id,
    ...getTaskAssigneeFields(organisation.worker),
    due_from: Date.now() - 2 * DAY_MS,
  });
  // Unlike `addTask`, this also schedules the statistics, as creating a task in the panel does.
  await writeTasks([task.id], () => task);

  await runOrganisationJob(organisation.id);

  expect(await organisation.listRecords('tasks')).toMatchObject([{ status: 'missed' }]);
  await expect.poll(() => organisation.listRecords('workerStats')).toHaveLength(1);
  await signIn(panel, organisation.manager);
  const dashboard = new DashboardPage(panel);
  await expect(dashboard.getFigure('Visits done')).toContainText('0 of 1');
  await expect(dashboard.getSeries('Not done')).toHaveText('Not done 1');
});
