import { getDay, MINUTE_MS } from '@shelfroute/core/days';
import { useCallback, useSyncExternalStore } from 'react';

import { getTemplate, listOfferedTemplates } from '../database/templates';
import { getTask, listOverdueTasks, listTasksAfterDay, listTasksOfDay } from '../services/tasks';
import type { TaskPeriod } from '../types/records';
import { useUserContext } from './sessionContexts';
import { useLocalQuery } from './useLocalQuery';
import { useSession } from './useSession';

/** Returns today's `yyyy-MM-dd` in the organisation's time zone. It changes at midnight. */
export function useToday(): string {
  const { deviceEvents } = useUserContext();
  const timeZone = useSession().organisation.time_zone;
  const subscribe = useCallback(
    (onChange: () => void) => {
      const timer = setInterval(onChange, MINUTE_MS);
      const unsubscribe = deviceEvents.onForeground(onChange);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
    [deviceEvents],
  );
  return useSyncExternalStore(subscribe, () => getDay(Date.now(), timeZone));
}

export function useTodayTasks() {
  const today = useToday();
  const timeZone = useSession().organisation.time_zone;
  return useLocalQuery(['todayTasks', today, timeZone], ['tasks', 'visits'], (sql) =>
    listTasksOfDay(sql, today, timeZone),
  );
}

export function useTasksOfPeriod(period: TaskPeriod) {
  const listPeriodTasks = period === 'coming' ? listTasksAfterDay : listOverdueTasks;
  const today = useToday();
  const timeZone = useSession().organisation.time_zone;
  return useLocalQuery(['periodTasks', period, today, timeZone], ['tasks', 'visits'], (sql) =>
    listPeriodTasks(sql, today, timeZone),
  );
}

export function useTask(taskId: string) {
  return useLocalQuery(['task', taskId], ['tasks', 'visits'], (sql) => getTask(sql, taskId));
}

export function useTemplate(templateId: string | null, version: number | null) {
  return useLocalQuery(['template', templateId, version], ['templates'], (sql) =>
    getTemplate(sql, { template_id: templateId, template_version: version }),
  );
}

/** Returns the templates that an unplanned visit can use. */
export function useTemplates() {
  return useLocalQuery(['templates'], ['templates'], listOfferedTemplates);
}
