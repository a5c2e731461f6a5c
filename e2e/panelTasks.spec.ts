import { addDays, getDay } from '@shelfroute/core/days';
import { getTaskOutletFields } from '@shelfroute/core/taskFields';
import { buildOutlet } from '@shelfroute/dev/testing/builders';

import { TasksPage } from './pages/panel/TasksPage';
import { saveRecords } from './support/backend';
import { expect, test } from './support/fixtures';
import { signIn } from './support/signIn';

test('a bulk assignment whose response is lost creates each task once on Retry', async ({
  organisation,
  panel,
  expectedErrors,
}) => {
  expectedErrors.push(/ERR_FAILED/);
  const outlets = Array.from({ length: 260 }, (_, index) =>
    buildOutlet({ id: crypto.randomUUID(), org_id: organisation.id, name: `Kiosk ${index}` }),
  );
  await saveRecords('outlets', ...outlets);
  await signIn(panel, organisation.manager);
  const tasks = new TasksPage(panel);
  await tasks.open();
  await tasks.fillTask({ worker: 'Anna Weber', outlet: 'Kiosk', isEveryMatch: true });
  await panel.route('**/createTasks', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });

  await tasks.form.submit();
  await expect(tasks.form.dialog.getByRole('alert')).toContainText("Can't reach the server");
  await tasks.form.submitAndClose();

  expect(await organisation.listRecords('tasks')).toHaveLength(260);
  await expect(panel.getByText('1–100 of 260')).toBeVisible();
});

test('the coming tasks of a recurring plan are handed over to a colleague', async ({
  organisation,
  panel,
}) => {
  await organisation.addUser({ full_name: 'Pavel Orlov' });
  await signIn(panel, organisation.manager);
  const tasks = new TasksPage(panel);
  await tasks.open();
  await tasks.createPlan({
    worker: 'Anna Weber',
    outlet: 'Corner Market',
    weekdays: ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'],
    startDay: addDays(getDay(Date.now(), organisation.time_zone), 1),
  });
  await tasks.openView('List');
  await expect(tasks.getRows('Anna Weber')).toHaveCount(6);

  await tasks.handOver('Anna Weber', 'Pavel Orlov');

  await expect(tasks.getRows('Pavel Orlov')).toHaveCount(6);
});

test('a search lists the tasks of every outlet at a matching address, in order of due time', async ({
  organisation,
  panel,
}) => {
  const { due_from } = await organisation.addTask();
  // More outlets than one query holds, with the earliest task at the last of them.
  const names = Array.from({ length: 14 }, (_, index) => `Kiosk ${index}`);
  await Promise.all(
    names.map(async (name, index) => {
      const outlet = await organisation.addOutlet({ name, address: 'Harbour Quay' });
      await organisation.addTask({
        ...getTaskOutletFields(outlet),
        due_from: due_from + 100 - index,
      });
    }),
  );
  await signIn(panel, organisation.manager);
  const tasks = new TasksPage(panel);
  await tasks.open();

  await tasks.search('quay');

  await expect(tasks.getRows('Anna Weber')).toHaveText(
    names.toReversed().map((name) => new RegExp(`${name}Harbour`)),
  );
});
