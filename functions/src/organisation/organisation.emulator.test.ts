import { randomUUID } from 'node:crypto';

import { callAs, createTestOrganisation } from '@shelfroute/dev/testing/functionHarness';
import { expect, test } from 'vitest';

import { fetchOrganisation, fetchRecords, queryOrganisation } from '../shared/collections';
import { createOrganisation } from './createOrganisation';
import { updateOrganisation } from './updateOrganisation';

test('createOrganisation stores an organisation with one admin', async () => {
  const email = `${randomUUID()}@example.com`;

  const { organisation } = await createOrganisation(
    { name: 'Delta', time_zone: 'Asia/Almaty', currency: 'KZT' },
    { email, full_name: 'Aida Omarova', locale: 'ru' },
  );

  expect(await fetchRecords(queryOrganisation('users', organisation.id))).toMatchObject([
    { email, role: 'admin', active: true },
  ]);
});

test('updateOrganisation removes an unused region', async () => {
  const { admin, organisation } = await createTestOrganisation({
    regions: ['North', 'South', 'West'],
  });

  await callAs(admin, updateOrganisation, { ...organisation, regions: ['North', 'South'] });

  expect((await fetchOrganisation(organisation.id)).regions).toEqual(['North', 'South']);
});

test('updateOrganisation refuses to remove a region that has users', async () => {
  const { admin, organisation } = await createTestOrganisation();

  const request = callAs(admin, updateOrganisation, { ...organisation, regions: ['North'] });

  await expect(request).rejects.toMatchObject({
    code: 'region_in_use',
    parameters: { region: 'South' },
  });
});
