import { offsetCoordinates } from '@shelfroute/core/geo';
import { buildOutlet, OUTLET_POSITION } from '@shelfroute/dev/testing/builders';
import { createOfflinePhone } from '@shelfroute/dev/testing/phone/offlinePhone';
import { expect, test } from 'vitest';

import {
  advanceLastVisits,
  getOutlet,
  listNearbyOutlets,
  saveOutlets,
  searchOutlets,
} from './outlets';

test('lists the outlets within 3 km, nearest first', async () => {
  const { database } = await createOfflinePhone();
  const outlets = [
    buildOutlet({ id: 'north', ...offsetCoordinates(OUTLET_POSITION, 500, 0) }),
    buildOutlet({ id: 'east', ...offsetCoordinates(OUTLET_POSITION, 0, 400) }),
    buildOutlet({ id: 'far', ...offsetCoordinates(OUTLET_POSITION, 2500, 2500) }),
    buildOutlet({ id: 'unknown', lat: null, lon: null }),
    buildOutlet({ id: 'rejected', status: 'rejected' }),
  ];
  await database.write([], (sql) => saveOutlets(sql, outlets));

  const nearby = await database.read((sql) => listNearbyOutlets(sql, OUTLET_POSITION));

  expect(nearby.map(({ id }) => id)).toEqual(['outlet-1', 'east', 'north']);
});

test('search matches name and address, and omits archived outlets', async () => {
  const { database } = await createOfflinePhone();
  await database.write([], (sql) =>
    saveOutlets(sql, [buildOutlet({ id: 'old', is_archived: true })]),
  );

  const outlets = await database.read((sql) => searchOutlets(sql, 'mill CORNER'));

  expect(outlets).toMatchObject([{ id: 'outlet-1' }]);
});

test.each([
  [null, 2000],
  [1000, 2000],
  [3000, 3000],
])('a visit at 2000 changes a last visit of %s to %s', async (last_visit_at, expected) => {
  const { database } = await createOfflinePhone();
  await database.write([], (sql) => saveOutlets(sql, [buildOutlet({ last_visit_at })]));

  await database.write([], (sql) => advanceLastVisits(sql, { 'outlet-1': 2000 }));

  const outlet = await database.read((sql) => getOutlet(sql, 'outlet-1'));
  expect(outlet?.last_visit_at).toBe(expected);
});
