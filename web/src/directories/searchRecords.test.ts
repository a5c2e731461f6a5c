import { buildOutlet } from '@shelfroute/dev/testing/builders';
import { expect, test } from 'vitest';

import { searchOutletOptions, searchOutlets } from './searchRecords';

const NORTH_OUTLET = buildOutlet({ id: 'outlet-1', region: 'North' });
const SOUTH_OUTLET = buildOutlet({ id: 'outlet-2', region: 'South' });

test('an outlet picker finds the outlets of a region', () => {
  expect(searchOutletOptions([NORTH_OUTLET, SOUTH_OUTLET], 'south')).toEqual([SOUTH_OUTLET]);
});

test('a list search ignores the region', () => {
  expect(searchOutlets([NORTH_OUTLET, SOUTH_OUTLET], 'south')).toEqual([]);
});
