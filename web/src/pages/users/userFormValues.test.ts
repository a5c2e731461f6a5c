import { expect, test } from 'vitest';

import { getRegionForRole } from './userFormValues';

test.each([
  { role: 'worker', region: null, expected: 'unassigned' },
  { role: 'worker', region: 'North', expected: 'North' },
  { role: 'manager', region: 'North', expected: 'North' },
  { role: 'manager', region: 'unassigned', expected: null },
  { role: 'admin', region: 'North', expected: null },
])('gives a new $role from region $region the region $expected', ({ role, region, expected }) => {
  expect(getRegionForRole(role, region)).toBe(expected);
});
