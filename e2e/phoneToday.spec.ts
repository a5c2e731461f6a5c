import { offsetCoordinates } from '@shelfroute/core/geo';
import { OUTLET_POSITION } from '@shelfroute/dev/testing/builders';

import { TasksPage } from './pages/panel/TasksPage';
import { PreviewDevice } from './pages/phone/PreviewDevice';
import { TaskPage } from './pages/phone/TaskPage';
import { TodayPage } from './pages/phone/TodayPage';
import { expect, test } from './support/fixtures';
import { signIn } from './support/signIn';

test('acceptance 1: a worker with no tasks sees the empty state', async ({
  organisation,
  phone,
}) => {
  await signIn(phone, organisation.worker);

  await expect(phone.getByText('No tasks assigned for today.')).toBeVisible();
});

test('acceptance 2: a task that a manager creates appears as planned', async ({
  organisation,
  panel,
  phone,
}) => {
  await Promise.all([signIn(panel, organisation.manager), signIn(phone, organisation.worker)]);
  await phone.getByRole('button', { name: 'Refresh' }).click();
  const tasks = new TasksPage(panel);
  await tasks.open();

  await tasks.createTask({ worker: 'Anna Weber', outlet: 'Corner Market' });

  await expect(new TodayPage(phone).getTask('Corner Market')).toContainText('Planned');
});

test('acceptance 3: with location denied, Start explains why and creates no visit', async ({
  organisation,
  phone,
}) => {
  await organisation.addTask();
  await signIn(phone, organisation.worker);
  await new PreviewDevice(phone).setPermission('location', 'denied');
  const today = new TodayPage(phone);
  const task = new TaskPage(phone);
  await today.openTask('Corner Market');

  await task.startButton.click({ force: true });

  await expect(task.locationNotice).toContainText('Location is needed to start a visit');
  await expect(task.startButton).toBeDisabled();
  await phone.getByRole('button', { name: 'Back' }).click();
  await expect(today.getTask('Corner Market')).toContainText('Planned');
  expect(await organisation.listRecords('visits')).toEqual([]);
});

test('a task shows the distance to its outlet', async ({ organisation, phone }) => {
  await organisation.addTask();
  await signIn(phone, organisation.worker);

  await new PreviewDevice(phone).moveTo(offsetCoordinates(OUTLET_POSITION, 1800, 0));

  await expect(new TodayPage(phone).getTask('Corner Market')).toContainText('1.8 km');
});

test("a visit shows its task's instructions", async ({ organisation, phone }) => {
  const { instructions } = await organisation.addTask({ instructions: 'Check the promo display.' });
  await signIn(phone, organisation.worker);

  await new TodayPage(phone).startVisit('Corner Market');

  await expect(phone.getByText(instructions)).toBeVisible();
});

test('Directions opens the position of the outlet', async ({ organisation, phone }) => {
  await organisation.addTask();
  await signIn(phone, organisation.worker);
  await new TodayPage(phone).openTask('Corner Market');

  const destination = await new TaskPage(phone).openDirections();

  expect(destination).toContain(`Corner Market (${OUTLET_POSITION.lat}, ${OUTLET_POSITION.lon})`);
});
