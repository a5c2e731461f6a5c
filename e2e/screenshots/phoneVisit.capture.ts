import { WORKER_LOGIN } from '@shelfroute/dev/testLogins';

import { PreviewDevice } from '../pages/phone/PreviewDevice';
import { ProductsPage } from '../pages/phone/ProductsPage';
import { QuestionnairePage } from '../pages/phone/QuestionnairePage';
import { TodayPage } from '../pages/phone/TodayPage';
import { VisitPage } from '../pages/phone/VisitPage';
import { clickControl, test, waitForSnackbarToClose, waitForText } from './fixtures';

test('phone tasks and visit', async ({ phone, phoneScreens: screens }) => {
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
    await clickControl(phone, /, Returned,/);
    await screens.capture('task-returned');
    await clickControl(phone, 'Back');
    await clickControl(phone, /, Approved,/);
    await clickControl(phone, 'View visit');
    await phone.getByRole('button', { name: 'Photo 1' }).locator('img').first().waitFor();
    await screens.capture('past-visit');
    await clickControl(phone, 'Back');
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

  await test.step('questionnaire and media', async () => {
    const questionnaire = new QuestionnairePage(phone);
    await visit.openStep('Questionnaire');
    await questionnaire.choose('Is the promo display in place?', 'Yes');
    await questionnaire.getField('How many facings do we have?').fill('12');
    await screens.capture('questionnaire');
    await questionnaire.choose('Shelf position', 'Eye level');
    await questionnaire.choose('Price tags correct?', 'Yes');
    await visit.closeStep();
    await visit.addPhotos(3);
  });

  await test.step('stock check and order', async () => {
    await visit.openStep('Stock check');
    await phone
      .getByRole('textbox', { name: /^Quantity of/ })
      .nth(0)
      .fill('0');
    await phone
      .getByRole('textbox', { name: /^Quantity of/ })
      .nth(1)
      .fill('6');
    await screens.capture('stock');
    await visit.closeStep();
    await visit.openStep('Order');
    await waitForText(phone, 'Out of stock and not ordered');
    await screens.capture('order-suggestions');
    await products.repeatLastOrder();
    await screens.capture('order');
    await products.reviewOrder();
    await screens.capture('order-summary');
    await visit.closeStep();
  });

  await test.step('open visit', async () => {
    await screens.capture('visit');
    await clickControl(phone, 'Back');
    await phone.getByRole('button', { name: /^Continue the visit/ }).scrollIntoViewIfNeeded();
    await screens.capture('today-open-visit');
    await today.continueVisit('Corner Market');
    await clickControl(phone, 'Started by mistake?');
    await screens.capture('visit-discard');
    await clickControl(phone, 'Keep it');
    await device.setOffline(true);
    await screens.capture('visit-offline');
    await device.setOffline(false);
    await clickControl(phone, 'Started by mistake?');
    await clickControl(phone, 'Discard');
    await today.heading.waitFor();
  });

  await test.step('outlet history', async () => {
    await clickControl(phone, 'Outlets', 'tab');
    await phone.getByRole('searchbox').fill('Corner Market');
    await clickControl(phone, /^Corner Market,.*Last visit/);
    await phone
      .getByRole('button', { name: /Stock check/ })
      .first()
      .scrollIntoViewIfNeeded();
    await waitForSnackbarToClose(phone, 'Visit discarded.');
    await screens.capture('outlet-history');
  });
});
