import { PreviewDevice } from '../pages/phone/PreviewDevice';
import { ProfilePage } from '../pages/phone/ProfilePage';
import { TodayPage } from '../pages/phone/TodayPage';
import { VisitPage } from '../pages/phone/VisitPage';
import { clickControl, test, waitForSnackbarToClose, waitForText } from './fixtures';

test('phone sync faults', async ({
  phone,
  phoneScreens: screens,
  organisation,
  expectedErrors,
}) => {
  const device = new PreviewDevice(phone);
  const visit = new VisitPage(phone);
  const profile = new ProfilePage(phone);
  // The rules refuse a visit from a worker who is not in `assignee_ids`.
  const task = await organisation.addTask({ assignee_ids: [] });
  expectedErrors.push(/status of 403 .*documents:commit/);
  await screens.signIn(organisation.worker);
  await clickControl(phone, 'Sync', 'tab');
  await screens.capture('sync-empty');

  await test.step('refused visit', async () => {
    await clickControl(phone, 'Today', 'tab');
    await device.update({ mediaStore: 'refuse' });
    await new TodayPage(phone).startVisit('Corner Market');
    await visit.addPhotos(2);
    await visit.finish();
    await clickControl(phone, 'Sync', 'tab');
    await waitForText(phone, 'Some work was refused');
    await waitForSnackbarToClose(phone, 'Visit finished.');
    await screens.capture('sync-refused');
    await clickControl(phone, 'Set aside');
    await waitForText(phone, '3 items set aside');
    await screens.capture('sync-set-aside');
    await clickControl(phone, 'Today', 'tab');
    await screens.capture('today-set-aside');
    await profile.open();
    await profile.requestSignOut();
    await screens.capture('sign-out-unsent');
    await clickControl(phone, 'Stay signed in');
  });

  await test.step('unsent files', async () => {
    await organisation.addTask({ ...task, assignee_ids: [task.assignee_id] });
    await device.enterForeground();
    await clickControl(phone, 'Sync', 'tab');
    await waitForText(phone, "The server couldn't store the file.");
    await screens.capture('sync-retrying');
  });

  await test.step('missing files', async () => {
    await device.deleteFiles();
    await device.enterForeground();
    await waitForText(phone, "2 items couldn't be sent");
    await screens.capture('sync-file-missing');
    await clickControl(phone, 'Remove from the queue');
    await screens.capture('sync-remove-file');
    await phone.getByRole('dialog').getByRole('button', { name: 'Remove from the queue' }).click();
    await waitForText(phone, "1 item couldn't be sent");
  });
});

test('phone offline', async ({ phone, phoneScreens: screens, organisation }) => {
  const today = new TodayPage(phone);
  const visit = new VisitPage(phone);
  await organisation.addTask();
  await screens.signIn(organisation.worker);
  await today.getTask('Corner Market').waitFor();
  await new PreviewDevice(phone).setOffline(true);
  await today.startVisit('Corner Market');
  await visit.addPhotos(2);
  await visit.finish();
  await waitForSnackbarToClose(phone, 'Visit finished.');
  await screens.capture('today-offline');
  await clickControl(phone, 'Sync', 'tab');
  await screens.capture('sync-offline');
});
