import { expect } from '@playwright/test';
import { buildProduct } from '@shelfroute/dev/testing/builders';

import { PreviewDevice } from '../pages/phone/PreviewDevice';
import { ProductsPage } from '../pages/phone/ProductsPage';
import { TodayPage } from '../pages/phone/TodayPage';
import { VisitPage } from '../pages/phone/VisitPage';
import { saveRecords } from '../support/backend';
import { addEarlierVisit } from '../support/earlierVisit';
import { clickControl, test, waitForSnackbarToClose, waitForText } from './fixtures';
import { LONG_NAME } from './longContent';

const UNKNOWN_BARCODE = '4006381333931';
const LONG_ORDER_LINE_COUNT = 300;

test('phone catalogue, search and scanner', async ({
  phone,
  phoneScreens: screens,
  organisation,
}) => {
  const device = new PreviewDevice(phone);
  const visit = new VisitPage(phone);
  const products = new ProductsPage(phone);
  const searchField = phone.getByRole('searchbox');
  await organisation.addTask({ steps: ['stock', 'order'] });
  await screens.signIn(organisation.worker);

  await test.step('empty catalogue', async () => {
    await new TodayPage(phone).openTask('Corner Market');
    await waitForText(phone, 'The catalogue has no products');
    await screens.capture('task-no-products');
    await clickControl(phone, 'Start visit');
    await visit.openStep('Stock check');
    await screens.capture('stock-no-products');
    await organisation.addProduct({ name: 'Apple juice 1 L, gift pack', price_cents: null });
    await searchField.waitFor();
    await screens.capture('stock-empty');
    await clickControl(phone, 'Back');
    await visit.openStep('Order');
    await screens.capture('order-no-prices');
  });

  const { barcode } = await organisation.addProduct();
  await test.step('search', async () => {
    await searchField.waitFor();
    await screens.capture('order-empty');
    await searchField.fill('juice');
    await screens.capture('product-search');
    await searchField.fill('Zebra');
    await screens.capture('product-search-no-match');
    await device.update({ database: 'failing' });
    await searchField.fill('tea');
    await screens.capture('product-search-error');
    await device.update({ database: 'normal' });
    await searchField.clear();
  });

  await test.step('scanner', async () => {
    await device.setPermission('camera', 'denied');
    await products.openScanner();
    await screens.capture('scanner-denied');
    await device.setPermission('camera', 'granted');
    await screens.capture('scanner');
    await device.scanBarcode(barcode);
    await screens.capture('scanner-picker');
    await clickControl(phone, /^Apple juice 1 L, AJ/);
    await products.enterQuantity(4);
    await screens.capture('scanner-quantity');
    await products.saveQuantity();
    await screens.capture('scanner-saved');
    await device.scanBarcode(UNKNOWN_BARCODE);
    await screens.capture('scanner-no-match');
    await clickControl(phone, 'Type the code');
    await screens.capture('scanner-typing');
    await phone.getByRole('textbox', { name: 'Barcode', exact: true }).fill(UNKNOWN_BARCODE);
    await clickControl(phone, 'Find product');
    await waitForText(phone, 'Product not in catalogue');
    await screens.capture('scanner-typing-no-match');
  });
});

test('phone long order', async ({ phone, phoneScreens: screens, organisation }) => {
  const visit = new VisitPage(phone);
  const products = new ProductsPage(phone);
  const catalogue = Array.from({ length: LONG_ORDER_LINE_COUNT - 1 }, (_, index) =>
    buildProduct({
      id: `${organisation.id}-${index}`,
      org_id: organisation.id,
      name: `Green tea no. ${index + 1}`,
    }),
  );
  await saveRecords('products', ...catalogue);
  await addEarlierVisit(organisation, catalogue);
  await organisation.addProduct({ name: LONG_NAME, price_cents: 9_999_999 });
  await organisation.addTask({ steps: ['stock', 'order'] });
  // The emulator can corrupt a listener that is added while the trigger writes.
  await expect
    .poll(() => organisation.listRecords('tasks'))
    .toContainEqual(expect.objectContaining({ status: 'submitted' }));
  await screens.signIn(organisation.worker);
  await new TodayPage(phone).startVisit('Corner Market');

  async function enterLargestQuantity() {
    await phone.getByRole('searchbox').fill('Cooperative');
    await clickControl(phone, new RegExp(`^${LONG_NAME}`));
    await products.enterQuantity(99_999);
  }

  await visit.openStep('Stock check');
  await enterLargestQuantity();
  await products.saveQuantity();
  await screens.capture('stock-long');
  await visit.closeStep();
  await visit.openStep('Order');
  await products.repeatLastOrder();
  await enterLargestQuantity();
  await screens.capture('quantity-long');
  await products.saveQuantity();
  await screens.capture('order-long');
  await products.reviewOrder();
  await screens.capture('order-summary-long');
  await visit.closeStep();
  await visit.finish();
  await clickControl(phone, /, Submitted,/);
  await clickControl(phone, 'View visit');
  await waitForSnackbarToClose(phone, 'Visit finished.');
  await screens.capture('past-visit-long');
});
