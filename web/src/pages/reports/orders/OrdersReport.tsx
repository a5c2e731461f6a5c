import { mdiCartOutline } from '@mdi/js';
import { sumBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../hooks/useFormatters';
import type { ScopeFilterValues } from '../../../hooks/useScopeFilters';
import { useSession } from '../../../hooks/useSession';
import { DownloadButton } from '../download/DownloadButton';
import { createSheet } from '../download/sheet';
import { EmptyReport } from '../EmptyReport';
import { fetchReportRows } from '../fetchReportRows';
import { ReportBoundary } from '../ReportBoundary';
import { queryFinishedTasks } from '../reportQueries';
import { ReportSummary } from '../ReportSummary';
import { ReportTable } from '../ReportTable';
import { ReportToolbar } from '../ReportToolbar';
import { useReportQuery } from '../useReportQuery';
import { listOrderLines, orderSource } from './orderRows';
import { useOrderColumns } from './useOrderColumns';

export function OrdersReport({ filters }: { filters: ScopeFilterValues }) {
  const { t } = useTranslation('reports');
  const { formatMoney, formatNumber } = useFormatters();
  const session = useSession();
  const columns = useOrderColumns();
  const query = useReportQuery(['orders', filters], (options) =>
    fetchReportRows(session, queryFinishedTasks(session, filters), orderSource, options),
  );
  const rows = query.data ?? [];

  const createSheets = () => [
    createSheet(t('orders.title'), rows, columns.orders),
    createSheet(t('orders.lines'), listOrderLines(rows), columns.lines),
  ];
  const figures = [
    { label: t('orders.title'), value: formatNumber(rows.length) },
    {
      label: t('orders.total', { currency: session.organisation.currency }),
      value: formatMoney(sumBy(rows, ({ order }) => order.total_cents)),
    },
  ];

  return (
    <>
      <ReportToolbar
        hasSearch
        actions={
          <DownloadButton
            title={t('orders.title')}
            range={filters.range}
            createSheets={createSheets}
            isDisabled={query.isFetching || rows.length === 0}
          />
        }
      />
      <ReportBoundary query={query}>
        {() => (
          <>
            <ReportSummary figures={figures} query={query} />
            {rows.length === 0 ? (
              <EmptyReport icon={mdiCartOutline} message={t('orders.empty')} />
            ) : (
              <ReportTable
                name={t('orders.title')}
                rows={rows}
                columns={columns.orders}
                defaultSortKey="date"
              />
            )}
          </>
        )}
      </ReportBoundary>
    </>
  );
}
