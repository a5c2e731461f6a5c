import { TasksPage } from './pages/panel/TasksPage';
import { VisitsPage } from './pages/panel/VisitsPage';
import { PreviewDevice } from './pages/phone/PreviewDevice';
import { TodayPage } from './pages/phone/TodayPage';
import { VisitPage } from './pages/phone/VisitPage';
import { expect, test } from './support/fixtures';
import { signIn } from './support/signIn';

test.beforeEach(async ({ organisation, panel, phone }) => {
  await organisation.addTask();
  await Promise.all([signIn(panel, organisation.manager), signIn(phone, organisation.worker)]);
  await new TodayPage(phone).getTask('Corner Market').waitFor();
});

test('acceptance 5: a visit with 2 photos finished offline is sent on reconnect', async ({
  panel,
  phone,
}) => {
  const device = new PreviewDevice(phone);
  const today = new TodayPage(phone);
  const visit = new VisitPage(phone);
  await device.setOffline(true);
  await today.startVisit('Corner Market');
  await visit.addPhotos(2);
  await visit.finish();
  await expect(today.syncBadge).toHaveAccessibleName('3 unsent');
  await today.syncBadge.click();

  await device.setOffline(false);

  await expect(phone.getByText('Sent', { exact: true })).toHaveCount(3, { timeout: 60_000 });
  const tasks = new TasksPage(panel);
  await tasks.open();
  await expect(tasks.getRows('Corner Market')).toContainText('Submitted');
  const visits = new VisitsPage(panel);
  await visits.open();
  await expect(visits.photos).toHaveCount(2);
  await expect(visits.photos.first()).toHaveJSProperty('naturalHeight', 1600);
});

test('acceptance 9: a returned visit shows its comment, and is redone and approved', async ({
  panel,
  phone,
}) => {
  const comment = 'The top shelf is cut off. Please retake it.';
  const today = new TodayPage(phone);
  const visit = new VisitPage(phone);
  const visits = new VisitsPage(panel);
  await today.startVisit('Corner Market');
  await visit.addPhotos(1);
  await visit.finish();
  await visits.open();
  await expect(visits.photos).toHaveCount(1);

  await visits.returnWithComment(comment);

  await expect(today.getTask('Corner Market')).toContainText('Returned');
  await expect(today.getTask('Corner Market')).toContainText(comment);

  await today.startVisit('Corner Market');
  await visit.addPhotos(1);
  await visit.finish();
  await visits.openVisit('Corner Market');
  await expect(visits.photos).toHaveCount(2);
  await visits.approve();

  await expect(today.getTask('Corner Market')).toContainText('Approved');
});

test('a visit that cannot be done reaches review with its reason and photo', async ({
  panel,
  phone,
}) => {
  const visits = new VisitsPage(panel);
  await new TodayPage(phone).openTask('Corner Market');

  await new VisitPage(phone).reportNotPossible('Refused entry');

  await visits.open();
  await expect(visits.review).toContainText('Refused entry');
  await expect(visits.photos).toHaveCount(1);
});
