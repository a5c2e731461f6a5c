import type { DayRange } from '@shelfroute/core/days';
import { createFormatters } from '@shelfroute/core/formatters';
import { UNASSIGNED_REGION } from '@shelfroute/core/records/fields';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from './useSession';

/** Returns the display formats for the user's language and the organisation's time zone. */
export function useFormatters() {
  const { t } = useTranslation('domain');
  const { user, organisation } = useSession();
  return useMemo(() => {
    const formatters = createFormatters(user.locale, organisation.time_zone);
    const { formatDay } = formatters;
    return {
      ...formatters,
      formatDayRange: ({ from, to }: DayRange) =>
        from === to ? formatDay(from, 'withWeekday') : `${formatDay(from)} – ${formatDay(to)}`,
      /** Null stands for all regions. */
      formatRegion: (region: string | null): string =>
        region === UNASSIGNED_REGION ? t('region.unassigned') : (region ?? t('region.all')),
    };
  }, [user.locale, organisation.time_zone, t]);
}
