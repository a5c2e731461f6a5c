import type { Locale } from '@shelfroute/core/records/fields';
import { setSetting } from '@shelfroute/mobile/database/settings';
import { getAccount } from '@shelfroute/mobile/services/account';
import { getSessionManager } from '@shelfroute/mobile/services/session/SessionManager';
import type { DataDependencies } from '@shelfroute/mobile/types/dataDependencies';

/** Changes the language in the phone's copy of the user, until the server sends that record again. */
export async function setLocalLocale(
  dependencies: DataDependencies,
  locale: Locale,
): Promise<void> {
  const { session } = getSessionManager(dependencies);
  if (!session) throw new Error(`Cannot set locale ${locale}: no session is open`);
  await session.context.database.write(['account'], async (sql) => {
    const { user } = await getAccount(sql);
    await setSetting(sql, 'user', { ...user, locale });
  });
}
