import { Anchor } from '@mantine/core';
import type { Task } from '@shelfroute/core/records/task';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

import { DetailList } from '../../components/DetailList';
import { useTemplates } from '../../directories/useTemplates';
import { useFormatters } from '../../hooks/useFormatters';
import { TaskLabels } from './TaskLabels';
import { useTaskText } from './useTaskText';

export function TaskSummary({ task }: { task: Task }) {
  const { t } = useTranslation(['tasks', 'common']);
  const { formatRegion } = useFormatters();
  const { formatDueWindow, formatSteps } = useTaskText();
  const template = useTemplates().data?.find(({ template_id }) => template_id === task.template_id);

  const historyLink = (
    <Anchor component={Link} size="sm" to={`/visits?outlet=${task.outlet_id}`}>
      {t('details.outletVisits')}
    </Anchor>
  );

  return (
    <DetailList
      details={[
        { label: t('column.status'), value: <TaskLabels task={task} /> },
        { label: t('field.worker'), value: task.assignee_name },
        { label: t('column.due'), value: formatDueWindow(task) },
        { label: t('details.address'), value: task.outlet_address },
        { label: t('common:filter.region'), value: formatRegion(task.region) },
        { label: t('field.steps'), value: formatSteps(task.steps) },
        { label: t('field.template'), value: template?.title },
        { label: t('field.instructions'), value: task.instructions },
        { label: t('details.comment'), value: task.manager_comment },
        { label: t('details.source'), value: task.plan_id && t('details.fromPlan') },
        { label: t('details.history'), value: historyLink },
      ]}
    />
  );
}
