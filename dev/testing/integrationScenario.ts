import type { CallableInput } from '@shelfroute/core/callables/contract';
import type { updateIntegrationContract } from '@shelfroute/core/callables/integration';
import type { DeviceVisit } from '@shelfroute/core/records/visit';
import { defineNetworkFunctions } from '@shelfroute/functions/integration/defineNetworkFunctions';
import { queueJob } from '@shelfroute/functions/integration/jobs/queueJob';
import { runJob } from '@shelfroute/functions/integration/jobs/runJob';
import {
  fetchRecords,
  queryOrganisation,
  type RecordName,
} from '@shelfroute/functions/shared/collections';
import { reviewVisit } from '@shelfroute/functions/visits/reviewVisit';

import { localNetwork } from '../functions/network';
import { callAs } from './functionHarness';
import { createVisitScenario } from './visitScenario';

type Changes = CallableInput<typeof updateIntegrationContract>;

export const networkFunctions = defineNetworkFunctions(localNetwork);

/** Stores a visit scenario whose admin has saved `initialSettings`. */
export async function createIntegrationScenario(initialSettings: Changes) {
  const scenario = await createVisitScenario();
  const { org_id, admin } = scenario;
  const listRecords = <Name extends RecordName>(name: Name) =>
    fetchRecords(queryOrganisation(name, org_id));
  const saveSettings = (changes: Changes) =>
    callAs(admin, networkFunctions.updateIntegration, changes);
  await saveSettings(initialSettings);

  /** Does what the trigger would, which does not fire in a handler test. */
  async function runQueuedJobs(): Promise<void> {
    const jobs = await listRecords('integrationJobs');
    await Promise.all(jobs.map((job) => runJob(job, localNetwork.isAddressAllowed)));
  }

  async function runExchange(): Promise<void> {
    await queueJob(org_id);
    await runQueuedJobs();
  }

  const approveVisit = (visit_id: string) =>
    callAs(admin, reviewVisit, { visit_id, decision: 'approved' });

  /** Sends a visit with an order and a stock count as a phone does, and approves it. */
  async function addApprovedOrder(overrides: Partial<DeviceVisit> = {}) {
    const task = await scenario.addTask();
    const visit = await scenario.sendVisit(
      { task_id: task.id, ...overrides },
      { order: {}, stockCount: {} },
    );
    await approveVisit(visit.id);
    return visit.id;
  }

  return {
    ...scenario,
    listRecords,
    saveSettings,
    runQueuedJobs,
    runExchange,
    approveVisit,
    addApprovedOrder,
    fetchOverview: () => callAs(admin, networkFunctions.getIntegration, {}),
  };
}
