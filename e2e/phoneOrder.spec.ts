import type { Page } from '@playwright/test';
import { DAY_MS } from '@shelfroute/core/days';
import type { Product } from '@shelfroute/core/records/product';
import { buildDeviceOrder, buildDeviceStockCount } from '@shelfroute/dev/testing/builders';

import { PreviewDevice } from './pages/phone/PreviewDevice';
import { ProductsPage } from './pages/phone/ProductsPage';
import { TodayPage } from './pages/phone/TodayPage';
import { VisitPage } from './pages/phone/VisitPage';
import { saveRecords } from './support/backend';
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

/** Stores last week's visit, which counted 5 and ordered 2 of each of `products` at 1.00. */
async function addEarlierVisit(organisation: TestOrganisation, products: Product[]) {
  const startedAt = Date.now() - 7 * DAY_MS;
  const task = await organisation.addTask({
    steps: ['stock', 'order'],
    due_from: startedAt,
    due_to: startedAt + 1,
  });
  const id = `${task.id}-visit`;
  const ids = {
    id,
    org_id: organisation.id,
    owner_id: task.assignee_id,
    outlet_id: task.outlet_id,
  };
  const references = products.map((product) => ({
    product_id: product.id,
    name: product.name,
    sku: product.sku,
  }));
  const stockLines = references.map((reference) => ({ ...reference, quantity: 5 }));
  const orderLines = references.map((reference) => ({
    ...reference,
    qty: 2,
    unit_price_cents: 100,
  }));
  await saveRecords('stockCounts', buildDeviceStockCount({ ...ids, lines: stockLines }));
  await saveRecords(
    'orders',
    buildDeviceOrder({ ...ids, lines: orderLines, total_cents: 200 * products.length }),
  );
  await organisation.addFinishedVisit(task, {
    id,
    started_at: startedAt,
    finished_at: startedAt + 1,
  });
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

test("the last count prefills the stock check, and 4 taps repeat 20 lines at today's prices", async ({
  organisation,
  phone,
}) => {
  const catalogue = await Promise.all(
    Array.from({ length: 20 }, (_, index) =>
      organisation.addProduct({ name: `Tea ${index + 1}`, price_cents: 150 }),
    ),
  );
  await addEarlierVisit(organisation, catalogue);
  await organisation.addTask({ steps: ['stock', 'order'] });
  await signIn(phone, organisation.worker);
  await new TodayPage(phone).startVisit('Corner Market');
  const visit = new VisitPage(phone);
  const products = new ProductsPage(phone);
  await visit.openStep('Stock check');
  await expect(products.getQuantityField('Tea 1')).toHaveValue('');
  await products.getQuantityField('Tea 1').fill('0');
  await visit.closeStep();

  await visit.openStep('Order');
  await expect(phone.getByRole('button', { name: 'Order Tea 1' })).toBeVisible();
  await products.repeatLastOrder();
  await products.reviewOrder();
  await visit.closeStep();

  await expect(visit.getStep('Order')).toContainText('20 lines · 60.00');
  await visit.finish();
  await expect
    .poll(() => organisation.listRecords('orders'))
    .toContainEqual(expect.objectContaining({ total_cents: 6000 }));
});
