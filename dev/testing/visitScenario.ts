import { randomUUID } from 'node:crypto';

import { addDays, getDay } from '@shelfroute/core/days';
import type { DeviceMediaItem } from '@shelfroute/core/records/media';
import type { DeviceOrder } from '@shelfroute/core/records/order';
import type { Organisation } from '@shelfroute/core/records/organisation';
import type { Outlet } from '@shelfroute/core/records/outlet';
import type { DeviceStockCount } from '@shelfroute/core/records/stockCount';
import type { Task } from '@shelfroute/core/records/task';
import type { DeviceVisit } from '@shelfroute/core/records/visit';
import { summariseStatistics } from '@shelfroute/core/statistics';
import { processMediaWrite } from '@shelfroute/functions/media/onMediaItemWritten';
import {
  fetchRecords,
  queryOrganisation,
  requireRecord,
} from '@shelfroute/functions/shared/collections';
import { recomputeStatistics } from '@shelfroute/functions/statistics/recomputeStatistics';
import { writeTasks } from '@shelfroute/functions/tasks/writeTasks';
import { processVisitWrite } from '@shelfroute/functions/visits/onVisitWritten';

import {
  buildDeviceMediaItem,
  buildDeviceOrder,
  buildDeviceStockCount,
  buildDeviceVisit,
  buildOutlet,
  buildTask,
} from './builders';
import { createTestOrganisation, saveRecords } from './functionHarness';

interface Attachments {
  order?: Partial<DeviceOrder>;
  stockCount?: Partial<DeviceStockCount>;
}

/** Stores a visit as a phone would and runs its trigger. Returns the stored visit. */
export async function deliverVisit(visit: DeviceVisit, { order, stockCount }: Attachments = {}) {
  const { id, org_id, owner_id, outlet_id } = visit;
  const fields = { id, org_id, owner_id, outlet_id };
  if (order) await saveRecords('orders', buildDeviceOrder({ ...fields, ...order }));
  if (stockCount)
    await saveRecords('stockCounts', buildDeviceStockCount({ ...fields, ...stockCount }));
  await saveRecords('visits', visit);
  await processVisitWrite(visit);
  return requireRecord('visits', id);
}

/** Runs the statistics trigger until no marker is left, and sums 200 days around today. */
export async function fetchDashboard({ id, time_zone }: Pick<Organisation, 'id' | 'time_zone'>) {
  const markerQuery = queryOrganisation('statisticsMarkers', id);
  let markers = await fetchRecords(markerQuery);
  while (markers.length > 0) {
    await Promise.all(markers.map((marker) => recomputeStatistics(marker)));
    markers = await fetchRecords(markerQuery);
  }
  const today = getDay(Date.now(), time_zone);
  const range = { from: addDays(today, -100), to: addDays(today, 100) };
  return summariseStatistics(await fetchRecords(queryOrganisation('workerStats', id)), range);
}

/** Stores a test organisation with one outlet in North and one task there for `worker`. */
export async function createVisitScenario(taskOverrides: Partial<Task> = {}) {
  const members = await createTestOrganisation();
  const { org_id, organisation, worker } = members;

  async function addOutlet(overrides: Partial<Outlet> = {}) {
    const outlet = buildOutlet({ id: randomUUID(), org_id, ...overrides });
    await saveRecords('outlets', outlet);
    return outlet;
  }
  const outlet = await addOutlet();

  async function addTask(overrides: Partial<Task> = {}) {
    const fields = { id: randomUUID(), org_id, outlet_id: outlet.id, assignee_id: worker.id };
    const task = buildTask({ ...fields, ...overrides });
    await writeTasks([task.id], () => task);
    return task;
  }
  const task = await addTask(taskOverrides);

  const visitFields = { org_id, owner_id: worker.id, task_id: task.id, outlet_id: outlet.id };
  const sendVisit = (overrides: Partial<DeviceVisit> = {}, attachments?: Attachments) =>
    deliverVisit(buildDeviceVisit({ id: randomUUID(), ...visitFields, ...overrides }), attachments);

  async function sendMedia(overrides: Partial<DeviceMediaItem> = {}) {
    const item = buildDeviceMediaItem({ id: randomUUID(), ...visitFields, ...overrides });
    await saveRecords('mediaItems', item);
    await processMediaWrite(item);
    return requireRecord('mediaItems', item.id);
  }

  const { assignee_id, template_id, steps, instructions, due_from, due_to } = task;
  return {
    ...members,
    outlet,
    task,
    taskDetails: {
      outlet_id: outlet.id,
      assignee_id,
      template_id,
      steps,
      instructions,
      due_from,
      due_to,
    },
    addOutlet,
    addTask,
    sendVisit,
    sendUnplannedVisit: (overrides: Partial<DeviceVisit> = {}) => {
      const id = overrides.id ?? randomUUID();
      return sendVisit({ id, task_id: id, ...overrides });
    },
    sendMedia,
    fetchTask: (id = task.id) => requireRecord('tasks', id),
    fetchTotals: async () => (await fetchDashboard(organisation)).totals,
  };
}
export type VisitScenario = Awaited<ReturnType<typeof createVisitScenario>>;
