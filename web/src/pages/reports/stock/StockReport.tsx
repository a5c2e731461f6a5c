import { mdiPackageVariantClosedCheck } from '@mdi/js';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../hooks/useFormatters';
import type { ScopeFilterValues } from '../../../hooks/useScopeFilters';
import { useSession } from '../../../hooks/useSession';
import { useUrlParameters } from '../../../hooks/useUrlParameters';
import { DownloadButton } from '../download/DownloadButton';
import { createSheet } from '../download/sheet';
import { EmptyReport } from '../EmptyReport';
import { ReportBoundary } from '../ReportBoundary';
import { ReportSummary } from '../ReportSummary';
import { ReportTable } from '../ReportTable';
import { ReportToolbar } from '../ReportToolbar';
import { useReportQuery } from '../useReportQuery';
import { ViewChips } from '../ViewChips';
import { fetchOutOfStockCases } from './fetchOutOfStockCases';
import type { OutOfStockGroup } from './stockRows';
import { useStockTables } from './useStockTables';

const VIEWS = ['products', 'outlets', 'cases'] as const;

export function StockReport({ filters }: { filters: ScopeFilterValues }) {
  const { t } = useTranslation('reports');
  const { formatNumber } = useFormatters();
  const session = useSession();
  const [parameters, setParameters] = useUrlParameters();
  const view = VIEWS.find((name) => name === parameters.view) ?? 'products';
  const query = useReportQuery(['stock', filters], (options) =>
    fetchOutOfStockCases(session, filters, options),
  );
  const tables = useStockTables(query.data);
  const { products, outlets, cases } = tables;
  const isEmpty = cases.rows.length === 0;

  const createSheets = () => [
    createSheet(products.name, products.rows, products.columns),
    createSheet(outlets.name, outlets.rows, outlets.columns),
    createSheet(cases.name, cases.rows, cases.columns),
  ];
  const figures = [
    { label: t('stock.caseCount'), value: formatNumber(cases.rows.length) },
    { label: t('stock.productCount'), value: formatNumber(products.rows.length) },
    { label: t('stock.outletCount'), value: formatNumber(outlets.rows.length) },
  ];

  function showCases({ line, visit }: OutOfStockGroup) {
    const words =
      view === 'products' ? [line.name, line.sku] : [visit.outletName, visit.outletAddress];
    setParameters({ view: 'cases', search: words.join(' ').trim(), sort: null, direction: null });
  }

  function renderTable() {
    if (isEmpty)
      return <EmptyReport icon={mdiPackageVariantClosedCheck} message={t('stock.empty')} />;
    if (view === 'cases') return <ReportTable {...cases} defaultSortKey="date" />;
    return (
      <ReportTable key={view} {...tables[view]} defaultSortKey="caseCount" onRowClick={showCases} />
    );
  }

  return (
    <>
      <ReportToolbar
        hasSearch
        actions={
          <DownloadButton
            title={t('stock.title')}
            range={filters.range}
            createSheets={createSheets}
            isDisabled={query.isFetching || isEmpty}
          />
        }
      >
        <ViewChips views={VIEWS} value={view} />
      </ReportToolbar>
      <ReportBoundary query={query}>
        {() => (
          <>
            <ReportSummary figures={figures} query={query} />
            {renderTable()}
          </>
        )}
      </ReportBoundary>
    </>
  );
}
