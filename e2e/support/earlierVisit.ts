import { DAY_MS } from '@shelfroute/core/days';
import type { Product } from '@shelfroute/core/records/product';

import type { TestOrganisation } from './organisation';

/** Stores last week's visit, which counted 5 and ordered 2 of each of `products` at 1.00. */
export async function addEarlierVisit(organisation: TestOrganisation, products: Product[]) {
  const startedAt = Date.now() - 7 * DAY_MS;
  const task = await organisation.addTask({
    steps: ['stock', 'order'],
    due_from: startedAt,
    due_to: startedAt + 1,
  });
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
  await organisation.addFinishedVisit(
    task,
    { started_at: startedAt, finished_at: startedAt + 1 },
    {
      stockCount: { lines: stockLines },
      order: { lines: orderLines, total_cents: 200 * products.length },
    },
  );
}
