import { awaitResponse } from '@shelfroute/client/request';
import { hasCensusInput } from '@shelfroute/core/censusForm';
import { AppError } from '@shelfroute/core/errors';
import type { Organisation } from '@shelfroute/core/records/organisation';
import type { User } from '@shelfroute/core/records/user';
import { doc, type Firestore, getDoc } from 'firebase/firestore/lite';

import { getCensusDraft } from '../../database/censusDraft';
import { USER_MIGRATIONS } from '../../database/migrations';
import { setSetting } from '../../database/settings';
import { SqlDatabase } from '../../database/SqlDatabase';
import { countUnsentItems } from '../../database/syncItems';
import { countOpenVisits } from '../../database/visits';
import type { DataDependencies } from '../../types/dataDependencies';
import type { SqlExecutor } from '../../types/sql';
import { type Account, findAccount, getAccount } from '../account';
import { getMediaDirectory } from '../mediaFiles';

export interface UnsentWork {
  itemCount: number;
  openVisitCount: number;
  hasCensusDraft: boolean;
}

function getDatabaseName(userId: string): string {
  return `user-${userId}.db`;
}

export function openUserDatabase(
  { sqlDriver }: Pick<DataDependencies, 'sqlDriver'>,
  userId: string,
) {
  return SqlDatabase.open(sqlDriver, getDatabaseName(userId), USER_MIGRATIONS);
}

/** The user's database must be closed. */
export async function deleteUserData({ sqlDriver, fileStore }: DataDependencies, userId: string) {
  await sqlDriver.delete(getDatabaseName(userId));
  await fileStore.deleteDirectory(getMediaDirectory(userId));
}

export async function getUnsentWork(sql: SqlExecutor): Promise<UnsentWork> {
  return {
    itemCount: await countUnsentItems(sql),
    openVisitCount: await countOpenVisits(sql),
    hasCensusDraft: hasCensusInput(await getCensusDraft(sql)),
  };
}

export function isWorkSent({ itemCount, openVisitCount, hasCensusDraft }: UnsentWork): boolean {
  return itemCount === 0 && openVisitCount === 0 && !hasCensusDraft;
}

async function fetchDocument<Data>(firestore: Firestore, path: string): Promise<Data> {
  const snapshot = await awaitResponse(getDoc(doc(firestore, path)));
  if (!snapshot.exists()) throw new AppError('forbidden', `document ${path} does not exist`);
  return snapshot.data() as Data;
}

/** Returns the stored account. Only the first sign-in on this phone needs the network. */
export async function loadAccount(
  { firebase: { liteFirestore } }: DataDependencies,
  database: SqlDatabase,
  userId: string,
): Promise<Account> {
  const storedAccount = await database.read(findAccount);
  if (storedAccount) return storedAccount;
  const user = await fetchDocument<User>(liteFirestore, `users/${userId}`);
  const organisation = await fetchDocument<Organisation>(
    liteFirestore,
    `organisations/${user.org_id}`,
  );
  return database.write(['account'], async (sql) => {
    await setSetting(sql, 'user', user);
    await setSetting(sql, 'organisation', organisation);
    return getAccount(sql);
  });
}
