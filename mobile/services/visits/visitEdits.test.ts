import { truncate } from 'node:fs/promises';

import { MAX_MEDIA_SIZE_BYTES } from '@shelfroute/core/records/media';
import { buildProduct, buildQuestion } from '@shelfroute/dev/testing/builders';
import { createOfflinePhone, readVisit } from '@shelfroute/dev/testing/phone/offlinePhone';
import { expect, test } from 'vitest';

import { getLocalPath } from '../mediaFiles';
import { finishVisit } from './finishVisit';
import {
  addOrderLines,
  editVisit,
  setAnswer,
  setOrderQuantity,
  setStockQuantity,
} from './visitEdits';
import { addMedia, deleteMedia } from './visitMedia';

const QUESTIONS = [
  buildQuestion({ id: 'note', type: 'text' }),
  buildQuestion({ id: 'display', type: 'photo', required: false }),
];

async function openVisit() {
  const phone = await createOfflinePhone();
  return { ...phone, visitId: await phone.startTask({}, QUESTIONS) };
}

test('field case 1: typed text is there after the app is killed', async () => {
  const { context, visitId, restart } = await openVisit();
  await editVisit(context, visitId, setAnswer('note', 'Top shelf is emp'));

  const { visit } = await readVisit(await restart(), visitId);

  expect(visit.answers).toEqual({ note: 'Top shelf is emp' });
});

test('saves overlapping keystrokes in the order in which they were typed', async () => {
  const { context, visitId } = await openVisit();
  const texts = Array.from({ length: 50 }, (_, index) => 'a'.repeat(index + 1));

  await Promise.all(texts.map((text) => editVisit(context, visitId, setAnswer('note', text))));

  expect((await readVisit(context, visitId)).visit.answers.note).toBe(texts.at(-1));
});

test('field case 18: a full disk is reported and leaves earlier work intact', async () => {
  const { context, database, visitId } = await openVisit();
  await editVisit(context, visitId, setAnswer('note', 'Saved earlier'));
  await database.read((sql) => sql.execute('PRAGMA max_page_count = 1'));

  const edit = editVisit(context, visitId, setAnswer('note', '語'.repeat(2000)));

  await expect(edit).rejects.toMatchObject({ code: 'storage_full' });
  expect((await readVisit(context, visitId)).visit.answers.note).toBe('Saved earlier');
});

test('field case 18: a full disk is reported when a photo is saved', async () => {
  const { context, hardware, visitId } = await openVisit();
  hardware.fileStore.moveFile = () => Promise.reject(new Error('write failed: ENOSPC'));

  const addition = addMedia(context, visitId, await hardware.capturePhoto());

  await expect(addition).rejects.toMatchObject({ code: 'storage_full' });
});

test('an order line keeps the price at which it was added', async () => {
  const { context, visitId } = await openVisit();
  await editVisit(context, visitId, setOrderQuantity(buildProduct({ price_cents: 4550 }), 1));

  await editVisit(context, visitId, setOrderQuantity(buildProduct({ price_cents: 9900 }), 4));

  const { visit } = await readVisit(context, visitId);
  expect(visit.order_lines).toMatchObject([{ qty: 4, unit_price_cents: 4550 }]);
});

test('repeating an order leaves a quantity that was already entered', async () => {
  const { context, visitId } = await openVisit();
  await editVisit(context, visitId, setOrderQuantity(buildProduct(), 1));
  const line = { name: 'Tea', sku: 'T', qty: 7, unit_price_cents: 100 };
  const lines = ['product-1', 'product-2'].map((product_id) => ({ ...line, product_id }));

  await editVisit(context, visitId, addOrderLines(lines));

  const { visit } = await readVisit(context, visitId);
  expect(visit.order_lines).toMatchObject([{ qty: 1 }, { qty: 7 }]);
});

test.each([
  ['invalid_quantity', setStockQuantity(buildProduct(), -1)],
  ['invalid_quantity', setStockQuantity(buildProduct(), 1.5)],
  ['invalid_quantity', setOrderQuantity(buildProduct(), 100_000)],
  ['product_without_price', setOrderQuantity(buildProduct({ price_cents: null }), 1)],
  ['order_too_large', setOrderQuantity(buildProduct({ price_cents: 999_999_999_999 }), 2)],
  ['invalid_request', setAnswer('note', 'a'.repeat(2001))],
])('refuses bad input with %s', async (code, edit) => {
  const { context, visitId } = await openVisit();

  await expect(editVisit(context, visitId, edit)).rejects.toMatchObject({ code });
});

test('a finished visit is read-only', async () => {
  const { context, visitId } = await openVisit();
  await editVisit(context, visitId, setAnswer('note', 'Final'));
  await finishVisit(context, visitId);

  const edit = editVisit(context, visitId, setAnswer('note', 'Changed'));

  await expect(edit).rejects.toMatchObject({ code: 'visit_finished' });
});

test('refuses a file over 50 MB', async () => {
  const { context, hardware, visitId } = await openVisit();
  const file = await hardware.capturePhoto();
  await truncate(file.uri, MAX_MEDIA_SIZE_BYTES + 1);

  await expect(addMedia(context, visitId, file)).rejects.toMatchObject({ code: 'file_too_large' });
});

test('a photo for a question becomes its answer', async () => {
  const { context, hardware, visitId } = await openVisit();

  const photo = await addMedia(context, visitId, await hardware.capturePhoto(), 'display');

  expect((await readVisit(context, visitId)).visit.answers).toEqual({ display: [photo.id] });
});

test('deleting a photo removes it from its answer and from the disk', async () => {
  const { context, hardware, visitId } = await openVisit();
  const photo = await addMedia(context, visitId, await hardware.capturePhoto(), 'display');

  await deleteMedia(context, visitId, photo.id);

  expect((await readVisit(context, visitId)).visit.answers).toEqual({ display: [] });
  expect(await hardware.fileStore.getUri(getLocalPath(photo))).toBeNull();
});
