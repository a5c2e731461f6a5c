import englishMessages from '../locales/en/sync.json';
import russianMessages from '../locales/ru/sync.json';
import { getAccount } from './account';
import type { UserContext } from './userContext';

// A background run has no i18next instance, so the messages are read directly.
const NOTIFICATIONS = { en: englishMessages.notification, ru: russianMessages.notification };

/** Never rejects: the Sync and Today screens show the same facts. */
export async function notifyUser(
  { database, notifier }: UserContext,
  kind: keyof typeof englishMessages.notification,
): Promise<void> {
  await database
    .read(getAccount)
    .then(({ locale }) => notifier.show(NOTIFICATIONS[locale][kind]))
    .catch(() => undefined);
}
