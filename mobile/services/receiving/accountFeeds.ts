import { getReference } from '@shelfroute/client/queries';
import { awaitResponse } from '@shelfroute/client/request';
import { doc, updateDoc } from 'firebase/firestore/lite';

import { getSetting, setSetting } from '../../database/settings';
import { getAccount } from '../account';
import type { RunFeed } from './Feed';
import { consumeDocument } from './listen';

export const receiveUser: RunFeed = ({ database, firebase, userId }, signal) =>
  consumeDocument(signal, getReference(firebase.firestore, 'users', userId), (user) =>
    database.write(['account'], (sql) => setSetting(sql, 'user', user)),
  );

export const receiveOrganisation: RunFeed = ({ database, firebase, orgId }, signal) =>
  consumeDocument(signal, getReference(firebase.firestore, 'organisations', orgId), (record) =>
    database.write(['account'], (sql) => setSetting(sql, 'organisation', record)),
  );

/** Writes the language chosen on this phone to the user's document, if there is one to write. */
export const publishLocale: RunFeed = async ({ database, firebase, userId }, signal) => {
  const locale = await database.read((sql) => getSetting(sql, 'pending_locale'));
  if (!locale) return;
  await awaitResponse(updateDoc(doc(firebase.liteFirestore, 'users', userId), { locale }));
  if (signal.aborted) return;
  await database.write(['account'], async (sql) => {
    if ((await getSetting(sql, 'pending_locale')) !== locale) return;
    const { user } = await getAccount(sql);
    await setSetting(sql, 'user', { ...user, locale });
    await setSetting(sql, 'pending_locale', null);
  });
};
