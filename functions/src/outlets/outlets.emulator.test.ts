import { randomUUID } from 'node:crypto';

import { outletSchema } from '@shelfroute/core/records/outlet';
import { getTaskOutletFields } from '@shelfroute/core/taskFields';
import {
  buildCensusOutlet,
  buildDeviceVisit,
  buildMediaItem,
  buildOutlet,
  buildTask,
} from '@shelfroute/dev/testing/builders';
import {
  callAs,
  createTestOrganisation,
  saveRecords,
} from '@shelfroute/dev/testing/functionHarness';
import { beforeEach, describe, expect, test } from 'vitest';

import { fetchOrganisation, fetchRecord } from '../shared/collections';
import { receiveVisit } from '../visits/receiveVisit';
import { archiveOutlet } from './archiveOutlet';
import { completeCensusOutlet } from './completeCensusOutlet';
import { mergeOutlets } from './mergeOutlets';
import { moveOutlets } from './moveOutlets';
import { reviewOutlet } from './reviewOutlet';
import { saveOutlet } from './saveOutlet';
import { updateFacadePhoto } from './updateFacadePhoto';
import { updateOutletTasks } from './updateOutletTasks';

let org;
beforeEach(async () => {
  org = await createTestOrganisation();
});

async function addRecord(name, build, overrides) {
  const record = build({ id: randomUUID(), org_id: org.org_id, ...overrides });
  await saveRecords(name, record);
  return record;
}

const addOutlet = (overrides) => addRecord('outlets', buildOutlet, overrides);
const addTask = (outlet, status) =>
  addRecord('tasks', buildTask, { ...getTaskOutletFields(outlet), status });
const fetchOutlet = ({ id }) => fetchRecord('outlets', id);
const fetchVersions = async () => (await fetchOrganisation(org.org_id)).outlets_version;
const mergeInto = (duplicate, survivor) =>
  callAs(org.manager, mergeOutlets, { duplicate_id: duplicate.id, survivor_id: survivor.id });
const submitReview = ({ id }, decision) =>
  callAs(org.manager, reviewOutlet, { outlet_id: id, decision, comment: 'Closed down' });
const archive = ({ id }) =>
  callAs(org.manager, archiveOutlet, { outlet_id: id, is_archived: true });

async function fetchTaskAfterTrigger(task) {
  await updateOutletTasks(task.outlet_id);
  return fetchRecord('tasks', task.id);
}

describe('census', () => {
  test("completes the outlet in its owner's region", async () => {
    const outlet = await addRecord('outlets', buildCensusOutlet, { owner_id: org.southWorker.id });

    await completeCensusOutlet(outlet.id);

    expect(outletSchema.parse(await fetchOutlet(outlet))).toMatchObject({
      ...outlet,
      region: 'South',
    });
  });

  test('keeps the decision when the trigger is replayed', async () => {
    const outlet = await addRecord('outlets', buildCensusOutlet, { owner_id: org.worker.id });
    await completeCensusOutlet(outlet.id);
    await submitReview(outlet, 'rejected');

    await completeCensusOutlet(outlet.id);

    expect(await fetchOutlet(outlet)).toMatchObject({
      status: 'rejected',
      review_comment: 'Closed down',
    });
  });

  test('refuses to reject an approved outlet', async () => {
    await expect(submitReview(await addOutlet(), 'rejected')).rejects.toMatchObject({
      code: 'already_reviewed',
    });
  });

  test('cancels the planned task of a rejected outlet', async () => {
    const outlet = await addOutlet({ status: 'pending' });
    const task = await addTask(outlet, 'planned');

    await submitReview(outlet, 'rejected');

    expect(await fetchTaskAfterTrigger(task)).toMatchObject({ status: 'cancelled' });
  });
});

describe('editing', () => {
  test('creates an approved outlet', async () => {
    const request = buildOutlet({ id: randomUUID() });

    await callAs(org.manager, saveOutlet, request);

    expect(await fetchOutlet(request)).toMatchObject({
      org_id: org.org_id,
      status: 'approved',
      created_by: org.manager.id,
    });
  });

  test.each([
    ['planned', { region: 'South', outlet_name: 'Corner Deli' }],
    ['approved', { region: 'North', outlet_name: 'Corner Market' }],
  ])('after a move, a task that is %s has %o', async (status, expected) => {
    const outlet = await addOutlet();
    const task = await addTask(outlet, status);

    await callAs(org.admin, saveOutlet, { ...outlet, region: 'South', name: 'Corner Deli' });

    expect(await fetchTaskAfterTrigger(task)).toMatchObject(expected);
  });

  test.each([
    [{ region: 'South' }, { North: 1 }],
    [{ name: 'Corner Deli' }, {}],
  ])('after the change %o, outlets_version is %o', async (change, expected) => {
    await callAs(org.admin, saveOutlet, { ...(await addOutlet()), ...change });

    expect(await fetchVersions()).toEqual(expected);
  });

  test.each([
    ['planned', 'cancelled'],
    ['in_progress', 'in_progress'],
  ])('after archiving, a task that was %s is %s', async (status, expected) => {
    const outlet = await addOutlet();
    const task = await addTask(outlet, status);

    await archive(outlet);

    expect(await fetchTaskAfterTrigger(task)).toMatchObject({ status: expected });
  });

  test('does not reveal the name of the outlet in another region that has the code', async () => {
    await addOutlet({ region: 'South', external_code: 'O-1', name: 'Harbour Foods' });

    const error = await callAs(
      org.manager,
      saveOutlet,
      buildOutlet({ id: randomUUID(), external_code: 'O-1' }),
    ).catch((reason) => reason);

    expect([error.code, error.parameters]).toEqual([
      'code_in_other_region',
      { external_code: 'O-1' },
    ]);
  });

  test('refuses a regional manager who moves an outlet to another region', async () => {
    const request = callAs(org.manager, saveOutlet, { ...(await addOutlet()), region: 'South' });

    await expect(request).rejects.toMatchObject({ code: 'forbidden' });
  });
});

describe('merging', () => {
  test('moves open tasks to the survivor', async () => {
    const [duplicate, survivor] = [await addOutlet(), await addOutlet({ name: 'Corner Deli' })];
    const task = await addTask(duplicate, 'planned');

    await mergeInto(duplicate, survivor);

    expect(await fetchTaskAfterTrigger(task)).toMatchObject(getTaskOutletFields(survivor));
  });

  test('field case 25: an unsent visit submits its task at the survivor', async () => {
    const [duplicate, survivor] = [await addOutlet(), await addOutlet()];
    const task = await addRecord('tasks', buildTask, {
      outlet_id: duplicate.id,
      assignee_id: org.worker.id,
    });
    await mergeInto(duplicate, survivor);
    await updateOutletTasks(duplicate.id);
    const visit = await addRecord('visits', buildDeviceVisit, {
      owner_id: org.worker.id,
      task_id: task.id,
      outlet_id: duplicate.id,
    });

    await receiveVisit(visit.id);

    expect(await fetchRecord('visits', visit.id)).toMatchObject({ outlet_id: survivor.id });
    expect(await fetchRecord('tasks', task.id)).toMatchObject({
      outlet_id: survivor.id,
      status: 'submitted',
    });
  });

  test('makes phones reload the region', async () => {
    await mergeInto(await addOutlet(), await addOutlet());

    expect(await fetchVersions()).toEqual({ North: 1 });
  });

  test('passes the code to a survivor that has none', async () => {
    const [duplicate, survivor] = [await addOutlet({ external_code: 'O-1' }), await addOutlet()];

    await mergeInto(duplicate, survivor);

    expect([await fetchOutlet(duplicate), await fetchOutlet(survivor)]).toMatchObject([
      { external_code: null },
      { external_code: 'O-1' },
    ]);
  });

  test('redirects earlier duplicates to the final survivor', async () => {
    const [first, second, third] = [await addOutlet(), await addOutlet(), await addOutlet()];
    await mergeInto(first, second);

    await mergeInto(second, third);

    expect([await fetchOutlet(first), await fetchOutlet(third)]).toMatchObject([
      { merged_into: third.id },
      { merged_outlet_ids: [second.id, first.id] },
    ]);
  });

  test('refuses to merge the survivor back into its duplicate', async () => {
    const [duplicate, survivor] = [await addOutlet(), await addOutlet()];
    await mergeInto(duplicate, survivor);

    await expect(mergeInto(survivor, duplicate)).rejects.toMatchObject({
      code: 'invalid_merge_target',
    });
  });
});

test('a facade photo follows its outlet to another region', async () => {
  const outlet = await addOutlet({ facade_media_id: randomUUID() });
  const photoFields = { id: outlet.facade_media_id, outlet_id: outlet.id, visit_id: null };
  const photo = await addRecord('mediaItems', buildMediaItem, photoFields);
  await callAs(org.admin, saveOutlet, { ...outlet, region: 'South' });

  await updateFacadePhoto(outlet.id);

  expect((await fetchRecord('mediaItems', photo.id)).region).toBe('South');
});

describe('moveOutlets', () => {
  const moveToSouth = (outlets) =>
    callAs(org.admin, moveOutlets, { outlet_ids: outlets.map(({ id }) => id), region: 'South' });

  test('changes only the region of each outlet', async () => {
    const outlets = [await addOutlet({ region: 'unassigned' }), await addOutlet({ name: 'Kiosk' })];

    await moveToSouth(outlets);

    expect(await Promise.all(outlets.map(fetchOutlet))).toMatchObject(
      outlets.map((outlet) => ({ ...outlet, region: 'South' })),
    );
  });

  test('moves no outlet when one belongs to another organisation', async () => {
    const outlets = [await addOutlet(), await addOutlet({ org_id: 'other-org' })];

    await expect(moveToSouth(outlets)).rejects.toMatchObject({ code: 'forbidden' });

    expect(await fetchOutlet(outlets[0])).toMatchObject({ region: 'North' });
  });

  test('refuses a region that the organisation does not have', async () => {
    const request = { outlet_ids: [(await addOutlet()).id], region: 'Atlantis' };

    await expect(callAs(org.admin, moveOutlets, request)).rejects.toMatchObject({
      code: 'unknown_region',
    });
  });
});
