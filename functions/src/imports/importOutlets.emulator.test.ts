import { randomUUID } from 'node:crypto';

import { buildOutlet } from '@shelfroute/dev/testing/builders';
import {
  callAs,
  createTestOrganisation,
  saveRecords,
} from '@shelfroute/dev/testing/functionHarness';
import { beforeEach, expect, test } from 'vitest';

import { fetchRecords, queryOrganisation } from '../shared/collections';
import { importOutlets } from './importOutlets';

let org;
beforeEach(async () => {
  org = await createTestOrganisation();
});

const importRecords = (user, records, default_region = 'North') =>
  callAs(user, importOutlets, { records, default_region });
const fetchOutlets = () => fetchRecords(queryOrganisation('outlets', org.org_id));
const addOutlet = (overrides) =>
  saveRecords(
    'outlets',
    buildOutlet({ id: randomUUID(), org_id: org.org_id, external_code: 'O-1', ...overrides }),
  );

test('names an outlet after its address and puts it in the default region', async () => {
  await importRecords(org.admin, [{ address: '8 Mill Lane' }], 'South');

  expect(await fetchOutlets()).toMatchObject([
    { name: '8 Mill Lane', region: 'South', status: 'approved', lat: null },
  ]);
});

test('changes nothing when outlets without codes are imported again', async () => {
  const records = [{ name: 'Kiosk' }, { address: '1 Quay' }, { name: 'Kiosk', address: '2 Quay' }];
  await importRecords(org.admin, records);

  expect(await importRecords(org.admin, records)).toMatchObject({ unchanged_count: 3 });
});

test('does not move an existing outlet to the default region', async () => {
  await addOutlet({ region: 'South' });

  await importRecords(org.admin, [{ external_code: 'O-1', name: 'Corner Deli' }], 'North');

  expect(await fetchOutlets()).toMatchObject([{ name: 'Corner Deli', region: 'South' }]);
});

test('does not undo a merge', async () => {
  await addOutlet({ status: 'merged', merged_into: 'survivor' });

  await importRecords(org.admin, [{ external_code: 'O-1', name: 'Corner Deli' }]);

  expect(await fetchOutlets()).toMatchObject([{ status: 'merged', name: 'Corner Market' }]);
});

test('reports an unknown region', async () => {
  const { errors } = await importRecords(org.admin, [{ name: 'Kiosk', region: 'West' }]);

  expect(errors).toMatchObject([{ code: 'unknown_region', parameters: { region: 'West' } }]);
});

test.each([
  ['edits an outlet of', { external_code: 'O-1', name: 'Corner Deli' }],
  ['takes an outlet from', { external_code: 'O-1', region: 'North' }],
  ['creates an outlet in', { name: 'Kiosk', region: 'south' }],
])('refuses a record by which a regional manager %s another region', async (_, record) => {
  await addOutlet({ region: 'South' });
  const outletsBefore = await fetchOutlets();

  const { errors } = await importRecords(org.manager, [record]);

  expect(errors).toMatchObject([{ code: 'outlet_in_other_region' }]);
  expect(await fetchOutlets()).toEqual(outletsBefore);
});
