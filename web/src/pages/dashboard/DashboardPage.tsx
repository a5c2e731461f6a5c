import { Grid, Stack } from '@mantine/core';
import { queryManaged } from '@shelfroute/client/queries';
import { fetchStatistics } from '@shelfroute/client/statistics';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { limit } from 'firebase/firestore';
import { useTranslation } from 'react-i18next';

import { Page } from '../../components/Page';
import { QueryBoundary } from '../../components/QueryBoundary';
import { ScopeFilters } from '../../components/ScopeFilters';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useRecentScopeFilters } from '../../hooks/useScopeFilters';
import { useSession } from '../../hooks/useSession';
import { DashboardSkeleton } from './DashboardSkeleton';
import { FigureCards } from './FigureCards';
import { NeedsAttention } from './NeedsAttention';
import { SetupChecklist } from './SetupChecklist';
import { VisitsByDay } from './VisitsByDay';
import { VisitsByWorker } from './VisitsByWorker';

const MAIN_COLUMN_SPAN = { base: 12, md: 7, lg: 8 };
const SIDE_COLUMN_SPAN = { base: 12, md: 5, lg: 4 };

export function DashboardPage() {
  const { t } = useTranslation('dashboard');
  const session = useSession();
  const filters = useRecentScopeFilters();
  const hasNoTasks = useLiveQuery(queryManaged(session, 'tasks', limit(1))).data?.length === 0;
  const statisticsQuery = useQuery({
    queryKey: ['statistics', filters],
    queryFn: () => fetchStatistics(session, filters),
    placeholderData: keepPreviousData,
    staleTime: 0,
  });

  const attentionColumn = (
    <Grid.Col span={SIDE_COLUMN_SPAN}>
      <NeedsAttention region={filters.region} />
    </Grid.Col>
  );

  if (hasNoTasks)
    return (
      <Page title={t('title')}>
        <Grid>
          <Grid.Col span={MAIN_COLUMN_SPAN}>
            <SetupChecklist />
          </Grid.Col>
          {attentionColumn}
        </Grid>
      </Page>
    );

  const { isPlaceholderData } = statisticsQuery;
  return (
    <Page title={t('title')} actions={<ScopeFilters filters={filters} />}>
      <QueryBoundary query={statisticsQuery} skeleton={<DashboardSkeleton />} isFramed>
        {({ current, previous }) => (
          <Stack aria-busy={isPlaceholderData} opacity={isPlaceholderData ? 0.5 : 1}>
            <FigureCards current={current.totals} previous={previous.totals} filters={filters} />
            <Grid>
              <Grid.Col span={MAIN_COLUMN_SPAN}>
                <VisitsByDay summary={current} filters={filters} />
              </Grid.Col>
              {attentionColumn}
            </Grid>
            {current.workers.length > 0 && (
              <VisitsByWorker workers={current.workers} filters={filters} />
            )}
          </Stack>
        )}
      </QueryBoundary>
    </Page>
  );
}
