import { expect, test } from 'vitest';

import { getFigureLink } from './recordLinks';

const FILTERS = { range: { from: '2027-01-01', to: '2027-01-10' }, region: null, workerId: null };

test('omits the filters that are not set', () => {
  expect(getFigureLink('visits_done', FILTERS)).toBe('/tasks?from=2027-01-01&to=2027-01-10&result=done');
});

test('encodes the region and the worker', () => {
  expect(getFigureLink('orders_total', { ...FILTERS, region: 'A&B', workerId: 'w1' })).toBe(
    '/reports?report=orders&from=2027-01-01&to=2027-01-10&region=A%26B&worker=w1',
  );
});
