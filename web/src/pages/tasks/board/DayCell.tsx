import { ActionIcon, Anchor, Group, Stack, UnstyledButton } from '@mantine/core';
import {
  mdiAlertCircleOutline,
  mdiCancel,
  mdiCheck,
  mdiCircleOutline,
  mdiClockOutline,
  mdiPlayOutline,
  mdiPlus,
  mdiUndo,
} from '@mdi/js';
import type { Task, TaskStatus } from '@shelfroute/core/records/task';
import type { User } from '@shelfroute/core/records/user';
import { statusTones } from '@shelfroute/core/theme';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

import { Icon } from '../../../components/Icon';
import { useFormatters } from '../../../hooks/useFormatters';
import { useUrlParameters } from '../../../hooks/useUrlParameters';
import { useTaskText } from '../useTaskText';
import classes from './WeekBoard.module.css';

const MAX_VISIBLE_TASK_COUNT = 5;
const STATUS_ICONS: Record<TaskStatus, string> = {
  planned: mdiCircleOutline,
  in_progress: mdiPlayOutline,
  submitted: mdiClockOutline,
  approved: mdiCheck,
  returned: mdiUndo,
  cancelled: mdiCancel,
  missed: mdiAlertCircleOutline,
};

interface DayCellProps {
  worker: User;
  day: string;
  tasks: readonly Task[];
  onAdd?: () => void;
}

export function DayCell({ worker, day, tasks, onAdd }: DayCellProps) {
  const { t } = useTranslation(['tasks', 'domain']);
  const { formatDay } = useFormatters();
  const { formatDueTimes } = useTaskText();
  const [, setParameters] = useUrlParameters();
  // The link to the rest takes the last line.
  const visibleTasks =
    tasks.length > MAX_VISIBLE_TASK_COUNT ? tasks.slice(0, MAX_VISIBLE_TASK_COUNT - 1) : tasks;
  const hiddenCount = tasks.length - visibleTasks.length;

  return (
    <td>
      <Stack gap={3}>
        {visibleTasks.map((task) => {
          const label = [
            task.outlet_name,
            formatDueTimes(task),
            t(`domain:status.${task.status}`),
          ].join(' · ');
          const tone = statusTones[task.status];
          return (
            <UnstyledButton
              key={task.id}
              className={classes.task}
              bg={`${tone}.1`}
              c={tone}
              title={label}
              aria-label={label}
              onClick={() => setParameters({ task: task.id })}
            >
              <Icon path={STATUS_ICONS[task.status]} size={14} />
              <span>{task.outlet_name}</span>
            </UnstyledButton>
          );
        })}
        <Group gap={0} justify="space-between" wrap="nowrap">
          {hiddenCount > 0 && (
            <Anchor
              component={Link}
              size="xs"
              p={4}
              to={`/tasks?from=${day}&to=${day}&worker=${worker.id}`}
            >
              {t('board.more', { total: hiddenCount })}
            </Anchor>
          )}
          {onAdd && (
            <ActionIcon
              className={classes.add}
              variant="light"
              size={24}
              radius="sm"
              aria-label={t('board.add', { worker: worker.full_name, day: formatDay(day, 'long') })}
              onClick={onAdd}
            >
              <Icon path={mdiPlus} size={16} />
            </ActionIcon>
          )}
        </Group>
      </Stack>
    </td>
  );
}
