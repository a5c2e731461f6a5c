import { expect, test } from 'vitest';

import { getRegionFilter } from './regionFilter';

test('a manager of all regions filters by the region in the URL', () => {
  expect(getRegionFilter({ region: null }, 'North')).toBe('North');
});

test('a regional manager who opens a link to another region still sees their own records', () => {
  expect(getRegionFilter({ region: 'South' }, 'North')).toBeNull();
});
