import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';
import { MAX_QUANTITY } from '@shelfroute/core/records/fields';
import type { Plan } from '@shelfroute/core/records/plan';
import type { Task } from '@shelfroute/core/records/task';
import { getTaskAssigneeFields, getTaskOutletFields } from '@shelfroute/core/taskFields';
import { buildQuestion } from '@shelfroute/dev/testing/builders';

import { firestore, saveRecords } from '../support/backend';
import type { TestOrganisation } from '../support/organisation';
import { LONG_NAME } from './longContent';

const LONG_REGION = 'Northern Riverside and the Old Railway District';
const LONG_PERSON_NAME = 'Anastasia-Margarita Konstantinopolskaya-Featherstonehaugh';
const PHOTO_COUNT = 40;
const PRICE_CENTS = 999_999;

/** Adds a paused plan with the longest schedule, by default the worker's at the outlet. */
export async function addPlan(organisation: TestOrganisation, fields: Partial<Plan> = {}) {
  const plan: Plan = {
    id: randomUUID(),
    org_id: organisation.id,
    region: organisation.outlet.region,
    assignee_id: organisation.worker.id,
    outlet_ids: [organisation.outlet.id],
    weekdays: [1, 2, 3, 4, 5, 6, 7],
    interval_weeks: 12,
    start_day: '2027-01-04',
    time_from: '09:00',
    time_to: '18:00',
    steps: ['media'],
    template_id: null,
    instructions: '',
    is_paused: true,
    created_at: Date.now(),
    ...fields,
  };
  await saveRecords('plans', plan);
  return plan;
}

/** Waits until the triggers have received and counted the organisation's first finished visit. */
export async function waitForStatistics(organisation: TestOrganisation): Promise<void> {
  await expect.poll(() => organisation.listRecords('workerStats')).not.toEqual([]);
}

/** Submits a visit with a long answer, `PHOTO_COUNT` photos, and lines of `MAX_QUANTITY`. */
async function addLongVisit(organisation: TestOrganisation, task: Task): Promise<void> {
  const id = randomUUID();
  const fields = { org_id: task.org_id, owner_id: task.assignee_id, outlet_id: task.outlet_id };
  const product = { product_id: 'product-1', name: LONG_NAME, sku: 'LONG-1' };
  const orderLines = [{ ...product, qty: MAX_QUANTITY, unit_price_cents: PRICE_CENTS }];
  const stockLines = [
    { ...product, quantity: 0 },
    { ...product, product_id: 'product-2', quantity: MAX_QUANTITY },
  ];
  const photoIds = Array.from({ length: PHOTO_COUNT }, () => randomUUID());

  // With its region already set, a photo is not written again, which would run its trigger twice.
  const photoFields = { ...fields, task_id: task.id, visit_id: id, region: task.region };
  for (const photoId of photoIds) await organisation.addPhoto({ ...photoFields, id: photoId });
  await organisation.addFinishedVisit(
    task,
    {
      id,
      answers: { text: LONG_NAME, choice: LONG_NAME },
      media_ids: photoIds,
    },
    {
      order: { lines: orderLines, total_cents: MAX_QUANTITY * PRICE_CENTS },
      stockCount: { lines: stockLines },
    },
  );
  await waitForStatistics(organisation);
}

/** Gives every page of the panel a record with long text and large numbers. */
export async function addPanelLongContent(organisation: TestOrganisation) {
  const region = LONG_REGION;
  await firestore
    .doc(`organisations/${organisation.id}`)
    .update({ name: LONG_NAME, regions: [...organisation.regions, region] });
  const admin = await organisation.addUser({
    full_name: LONG_PERSON_NAME,
    role: 'admin',
    region: null,
  });
  const worker = await organisation.addUser({ full_name: LONG_NAME, region });
  const outlet = await organisation.addOutlet({
    name: LONG_NAME,
    address: LONG_NAME,
    notes: LONG_NAME,
    region,
  });
  await organisation.addProduct({ name: LONG_NAME, sku: LONG_NAME, price_cents: PRICE_CENTS });
  const { template_id } = await organisation.addTemplate({
    title: LONG_NAME,
    questions: [
      buildQuestion({ id: 'text', type: 'text', label: LONG_NAME }),
      buildQuestion({
        id: 'choice',
        type: 'single_choice',
        label: LONG_NAME,
        options: [LONG_NAME, 'Other'],
      }),
    ],
  });
  const task = await organisation.addTask({
    ...getTaskOutletFields(outlet),
    ...getTaskAssigneeFields(worker),
    steps: ['questionnaire', 'media', 'stock', 'order'],
    template_id,
    template_version: 1,
    instructions: LONG_NAME,
  });
  const plan = await addPlan(organisation, {
    region,
    assignee_id: worker.id,
    outlet_ids: [outlet.id],
    steps: task.steps,
    template_id,
    instructions: LONG_NAME,
  });
  await addLongVisit(organisation, task);
  return { admin, outlet, plan, task, templateId: template_id };
}
