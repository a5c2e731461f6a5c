import { PreviewDevice } from '../pages/phone/PreviewDevice';
import { ProfilePage } from '../pages/phone/ProfilePage';
import { TodayPage } from '../pages/phone/TodayPage';
import { VisitPage } from '../pages/phone/VisitPage';
import { saveRecords } from '../support/backend';
import { clickControl, test, waitForText } from './fixtures';
import { PHONE_OFFLINE } from './networkStates';

test('phone sync', async ({ phone, phoneScreens: screens, organisation, expectedErrors }) => {
  const device = new PreviewDevice(phone);
  const visit = new VisitPage(phone);
  const profile = new ProfilePage(phone);
  const task = await organisation.addTask();
  await screens.signIn(organisation.worker);
  await clickControl(phone, 'Sync', 'tab');
  await screens.capture('sync-empty');

  await test.step('refused visit', async () => {
    expectedErrors.push(/status of 403 .*documents:commit/);
    await clickControl(phone, 'Today', 'tab');
    await new TodayPage(phone).getTask('Corner Market').waitFor();
    await device.update({ isOffline: true, mediaStore: 'refuse' });
    await new TodayPage(phone).startVisit('Corner Market');
    await visit.addPhotos(2);
    await visit.finish();
    // The rules refuse a visit from a worker who was never the task's assignee.
    await organisation.addTask({ ...task, assignee_ids: [] });
    await device.setOffline(false);
    await clickControl(phone, 'Sync', 'tab');
    await waitForText(phone, 'What to do about a refusal');
    await screens.capture('sync-refused');
    await clickControl(phone, 'Set aside');
    await waitForText(phone, '3 items set aside');
    await screens.capture('sync-set-aside');
    await clickControl(phone, 'Today', 'tab');
    await screens.capture('today-set-aside');
  });

  await test.step('unsent files', async () => {
    await saveRecords('tasks', task);
    await clickControl(phone, 'Sync', 'tab');
    await clickControl(phone, 'Retry now');
    await waitForText(phone, "The server couldn't store the file.");
    await screens.capture('sync-retrying');
    await screens.captureState('sync-offline', PHONE_OFFLINE);
    await clickControl(phone, 'Today', 'tab');
    await screens.captureState('today-offline', PHONE_OFFLINE);
    await profile.open();
    await profile.requestSignOut();
    await screens.capture('sign-out-unsent');
    await clickControl(phone, 'Stay signed in');
  });

  await test.step('missing files', async () => {
    await device.deleteFiles();
    await clickControl(phone, 'Sync', 'tab');
    await clickControl(phone, 'Retry now');
    await waitForText(phone, "2 items couldn't be sent");
    await screens.capture('sync-file-missing');
    await clickControl(phone, 'Remove from the queue');
    await screens.capture('sync-remove-file');
    await phone.getByRole('dialog').getByRole('button', { name: 'Remove from the queue' }).click();
    await waitForText(phone, "1 item couldn't be sent");
  });
});
