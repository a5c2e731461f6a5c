import { createFormatters, type Formatters } from '@shelfroute/core/formatters';
import type { Locale } from '@shelfroute/core/records/fields';
import { useTranslation } from 'react-i18next';

import { useSession } from './useSession';

// Intl formats are slow to construct, and every row of a list calls this hook.
const formattersByKey = new Map<string, Formatters>();

/** Returns the display formats for the present language and the organisation's time zone. */
export function useFormatters(): Formatters {
  const locale = useTranslation().i18n.resolvedLanguage as Locale;
  const timeZone = useSession().organisation.time_zone;
  const key = `${locale} ${timeZone}`;
  const formatters = formattersByKey.get(key) ?? createFormatters(locale, timeZone);
  formattersByKey.set(key, formatters);
  return formatters;
}
