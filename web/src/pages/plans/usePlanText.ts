import { addDays } from '@shelfroute/core/days';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';

const REFERENCE_MONDAY = '2024-01-01';

export function usePlanText() {
  const { t } = useTranslation('plans');
  const { formatDay } = useFormatters();
  return {
    formatWeekday: (isoWeekday: number) =>
      formatDay(addDays(REFERENCE_MONDAY, isoWeekday - 1), 'weekday'),
    formatInterval: (weekCount: number) =>
      weekCount === 1 ? t('everyWeek') : t('everyWeeks', { count: weekCount }),
  };
}
