import { Group, Kbd, Stack, Text, Title } from '@mantine/core';
import { mdiClipboardCheckOutline } from '@mdi/js';
import { QUEUES } from '@shelfroute/client/visitQueue';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { FilterChips } from '../../components/FilterChips';
import { Pager } from '../../components/Pager';
import { QueryBoundary } from '../../components/QueryBoundary';
import { usePageTitle } from '../../hooks/usePageTitle';
import { useUrlParameters } from '../../hooks/useUrlParameters';
import { BulkApproveButton } from './queue/BulkApproveButton';
import { NoVisits } from './queue/NoVisits';
import { OutletHistoryNote } from './queue/OutletHistoryNote';
import { QueueSkeleton } from './queue/QueueSkeleton';
import { VisitFilterMenu } from './queue/VisitFilterMenu';
import { VisitRow } from './queue/VisitRow';
import { ReviewSkeleton } from './review/ReviewSkeleton';
import { SelectedVisit } from './review/SelectedVisit';
import { useVisitFilters } from './useVisitFilters';
import { useVisitQueue } from './useVisitQueue';
import { useVisitSelection } from './useVisitSelection';
import classes from './VisitsPage.module.css';

export function VisitsPage() {
  const { t } = useTranslation('visits');
  usePageTitle(t('title'));
  const [, setParameters] = useUrlParameters();
  const filters = useVisitFilters();
  const { visitsQuery, outlet, counts } = useVisitQueue(filters);
  const visits = visitsQuery.data ?? [];
  const { selectedId, selectVisit, selectNextToReview, selectOtherVisit, handleListKey } =
    useVisitSelection(visits);
  const { paging } = visitsQuery;

  function renderReview() {
    if (selectedId)
      return (
        <SelectedVisit
          visitId={selectedId}
          listedVisit={visits.find(({ id }) => id === selectedId)}
          onReviewed={selectNextToReview}
        />
      );
    if (!visitsQuery.data && !visitsQuery.error) return <ReviewSkeleton />;
    return (
      <EmptyState icon={mdiClipboardCheckOutline} tone="muted" message={t('review.noSelection')} />
    );
  }

  return (
    <div className={classes.root}>
      <section className={classes.queue} aria-label={t('queue.label')}>
        <Stack gap="sm" px="md" pt="lg" pb="sm">
          <Group justify="space-between">
            <Title order={1}>{t('title')}</Title>
            <VisitFilterMenu filters={filters} />
          </Group>
          <FilterChips
            label={t('queue.label')}
            value={filters.queue}
            options={QUEUES.map((value) => ({
              value,
              label: t(`queue.${value}`),
              count: counts[value],
            }))}
            onChange={(queue) => setParameters({ queue, page: null, visit: null })}
          />
          {outlet && <OutletHistoryNote outlet={outlet} />}
        </Stack>
        <div className={classes.list} onKeyDown={handleListKey}>
          <QueryBoundary query={visitsQuery} skeleton={<QueueSkeleton />}>
            {(rows) =>
              rows.length === 0 ? (
                <NoVisits filters={filters} />
              ) : (
                rows.map((visit) => (
                  <VisitRow
                    key={visit.id}
                    visit={visit}
                    isSelected={visit.id === selectedId}
                    onSelect={selectVisit}
                  />
                ))
              )
            }
          </QueryBoundary>
        </div>
        <Stack className={classes.footer} gap="xs">
          {filters.queue === 'review' && (
            <BulkApproveButton visits={visits} onApprove={selectOtherVisit} />
          )}
          {(paging.showPreviousPage ?? paging.showNextPage) && <Pager paging={paging} />}
          {visits.length > 1 && (
            <Text size="xs" c="dimmed" ta="center" visibleFrom="sm">
              <Kbd size="xs">J</Kbd> {t('queue.next')} · <Kbd size="xs">K</Kbd>{' '}
              {t('queue.previous')}
            </Text>
          )}
        </Stack>
      </section>
      <section key={selectedId} className={classes.review} aria-label={t('review.label')}>
        {renderReview()}
      </section>
    </div>
  );
}
