import { rename, rm } from 'node:fs/promises';

import { DAY_MS, getDay } from '@shelfroute/core/days';
import { buildCensusOutlet, buildTask } from '@shelfroute/dev/testing/builders';
import { callAs, saveRecords } from '@shelfroute/dev/testing/functionHarness';
import { readVisit } from '@shelfroute/dev/testing/phone/offlinePhone';
import { createWorkday, expectPolled, processVisit } from '@shelfroute/dev/testing/phone/workday';
import { runOrganisationJobIfDue } from '@shelfroute/functions/nightly/runNightlyJob';
import { fetchRecord } from '@shelfroute/functions/shared/collections';
import { reviewVisit } from '@shelfroute/functions/visits/reviewVisit';
import { afterEach, expect, test, vi } from 'vitest';

import { saveCensusOutlet } from '../census';
import { setFacadePhoto } from '../censusDraft';
import { finishVisit } from '../visits/finishVisit';
import { startVisit } from '../visits/startVisit';
import { addMedia } from '../visits/visitMedia';

afterEach(() => vi.useRealTimers());

/** Returns a workday whose phone is offline and has one finished visit in its queue. */
async function queueVisit(photoCount = 0) {
  const workday = await createWorkday();
  const task = await workday.assignTask();
  await workday.phone.setOnline(false);
  const visitId = await workday.completeVisit(task, photoCount);
  const { media } = await readVisit(workday.phone.context, visitId);
  return { ...workday, task, visitId, photo: media[0]! };
}

test('a visit with 2 photos is 3 items, which are sent on reconnect', async () => {
  const { phone } = await queueVisit(2);
  expect(await phone.getBadgeCount()).toBe(3);

  await phone.setOnline(true);

  await expectPolled(() => phone.getBadgeCount()).toBe(0);
});

test('sends the order and the stock count with their visit', async () => {
  const { phone, visitId } = await queueVisit();

  await phone.setOnline(true);
  await expectPolled(() => phone.getBadgeCount()).toBe(0);

  expect(await fetchRecord('orders', visitId)).toMatchObject({ total_cents: 18_200 });
  expect(await fetchRecord('stockCounts', visitId)).toMatchObject({ lines: [{ quantity: 3 }] });
});

test('the nightly job finds an unprocessed visit from a phone that is days behind', async () => {
  const { phone, organisation, visitId } = await queueVisit();
  await phone.setOnline(true);
  await expectPolled(() => phone.getBadgeCount()).toBe(0);
  await saveRecords('nightlyRuns', {
    id: organisation.id,
    day: getDay(Date.now() + 5 * DAY_MS, 'UTC'),
  });

  await runOrganisationJobIfDue(organisation, Date.now() + 7 * DAY_MS);

  expect(await fetchRecord('visits', visitId)).toMatchObject({ review_status: 'submitted' });
});

test('sends a census outlet before the visit to it', async () => {
  const { phone } = await createWorkday();
  const { context, hardware, network } = phone;
  network.nextFaults = ['stall'];
  await setFacadePhoto(context, await hardware.capturePhoto());
  const outletId = await saveCensusOutlet(context, buildCensusOutlet());
  const visitId = await startVisit(context, { outletId, steps: ['media'], templateId: null });
  await addMedia(context, visitId, await hardware.capturePhoto());
  await finishVisit(context, visitId);
  await expectPolled(() => network.stalledCount).toBe(1);
  expect(await phone.getBadgeCount()).toBe(4);

  await network.releaseRequests();

  await expectPolled(() => phone.getBadgeCount()).toBe(0);
});

test('sends text that ends in half of an emoji', async () => {
  const { phone } = await createWorkday();

  await setFacadePhoto(phone.context, await phone.hardware.capturePhoto());
  const outletId = await saveCensusOutlet(
    phone.context,
    buildCensusOutlet({ notes: '🙂🙂'.slice(0, 3) }),
  );

  await expectPolled(() => fetchRecord('outlets', outletId)).toMatchObject({ notes: '🙂\uFFFD' });
});

test('field case 4: a retry after a lost acknowledgement leaves the visit approved', async () => {
  const { phone, manager, visitId } = await queueVisit();
  phone.network.nextFaults = ['lost_acknowledgement'];
  await phone.session.sendQueue();
  await processVisit(visitId);
  await callAs(manager, reviewVisit, { visit_id: visitId, decision: 'approved' });
  expect(await phone.getSyncItem(visitId)).toMatchObject({ state: 'pending' });

  await phone.setOnline(true);

  await expectPolled(() => phone.getSyncItem(visitId)).toMatchObject({ state: 'sent' });
  expect(await fetchRecord('visits', visitId)).toMatchObject({ review_status: 'approved' });
});

test('field case 5: the badge reaches 0 after a kill between an upload and its local update', async () => {
  const { phone, photo } = await queueVisit(1);
  phone.network.onAccepted = async (body) => {
    if (body.includes('/mediaItems/')) await phone.hardware.sqlDriver.crash();
  };
  await phone.setOnline(true);
  await expectPolled(() => phone.hardware.sqlDriver.hasCrashed).toBe(true);
  expect(await fetchRecord('mediaItems', photo.id)).toMatchObject({ upload_state: 'done' });
  phone.network.onAccepted = undefined;

  await phone.restart();

  await expectPolled(() => phone.getBadgeCount()).toBe(0);
});

/** Queues three visits, and makes the rules refuse the first. */
async function sendRefusedVisit() {
  const workday = await createWorkday();
  const { phone, assignTask, completeVisit, colleague, org_id } = workday;
  const tasks = [await assignTask(), await assignTask(), await assignTask()];
  await phone.setOnline(false);
  const visitIds = [
    await completeVisit(tasks[0]!),
    await completeVisit(tasks[1]!),
    await completeVisit(tasks[2]!),
  ];
  await saveRecords('tasks', buildTask({ id: tasks[0]!.id, org_id, assignee_id: colleague.id }));
  await phone.setOnline(true);
  await phone.session.sendQueue();
  return { ...workday, refusedTask: tasks[0]!, visitIds };
}

test('field case 7: a refused visit does not hold up the next two', async () => {
  const { phone, visitIds } = await sendRefusedVisit();

  expect(await Promise.all(visitIds.map((id) => phone.getSyncItem(id)))).toMatchObject([
    { state: 'failed', last_error: 'forbidden' },
    { state: 'sent' },
    { state: 'sent' },
  ]);
});

test('notifies the worker of a refusal once, however often it is retried', async () => {
  const { phone } = await sendRefusedVisit();

  await phone.session.sendQueue();

  const refusals = phone.hardware.notifier.shownTitles.filter((title) => /accepted/.test(title));
  expect(refusals).toHaveLength(1);
});

test('Retry now sends a refused visit once the cause is gone', async () => {
  const { phone, refusedTask } = await sendRefusedVisit();
  await saveRecords('tasks', refusedTask);

  await phone.session.refresh();

  await expectPolled(() => phone.getBadgeCount()).toBe(0);
});

test('field case 16: a queued photo uploads after the documents directory has moved', async () => {
  const { phone, photo } = await queueVisit(1);
  const { fileStore } = phone.hardware;
  await phone.restart(async () => {
    await rename(fileStore.directory, `${fileStore.directory}-updated`);
    fileStore.directory += '-updated';
  });

  await phone.setOnline(true);

  await expectPolled(() => phone.getBadgeCount()).toBe(0);
  expect(await phone.hardware.readUploadedFile(photo.storage_path)).toBe('photo 0');
});

test('field case 17: Finish returns while a write never settles', async () => {
  const { phone, assignTask, completeVisit } = await createWorkday();
  const task = await assignTask();
  phone.network.defaultFault = 'stall';

  const visitId = await completeVisit(task);

  expect(await phone.getSyncItem(visitId)).toMatchObject({ state: 'pending', revision: 2 });
});

test('field case 17: a write that never settles times out after 15 s and stays pending', async () => {
  const { phone, visitId } = await queueVisit();
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'], shouldAdvanceTime: true });
  phone.network.defaultFault = 'stall';
  phone.session.retryNow();
  await expectPolled(() => phone.network.stalledCount).toBe(1);

  await vi.advanceTimersByTimeAsync(15_000);

  expect(await phone.getSyncItem(visitId)).toMatchObject({
    state: 'pending',
    last_error: 'timeout',
  });
});

test('field case 17: the page of a captive portal is not an acknowledgement', async () => {
  const { phone, visitId } = await queueVisit();
  phone.network.defaultFault = 'captive_portal';

  await phone.session.sendQueue();

  expect(await phone.getSyncItem(visitId)).toMatchObject({ state: 'pending', attempt: 1 });
});

test('field case 21: a Start acknowledged after Finish was queued does not mark the visit sent', async () => {
  const { phone, assignTask, completeVisit } = await createWorkday();
  const task = await assignTask();
  phone.network.nextFaults = ['stall'];
  await startVisit(phone.context, { taskId: task.id });
  await expectPolled(() => phone.network.stalledCount).toBe(1);
  const visitId = await completeVisit(task);

  await phone.network.releaseRequests();

  await expectPolled(() => phone.getBadgeCount()).toBe(0);
  expect(await fetchRecord('visits', visitId)).toMatchObject({ finished_at: expect.any(Number) });
});

test('field case 24: a deactivated worker is refused and keeps the unsent visit', async () => {
  const { phone, worker, assignTask, completeVisit } = await createWorkday();
  const task = await assignTask();
  await saveRecords('users', { ...worker, active: false });

  const visitId = await completeVisit(task);

  await expectPolled(() => phone.getSyncItem(visitId)).toMatchObject({ state: 'failed' });
  expect((await readVisit(phone.context, visitId)).visit.order_lines).toHaveLength(1);
});

test('tries again by itself after the first backoff delay', async () => {
  const { phone, visitId } = await queueVisit();
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'Date'], shouldAdvanceTime: true });
  await phone.session.sendQueue();
  phone.network.defaultFault = null;

  await vi.advanceTimersByTimeAsync(5000);

  await expectPolled(() => phone.getSyncItem(visitId)).toMatchObject({ state: 'sent' });
});

test('sends on returning to the foreground, whatever the backoff', async () => {
  const { phone } = await queueVisit();
  phone.network.defaultFault = null;

  phone.hardware.deviceEvents.enterForeground();

  await expectPolled(() => phone.getBadgeCount()).toBe(0);
});

test('keeps a file pending, with a retry scheduled, when storage refuses it', async () => {
  const { phone, photo } = await queueVisit(1);
  phone.hardware.mediaStore.mode = 'refuse';
  phone.network.defaultFault = null;

  await phone.session.sendQueue();

  expect(await phone.getSyncItem(photo.id)).toMatchObject({
    state: 'pending',
    last_error: 'upload_failed',
    next_attempt_at: expect.any(Number),
  });
});

test('marks a file that has vanished from the phone as failed', async () => {
  const { phone, photo } = await queueVisit(1);
  await rm(phone.hardware.fileStore.directory, { recursive: true });

  await phone.setOnline(true);

  await expectPolled(() => phone.getSyncItem(photo.id)).toMatchObject({
    state: 'failed',
    last_error: 'file_missing',
  });
});
