import { offsetCoordinates } from '@shelfroute/core/geo';
import { buildCensusOutlet, OUTLET_POSITION } from '@shelfroute/dev/testing/builders';
import { createOfflinePhone } from '@shelfroute/dev/testing/phone/offlinePhone';
import { expect, test } from 'vitest';

import { listSyncGroups } from '../database/syncGroups';
import { findDuplicateOutlets, saveCensusOutlet } from './census';
import { setFacadePhoto } from './censusDraft';

test('queues a new outlet followed by its facade photo', async () => {
  const { context, database, hardware } = await createOfflinePhone();
  const details = buildCensusOutlet({ name: 'Park Kiosk' });
  await setFacadePhoto(context, await hardware.capturePhoto());

  await saveCensusOutlet(context, details);

  expect(await database.read((sql) => listSyncGroups(sql, 0))).toMatchObject([
    {
      outletName: 'Park Kiosk',
      isCensus: true,
      entries: [{ entity: 'outlet' }, { media_kind: 'photo' }],
    },
  ]);
});

test.each([{ name: ' ' }, { lat: null }])(
  'refuses %o, which the rules would',
  async (overrides) => {
    const { context, hardware } = await createOfflinePhone();
    await setFacadePhoto(context, await hardware.capturePhoto());

    await expect(saveCensusOutlet(context, buildCensusOutlet(overrides))).rejects.toMatchObject({
      code: 'invalid_request',
    });
  },
);

test('finds an approved outlet with a similar name 10 m away', async () => {
  const { database } = await createOfflinePhone();
  const candidate = { name: 'Corner Mkt', ...offsetCoordinates(OUTLET_POSITION, 10, 0) };

  const duplicates = await database.read((sql) => findDuplicateOutlets(sql, candidate));

  expect(duplicates).toMatchObject([{ outlet: { name: 'Corner Market' } }]);
});
