import { PreviewDevice } from '../pages/phone/PreviewDevice';
import { TodayPage } from '../pages/phone/TodayPage';
import { VisitPage } from '../pages/phone/VisitPage';
import { clickControl, test, waitForSnackbarToClose, waitForText } from './fixtures';

const PHOTO_COUNT = 40;

test('phone media', async ({ phone, phoneScreens: screens, organisation }) => {
  const device = new PreviewDevice(phone);
  const visit = new VisitPage(phone);
  await organisation.addTask();
  await screens.signIn(organisation.worker);
  await new TodayPage(phone).startVisit('Corner Market');
  await visit.openStep('Media');
  await screens.capture('media-empty');

  await test.step('permissions', async () => {
    await device.setPermission('camera', 'denied');
    await screens.capture('media-camera-denied');
    await clickControl(phone, 'Add photo');
    await screens.capture('camera-denied');
    await clickControl(phone, 'Close');
    await device.setPermission('microphone', 'denied');
    await clickControl(phone, 'Add audio note');
    await screens.capture('audio-denied');
    await device.setPermission('microphone', 'granted');
  });

  await test.step('audio and video', async () => {
    await screens.capture('audio-ready');
    await clickControl(phone, 'Start recording');
    await waitForText(phone, /^0:0[1-9]$/);
    await screens.capture('audio-recording');
    await clickControl(phone, 'Stop and save');
    await device.update({ isCameraAvailable: false });
    await clickControl(phone, 'Add video');
    await screens.capture('camera-error');
    await device.update({ isCameraAvailable: true });
    await clickControl(phone, 'Retry');
    await clickControl(phone, 'Start recording');
    await waitForText(phone, /^0:0[1-9] \//);
    await screens.capture('video-recording');
    await clickControl(phone, 'Stop recording');
    await phone.getByRole('button', { name: 'Video 1' }).waitFor();
    await clickControl(phone, 'Done');
  });

  await test.step('photos and viewer', async () => {
    await clickControl(phone, 'Add photo');
    await clickControl(phone, 'Take photo');
    await waitForText(phone, /^1 photo$/);
    await screens.capture('camera');
    await clickControl(phone, 'Done');
    await screens.capture('media');
    for (const [kind, tileName] of [
      ['audio', 'Audio 1'],
      ['video', 'Video 2'],
      ['photo', 'Photo 3'],
    ] as const) {
      await clickControl(phone, tileName);
      await screens.capture(`viewer-${kind}`);
      await clickControl(phone, 'Close');
    }
    await clickControl(phone, 'Photo 3');
    await clickControl(phone, 'Delete');
    await screens.capture('viewer-delete');
    await clickControl(phone, 'Cancel');
    await phone.getByRole('dialog').waitFor({ state: 'hidden' });
    await clickControl(phone, 'Close');
  });

  await test.step('many photos', async () => {
    await visit.takePhotos(PHOTO_COUNT - 1);
    await screens.capture('media-long');
    await visit.closeStep();
    await screens.capture('visit-long');
    await device.update({ mediaStore: 'slow' });
    await visit.finish();
    await clickControl(phone, 'Sync', 'tab');
    await waitForText(phone, /^\d+%$/);
    await waitForSnackbarToClose(phone, 'Visit finished.');
    await screens.capture('sync-long');
  });
});
