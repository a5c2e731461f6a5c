import { AppError } from '@shelfroute/core/errors';
import type { Locale } from '@shelfroute/core/records/fields';
import type { Organisation } from '@shelfroute/core/records/organisation';
import type { User } from '@shelfroute/core/records/user';

import { getSetting } from '../database/settings';
import type { SqlExecutor } from '../types/sql';

export interface Account {
  user: User;
  organisation: Organisation;
  /** The user's language, including a choice that the server does not have yet. */
  locale: Locale;
}

export async function findAccount(sql: SqlExecutor): Promise<Account | null> {
  const user = await getSetting(sql, 'user');
  const organisation = await getSetting(sql, 'organisation');
  const pendingLocale = await getSetting(sql, 'pending_locale');
  return user && organisation && { user, organisation, locale: pendingLocale ?? user.locale };
}

export async function getAccount(sql: SqlExecutor): Promise<Account> {
  const account = await findAccount(sql);
  if (!account) throw new AppError('unauthenticated', 'the user database holds no account');
  return account;
}
