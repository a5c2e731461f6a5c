import { randomUUID } from 'node:crypto';

import type { Task } from '@shelfroute/core/records/task';
import type { DeviceVisit } from '@shelfroute/core/records/visit';
import { fetchRecord } from '@shelfroute/functions/shared/collections';
import { processVisitWrite } from '@shelfroute/functions/visits/onVisitWritten';
import { getTask } from '@shelfroute/mobile/services/tasks';
import { finishVisit } from '@shelfroute/mobile/services/visits/finishVisit';
import { startVisit } from '@shelfroute/mobile/services/visits/startVisit';
import {
  editVisit,
  setOrderQuantity,
  setStockQuantity,
} from '@shelfroute/mobile/services/visits/visitEdits';
import { addMedia } from '@shelfroute/mobile/services/visits/visitMedia';
import { doc, getDocFromServer } from 'firebase/firestore';
import { FieldValue } from 'firebase-admin/firestore';
import { expect } from 'vitest';

import { buildOutlet, buildProduct, buildTask } from '../builders';
import { createTestOrganisation, saveRecords } from '../functionHarness';
import { ConnectedPhone } from './ConnectedPhone';

const POLL_OPTIONS = { timeout: 20_000, interval: 20 };
/** A feed stores its cursor after a reload, after its backlog and at its listener's first answer. */
const FIRST_SYNC_WRITE_COUNTS = {
  products_cursor: 2,
  own_outlets_cursor: 2,
  region_outlets_cursor: 3,
  last_visits_cursor: 3,
};

/** Asserts on a value that a listener or the sender produces in its own time. */
export function expectPolled<Value>(getValue: () => Value | Promise<Value>) {
  return expect.poll(getValue, POLL_OPTIONS);
}

export function withUpdateTime<Record>(record: Record) {
  return { ...record, updated_at: FieldValue.serverTimestamp() };
}

/** Runs the visit trigger, which the project of the handler tests does not have. */
export async function processVisit(visitId: string): Promise<void> {
  await processVisitWrite((await fetchRecord('visits', visitId)) as DeviceVisit);
}

/**
 * The first downloads must not consume a fault that a test means for a write. And the emulator can
 * corrupt a listen stream when a write commits while a listener is being added to it.
 */
async function waitForListeners(phone: ConnectedPhone): Promise<void> {
  for (const [key, writeCount] of Object.entries(FIRST_SYNC_WRITE_COUNTS))
    await expectPolled(() => phone.countSettingWrites(key)).toBeGreaterThanOrEqual(writeCount);
  // The stream answers in order, so this read follows the first answer of every listener.
  await getDocFromServer(doc(phone.firebase.firestore, 'visits', randomUUID()));
}

/** Returns an organisation with one outlet, and the running phone of its worker. */
export async function createWorkday() {
  const organisation = await createTestOrganisation();
  const { org_id, worker } = organisation;
  const outlet = buildOutlet({ id: randomUUID(), org_id });
  await saveRecords('outlets', withUpdateTime(outlet));
  const phone = await ConnectedPhone.start(worker);
  await waitForListeners(phone);

  /** Stores a task with stock and order steps, and waits until the phone has it. */
  async function assignTask(overrides: Partial<Task> = {}): Promise<Task> {
    const task = buildTask({
      id: randomUUID(),
      org_id,
      outlet_id: outlet.id,
      assignee_id: worker.id,
      steps: ['stock', 'order'],
      ...overrides,
    });
    await saveRecords('tasks', task);
    await expectPolled(() => phone.read((sql) => getTask(sql, task.id))).not.toBeNull();
    return task;
  }

  /** Starts or resumes the visit of `task`, counts 3, orders 4, takes photos and finishes. */
  async function completeVisit(task: Task, photoCount = 0): Promise<string> {
    const { context, hardware } = phone;
    const visitId = await startVisit(context, { taskId: task.id });
    await editVisit(context, visitId, setStockQuantity(buildProduct(), 3));
    await editVisit(context, visitId, setOrderQuantity(buildProduct(), 4));
    for (let index = 0; index < photoCount; index += 1)
      await addMedia(context, visitId, await hardware.capturePhoto(`photo ${index}`));
    await finishVisit(context, visitId);
    return visitId;
  }

  return { ...organisation, outlet, phone, assignTask, completeVisit };
}
