import type { Page } from '@playwright/test';
import type { TaskStep } from '@shelfroute/core/records/task';

import { PreviewDevice } from './pages/phone/PreviewDevice';
import { ProductsPage } from './pages/phone/ProductsPage';
import { TodayPage } from './pages/phone/TodayPage';
import { VisitPage } from './pages/phone/VisitPage';
import { addEarlierVisit } from './support/earlierVisit';
import { expect, test } from './support/fixtures';
import type { TestOrganisation } from './support/organisation';
import { signIn } from './support/signIn';

async function openOrderScanner(organisation: TestOrganisation, phone: Page) {
  await organisation.addProduct({ barcode: '4601234567890', price_cents: 4550 });
  await organisation.addTask({ steps: ['order'] });
  await signIn(phone, organisation.worker);
  await new TodayPage(phone).startVisit('Corner Market');
  await new VisitPage(phone).openStep('Order');
  await new ProductsPage(phone).openScanner();
}

test('acceptance 6: scanning a product at 45.50 and entering 4 totals 182.00', async ({
  organisation,
  phone,
}) => {
  const products = new ProductsPage(phone);
  await openOrderScanner(organisation, phone);

  await new PreviewDevice(phone).scanBarcode('4601234567890');
  await products.enterQuantity(4);

  await expect(products.quantityDialog).toContainText('182.00');
  await products.saveQuantity();
  await phone.getByRole('button', { name: 'Done' }).click();
  await expect(phone.getByRole('button', { name: 'Edit Apple juice 1 L' })).toContainText('182.00');
});

test('acceptance 11: an unknown code is shown as not in the catalogue', async ({
  organisation,
  phone,
}) => {
  await openOrderScanner(organisation, phone);

  await new PreviewDevice(phone).scanBarcode('5901234123457');

  await expect(phone.getByRole('alert')).toContainText('Product not in catalogue');
  await expect(phone.getByRole('alert')).toContainText('5901234123457');
});

test('an order step explains an empty catalogue until a product arrives', async ({
  organisation,
  phone,
}) => {
  await organisation.addTask({ steps: ['order'] });
  await signIn(phone, organisation.worker);
  await new TodayPage(phone).startVisit('Corner Market');
  await new VisitPage(phone).openStep('Order');
  await expect(phone.getByText('Ask your manager to add them.')).toBeVisible();

  await organisation.addProduct();

  await expect(phone.getByRole('button', { name: 'Start scanning' })).toBeVisible();
});

/** Starts a visit with `steps` at an outlet whose last visit had "Tea 1" to "Tea `productCount`". */
async function startRepeatVisit(
  organisation: TestOrganisation,
  phone: Page,
  { steps, productCount }: { steps: TaskStep[]; productCount: number },
) {
  const catalogue = await Promise.all(
    Array.from({ length: productCount }, (_, index) =>
      organisation.addProduct({ name: `Tea ${index + 1}`, price_cents: 150 }),
    ),
  );
  await addEarlierVisit(organisation, catalogue);
  await organisation.addTask({ steps });
  await signIn(phone, organisation.worker);
  await new TodayPage(phone).startVisit('Corner Market');
}

test('a product of the last count that is now out of stock is offered in the order', async ({
  organisation,
  phone,
}) => {
  const visit = new VisitPage(phone);
  const quantityField = new ProductsPage(phone).getQuantityField('Tea 1');
  await startRepeatVisit(organisation, phone, { steps: ['stock', 'order'], productCount: 1 });
  await visit.openStep('Stock check');
  await expect(quantityField).toHaveValue('');
  await quantityField.fill('0');
  await visit.closeStep();

  await visit.openStep('Order');

  await expect(phone.getByRole('button', { name: 'Order Tea 1' })).toBeVisible();
});

test("4 taps repeat an order of 20 lines at today's prices", async ({ organisation, phone }) => {
  const visit = new VisitPage(phone);
  const products = new ProductsPage(phone);
  await startRepeatVisit(organisation, phone, { steps: ['order'], productCount: 20 });

  await visit.openStep('Order');
  await products.repeatLastOrder();
  await products.reviewOrder();
  await visit.closeStep();

  await expect(visit.getStep('Order')).toContainText('20 lines · 60.00');
  await visit.finish();
  await expect
    .poll(() => organisation.listRecords('orders'))
    .toContainEqual(expect.objectContaining({ total_cents: 6000 }));
});
