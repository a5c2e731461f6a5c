import { buildOutlet, buildStockCount, buildTask } from '@shelfroute/dev/testing/builders';
import { expect, test } from 'vitest';

import { toReportVisits } from '../reportVisit';
import { groupByOutlet, groupByProduct, resolveMergedOutlets, stockSource } from './stockRows';

function buildCases(outlet_id, first_started_at, quantitiesByProductId) {
  const [visit] = toReportVisits([
    buildTask({ current_visit_id: `visit-${first_started_at}`, outlet_id, first_started_at }),
  ]);
  const lines = Object.entries(quantitiesByProductId).map(([product_id, quantity]) => ({
    product_id,
    name: product_id,
    sku: '',
    quantity,
  }));
  return stockSource.toRows({ visit, record: buildStockCount({ lines }) });
}

const cases = [
  ...buildCases('kiosk', 1, { tea: 0, juice: 0 }),
  ...buildCases('kiosk', 3, { juice: 0 }),
  ...buildCases('deli', 2, { juice: 0 }),
];

test('only a quantity of 0 is out of stock', () => {
  expect(buildCases('kiosk', 1, { tea: 1, juice: 0 })).toMatchObject([
    { line: { product_id: 'juice' } },
  ]);
});

test('counts the cases and outlets of each product, most cases first', () => {
  expect(groupByProduct(cases)).toMatchObject([
    { id: 'juice', caseCount: 3, outletCount: 2 },
    { id: 'tea', caseCount: 1, outletCount: 1 },
  ]);
});

test('counts the cases and products of each outlet', () => {
  expect(groupByOutlet(cases)).toMatchObject([
    { id: 'kiosk', caseCount: 3, productCount: 2 },
    { id: 'deli', caseCount: 1, productCount: 1 },
  ]);
});

test('links a group to its latest visit', () => {
  expect(groupByProduct(cases)[0].visit.id).toBe('visit-3');
});

test('counts the cases of a merged outlet under the outlet that it was merged into', () => {
  const outlets = [buildOutlet({ id: 'deli', name: 'Quay Deli', merged_outlet_ids: ['kiosk'] })];

  expect(groupByOutlet(resolveMergedOutlets(cases, outlets))).toMatchObject([
    { id: 'deli', caseCount: 4, visit: { outletName: 'Quay Deli' } },
  ]);
});
