import { INITIAL_CURSOR } from '@shelfroute/client/catalogue';
import type { ChangeCursor } from '@shelfroute/core/records/catalogue';
import { parseLastVisits } from '@shelfroute/core/records/lastVisitPage';
import type { Outlet } from '@shelfroute/core/records/outlet';

import { advanceLastVisits, deleteOutletsNotOwnedBy, saveOutlets } from '../../database/outlets';
import { getSetting, setSetting } from '../../database/settings';
import type { SqlExecutor } from '../../types/sql';
import { type Account, getAccount } from '../account';
import type { UserContext } from '../userContext';
import { consumeChanges, downloadBacklog } from './consumeChanges';
import type { RunFeed } from './Feed';

/** Changes when the worker changes region or an outlet leaves it, which a cursor cannot observe. */
export function getOutletScope({ user, organisation }: Account): string {
  return JSON.stringify([user.region, organisation.outlets_version[user.region ?? ''] ?? 0]);
}

function getRegionSource({ user }: Account) {
  return {
    collectionName: 'outlets',
    filters: { region: user.region, status: 'approved' },
  } as const;
}

/** Omits the worker's own outlets, which have a single source, `receiveOwnOutlets`. */
function saveSharedOutlets(sql: SqlExecutor, userId: string, outlets: Outlet[]): Promise<void> {
  return saveOutlets(
    sql,
    outlets.filter((outlet) => outlet.owner_id !== userId),
  );
}

/** Returns the stored cursors, or null unless they belong to the present scope of `account`. */
async function getRegionCursors(sql: SqlExecutor, account: Account) {
  const details = await getSetting(sql, 'region_outlets_cursor');
  const lastVisits = await getSetting(sql, 'last_visits_cursor');
  if (details?.scope !== getOutletScope(account) || !lastVisits) return null;
  return { details: details.cursor, lastVisits };
}

/** Replaces the region's outlets once all have arrived. Returns the cursors, or null if aborted. */
async function reloadRegionOutlets(context: UserContext, signal: AbortSignal, account: Account) {
  const source = { ...getRegionSource(account), cursor: INITIAL_CURSOR };
  const { records, cursor } = await downloadBacklog(context, source);
  if (signal.aborted) return null;
  await context.database.write(['outlets', 'cursors'], async (sql) => {
    await deleteOutletsNotOwnedBy(sql, context.userId);
    await saveSharedOutlets(sql, context.userId, records);
    await setSetting(sql, 'region_outlets_cursor', { scope: getOutletScope(account), cursor });
    await setSetting(sql, 'last_visits_cursor', cursor);
  });
  return { details: cursor, lastVisits: cursor };
}

function receiveOutletDetails(
  context: UserContext,
  signal: AbortSignal,
  account: Account,
  storedCursor: ChangeCursor,
) {
  const source = {
    ...getRegionSource(account),
    field: 'details_updated_at',
    cursor: storedCursor,
  } as const;
  return consumeChanges(context, signal, source, (outlets, cursor) =>
    context.database.write(['outlets', 'cursors'], async (sql) => {
      await saveSharedOutlets(sql, context.userId, outlets);
      await setSetting(sql, 'region_outlets_cursor', { scope: getOutletScope(account), cursor });
    }),
  );
}

function receiveLastVisits(
  context: UserContext,
  signal: AbortSignal,
  { user }: Account,
  storedCursor: ChangeCursor,
) {
  const source = {
    collectionName: 'lastVisitPages',
    filters: { region: user.region },
    cursor: storedCursor,
  } as const;
  return consumeChanges(context, signal, source, (pages, cursor) =>
    context.database.write(['outlets'], async (sql) => {
      for (const page of pages) await advanceLastVisits(sql, parseLastVisits(page));
      await setSetting(sql, 'last_visits_cursor', cursor);
    }),
  );
}

/** Follows the edits of the region's outlets, and colleagues' visits through the nightly pages. */
export const receiveRegionOutlets: RunFeed = async (context, signal) => {
  const account = await context.database.read(getAccount);
  const cursors =
    (await context.database.read((sql) => getRegionCursors(sql, account))) ??
    (await reloadRegionOutlets(context, signal, account));
  if (!cursors) return;
  await Promise.all([
    receiveOutletDetails(context, signal, account, cursors.details),
    receiveLastVisits(context, signal, account, cursors.lastVisits),
  ]);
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
