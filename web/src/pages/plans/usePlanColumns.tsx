import type { Plan } from '@shelfroute/core/records/plan';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createActionsColumn } from '../../components/actionsColumn';
import type { Column } from '../../components/DataTable';
import { ToneLabel } from '../../components/ToneLabel';
import { TwoLineText } from '../../components/TwoLineText';
import { useOutlets } from '../../directories/useOutlets';
import { useUsers } from '../../directories/useUsers';
import { useFormatters } from '../../hooks/useFormatters';
import { StepIcons } from '../tasks/StepIcons';
import { PlanMenu } from './PlanMenu';
import { usePlanText } from './usePlanText';

export function usePlanColumns(onEdit: (plan: Plan) => void): Column<Plan>[] {
  const { t } = useTranslation(['plans', 'tasks']);
  const { formatRegion } = useFormatters();
  const { formatWeekday, formatInterval } = usePlanText();
  const users = useUsers().data;
  const outlets = useOutlets().data;
  const usersById = useMemo(() => new Map(users?.map((user) => [user.id, user])), [users]);
  const outletNames = useMemo(() => new Map(outlets?.map(({ id, name }) => [id, name])), [outlets]);
  const getWorkerName = (plan: Plan) => usersById.get(plan.assignee_id)?.full_name ?? '';

  return [
    {
      key: 'worker',
      header: t('tasks:field.worker'),
      width: '17%',
      getSortValue: getWorkerName,
      render: (plan) => (
        <TwoLineText primary={getWorkerName(plan)} secondary={formatRegion(plan.region)} />
      ),
    },
    {
      key: 'outlets',
      header: t('tasks:field.outlets'),
      getSortValue: (plan) => plan.outlet_ids.length,
      render: ({ outlet_ids }) => (
        <TwoLineText
          primary={t('outletCount', { count: outlet_ids.length })}
          secondary={outlet_ids.flatMap((id) => outletNames.get(id) ?? []).join(', ')}
        />
      ),
    },
    {
      key: 'schedule',
      header: t('schedule'),
      width: 256,
      render: ({ weekdays, interval_weeks, time_from, time_to }) => (
        <TwoLineText
          primary={weekdays.toSorted().map(formatWeekday).join(', ')}
          secondary={`${formatInterval(interval_weeks)} · ${time_from} – ${time_to}`}
        />
      ),
    },
    {
      key: 'steps',
      header: t('tasks:field.steps'),
      width: 120,
      visibleFrom: 'lg',
      render: (plan) => <StepIcons steps={plan.steps} />,
    },
    {
      key: 'status',
      header: t('tasks:column.status'),
      width: 132,
      getSortValue: (plan) => Number(plan.is_paused),
      render: ({ is_paused, assignee_id }) =>
        usersById.get(assignee_id)?.active === false ? (
          <ToneLabel tone="warning">{t('noWorker')}</ToneLabel>
        ) : (
          <ToneLabel tone={is_paused ? 'muted' : 'success'}>
            {t(is_paused ? 'paused' : 'active')}
          </ToneLabel>
        ),
    },
    createActionsColumn((plan) => (
      <PlanMenu plan={plan} workerName={getWorkerName(plan)} onEdit={() => onEdit(plan)} />
    )),
  ];
}
