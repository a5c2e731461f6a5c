import { getDay } from '@shelfroute/core/days';
import { type Task, TASK_STEPS, type TaskStep } from '@shelfroute/core/records/task';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { useSession } from '../../hooks/useSession';

export function useTaskText() {
  const { t } = useTranslation('domain');
  const { formatDate, formatTime, formatDateTime } = useFormatters();
  const { time_zone } = useSession().organisation;

  /** `09:00 – 11:00`, with the end date when the window spans days. */
  function formatDueTimes({ due_from, due_to }: Task): string {
    const isOneDay = getDay(due_from, time_zone) === getDay(due_to, time_zone);
    return `${formatTime(due_from)} – ${isOneDay ? formatTime(due_to) : formatDateTime(due_to)}`;
  }

  return {
    formatDueTimes,
    formatDueWindow: (task: Task) =>
      `${formatDate(task.due_from, 'withWeekday')}, ${formatDueTimes(task)}`,
    formatSteps: (steps: readonly TaskStep[]) =>
      TASK_STEPS.filter((step) => steps.includes(step))
        .map((step) => t(`step.${step}`))
        .join(', '),
  };
}
