import { Text } from '@mantine/core';
import { type DayRange, getDay, listDays } from '@shelfroute/core/days';
import type { User } from '@shelfroute/core/records/user';
import { groupBy } from 'es-toolkit';
import { orderBy, query, where } from 'firebase/firestore';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryBoundary } from '../../../components/QueryBoundary';
import { useFormatters } from '../../../hooks/useFormatters';
import { useLiveQuery } from '../../../hooks/useLiveQuery';
import { useSession } from '../../../hooks/useSession';
import { useToday } from '../../../hooks/useToday';
import { CreateTasksModal } from '../forms/CreateTasksModal';
import { queryTasks } from '../taskQuery';
import { DayCell } from './DayCell';
import classes from './WeekBoard.module.css';

export function WeekGrid({ week, workers }: { week: DayRange; workers: readonly User[] }) {
  const { t } = useTranslation('tasks');
  const session = useSession();
  const today = useToday();
  const { formatDay, formatRegion } = useFormatters();
  const [newTask, setNewTask] = useState<{ workerId: string; day: string } | null>(null);
  const workerIds = workers.map(({ id }) => id);
  const tasksQuery = useLiveQuery(
    query(
      queryTasks(session, { range: week, region: null, workerId: null }),
      where('assignee_id', 'in', workerIds),
      orderBy('due_from'),
    ),
  );
  const days = listDays(week);
  const tasksByCell = groupBy(
    tasksQuery.data?.filter(({ status }) => status !== 'cancelled') ?? [],
    (task) => `${task.assignee_id} ${getDay(task.due_from, session.organisation.time_zone)}`,
  );

  const renderTable = () => (
    <table className={classes.table} aria-label={t('view.week')}>
      <thead>
        <tr>
          <th scope="col">{t('field.worker')}</th>
          {days.map((day) => (
            <th key={day} scope="col" aria-current={day === today ? 'date' : undefined}>
              {formatDay(day, 'withWeekday')}
            </th>
          ))}
        </tr>
      </thead>
      <tbody>
        {workers.map((worker) => (
          <tr key={worker.id}>
            <th scope="row">
              <Text size="sm" fw={600} lineClamp={2}>
                {worker.full_name}
              </Text>
              <Text size="xs" c="dimmed" truncate>
                {formatRegion(worker.region)}
              </Text>
            </th>
            {days.map((day) => (
              <DayCell
                key={day}
                worker={worker}
                day={day}
                tasks={tasksByCell[`${worker.id} ${day}`] ?? []}
                onAdd={day >= today ? () => setNewTask({ workerId: worker.id, day }) : undefined}
              />
            ))}
          </tr>
        ))}
      </tbody>
    </table>
  );

  return (
    <>
      <QueryBoundary query={tasksQuery}>{renderTable}</QueryBoundary>
      {newTask && <CreateTasksModal {...newTask} onClose={() => setNewTask(null)} />}
    </>
  );
}
