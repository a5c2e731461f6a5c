import { randomUUID } from 'node:crypto';

import { getDay } from '@shelfroute/core/days';
import {
  callAs,
  createTestOrganisation,
  saveRecords,
} from '@shelfroute/dev/testing/functionHarness';
import { createVisitScenario } from '@shelfroute/dev/testing/visitScenario';
import { beforeAll, describe, expect, test } from 'vitest';

import * as media from '../media';
import * as organisation from '../organisation';
import * as plans from '../plans';
import * as tasks from '../tasks';
import * as users from '../users';
import * as visits from '../visits';

const callables = { ...media, ...organisation, ...plans, ...tasks, ...users, ...visits };

const TASK_CALLABLES = ['createTasks', 'updateTask', 'cancelTasks', 'handOverTasks'];
const REGIONAL_CALLABLES = [...TASK_CALLABLES, 'savePlan', 'deletePlan', 'reviewVisit'];
const USER_RECORD_CALLABLES = ['updateUser', 'resendInvitation'];
const ADMIN_CALLABLES = [...USER_RECORD_CALLABLES, 'inviteUser', 'updateOrganisation'];
const OWNER_CALLABLES = ['createMediaUploadUrl', 'deleteMediaFile', 'discardVisit'];
const MANAGER_CALLABLES = [...REGIONAL_CALLABLES, 'approveVisits'];
const MEMBER_CALLABLES = ['reportDeviceStatus', 'createMediaDownloadUrls'];
const ALL_CALLABLES = [
  ...MANAGER_CALLABLES,
  ...ADMIN_CALLABLES,
  ...OWNER_CALLABLES,
  ...MEMBER_CALLABLES,
];

let scenario;
let outsiders;
let requests;

beforeAll(async () => {
  [scenario, outsiders] = await Promise.all([createVisitScenario(), createTestOrganisation()]);
  const { org_id, worker, colleague, outlet, task, taskDetails } = scenario;
  const visit = await scenario.sendUnplannedVisit();
  const today = getDay(Date.now(), scenario.organisation.time_zone);
  const plan = {
    ...taskDetails,
    id: randomUUID(),
    outlet_ids: [outlet.id],
    weekdays: [1],
    interval_weeks: 1,
    start_day: today,
    time_from: '09:00',
    time_to: '12:00',
    is_paused: false,
  };
  await callAs(scenario.manager, plans.savePlan, plan);
  const storage_path = `media/${org_id}/${worker.id}/${randomUUID()}`;
  requests = {
    createTasks: { request_id: 'request-1', tasks: [taskDetails] },
    updateTask: { id: task.id, ...taskDetails },
    cancelTasks: { task_ids: [task.id], is_deleted: false },
    handOverTasks: {
      from_worker_id: worker.id,
      to_worker_id: colleague.id,
      from_day: today,
      to_day: today,
    },
    savePlan: plan,
    deletePlan: { plan_id: plan.id },
    reviewVisit: { visit_id: visit.id, decision: 'approved' },
    approveVisits: { visit_ids: [visit.id] },
    updateUser: worker,
    resendInvitation: { user_id: worker.id },
    inviteUser: worker,
    updateOrganisation: scenario.organisation,
    createMediaUploadUrl: { storage_path, content_type: 'image/jpeg', size_bytes: 1 },
    deleteMediaFile: { storage_path },
    discardVisit: { visit_id: visit.id },
  };
});

const callByName = (user, name) => callAs(user, callables[name], requests[name]);
const FORBIDDEN = { code: 'forbidden' };

test.each(ALL_CALLABLES)('%s refuses a signed-out caller', async (name) => {
  await expect(callByName(null, name)).rejects.toMatchObject({ code: 'unauthenticated' });
});

test.each([...MANAGER_CALLABLES, ...ADMIN_CALLABLES])('%s refuses a worker', async (name) => {
  await expect(callByName(scenario.worker, name)).rejects.toMatchObject(FORBIDDEN);
});

test.each([...ADMIN_CALLABLES, ...OWNER_CALLABLES])('%s refuses a manager', async (name) => {
  await expect(callByName(scenario.manager, name)).rejects.toMatchObject(FORBIDDEN);
});

test.each(REGIONAL_CALLABLES)('%s refuses a manager of another region', async (name) => {
  await expect(callByName(scenario.southManager, name)).rejects.toMatchObject(FORBIDDEN);
});

test.each([...REGIONAL_CALLABLES, ...USER_RECORD_CALLABLES])(
  '%s refuses an admin of another organisation',
  async (name) => {
    await expect(callByName(outsiders.admin, name)).rejects.toMatchObject(FORBIDDEN);
  },
);

test.each(OWNER_CALLABLES)('%s refuses another worker', async (name) => {
  await expect(callByName(scenario.colleague, name)).rejects.toMatchObject(FORBIDDEN);
});

test('approveVisits skips a visit of another region', async () => {
  const response = await callByName(scenario.southManager, 'approveVisits');

  expect(response).toEqual({ approved_count: 0, skipped_count: 1 });
});

test('approveVisits skips a visit of another organisation', async () => {
  const response = await callByName(outsiders.admin, 'approveVisits');

  expect(response).toEqual({ approved_count: 0, skipped_count: 1 });
});

test("updateTask refuses to pull another region's task into the caller's region", async () => {
  const outlet = await scenario.addOutlet({ region: 'South' });
  const request = {
    ...requests.updateTask,
    outlet_id: outlet.id,
    assignee_id: scenario.southWorker.id,
  };

  await expect(callAs(scenario.southManager, tasks.updateTask, request)).rejects.toMatchObject(
    FORBIDDEN,
  );
});

test('names the field of an invalid request', async () => {
  const request = callAs(scenario.manager, tasks.updateTask, { ...requests.updateTask, steps: [] });

  await expect(request).rejects.toMatchObject({
    code: 'invalid_request',
    parameters: { field: 'steps' },
  });
});

describe.each([
  ['deactivated', { active: false }],
  ['demoted', { role: 'manager' }],
])('field case 24: an admin who was %s while holding a valid token', (_state, change) => {
  let admin;

  beforeAll(async () => {
    admin = { ...scenario.admin, id: randomUUID() };
    await saveRecords('users', { ...admin, ...change });
  });

  test.each(ALL_CALLABLES)('is refused by %s', async (name) => {
    await expect(callByName(admin, name)).rejects.toMatchObject(FORBIDDEN);
  });
});
