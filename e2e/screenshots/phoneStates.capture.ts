import { MANAGER_LOGIN } from '@shelfroute/dev/testLogins';

import { PreviewDevice } from '../pages/phone/PreviewDevice';
import { ProductsPage } from '../pages/phone/ProductsPage';
import { ReviewPage } from '../pages/phone/ReviewPage';
import { TodayPage } from '../pages/phone/TodayPage';
import { VisitPage } from '../pages/phone/VisitPage';
import { saveRecords } from '../support/backend';
import { clickControl, test } from './fixtures';
import { addLongContent, LONG_NAME } from './longContent';
import {
  FAILED_REQUEST_ERROR,
  LISTENERS_FAILING,
  LISTENERS_STALLED,
  PHONE_OFFLINE,
} from './networkStates';

test('phone review mode', async ({ phone, phoneScreens: screens, expectedErrors }) => {
  const review = new ReviewPage(phone);
  await screens.signIn(MANAGER_LOGIN);
  await clickControl(phone, /^Flagged/, 'radio');
  await screens.capture('review-visits');
  await clickControl(phone, /Far from the outlet/);
  await screens.capture('review-visit');
  await clickControl(phone, 'Back');
  await review.openStatistics();
  await screens.capture('statistics');
  await screens.captureState('statistics-offline', PHONE_OFFLINE);

  expectedErrors.push(FAILED_REQUEST_ERROR);
  await screens.captureState('review-visits-loading', LISTENERS_STALLED);
  await screens.captureState('review-visits-error', LISTENERS_FAILING);
});

test('phone empty states and long content', async ({
  phone,
  phoneScreens: screens,
  organisation,
}) => {
  const today = new TodayPage(phone);
  const visit = new VisitPage(phone);
  const products = new ProductsPage(phone);
  await screens.signIn(organisation.worker);
  await clickControl(phone, /^Sync/, 'tab');
  await screens.capture('sync-empty');
  await clickControl(phone, 'Today', 'tab');
  await screens.capture('today-empty');

  const { product, task } = await addLongContent(organisation);
  await today.getTask(LONG_NAME).waitFor();
  await screens.capture('today-long');
  await today.openTask(LONG_NAME);
  await screens.capture('task-long');
  await clickControl(phone, 'Start visit');
  await visit.openStep('Order');
  await products.openScanner();
  await new PreviewDevice(phone).scanBarcode(product.barcode ?? '');
  await products.enterQuantity(99_999);
  await products.saveQuantity();
  await clickControl(phone, 'Close');
  await screens.capture('order-long');
  await clickControl(phone, 'Back');

  const cancelledTask = { ...task, status: 'cancelled' };
  await saveRecords('tasks', cancelledTask);
  await phone.getByText('Your manager cancelled this task').filter({ visible: true }).waitFor();
  await screens.capture('visit-task-changed');
  await clickControl(phone, "Can't do this visit");
  await clickControl(phone, 'Send report');
  await screens.capture('not-possible');
});
