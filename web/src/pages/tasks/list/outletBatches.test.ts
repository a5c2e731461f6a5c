import { expect, test } from 'vitest';

import { getOutletBatches } from './outletBatches';

const buildIds = (length) => Array.from({ length }, (_, index) => `outlet-${index}`);

test('covers every matching outlet once', () => {
  expect(getOutletBatches(buildIds(240), {}).flat()).toEqual(buildIds(240));
});

test('makes batches smaller when a result filter multiplies the conditions', () => {
  expect(getOutletBatches(buildIds(4), { result: 'not_done' })).toHaveLength(2);
});

test('refuses a search that matches more than 240 outlets', () => {
  expect(getOutletBatches(buildIds(241), {})).toBeNull();
});
