import { Group, Progress, Text } from '@mantine/core';
import { getFigureValue } from '@shelfroute/core/figures';
import type { TaskTotals } from '@shelfroute/core/records/workerStats';
import type { WorkerSummary } from '@shelfroute/core/statistics';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';

import { type Column, DataTable } from '../../components/DataTable';
import { SectionCard } from '../../components/SectionCard';
import { TwoLineText } from '../../components/TwoLineText';
import { useFormatters } from '../../hooks/useFormatters';
import type { ScopeFilterValues } from '../../hooks/useScopeFilters';
import { useUrlSort } from '../../hooks/useUrlSort';
import classes from './Dashboard.module.css';
import { getTasksLink } from './recordLinks';

const MAX_TABLE_HEIGHT = 640;
const FIGURE_COLUMN_WIDTH = '10%';
const MONEY_COLUMN_WIDTH = 132;

type WorkerRow = WorkerSummary & { id: string };

function createFigureColumn(
  key: string,
  header: string,
  getValue: (totals: TaskTotals) => number | null,
  format: (value: number) => string,
): Column<WorkerRow> {
  return {
    key,
    header,
    width: FIGURE_COLUMN_WIDTH,
    align: 'right',
    render: ({ totals }) => {
      const value = getValue(totals);
      return value === null ? '–' : format(value);
    },
    getSortValue: ({ totals }) => getValue(totals),
  };
}

export function VisitsByWorker({
  workers,
  filters,
}: {
  workers: WorkerSummary[];
  filters: ScopeFilterValues;
}) {
  const { t } = useTranslation(['dashboard', 'common']);
  const navigate = useNavigate();
  const { formatMoney, formatNumber, formatRegion } = useFormatters();
  const [sort, setSort] = useUrlSort({ key: 'done', direction: 'desc' });

  const columns: Column<WorkerRow>[] = [
    {
      key: 'worker',
      header: t('common:filter.worker'),
      render: (worker) => (
        <TwoLineText
          primary={worker.worker_name}
          secondary={worker.regions.map(formatRegion).join(', ')}
        />
      ),
      getSortValue: (worker) => worker.worker_name,
    },
    {
      key: 'done',
      header: t('figure.visits_done'),
      render: ({ totals: { done_count, planned_count } }) => (
        <Group gap="xs" wrap="nowrap">
          <Progress
            visibleFrom="lg"
            flex={1}
            size={6}
            aria-label={t('figure.visits_done')}
            value={(done_count / (planned_count || 1)) * 100}
          />
          <Text size="sm" miw={68} ta={{ lg: 'right' }} className="tabular">
            {formatNumber(done_count)} / {formatNumber(planned_count)}
          </Text>
        </Group>
      ),
      getSortValue: ({ totals }) => totals.done_count,
    },
    createFigureColumn(
      'not_possible',
      t('series.not_possible'),
      (totals) => totals.not_possible_count,
      formatNumber,
    ),
    createFigureColumn(
      'unplanned',
      t('series.unplanned'),
      (totals) => totals.unplanned_count,
      formatNumber,
    ),
    createFigureColumn(
      'on_time',
      t('column.onTime'),
      (totals) => getFigureValue('on_time_rate', totals),
      (rate) => `${rate}%`,
    ),
    createFigureColumn(
      'average',
      t('figure.average_visit'),
      (totals) => getFigureValue('average_visit', totals),
      (amount) => t('change.minutes', { amount }),
    ),
    {
      ...createFigureColumn(
        'orders',
        t('column.orders'),
        (totals) => totals.order_total_cents,
        formatMoney,
      ),
      width: MONEY_COLUMN_WIDTH,
    },
    createFigureColumn(
      'stock',
      t('figure.out_of_stock'),
      (totals) => totals.out_of_stock_count,
      formatNumber,
    ),
  ];

  return (
    <SectionCard title={t('byWorker')} isFlush>
      <div className={classes.workerTable}>
        <DataTable
          label={t('byWorker')}
          rows={workers.map((worker) => ({ ...worker, id: worker.worker_id }))}
          columns={columns}
          sort={sort}
          onSortChange={setSort}
          onRowClick={({ id }) => void navigate(getTasksLink({ ...filters, workerId: id }, null))}
          maxHeight={MAX_TABLE_HEIGHT}
        />
      </div>
    </SectionCard>
  );
}
