import { buildCensusOutlet } from '@shelfroute/dev/testing/builders';
import { createOfflinePhone } from '@shelfroute/dev/testing/phone/offlinePhone';
import { expect, test } from 'vitest';

import { getCensusDraft } from '../database/censusDraft';
import { saveCensusOutlet } from './census';
import { discardCensusDraft, setFacadePhoto, updateCensusDraft } from './censusDraft';
import { getLocalPath } from './mediaFiles';
import { getUnsentWork } from './session/userData';

async function createPhoneWithDraft() {
  const phone = await createOfflinePhone();
  await updateCensusDraft(phone.context, { name: 'Park Kiosk' });
  await setFacadePhoto(phone.context, await phone.hardware.capturePhoto());
  const { facadePhoto } = await phone.database.read(getCensusDraft);
  if (!facadePhoto) throw new Error('setFacadePhoto stored no facadePhoto');
  return { ...phone, photoPath: getLocalPath(facadePhoto) };
}

test('keeps the typed name and the facade photo when the app is killed', async () => {
  const { restart, photoPath } = await createPhoneWithDraft();

  const { database, fileStore } = await restart();

  expect(await database.read(getCensusDraft)).toMatchObject({ name: 'Park Kiosk' });
  expect(await fileStore.getUri(photoPath)).not.toBeNull();
});

test('counts a draft as unsent work, which sign-out keeps', async () => {
  const { database } = await createPhoneWithDraft();

  expect(await database.read(getUnsentWork)).toMatchObject({ hasCensusDraft: true });
});

test('deletes the file of a photo that was retaken', async () => {
  const { context, hardware, photoPath } = await createPhoneWithDraft();

  await setFacadePhoto(context, await hardware.capturePhoto());

  expect(await context.fileStore.getUri(photoPath)).toBeNull();
});

test('deletes the photo of a discarded draft', async () => {
  const { context, photoPath } = await createPhoneWithDraft();

  await discardCensusDraft(context);

  expect(await context.fileStore.getUri(photoPath)).toBeNull();
});

test('refuses to save the same draft twice', async () => {
  const { context } = await createPhoneWithDraft();
  await saveCensusOutlet(context, buildCensusOutlet());

  await expect(saveCensusOutlet(context, buildCensusOutlet())).rejects.toMatchObject({
    code: 'invalid_request',
  });
});
