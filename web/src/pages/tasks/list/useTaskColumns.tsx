import type { Task } from '@shelfroute/core/records/task';
import { useTranslation } from 'react-i18next';

import type { Column } from '../../../components/DataTable';
import { TwoLineText } from '../../../components/TwoLineText';
import { useFormatters } from '../../../hooks/useFormatters';
import { StepIcons } from '../StepIcons';
import { TaskLabels } from '../TaskLabels';
import { useTaskText } from '../useTaskText';

export function useTaskColumns(): Column<Task>[] {
  const { t } = useTranslation('tasks');
  const { formatDate } = useFormatters();
  const { formatDueTimes } = useTaskText();
  return [
    {
      key: 'due',
      header: t('column.due'),
      width: '15%',
      getSortValue: (task) => task.due_from,
      render: (task) => (
        <TwoLineText
          primary={formatDate(task.due_from, 'withWeekday')}
          secondary={formatDueTimes(task)}
        />
      ),
    },
    {
      key: 'outlet',
      header: t('field.outlet'),
      render: (task) => <TwoLineText primary={task.outlet_name} secondary={task.outlet_address} />,
    },
    {
      key: 'worker',
      header: t('field.worker'),
      width: '17%',
      render: (task) => task.assignee_name,
    },
    {
      key: 'steps',
      header: t('field.steps'),
      width: 120,
      render: (task) => <StepIcons steps={task.steps} />,
    },
    {
      key: 'status',
      header: t('column.status'),
      width: '21%',
      render: (task) => <TaskLabels task={task} />,
    },
  ];
}
