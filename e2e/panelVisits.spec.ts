import { randomUUID } from 'node:crypto';

import { offsetCoordinates } from '@shelfroute/core/geo';
import { getTaskOutletFields } from '@shelfroute/core/taskFields';
import { OUTLET_POSITION } from '@shelfroute/dev/testing/builders';

import { TasksPage } from './pages/panel/TasksPage';
import { VisitsPage } from './pages/panel/VisitsPage';
import { expect, test } from './support/fixtures';
import { signIn } from './support/signIn';

test('acceptance 7: a start fix 450 m from the outlet is flagged with that distance', async ({
  organisation,
  panel,
}) => {
  const { lat, lon } = offsetCoordinates(OUTLET_POSITION, 450, 0);
  await organisation.addFinishedVisit(await organisation.addTask(), {
    start_lat: lat,
    start_lon: lon,
  });
  await signIn(panel, organisation.manager);
  const visits = new VisitsPage(panel);

  await visits.open();

  await expect(visits.review).toContainText('Started 450 m from the outlet.');
});

test('field case 3: review shows 4 of 20 photos, then 20 of 20', async ({
  organisation,
  panel,
}) => {
  const task = await organisation.addTask();
  const mediaIds = Array.from({ length: 20 }, () => randomUUID());
  const visit = await organisation.addFinishedVisit(task, { media_ids: mediaIds });
  const uploadPhotos = (ids: string[]) =>
    Promise.all(
      ids.map((id) => organisation.addPhoto({ id, task_id: task.id, visit_id: visit.id })),
    );
  await uploadPhotos(mediaIds.slice(0, 4));
  await signIn(panel, organisation.manager);
  const visits = new VisitsPage(panel);
  await visits.open();
  await expect(visits.media).toContainText('4 of 20 received');

  await uploadPhotos(mediaIds.slice(4));

  await expect(visits.media).toContainText('20 of 20 received');
  await expect(visits.photos).toHaveCount(20);
});

test("a regional manager sees none of another region's work, even by its URL", async ({
  organisation,
  panel,
}) => {
  const southOutlet = await organisation.addOutlet({ name: 'Quay Deli', region: 'South' });
  const southTask = await organisation.addTask(getTaskOutletFields(southOutlet));
  const southVisit = await organisation.addFinishedVisit(southTask);
  const northTask = await organisation.addTask();
  await organisation.addFinishedVisit(northTask);
  await organisation.waitUntilSubmitted(southTask);
  await organisation.waitUntilSubmitted(northTask);
  await signIn(panel, await organisation.addUser({ role: 'manager', region: 'North' }));

  await panel.goto(`/tasks?region=South&task=${southTask.id}`);
  await expect(panel.getByRole('dialog')).toContainText('outside your region');
  await expect(new TasksPage(panel).getRows('Anna Weber')).toHaveText([/Corner Market/]);

  await panel.goto(`/visits?queue=all&region=South&visit=${southVisit.id}`);
  const visits = new VisitsPage(panel);
  await expect(visits.review).toContainText('outside your region');
  await expect(visits.getRows('Anna Weber')).toHaveText([/Corner Market/]);
});
