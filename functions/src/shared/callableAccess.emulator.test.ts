import { createAccessScenario } from '@shelfroute/dev/testing/accessScenario';
import { callAs } from '@shelfroute/dev/testing/functionHarness';
import { pickBy } from 'es-toolkit';
import { expect, test } from 'vitest';

const deployedFunctions = Object.assign(
  {},
  ...Object.values(import.meta.glob('../*/index.ts', { eager: true })),
);
const callables = pickBy(deployedFunctions, ({ __endpoint }) => 'callableTrigger' in __endpoint);

const PUBLIC_CALLABLES = ['requestCode', 'verifyCode'];
const REFUSAL_CODES = ['unauthenticated', 'forbidden', 'not_found'];

// Each request names records of the region North. A request that names no record is allowed for
// other regions and organisations too, and acts on the caller's own.
const OWNER = ['owner'];
const ADMIN = ['admin'];
const ANY_ADMIN = ['other organisation admin', ...ADMIN];
const REGION_MANAGERS = ['manager', ...ADMIN];
const MANAGERS = ['other region manager', ...REGION_MANAGERS];
const ANY_MANAGER = ['other organisation admin', ...MANAGERS];
const ANY_MEMBER = ['other worker', ...OWNER, ...ANY_MANAGER];

const ALLOWED_ACTORS = {
  createMediaUploadUrl: OWNER,
  deleteMediaFile: OWNER,
  discardVisit: OWNER,
  // Omits the files that the caller may not see, which the media tests cover.
  createMediaDownloadUrls: ANY_MEMBER,
  reportDeviceStatus: ANY_MEMBER,

  createTasks: REGION_MANAGERS,
  updateTask: REGION_MANAGERS,
  cancelTasks: REGION_MANAGERS,
  handOverTasks: REGION_MANAGERS,
  savePlan: REGION_MANAGERS,
  deletePlan: REGION_MANAGERS,
  reviewVisit: REGION_MANAGERS,
  // Skips the visits that the caller may not see, which a test below covers.
  approveVisits: ANY_MANAGER,

  saveOutlet: REGION_MANAGERS,
  reviewOutlet: REGION_MANAGERS,
  archiveOutlet: REGION_MANAGERS,
  moveOutlets: REGION_MANAGERS,
  mergeOutlets: REGION_MANAGERS,
  importOutlets: ['other organisation admin', ...REGION_MANAGERS],
  saveProduct: MANAGERS,
  importProducts: ANY_MANAGER,
  refreshCatalogue: ANY_MANAGER,
  publishTemplate: MANAGERS,
  archiveTemplate: MANAGERS,

  inviteUser: ANY_ADMIN,
  resendInvitation: ADMIN,
  updateUser: ADMIN,
  updateOrganisation: ANY_ADMIN,

  getIntegration: ANY_ADMIN,
  updateIntegration: ANY_ADMIN,
  testIntegration: ANY_ADMIN,
  runIntegration: ANY_ADMIN,
  retryExports: ANY_ADMIN,
  createExchangePassword: ANY_ADMIN,
  createImportUploadUrl: ANY_ADMIN,
  downloadExportBatch: ADMIN,
};

const { scenario, actors, createRequests } = await createAccessScenario();

/** Calls one actor at a time, the least privileged first. Throws any error but a refusal. */
async function listAllowedActors(name) {
  const allowedActors = [];
  for (const [actorName, user] of Object.entries(actors)) {
    try {
      await callAs(user, callables[name], createRequests()[name]);
      allowedActors.push(actorName);
    } catch (error) {
      if (!REFUSAL_CODES.includes(error.code)) throw error;
    }
  }
  return allowedActors;
}

test('the matrix lists every callable', () => {
  const listedNames = [...PUBLIC_CALLABLES, ...Object.keys(ALLOWED_ACTORS)];

  expect(listedNames.sort()).toEqual(Object.keys(callables).sort());
});

test.each(Object.entries(ALLOWED_ACTORS))('%s allows only %j', async (name, expectedActors) => {
  expect(await listAllowedActors(name)).toEqual(expectedActors);
});

test.each(['deactivated admin', 'demoted admin'])(
  'field case 24: a %s is refused while their token is still valid',
  async (actorName) => {
    const request = callAs(actors[actorName], callables.refreshCatalogue, {});

    await expect(request).rejects.toMatchObject({ code: 'forbidden' });
  },
);

test.each(['other region manager', 'other organisation admin'])(
  'approveVisits skips a visit for the %s',
  async (actorName) => {
    const visit = await scenario.sendUnplannedVisit();

    const response = await callAs(actors[actorName], callables.approveVisits, {
      visit_ids: [visit.id],
    });

    expect(response).toEqual({ approved_count: 0, skipped_count: 1 });
  },
);

test("updateTask refuses to move another region's task into the caller's region", async () => {
  const outlet = await scenario.addOutlet({ region: 'South' });

  const request = callAs(scenario.southManager, callables.updateTask, {
    ...scenario.taskDetails,
    id: scenario.task.id,
    outlet_id: outlet.id,
    assignee_id: scenario.southWorker.id,
  });

  await expect(request).rejects.toMatchObject({ code: 'forbidden' });
});

test("saveOutlet refuses to move another region's outlet into the caller's region", async () => {
  const outlet = { ...scenario.outlet, region: 'South' };

  const request = callAs(scenario.southManager, callables.saveOutlet, outlet);

  await expect(request).rejects.toMatchObject({ code: 'forbidden' });
});

test('names the field of an invalid request', async () => {
  const request = callAs(scenario.manager, callables.cancelTasks, { task_ids: [] });

  await expect(request).rejects.toMatchObject({
    code: 'invalid_request',
    parameters: { field: 'task_ids' },
  });
});
