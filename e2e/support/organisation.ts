import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';
import { getDay, toInstant } from '@shelfroute/core/days';
import type { CollectionName, CollectionRecords } from '@shelfroute/core/records/collections';
import type { MediaItem } from '@shelfroute/core/records/media';
import type { DeviceOrder } from '@shelfroute/core/records/order';
import type { Outlet } from '@shelfroute/core/records/outlet';
import type { Product } from '@shelfroute/core/records/product';
import type { DeviceStockCount } from '@shelfroute/core/records/stockCount';
import type { Task } from '@shelfroute/core/records/task';
import type { Template } from '@shelfroute/core/records/template';
import type { User } from '@shelfroute/core/records/user';
import type { DeviceVisit } from '@shelfroute/core/records/visit';
import { getTaskAssigneeFields, getTaskOutletFields } from '@shelfroute/core/taskFields';
import { getProjectPath } from '@shelfroute/dev/stack/paths';
import * as builders from '@shelfroute/dev/testing/builders';
import { fetchRecords, queryOrganisation } from '@shelfroute/functions/shared/collections';
import { getObjectStorage } from '@shelfroute/functions/shared/objectStorage';

import { saveRecords } from './backend';

interface Attachments {
  order?: Partial<DeviceOrder>;
  stockCount?: Partial<DeviceStockCount>;
}

async function saveRecord<Data extends { id: string }>(name: CollectionName, record: Data) {
  await saveRecords(name, record);
  return record;
}

/** Stores an organisation with random ids, a user of each role and the outlet "Corner Market". */
export async function createOrganisation() {
  const org_id = randomUUID();
  const record = await saveRecord('organisations', builders.buildOrganisation({ id: org_id }));
  const createIds = () => ({ id: randomUUID(), org_id });

  const addUser = (fields: Partial<User> = {}) =>
    saveRecord('users', builders.buildUser({ ...createIds(), ...fields }));
  const addOutlet = (fields: Partial<Outlet> = {}) =>
    saveRecord('outlets', builders.buildOutlet({ ...createIds(), ...fields }));
  const addProduct = (fields: Partial<Product> = {}) =>
    saveRecord('products', builders.buildProduct({ ...createIds(), ...fields }));
  const addTemplate = (fields: Partial<Template> = {}) =>
    saveRecord(
      'templates',
      builders.buildTemplate({ org_id, template_id: randomUUID(), ...fields }),
    );

  const [admin, manager, worker, outlet] = await Promise.all([
    addUser({ full_name: 'Helen Marsh', role: 'admin', region: null }),
    addUser({ full_name: 'Daniel Brandt', role: 'manager', region: null }),
    addUser({ full_name: 'Anna Weber', role: 'worker', region: 'North' }),
    addOutlet(),
  ]);

  /** By default the task is the worker's, at the outlet, and due for all of today. */
  function addTask(fields: Partial<Task> = {}) {
    const today = getDay(Date.now(), record.time_zone);
    const task = builders.buildTask({
      ...createIds(),
      ...getTaskOutletFields(outlet),
      ...getTaskAssigneeFields(worker),
      due_from: toInstant(today, '00:00', record.time_zone),
      due_to: toInstant(today, '23:59', record.time_zone),
      ...fields,
    });
    return saveRecord('tasks', task);
  }

  /** Writes a finished visit as a phone does. The real trigger then submits `task`. */
  async function addFinishedVisit(
    task: Task,
    fields: Partial<DeviceVisit> = {},
    { order, stockCount }: Attachments = {},
  ) {
    const { outlet_id, steps, template_id, template_version } = task;
    const visit = builders.buildDeviceVisit({
      ...createIds(),
      outlet_id,
      steps,
      template_id,
      template_version,
      owner_id: task.assignee_id,
      task_id: task.id,
      ...fields,
    });
    const ids = { id: visit.id, org_id, owner_id: visit.owner_id, outlet_id: visit.outlet_id };
    if (order) await saveRecords('orders', builders.buildDeviceOrder({ ...ids, ...order }));
    if (stockCount)
      await saveRecords('stockCounts', builders.buildDeviceStockCount({ ...ids, ...stockCount }));
    return saveRecord('visits', visit);
  }

  async function waitUntilSubmitted({ id }: Task) {
    await expect
      .poll(() => listRecords('tasks'))
      .toContainEqual(expect.objectContaining({ id, status: 'submitted' }));
  }

  /** Uploads a sample photo as a phone does, by default the worker's. The trigger sets its region. */
  async function addPhoto(fields: Partial<MediaItem>) {
    const content = await readFile(getProjectPath('dev/media/shelf-1.jpg'));
    const item = builders.buildDeviceMediaItem({
      ...createIds(),
      owner_id: worker.id,
      outlet_id: outlet.id,
      size_bytes: content.length,
      ...fields,
    });
    await getObjectStorage().putObject(item.storage_path, content, item.content_type);
    return saveRecord('mediaItems', item);
  }

  function listRecords<Name extends CollectionName>(
    name: Name,
  ): Promise<CollectionRecords[Name][]> {
    return fetchRecords(queryOrganisation(name, org_id));
  }

  return {
    ...record,
    admin,
    manager,
    worker,
    outlet,
    addUser,
    addOutlet,
    addProduct,
    addTemplate,
    addTask,
    addFinishedVisit,
    waitUntilSubmitted,
    addPhoto,
    listRecords,
  };
}

export type TestOrganisation = Awaited<ReturnType<typeof createOrganisation>>;
