import { WORKER_LOGIN } from '@shelfroute/dev/testLogins';

import { MediaPage } from '../pages/phone/MediaPage';
import { PreviewDevice } from '../pages/phone/PreviewDevice';
import { ProductsPage } from '../pages/phone/ProductsPage';
import { QuestionnairePage } from '../pages/phone/QuestionnairePage';
import { TodayPage } from '../pages/phone/TodayPage';
import { VisitPage } from '../pages/phone/VisitPage';
import { clickControl, test } from './fixtures';
import { PHONE_OFFLINE } from './networkStates';

const APPLE_JUICE_BARCODE = '4601234567890';
const UNKNOWN_BARCODE = '4006381333931';

test('phone visit', async ({ phone, phoneScreens: screens }) => {
  const device = new PreviewDevice(phone);
  const today = new TodayPage(phone);
  const visit = new VisitPage(phone);
  const products = new ProductsPage(phone);
  await screens.signIn(WORKER_LOGIN);

  await test.step('today and task', async () => {
    await today.getTask('Corner Market').waitFor();
    await screens.capture('today');
    await clickControl(phone, /^Coming days/);
    await screens.capture('coming-days');
    await clickControl(phone, 'Back');
    await today.openTask('Corner Market');
    await screens.capture('task');
    await device.setPermission('location', 'denied');
    await screens.capture('task-location-denied');
    await device.setPermission('location', 'granted');
    await clickControl(phone, 'Start visit');
    await visit.finishButton.click();
    await screens.capture('questionnaire-error');
    await visit.closeStep();
    await screens.capture('visit-error');
  });

  await test.step('questionnaire', async () => {
    const questionnaire = new QuestionnairePage(phone);
    await visit.openStep('Questionnaire');
    await questionnaire.choose('Is the promo display in place?', 'Yes');
    await questionnaire.getField('How many facings do we have?').fill('12');
    await screens.capture('questionnaire');
    await questionnaire.choose('Shelf position', 'Eye level');
    await questionnaire.choose('Price tags correct?', 'Yes');
    await visit.closeStep();
  });

  await test.step('media', async () => {
    await visit.openStep('Media');
    await screens.capture('media-empty');
    await device.setPermission('camera', 'denied');
    await screens.capture('media-camera-denied');
    await device.setPermission('camera', 'granted');
    await clickControl(phone, 'Add photo');
    await clickControl(phone, 'Take photo');
    await screens.capture('camera');
    await clickControl(phone, 'Done');
    await visit.takePhotos(2);
    await clickControl(phone, 'Add audio note');
    await screens.capture('audio-recorder');
    await clickControl(phone, /^(Back|Close)$/);
    await new MediaPage(phone).recordAudio();
    await screens.capture('media');
    await clickControl(phone, 'Photo 1');
    await screens.capture('media-preview');
    await clickControl(phone, 'Close');
    await visit.closeStep();
  });

  await test.step('stock check', async () => {
    await visit.openStep('Stock check');
    await screens.capture('stock');
    await products.openScanner();
    await screens.capture('scanner');
    await device.scanBarcode(APPLE_JUICE_BARCODE);
    await products.enterQuantity(6);
    await screens.capture('scanner-quantity');
    await products.saveQuantity();
    await device.scanBarcode(UNKNOWN_BARCODE);
    await screens.capture('scanner-no-match');
    await clickControl(phone, 'Close');
    await visit.closeStep();
    await screens.captureState('visit-offline', PHONE_OFFLINE);
  });

  await test.step('order', async () => {
    await visit.openStep('Order');
    await screens.capture('order-empty');
    await products.repeatLastOrder();
    await screens.capture('order');
    await products.reviewOrder();
    await screens.capture('order-summary');
    await visit.closeStep();
  });

  await test.step('finish and sync', async () => {
    await screens.capture('visit');
    await clickControl(phone, 'Back');
    await phone.getByRole('button', { name: /^Continue the visit/ }).scrollIntoViewIfNeeded();
    await screens.capture('today-open-visit');
    await today.continueVisit('Corner Market');
    await device.update({ mediaStore: 'refuse' });
    await visit.finish();
    await clickControl(phone, /^Sync/, 'tab');
    await screens.capture('sync-error');
    await screens.captureState('sync-offline', PHONE_OFFLINE);
  });
});
