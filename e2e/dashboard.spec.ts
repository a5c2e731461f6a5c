import { DAY_MS } from '@shelfroute/core/days';
import { runOrganisationJob } from '@shelfroute/functions/nightly/runNightlyJob';

import { DashboardPage } from './pages/panel/DashboardPage';
import { expect, test } from './support/fixtures';
import { signIn } from './support/signIn';

test('acceptance 10: the nightly job marks an overdue task missed, and the dashboard counts it as not done', async ({
  organisation,
  panel,
}) => {
  await organisation.addTask({
    due_from: Date.now() - 3 * DAY_MS,
    due_to: Date.now() - 2 * DAY_MS,
  });

  await runOrganisationJob(organisation.id);

  expect(await organisation.listRecords('tasks')).toMatchObject([{ status: 'missed' }]);
  await expect.poll(() => organisation.listRecords('workerStats')).toHaveLength(1);
  await signIn(panel, organisation.manager);
  const dashboard = new DashboardPage(panel);
  await expect(dashboard.getFigure('Visits done')).toContainText('0 of 1');
  await expect(dashboard.getSeries('Not done')).toHaveText('Not done 1');
});
