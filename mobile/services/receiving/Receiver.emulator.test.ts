import { randomUUID } from 'node:crypto';

import { DAY_MS } from '@shelfroute/core/days';
import {
  buildCensusOutlet,
  buildOutlet,
  buildProduct,
  buildTemplate,
} from '@shelfroute/dev/testing/builders';
import {
  callAs,
  createTestOrganisation,
  saveRecords,
} from '@shelfroute/dev/testing/functionHarness';
import { ConnectedPhone } from '@shelfroute/dev/testing/phone/ConnectedPhone';
import {
  createWorkday,
  expectPolled,
  processVisit,
  withUpdateTime,
} from '@shelfroute/dev/testing/phone/workday';
import { publishCatalogue } from '@shelfroute/functions/catalogue/publishCatalogue';
import { completeCensusOutlet } from '@shelfroute/functions/outlets/completeCensusOutlet';
import { reviewOutlet } from '@shelfroute/functions/outlets/reviewOutlet';
import { saveOutlet } from '@shelfroute/functions/outlets/saveOutlet';
import { cancelTasks } from '@shelfroute/functions/tasks/cancelTasks';
import { reviewVisit } from '@shelfroute/functions/visits/reviewVisit';
import { expect, test } from 'vitest';

import { getOutlet, searchOutlets } from '../../database/outlets';
import { searchProducts } from '../../database/products';
import { getTemplate } from '../../database/templates';
import { saveCensusOutlet } from '../census';
import { setFacadePhoto } from '../censusDraft';
import { listOutletHistory } from '../outletHistory';
import { getTask } from '../tasks';
import { startVisit } from '../visits/startVisit';
import { PAGE_RELOAD_CHANGE_COUNT } from './productFeed';

async function listProductNames(phone: ConnectedPhone, text = '') {
  return (await phone.read((sql) => searchProducts(sql, text))).map(({ name }) => name);
}

async function listOutletNames(phone: ConnectedPhone) {
  return (await phone.read((sql) => searchOutlets(sql, ''))).map(({ name }) => name);
}

function saveProducts(org_id: string, names: string[]) {
  const products = names.map((name) => buildProduct({ id: randomUUID(), org_id, name }));
  return saveRecords('products', ...products.map(withUpdateTime));
}

/** A row that stays renamed after a restart was not downloaded again. */
function renameLocalRows(phone: ConnectedPhone) {
  return phone.context.database.write([], (sql) =>
    sql.execute(`
      UPDATE products SET name = 'Not downloaded again';
      UPDATE outlets SET record = json_set(record, '$.name', 'Not downloaded again');
    `),
  );
}

async function submitVisit() {
  const workday = await createWorkday();
  const task = await workday.assignTask();
  const visitId = await workday.completeVisit(task, 1);
  await expectPolled(() => workday.phone.getBadgeCount()).toBe(0);
  await processVisit(visitId);
  return { ...workday, task, visitId };
}

test('receives a task together with its earlier template version', async () => {
  const { phone, org_id, assignTask } = await createWorkday();
  const template = buildTemplate({ org_id, template_id: randomUUID(), is_latest: false });
  await saveRecords('templates', template);

  const task = await assignTask({ template_id: template.template_id, template_version: 1 });

  expect(await phone.read((sql) => getTemplate(sql, task))).toEqual(template);
});

test('receives a returned task however old it is', async () => {
  const { phone, assignTask } = await createWorkday();

  const task = await assignTask({ status: 'returned', due_from: Date.now() - 30 * DAY_MS });

  expect(await phone.read((sql) => getTask(sql, task.id))).toMatchObject({ status: 'returned' });
});

test('keeps an old returned task once it is redone and submitted', async () => {
  const { phone, assignTask, completeVisit } = await createWorkday();
  const task = await assignTask({ status: 'returned', due_from: Date.now() - 5 * DAY_MS });
  const visitId = await completeVisit(task);
  await expectPolled(() => phone.getBadgeCount()).toBe(0);

  await processVisit(visitId);

  await expectPolled(() => phone.read((sql) => getTask(sql, task.id))).toMatchObject({
    current_visit_id: visitId,
    change: null,
  });
});

test('removes a cancelled task', async () => {
  const { phone, manager, assignTask } = await createWorkday();
  const task = await assignTask();

  await callAs(manager, cancelTasks, { task_ids: [task.id], is_deleted: false });

  await expectPolled(() => phone.read((sql) => getTask(sql, task.id))).toBeNull();
});

test('keeps a task that is reassigned during its visit, and says so', async () => {
  const { phone, colleague, assignTask } = await createWorkday();
  const task = await assignTask();
  const visitId = await startVisit(phone.context, { taskId: task.id });

  await saveRecords('tasks', { ...task, assignee_id: colleague.id });

  await expectPolled(() => phone.read((sql) => getTask(sql, task.id))).toMatchObject({
    change: 'reassigned',
    visit_id: visitId,
  });
});

test('shows a returned task with the comment of the manager', async () => {
  const { phone, manager, task, visitId } = await submitVisit();

  await callAs(manager, reviewVisit, {
    visit_id: visitId,
    decision: 'returned',
    comment: 'Blurry',
  });

  await expectPolled(() => phone.read((sql) => getTask(sql, task.id))).toMatchObject({
    status: 'returned',
    manager_comment: 'Blurry',
  });
});

test('receives a review that was made while the app was closed', async () => {
  const { phone, manager, outlet, visitId } = await submitVisit();

  await phone.restart(() =>
    callAs(manager, reviewVisit, { visit_id: visitId, decision: 'approved' }),
  );

  await expectPolled(() => phone.read((sql) => listOutletHistory(sql, outlet.id))).toMatchObject([
    { review: { status: 'approved' } },
  ]);
});

test("a new phone receives the worker's history with its order and stock lines", async () => {
  const { worker, outlet } = await submitVisit();

  const newPhone = await ConnectedPhone.start(worker);

  await expectPolled(() => newPhone.read((sql) => listOutletHistory(sql, outlet.id))).toMatchObject(
    [{ order_lines: [{ qty: 4 }], stock_lines: [{ quantity: 3 }] }],
  );
});

test('a new phone loads the catalogue pages and the changes after them', async () => {
  const { worker, org_id } = await createTestOrganisation();
  await saveProducts(org_id, ['Apple juice']);
  await publishCatalogue(org_id);
  await saveProducts(org_id, ['Black tea']);

  const phone = await ConnectedPhone.start(worker);

  await expectPolled(() => listProductNames(phone)).toEqual(['Apple juice', 'Black tea']);
});

test('a restart downloads only the products that changed', async () => {
  const { phone, org_id } = await createWorkday();
  await saveProducts(org_id, ['Apple juice']);
  await expectPolled(() => listProductNames(phone)).toHaveLength(1);
  await renameLocalRows(phone);

  await phone.restart(async () => {
    await saveProducts(org_id, ['Black tea']);
    await publishCatalogue(org_id);
  });

  await expectPolled(() => listProductNames(phone)).toEqual(['Not downloaded again', 'Black tea']);
});

test('a long-outdated cursor reloads the catalogue pages', async () => {
  const { phone, org_id } = await createWorkday();
  await saveProducts(org_id, ['Apple juice']);
  await expectPolled(() => listProductNames(phone)).toHaveLength(1);
  await renameLocalRows(phone);

  await phone.restart(async () => {
    await saveProducts(org_id, Array<string>(PAGE_RELOAD_CHANGE_COUNT).fill('Black tea'));
    await publishCatalogue(org_id);
  });

  await expectPolled(() => listProductNames(phone, 'apple')).toEqual(['Apple juice']);
});

test('a restart downloads only the outlets that changed', async () => {
  const { phone, manager, org_id } = await createWorkday();
  await expectPolled(() => listOutletNames(phone)).toHaveLength(1);
  await renameLocalRows(phone);
  const newOutlet = buildOutlet({ id: randomUUID(), org_id, name: 'Park Kiosk' });

  await phone.restart(() => callAs(manager, saveOutlet, newOutlet));

  await expectPolled(() => listOutletNames(phone)).toEqual(['Not downloaded again', 'Park Kiosk']);
});

test('drops an outlet that left the region when the outlets version rises', async () => {
  const { phone, organisation, outlet } = await createWorkday();
  await expectPolled(() => listOutletNames(phone)).toHaveLength(1);

  await saveRecords('outlets', withUpdateTime({ ...outlet, region: 'South' }));
  await saveRecords('organisations', { ...organisation, outlets_version: { North: 1 } });

  await expectPolled(() => listOutletNames(phone)).toEqual([]);
});

test("replaces the outlets when the worker's region changes", async () => {
  const { phone, worker, org_id } = await createWorkday();
  const southOutlet = buildOutlet({ id: randomUUID(), org_id, name: 'Quay Shop', region: 'South' });
  await saveRecords('outlets', withUpdateTime(southOutlet));
  await expectPolled(() => listOutletNames(phone)).toEqual(['Corner Market']);

  await saveRecords('users', { ...worker, region: 'South' });

  await expectPolled(() => listOutletNames(phone)).toEqual(['Quay Shop']);
});

test("receives the manager's decision on a census outlet", async () => {
  const { phone, manager } = await createWorkday();
  await setFacadePhoto(phone.context, await phone.hardware.capturePhoto());
  const outletId = await saveCensusOutlet(phone.context, buildCensusOutlet());
  await expectPolled(() => phone.getBadgeCount()).toBe(0);
  await completeCensusOutlet(outletId);

  await callAs(manager, reviewOutlet, { outlet_id: outletId, decision: 'approved', comment: '' });

  await expectPolled(() => phone.read((sql) => getOutlet(sql, outletId))).toMatchObject({
    status: 'approved',
  });
});

test('an offline restart keeps the stored tasks', async () => {
  const { phone, assignTask } = await createWorkday();
  const task = await assignTask();
  await phone.setOnline(false);

  await phone.restart();
  await expect(phone.session.refresh()).rejects.toMatchObject({ code: 'unreachable' });

  expect(await phone.read((sql) => getTask(sql, task.id))).not.toBeNull();
});
