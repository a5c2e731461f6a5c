import { randomUUID } from 'node:crypto';

import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  buildDeviceOrder,
  buildDeviceStockCount,
  buildDeviceVisit,
  buildTask,
} from '@shelfroute/dev/testing/builders';
import { doc, setDoc, writeBatch } from 'firebase/firestore';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';

import {
  getFirestoreFor,
  listAllowedActors,
  seedRecords,
  setUpRulesEnvironment,
} from './test/environment';

let id;

function buildStartedVisit(overrides = {}) {
  return buildDeviceVisit({ id, revision: 1, finished_at: null, ...overrides });
}

function writeVisit(visit, actor = 'owner') {
  return setDoc(doc(getFirestoreFor(actor), 'visits', visit.id), visit);
}

function writeRecords(recordsByCollection) {
  const firestore = getFirestoreFor('owner');
  const batch = writeBatch(firestore);
  Object.entries(recordsByCollection).forEach(([name, record]) =>
    batch.set(doc(firestore, name, record.id), record),
  );
  return batch.commit();
}

setUpRulesEnvironment();
beforeAll(() =>
  seedRecords(
    'tasks',
    buildTask(),
    buildTask({ id: 'colleague-task', assignee_id: 'worker-2' }),
    buildTask({ id: 'foreign-task', org_id: 'org-2' }),
    buildTask({
      id: 'reassigned-task',
      assignee_id: 'worker-2',
      assignee_ids: ['worker-1', 'worker-2'],
    }),
    buildTask({ id: 'deleted-task', status: 'cancelled', is_deleted: true }),
  ),
);
beforeEach(() => {
  id = randomUUID();
});

describe('creating a visit', () => {
  test('is allowed only for its owner', async () => {
    const actors = await listAllowedActors((firestore) =>
      setDoc(doc(firestore, 'visits', id), buildStartedVisit()),
    );

    expect(actors).toEqual(['owner']);
  });

  test.each(['reassigned-task', 'deleted-task'])(
    'is allowed for an earlier assignee of %s',
    async (taskId) => {
      await assertSucceeds(writeVisit(buildDeviceVisit({ id, task_id: taskId })));
    },
  );

  test.each(['colleague-task', 'foreign-task', 'missing-task'])(
    'is refused for %s',
    async (taskId) => {
      await assertFails(writeVisit(buildDeviceVisit({ id, task_id: taskId })));
    },
  );

  test('is allowed without a task when the visit names itself', async () => {
    await assertSucceeds(writeVisit(buildDeviceVisit({ id, task_id: id })));
  });

  test("is refused when an unplanned visit takes the id of a colleague's task", async () => {
    await assertFails(
      writeVisit(buildDeviceVisit({ id: 'colleague-task', task_id: 'colleague-task' })),
    );
  });

  test('is allowed with is_awaiting_receipt', async () => {
    await assertSucceeds(writeVisit(buildDeviceVisit({ id, is_awaiting_receipt: true })));
  });

  test('is refused when is_awaiting_receipt is not true', async () => {
    await assertFails(writeVisit(buildDeviceVisit({ id, is_awaiting_receipt: 'yes' })));
  });

  test('is refused for a manager', async () => {
    await assertFails(
      writeVisit(buildDeviceVisit({ id, task_id: id, owner_id: 'manager-3' }), 'manager'),
    );
  });

  test('is allowed with no position and a 1970 clock', async () => {
    const position = {
      start_lat: null,
      start_lon: null,
      start_accuracy_m: null,
      end_lat: null,
      end_lon: null,
    };

    await assertSucceeds(
      writeVisit(
        buildDeviceVisit({ id, ...position, started_at: 0, finished_at: 60_000, sent_at: 60_000 }),
      ),
    );
  });

  test.each([
    { owner_id: 'worker-2' },
    { org_id: 'org-2' },
    { region: 'South' },
    { review_status: 'approved' },
    { distance_to_outlet_m: 0 },
    { received_at: 1 },
    { device_flags: ['far_from_outlet'] },
    { start_lat: 91 },
    { started_at: 'today' },
    { finished_at: 9e15 },
    { outlet_id: 'a/b' },
    { outlet_id: '__id__' },
  ])('is refused with %o', async (forgedFields) => {
    await assertFails(writeVisit({ ...buildDeviceVisit({ id }), ...forgedFields }));
  });
});

describe('updating a visit', () => {
  test('finishes a started visit', async () => {
    await seedRecords('visits', buildStartedVisit());

    await assertSucceeds(writeVisit(buildDeviceVisit({ id })));
  });

  test('accepts a repeat of the same revision', async () => {
    await seedRecords('visits', buildStartedVisit());

    await assertSucceeds(writeVisit(buildStartedVisit()));
  });

  test('refuses a lower revision', async () => {
    await seedRecords('visits', buildStartedVisit({ revision: 2 }));

    await assertFails(writeVisit(buildStartedVisit({ revision: 1 })));
  });

  test('is refused once the visit is finished', async () => {
    await seedRecords('visits', buildDeviceVisit({ id }));

    await assertFails(writeVisit(buildDeviceVisit({ id, revision: 3 })));
  });

  test('cannot move it to another task', async () => {
    await seedRecords('visits', buildStartedVisit());

    await assertFails(writeVisit(buildDeviceVisit({ id, task_id: 'colleague-task' })));
  });

  test("cannot take over a colleague's visit", async () => {
    await seedRecords('visits', buildStartedVisit({ task_id: 'reassigned-task' }));

    await assertFails(
      writeVisit(
        buildDeviceVisit({ id, task_id: 'reassigned-task', owner_id: 'worker-2' }),
        'other worker',
      ),
    );
  });
});

test('one batch finishes a visit with both its order and its stock count', async () => {
  await seedRecords('visits', buildStartedVisit());

  await assertSucceeds(
    writeRecords({
      visits: buildDeviceVisit({ id }),
      orders: buildDeviceOrder({ id }),
      stockCounts: buildDeviceStockCount({ id }),
    }),
  );
});

describe.each([
  { name: 'orders', buildRecord: buildDeviceOrder },
  { name: 'stockCounts', buildRecord: buildDeviceStockCount },
])('a document in $name', ({ name, buildRecord }) => {
  test('is accepted with a visit that is created finished', async () => {
    await assertSucceeds(
      writeRecords({ visits: buildDeviceVisit({ id }), [name]: buildRecord({ id }) }),
    );
  });

  test('is refused without a visit', async () => {
    await assertFails(writeRecords({ [name]: buildRecord({ id }) }));
  });

  test('is refused with an unfinished visit', async () => {
    await assertFails(writeRecords({ visits: buildStartedVisit(), [name]: buildRecord({ id }) }));
  });

  test('is refused after its visit was finished', async () => {
    await seedRecords('visits', buildDeviceVisit({ id }));

    await assertFails(writeRecords({ [name]: buildRecord({ id }) }));
  });

  test.each([
    { owner_id: 'worker-2' },
    { org_id: 'org-2' },
    { region: 'South' },
    { outlet_id: 'outlet-2' },
    { status: 'exported' },
    { is_approved: true },
    { lines: [] },
  ])('is refused with %o', async (forgedFields) => {
    await assertFails(
      writeRecords({
        visits: buildDeviceVisit({ id }),
        [name]: { ...buildRecord({ id }), ...forgedFields },
      }),
    );
  });
});
