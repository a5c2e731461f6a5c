import { getDay } from '@shelfroute/core/days';
import type { Task } from '@shelfroute/core/records/task';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { useSession } from '../../hooks/useSession';
import { useToday } from '../../hooks/useTasks';

/** Returns text such as `Today, 12:00 – 14:00`. */
export function useDueWindowText({ due_from, due_to, origin }: Task): string {
  const { t } = useTranslation('task');
  const { formatDay, formatTime } = useFormatters();
  const timeZone = useSession().organisation.time_zone;
  const today = useToday();
  const fromDay = getDay(due_from, timeZone);
  const toDay = getDay(due_to, timeZone);
  const formatDayAndTime = (day: string, instant: number) =>
    `${day === today ? t('today') : formatDay(day, 'withWeekday')}, ${formatTime(instant)}`;

  const start = formatDayAndTime(fromDay, due_from);
  if (origin === 'unplanned') return `${start} · ${t('unplanned.title')}`;
  return `${start} – ${toDay === fromDay ? formatTime(due_to) : formatDayAndTime(toDay, due_to)}`;
}
