import { buildOutlet, OUTLET_POSITION } from '@shelfroute/dev/testing/builders';
import { expect, test } from 'vitest';

import { areNamesSimilar, findPossibleDuplicates } from './duplicates';
import { offsetCoordinates } from './geo';

test.each([
  ['Corner Market', 'Corner Mkt'],
  ['Corner Market', 'market, CORNER'],
  ['Corner Market', 'The Corner'],
  ["St. Mary's Pharmacy", 'St Marys Pharm.'],
  ['Harbour Foods', 'Harbor Foods'],
  ['Green Grocer', 'Greengrocer'],
  ['ООО «Пятёрочка»', 'пятерочка'],
  ['Магазин Ромашка', 'Ромашка, маг.'],
  ['Продукты', 'ПРОДУКТЫ'],
])('treats %j and %j as similar', (firstName, secondName) => {
  expect(areNamesSimilar(firstName, secondName)).toBe(true);
});

test.each([
  ['Corner Market', 'Harbour Market'],
  ['Corner Market', 'Lime Pharmacy'],
  ['Kiosk 12', 'Kiosk 14'],
  ['Kiosk 1', 'Kiosk 12'],
  ['Магазин Ромашка', 'Магазин Берёзка'],
  ['Аптека', 'Продукты'],
  ['Market', 'Fish Market'],
  ['Station Kiosk', 'Station Pharmacy'],
  ['Corner Market', 'Corner Bakery'],
  ['Store 10421', 'Store 10422'],
  ['!!!', '???'],
])('treats %j and %j as different', (firstName, secondName) => {
  expect(areNamesSimilar(firstName, secondName)).toBe(false);
});

test.each([
  [10, 1],
  [31, 0],
])('for a similar name %i m away finds %i duplicates', (distanceM, expectedCount) => {
  const candidate = { name: 'Corner Mkt', ...offsetCoordinates(OUTLET_POSITION, distanceM, 0) };

  expect(findPossibleDuplicates(candidate, [buildOutlet()])).toHaveLength(expectedCount);
});

test('ignores outlets that are not approved', () => {
  expect(findPossibleDuplicates(buildOutlet(), [buildOutlet({ status: 'pending' })])).toEqual([]);
});
