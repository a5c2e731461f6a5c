import { randomUUID } from 'node:crypto';

import { fetchRecords } from '@shelfroute/client/queries';
import { buildVisit } from '@shelfroute/dev/testing/builders';
import { createTestOrganisation, saveRecords } from '@shelfroute/dev/testing/functionHarness';
import {
  createProjectClients,
  FIRESTORE_ADDRESS,
} from '@shelfroute/dev/testing/phone/emulatorProject';
import { connectFirestoreEmulator, terminate } from 'firebase/firestore';
import { expect, onTestFinished, test } from 'vitest';

import { queryVisits } from './queryVisits';

const NO_FILTERS = { queue: 'all', region: null, workerId: null, outletId: null, flag: null };

function connectAs(user) {
  const { firestore } = createProjectClients();
  const [host, port] = FIRESTORE_ADDRESS.split(':');
  const mockUserToken = { sub: user.id, org_id: user.org_id, role: user.role };
  connectFirestoreEmulator(firestore, host, Number(port), { mockUserToken });
  onTestFinished(() => terminate(firestore));
  return { firestore, user };
}

test('finds each visit of an outlet with 40 merged duplicates once', async () => {
  const { org_id, manager } = await createTestOrganisation();
  const outletIds = Array.from({ length: 41 }, () => randomUUID());
  const visits = outletIds.map((outlet_id) => buildVisit({ id: randomUUID(), org_id, outlet_id }));
  await saveRecords('visits', ...visits, buildVisit({ id: randomUUID(), org_id }));

  const queries = queryVisits(connectAs(manager), NO_FILTERS, outletIds);

  const results = await Promise.all(queries.map((visitQuery) => fetchRecords(visitQuery)));
  expect(
    results
      .flat()
      .map((visit) => visit.outlet_id)
      .sort(),
  ).toEqual(outletIds.sort());
});
