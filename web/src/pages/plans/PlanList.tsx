import { Button, Group } from '@mantine/core';
import { mdiCalendarSyncOutline, mdiPlus } from '@mdi/js';
import { queryManaged } from '@shelfroute/client/queries';
import type { Plan } from '@shelfroute/core/records/plan';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DataTable } from '../../components/DataTable';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { QueryBoundary } from '../../components/QueryBoundary';
import { RegionFilter } from '../../components/RegionFilter';
import { WorkerFilter } from '../../components/WorkerFilter';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useSession } from '../../hooks/useSession';
import { useUrlParameters } from '../../hooks/useUrlParameters';
import { useUrlSort } from '../../hooks/useUrlSort';
import { useTaskFilters } from '../tasks/useTaskFilters';
import { PlanModal } from './PlanModal';
import { usePlanColumns } from './usePlanColumns';

export function PlanList() {
  const { t } = useTranslation(['plans', 'tasks']);
  const [, setParameters] = useUrlParameters();
  const { region, workerId } = useTaskFilters();
  const [sort, setSort] = useUrlSort({ key: 'worker', direction: 'asc' });
  const plansQuery = useLiveQuery(queryManaged(useSession(), 'plans'));
  const [editor, setEditor] = useState<{ plan: Plan | null } | null>(null);
  const openEditor = (plan: Plan | null) => setEditor({ plan });
  const columns = usePlanColumns(openEditor);

  const isMatch = (plan: Plan) =>
    (!region || plan.region === region) && (!workerId || plan.assignee_id === workerId);

  return (
    <>
      <Group gap="sm">
        <RegionFilter
          value={region}
          onChange={(region) => setParameters({ region, worker: null })}
        />
        <WorkerFilter
          value={workerId}
          region={region}
          onChange={(worker) => setParameters({ worker })}
        />
        <Button
          variant="light"
          ml="auto"
          leftSection={<Icon path={mdiPlus} size={18} />}
          onClick={() => openEditor(null)}
        >
          {t('create')}
        </Button>
      </Group>
      <QueryBoundary query={plansQuery}>
        {(plans) => (
          <DataTable
            label={t('tasks:view.plans')}
            rows={plans.filter(isMatch)}
            columns={columns}
            sort={sort}
            onSortChange={setSort}
            onRowClick={openEditor}
            emptyState={
              <EmptyState
                icon={mdiCalendarSyncOutline}
                message={t(plans.length > 0 ? 'noMatch' : 'empty')}
                action={<Button onClick={() => openEditor(null)}>{t('emptyAction')}</Button>}
              />
            }
          />
        )}
      </QueryBoundary>
      {editor && <PlanModal plan={editor.plan} onClose={() => setEditor(null)} />}
    </>
  );
}
