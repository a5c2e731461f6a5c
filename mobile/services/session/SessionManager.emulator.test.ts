import { readdir } from 'node:fs/promises';

import { HOUR_MS } from '@shelfroute/core/days';
import { buildProduct } from '@shelfroute/dev/testing/builders';
import { createTestOrganisation, saveRecords } from '@shelfroute/dev/testing/functionHarness';
import { ConnectedPhone } from '@shelfroute/dev/testing/phone/ConnectedPhone';
import { createWorkday, expectPolled, withUpdateTime } from '@shelfroute/dev/testing/phone/workday';
import { fetchRecord } from '@shelfroute/functions/shared/collections';
import { afterEach, expect, test, vi } from 'vitest';

import { searchProducts } from '../../database/products';
import { getSetting } from '../../database/settings';
import { countOpenVisits } from '../../database/visits';
import { getAccount } from '../account';
import { listTasks } from '../tasks';
import { startVisit } from '../visits/startVisit';
import { SessionManager } from './SessionManager';

afterEach(() => vi.useRealTimers());

/** The worker finishes a visit offline and signs out, and their colleague signs in online. */
async function handPhoneToColleague() {
  const workday = await createWorkday();
  const { phone } = workday;
  const task = await workday.assignTask();
  await phone.setOnline(false);
  const visitId = await workday.completeVisit(task, 1);
  await phone.manager.signOut();
  await phone.setOnline(true);
  await phone.signIn(workday.colleague);
  await phone.session.sendQueue();
  return { ...workday, visitId };
}

test('field case 8: the next user neither sees nor sends the unsent items', async () => {
  const { phone, visitId } = await handPhoneToColleague();

  expect(await phone.getBadgeCount()).toBe(0);
  expect(await fetchRecord('visits', visitId)).toBeUndefined();
});

test('field case 8: unsent items are sent when their owner returns', async () => {
  const { phone, worker, visitId } = await handPhoneToColleague();
  await phone.manager.signOut();

  await phone.signIn(worker);

  await expectPolled(() => phone.getBadgeCount()).toBe(0);
  expect(await fetchRecord('visits', visitId)).toMatchObject({ owner_id: worker.id });
});

test('field case 9: tasks and the catalogue work after an offline restart with an expired token', async () => {
  const { phone, org_id, assignTask } = await createWorkday();
  await saveRecords('products', withUpdateTime(buildProduct({ id: org_id, org_id })));
  await assignTask();
  await expectPolled(() => phone.read((sql) => searchProducts(sql, 'apple'))).toHaveLength(1);
  await phone.setOnline(false);
  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 2 * HOUR_MS });

  await phone.restart();
  await expect(phone.firebase.auth.currentUser!.getIdToken()).rejects.toThrow('network');

  expect(phone.manager.store.getState().auth.status).toBe('signedIn');
  expect(await phone.read(listTasks)).toHaveLength(1);
  expect(await phone.read((sql) => searchProducts(sql, 'apple'))).toHaveLength(1);
});

test('sign-out keeps an open visit although the badge is 0', async () => {
  const { phone, worker, assignTask } = await createWorkday();
  await startVisit(phone.context, { taskId: (await assignTask()).id });
  await expectPolled(() => phone.getBadgeCount()).toBe(0);

  await phone.manager.signOut();
  await phone.signIn(worker);

  expect(await phone.read(countOpenVisits)).toBe(1);
});

test("sign-out with nothing unsent deletes the user's database and files", async () => {
  const { phone, worker, assignTask, completeVisit } = await createWorkday();
  await completeVisit(await assignTask(), 1);
  await expectPolled(() => phone.getBadgeCount()).toBe(0);

  await phone.manager.signOut();

  const paths = await readdir(phone.hardware.directory, { recursive: true });
  const localPaths = paths.filter((path) => !path.startsWith('fake-media-store'));
  expect(localPaths.filter((path) => path.includes(worker.id))).toEqual([]);
});

test('a background run sends the queue without the interface', async () => {
  const { phone, assignTask, completeVisit } = await createWorkday();
  const task = await assignTask();
  await phone.setOnline(false);
  await completeVisit(task, 1);
  await phone.manager.stop();
  await phone.setOnline(true);
  phone.manager = new SessionManager(phone.hardware.getDependencies(phone.firebase));

  await phone.manager.sendInBackground();

  expect(await phone.getBadgeCount()).toBe(0);
});

test('a manager gets a session without the downloads of a worker', async () => {
  const { manager } = await createTestOrganisation();
  const phone = await ConnectedPhone.start(manager);

  await phone.session.refresh();

  expect(await phone.read((sql) => getSetting(sql, 'has_tasks'))).toBeNull();
});

test('a language chosen offline applies at once', async () => {
  const { phone } = await createWorkday();
  await phone.setOnline(false);

  await phone.session.setLocale('ru');

  expect(await phone.read(getAccount)).toMatchObject({ locale: 'ru' });
});

test('a language chosen offline reaches the server on reconnect', async () => {
  const { phone, worker } = await createWorkday();
  await phone.setOnline(false);
  await phone.session.setLocale('ru');

  await phone.setOnline(true);

  await expectPolled(() => fetchRecord('users', worker.id)).toMatchObject({ locale: 'ru' });
});
