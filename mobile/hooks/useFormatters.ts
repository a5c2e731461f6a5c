import { createFormatters, type Formatters } from '@shelfroute/core/formatters';
import type { Locale } from '@shelfroute/core/records/fields';

import { useSession } from './useSession';

// Intl formats are slow to create on Hermes, so every list row shares one set.
const formattersByKey = new Map<string, Formatters>();

function getFormatters(locale: Locale, timeZone: string): Formatters {
  const key = `${locale} ${timeZone}`;
  const formatters = formattersByKey.get(key) ?? createFormatters(locale, timeZone);
  formattersByKey.set(key, formatters);
  return formatters;
}

/** Returns the display formats for the user's language and the organisation's time zone. */
export function useFormatters(): Formatters {
  const { locale, organisation } = useSession();
  return getFormatters(locale, organisation.time_zone);
}
