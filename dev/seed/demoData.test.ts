import { getDay } from '@shelfroute/core/days';
import { findPossibleDuplicates } from '@shelfroute/core/duplicates';
import { mediaItemSchema } from '@shelfroute/core/records/media';
import { orderSchema } from '@shelfroute/core/records/order';
import { outletSchema } from '@shelfroute/core/records/outlet';
import { planSchema } from '@shelfroute/core/records/plan';
import { productSchema } from '@shelfroute/core/records/product';
import { stockCountSchema } from '@shelfroute/core/records/stockCount';
import { taskSchema } from '@shelfroute/core/records/task';
import { templateSchema } from '@shelfroute/core/records/template';
import { deviceSchema, userSchema } from '@shelfroute/core/records/user';
import { REVIEW_FLAGS, visitSchema } from '@shelfroute/core/records/visit';
import { uniqBy } from 'es-toolkit';
import { expect, test } from 'vitest';

import { WORKER_LOGINS } from '../testLogins';
import { buildDemoData } from './demoData';

const TIME_ZONE = 'Europe/Berlin';
const SUNDAY = '2027-01-10';
const records = buildDemoData(Date.parse(`${SUNDAY}T09:30Z`), TIME_ZONE).recordsByCollection;

const SCHEMAS = {
  users: userSchema,
  devices: deviceSchema,
  outlets: outletSchema,
  products: productSchema,
  templates: templateSchema,
  plans: planSchema,
  tasks: taskSchema,
  visits: visitSchema,
  orders: orderSchema,
  stockCounts: stockCountSchema,
  mediaItems: mediaItemSchema,
};

test.each(Object.entries(SCHEMAS))('%s match their schema', (name, schema) => {
  expect(schema.strict().array().min(1).safeParse(records[name]).error).toBeUndefined();
});

test.each(Object.keys(SCHEMAS))('%s have unique ids', (name) => {
  expect(uniqBy(records[name], ({ id }) => id).length).toBe(records[name].length);
});

test('every worker has a planned task on a Sunday', () => {
  const tasks = records.tasks.filter(
    (task) => task.status === 'planned' && getDay(task.due_from, TIME_ZONE) === SUNDAY,
  );

  expect(uniqBy(tasks, (task) => task.assignee_id).length).toBe(WORKER_LOGINS.length);
});

test('a returned task has no result, as on the server', () => {
  const tasks = records.tasks.filter((task) => task.status === 'returned');

  expect(new Set(tasks.map((task) => task.result))).toEqual(new Set([null]));
});

test('every review flag appears on a visit that awaits review', () => {
  const visits = records.visits.filter((visit) => visit.review_status === 'submitted');

  expect(new Set(visits.flatMap((visit) => visit.review_flags))).toEqual(new Set(REVIEW_FLAGS));
});

test('a pending outlet is a possible duplicate of Corner Market', () => {
  const pendingOutlet = records.outlets.find(({ name }) => name === 'Corner Mkt');

  expect(findPossibleDuplicates(pendingOutlet, records.outlets)).toMatchObject([
    { outlet: { name: 'Corner Market' } },
  ]);
});

test('barcode 4601234567890 belongs only to the apple juice at 45.50', () => {
  expect(records.products.filter(({ barcode }) => barcode === '4601234567890')).toMatchObject([
    { name: 'Apple juice 1 L', price_cents: 4550 },
  ]);
});
