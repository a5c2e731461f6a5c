import { Anchor, DataList } from '@mantine/core';
import type { Task } from '@shelfroute/core/records/task';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

import { useTemplates } from '../../directories/useTemplates';
import { useFormatters } from '../../hooks/useFormatters';
import { TaskLabels } from './TaskLabels';
import { useTaskText } from './useTaskText';

function Detail({ label, children }: { label: string; children: ReactNode }) {
  if (!children) return null;
  return (
    <DataList.Item>
      <DataList.ItemLabel>{label}</DataList.ItemLabel>
      <DataList.ItemValue miw={0} style={{ whiteSpace: 'pre-wrap', overflowWrap: 'anywhere' }}>
        {children}
      </DataList.ItemValue>
    </DataList.Item>
  );
}

export function TaskSummary({ task }: { task: Task }) {
  const { t } = useTranslation(['tasks', 'common']);
  const { formatRegion } = useFormatters();
  const { formatDueWindow, formatSteps } = useTaskText();
  const template = useTemplates().data?.find(({ template_id }) => template_id === task.template_id);

  return (
    <DataList withDivider labelWidth={130}>
      <Detail label={t('column.status')}>
        <TaskLabels task={task} />
      </Detail>
      <Detail label={t('field.worker')}>{task.assignee_name}</Detail>
      <Detail label={t('column.due')}>{formatDueWindow(task)}</Detail>
      <Detail label={t('details.address')}>{task.outlet_address}</Detail>
      <Detail label={t('common:filter.region')}>{formatRegion(task.region)}</Detail>
      <Detail label={t('field.steps')}>{formatSteps(task.steps)}</Detail>
      <Detail label={t('field.template')}>{template?.title}</Detail>
      <Detail label={t('field.instructions')}>{task.instructions}</Detail>
      <Detail label={t('details.comment')}>{task.manager_comment}</Detail>
      <Detail label={t('details.source')}>{task.plan_id && t('details.fromPlan')}</Detail>
      <Detail label={t('details.history')}>
        <Anchor component={Link} size="sm" to={`/visits?outlet=${task.outlet_id}`}>
          {t('details.outletVisits')}
        </Anchor>
      </Detail>
    </DataList>
  );
}
