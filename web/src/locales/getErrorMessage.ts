import { getErrorTranslation } from '@shelfroute/core/errors';

import { i18n } from './i18n';

/** Returns what happened in the user's words and current language. */
export function getErrorMessage(error: unknown): string {
  const [key, parameters] = getErrorTranslation(error);
  return i18n.t(key, parameters);
}
