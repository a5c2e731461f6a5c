import { MINUTE_MS } from '@shelfroute/core/days';
import { useTranslation } from 'react-i18next';

import { useNow } from './useNow';

const UPDATE_INTERVAL_MS = 10_000;

/** Returns the time since `startedAt`, such as `12 min` or `1 h 5 min`. */
export function useElapsedText(startedAt: number): string {
  const { t } = useTranslation();
  const totalMinutes = Math.max(
    0,
    Math.floor((useNow(UPDATE_INTERVAL_MS) - startedAt) / MINUTE_MS),
  );
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  return hours > 0 ? t('duration.hours', { hours, minutes }) : t('duration.minutes', { minutes });
}
