import { INITIAL_CURSOR } from '@shelfroute/client/catalogue';

import { deleteOutletsNotOwnedBy, saveOutlets } from '../../database/outlets';
import { getSetting, setSetting } from '../../database/settings';
import { type Account, getAccount } from '../account';
import { consumeChanges } from './consumeChanges';
import type { RunFeed } from './Feed';

/** Changes when the worker changes region or an outlet leaves it, which a cursor cannot observe. */
export function getOutletScope({ user, organisation }: Account): string {
  return JSON.stringify([user.region, organisation.outlets_version[user.region ?? ''] ?? 0]);
}

export const receiveRegionOutlets: RunFeed = async (context, signal) => {
  const { database, userId } = context;
  const account = await database.read(getAccount);
  const stored = await database.read((sql) => getSetting(sql, 'region_outlets_cursor'));
  const scope = getOutletScope(account);
  const source = {
    collectionName: 'outlets',
    filters: { region: account.user.region, status: 'approved' },
    cursor: stored?.scope === scope ? stored.cursor : INITIAL_CURSOR,
  } as const;
  await consumeChanges(context, signal, source, (outlets, cursor) =>
    database.write(['outlets', 'cursors'], async (sql) => {
      // The outlets of the previous scope stay usable until their replacement has arrived.
      if ((await getSetting(sql, 'region_outlets_cursor'))?.scope !== scope)
        await deleteOutletsNotOwnedBy(sql, userId);
      // The worker's own outlets have a single source, `receiveOwnOutlets`.
      const sharedOutlets = outlets.filter((outlet) => outlet.owner_id !== userId);
      await saveOutlets(sql, sharedOutlets);
      await setSetting(sql, 'region_outlets_cursor', { scope, cursor });
    }),
  );
};

/** Receives the worker's census outlets in every status. */
export const receiveOwnOutlets: RunFeed = async (context, signal) => {
  const { database, userId } = context;
  const storedCursor = await database.read((sql) => getSetting(sql, 'own_outlets_cursor'));
  const source = {
    collectionName: 'outlets',
    filters: { owner_id: userId },
    cursor: storedCursor ?? INITIAL_CURSOR,
  } as const;
  await consumeChanges(context, signal, source, (outlets, cursor) =>
    database.write(['outlets'], async (sql) => {
      await saveOutlets(sql, outlets);
      await setSetting(sql, 'own_outlets_cursor', cursor);
    }),
  );
};
