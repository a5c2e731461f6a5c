import { randomUUID } from 'node:crypto';

import { addDays, getDay } from '@shelfroute/core/days';
import { createDefaultSettings } from '@shelfroute/core/records/integration';
import { getMediaStoragePath } from '@shelfroute/core/records/media';
import { getTemplateVersionId } from '@shelfroute/core/records/template';
import type { User } from '@shelfroute/core/records/user';

import { buildProduct, buildTemplate } from './builders';
import { createTestOrganisation, saveRecords } from './functionHarness';
import { createVisitScenario, type VisitScenario } from './visitScenario';

/** Returns the callers by name, each as its token describes it. */
async function createActors(scenario: VisitScenario, outsider: User) {
  const deactivatedWorker = { ...scenario.worker, id: randomUUID() };
  const deactivatedAdmin = { ...scenario.admin, id: randomUUID() };
  const demotedAdmin = { ...scenario.admin, id: randomUUID() };
  const storedUsers: User[] = [
    { ...deactivatedWorker, active: false },
    { ...deactivatedAdmin, active: false },
    { ...demotedAdmin, role: 'manager' },
  ];
  await saveRecords('users', ...storedUsers);
  return {
    'signed out': null,
    'deactivated worker': deactivatedWorker,
    'deactivated admin': deactivatedAdmin,
    'demoted admin': demotedAdmin,
    'other worker': scenario.colleague,
    owner: scenario.worker,
    'other organisation admin': outsider,
    'other region manager': scenario.southManager,
    manager: scenario.manager,
    admin: scenario.admin,
  };
}

async function createRecords(scenario: VisitScenario, outsider: User) {
  const { org_id, organisation, outlet, taskDetails } = scenario;
  const template_id = randomUUID();
  const template = buildTemplate({ id: getTemplateVersionId(template_id, 1), org_id, template_id });
  const product = buildProduct({ id: randomUUID(), org_id });
  const plan = {
    ...taskDetails,
    id: randomUUID(),
    org_id,
    region: outlet.region,
    outlet_ids: [outlet.id],
    weekdays: [1],
    interval_weeks: 1,
    start_day: addDays(getDay(Date.now(), organisation.time_zone), 30),
    time_from: '09:00',
    time_to: '12:00',
    is_paused: false,
  };
  const batch = { id: randomUUID(), org_id, subject: 'orders', record_ids: [], created_at: 0 };
  const integrationSettings = [org_id, outsider.org_id].map((orgId) => ({
    ...createDefaultSettings(orgId),
    transport: 'files',
  }));
  const [visit, openVisit, cancelledTask, pendingOutlet, duplicateOutlet] = await Promise.all([
    scenario.sendUnplannedVisit(),
    scenario.sendUnplannedVisit({ finished_at: null }),
    scenario.addTask(),
    scenario.addOutlet({ status: 'pending' }),
    scenario.addOutlet(),
    saveRecords('templates', template),
    saveRecords('products', product),
    saveRecords('plans', plan),
    saveRecords('exportBatches', batch),
    saveRecords('integrationSettings', ...integrationSettings),
  ]);
  return {
    template,
    product,
    plan,
    batch,
    visit,
    openVisit,
    cancelledTask,
    pendingOutlet,
    duplicateOutlet,
  };
}

/** Stores a caller of each kind, and the records for one repeatable request to each callable. */
export async function createAccessScenario() {
  const [scenario, outsiders] = await Promise.all([
    createVisitScenario(),
    createTestOrganisation(),
  ]);
  const [actors, records] = await Promise.all([
    createActors(scenario, outsiders.admin),
    createRecords(scenario, outsiders.admin),
  ]);
  const { org_id, worker, colleague, outlet, task, taskDetails } = scenario;
  const { template, plan, visit } = records;
  const storage_path = getMediaStoragePath({ org_id, owner_id: worker.id, id: randomUUID() });

  const createRequests = () => ({
    createMediaUploadUrl: { storage_path, content_type: 'image/jpeg', size_bytes: 1 },
    deleteMediaFile: { storage_path },
    discardVisit: { visit_id: records.openVisit.id },
    createMediaDownloadUrls: { media_ids: [randomUUID()] },
    reportDeviceStatus: { device_id: 'device-1', unsent_count: 0 },
    createTasks: { request_id: 'request-1', tasks: [taskDetails] },
    updateTask: { ...taskDetails, id: task.id },
    cancelTasks: { task_ids: [records.cancelledTask.id], is_deleted: false },
    handOverTasks: {
      from_worker_id: worker.id,
      to_worker_id: colleague.id,
      from_day: plan.start_day,
      to_day: plan.start_day,
    },
    savePlan: plan,
    deletePlan: { plan_id: plan.id },
    reviewVisit: { visit_id: visit.id, decision: 'approved' },
    approveVisits: { visit_ids: [visit.id] },
    saveOutlet: outlet,
    reviewOutlet: { outlet_id: records.pendingOutlet.id, decision: 'approved', comment: '' },
    archiveOutlet: { outlet_id: outlet.id, is_archived: false },
    moveOutlets: { outlet_ids: [outlet.id], region: outlet.region },
    mergeOutlets: { duplicate_id: records.duplicateOutlet.id, survivor_id: outlet.id },
    importOutlets: { records: [{ name: 'Kiosk' }], default_region: outlet.region },
    saveProduct: records.product,
    importProducts: { records: [{ name: 'Tea' }] },
    refreshCatalogue: {},
    publishTemplate: { ...template, version: 2 },
    archiveTemplate: { template_id: template.template_id, is_archived: false },
    inviteUser: { ...worker, email: `${randomUUID()}@example.com` },
    resendInvitation: { user_id: worker.id },
    updateUser: worker,
    updateOrganisation: scenario.organisation,
    getIntegration: {},
    updateIntegration: {},
    testIntegration: {},
    runIntegration: {},
    retryExports: { failure_id: null },
    createExchangePassword: {},
    createImportUploadUrl: { size_bytes: 1 },
    downloadExportBatch: { batch_id: records.batch.id, format: 'json' },
  });
  return { scenario, actors, createRequests };
}
