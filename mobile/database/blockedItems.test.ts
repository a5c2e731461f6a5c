import { createOfflinePhone } from '@shelfroute/dev/testing/phone/offlinePhone';
import { expect, test } from 'vitest';

import { sendItem } from '../services/sending/sendItem';
import { getUnsentWork } from '../services/session/userData';
import { finishVisit } from '../services/visits/finishVisit';
import { addMedia } from '../services/visits/visitMedia';
import { countDismissedItems, dismissBlockedItems } from './blockedItems';
import { listDueItems, makeUnsentItemsDue, markUnsuccessful } from './syncItems';

/** Queues two visits with a photo each, and dismisses after a refusal of the first. */
async function dismissRefusedVisit() {
  const phone = await createOfflinePhone();
  const { context, database, hardware } = phone;
  async function queueVisit(taskId: string) {
    const visitId = await phone.startTask({ id: taskId });
    await addMedia(context, visitId, await hardware.capturePhoto());
    await finishVisit(context, visitId);
    return visitId;
  }
  const refusedVisitId = await queueVisit('task-1');
  await queueVisit('task-2');
  await database.write([], (sql) => markUnsuccessful(sql, refusedVisitId, 'forbidden', null));
  await database.write([], dismissBlockedItems);

  async function findRetriedItem() {
    await database.write([], makeUnsentItemsDue);
    const items = await database.read((sql) => listDueItems(sql, 'records', [], 2));
    return items.find(({ id }) => id === refusedVisitId);
  }

  return { context, database, findRetriedItem };
}

test('dismisses only the refused visit and its photo', async () => {
  const { database } = await dismissRefusedVisit();

  expect(await database.read(countDismissedItems)).toBe(2);
});

test('dismissed items are still unsent work, which sign-out keeps', async () => {
  const { database } = await dismissRefusedVisit();

  expect(await database.read(getUnsentWork)).toMatchObject({ itemCount: 4 });
});

test('a retry includes a dismissed item', async () => {
  const { findRetriedItem } = await dismissRefusedVisit();

  expect(await findRetriedItem()).toMatchObject({ is_dismissed: 1 });
});

test('the photo returns to the badge once its dismissed visit is accepted', async () => {
  const { context, database, findRetriedItem } = await dismissRefusedVisit();
  const acceptedDelivery = { send: async () => {}, isOnServer: async () => true };

  await sendItem(context, await findRetriedItem(), acceptedDelivery, new AbortController().signal);

  expect(await database.read(countDismissedItems)).toBe(0);
});
