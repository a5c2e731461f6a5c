import { Button, Group } from '@mantine/core';
import { mdiCalendarSyncOutline, mdiPlus } from '@mdi/js';
import { queryManaged } from '@shelfroute/client/queries';
import type { Plan } from '@shelfroute/core/records/plan';
import { useTranslation } from 'react-i18next';

import { DataTable } from '../../components/DataTable';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { NoMatchState } from '../../components/NoMatchState';
import { QueryBoundary } from '../../components/QueryBoundary';
import { TeamFilters } from '../../components/TeamFilters';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useSession } from '../../hooks/useSession';
import { useUrlParameters } from '../../hooks/useUrlParameters';
import { useUrlSort } from '../../hooks/useUrlSort';
import { useTaskFilters } from '../tasks/useTaskFilters';
import { PlanModal } from './PlanModal';
import { usePlanColumns } from './usePlanColumns';

/** The value of the `plan` URL parameter that opens an empty form. */
const NEW_PLAN_ID = 'new';

export function PlanList() {
  const { t } = useTranslation(['plans', 'tasks']);
  const [{ plan: planId }, setParameters] = useUrlParameters();
  const { region, workerId } = useTaskFilters();
  const [sort, setSort] = useUrlSort({ key: 'worker', direction: 'asc' });
  const plansQuery = useLiveQuery(queryManaged(useSession(), 'plans'));
  const openPlan = plansQuery.data?.find(({ id }) => id === planId);
  const openEditor = (plan: Plan | null) => setParameters({ plan: plan?.id ?? NEW_PLAN_ID });
  const columns = usePlanColumns(openEditor);

  const isMatch = (plan: Plan) =>
    (!region || plan.region === region) && (!workerId || plan.assignee_id === workerId);

  return (
    <>
      <Group gap="sm">
        <TeamFilters region={region} workerId={workerId} />
        <Button
          variant="light"
          ml="auto"
          leftSection={<Icon path={mdiPlus} size={18} />}
          onClick={() => openEditor(null)}
        >
          {t('create')}
        </Button>
      </Group>
      <QueryBoundary query={plansQuery} isFramed>
        {(plans) => (
          <DataTable
            label={t('tasks:view.plans')}
            rows={plans.filter(isMatch)}
            columns={columns}
            sort={sort}
            onSortChange={setSort}
            onRowClick={openEditor}
            emptyState={
              plans.length > 0 ? (
                <NoMatchState message={t('noMatch')} filterNames={['region', 'worker']} />
              ) : (
                <EmptyState
                  icon={mdiCalendarSyncOutline}
                  message={t('empty')}
                  action={
                    <Button
                      leftSection={<Icon path={mdiPlus} size={18} />}
                      onClick={() => openEditor(null)}
                    >
                      {t('emptyAction')}
                    </Button>
                  }
                />
              )
            }
          />
        )}
      </QueryBoundary>
      {(openPlan || planId === NEW_PLAN_ID) && (
        <PlanModal
          key={planId}
          plan={openPlan ?? null}
          onClose={() => setParameters({ plan: null })}
        />
      )}
    </>
  );
}
