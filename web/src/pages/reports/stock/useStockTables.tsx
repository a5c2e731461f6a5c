import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { TwoLineText } from '../../../components/TwoLineText';
import type { ReportColumn } from '../reportColumn';
import { useVisitColumns } from '../useVisitColumns';
import {
  groupByOutlet,
  groupByProduct,
  type OutOfStockCase,
  type OutOfStockGroup,
} from './stockRows';

/** Returns the name, rows and columns of the table of each view. */
export function useStockTables(loadedCases: readonly OutOfStockCase[] | undefined) {
  const { t } = useTranslation('reports');
  const visitColumns = useVisitColumns();

  return useMemo(() => {
    const cases = loadedCases ?? [];
    const { date, outlet, address, region, worker } = visitColumns;
    const productColumns: ReportColumn<OutOfStockCase>[] = [
      {
        key: 'product',
        header: t('column.product'),
        type: 'text',
        getValue: ({ line }) => line.name,
        render: ({ line }) => <TwoLineText primary={line.name} secondary={line.sku} />,
      },
      {
        key: 'sku',
        header: t('column.sku'),
        type: 'text',
        width: 130,
        getValue: ({ line }) => line.sku,
        isDownloadOnly: true,
      },
    ];
    const createCountColumn = (
      key: 'caseCount' | 'productCount' | 'outletCount',
    ): ReportColumn<OutOfStockGroup> => ({
      key,
      header: t(`stock.${key}`),
      type: 'number',
      width: key === 'caseCount' ? 160 : 100,
      getValue: (group) => group[key],
    });
    const latestDate = { ...date, header: t('stock.lastSeen'), width: 150 };

    return {
      products: {
        name: t('view.products'),
        rows: groupByProduct(cases),
        columns: [
          ...productColumns,
          latestDate,
          createCountColumn('outletCount'),
          createCountColumn('caseCount'),
        ],
      },
      outlets: {
        name: t('view.outlets'),
        rows: groupByOutlet(cases),
        columns: [
          outlet,
          address,
          region,
          latestDate,
          createCountColumn('productCount'),
          createCountColumn('caseCount'),
        ],
      },
      cases: {
        name: t('view.cases'),
        rows: cases,
        columns: [date, ...productColumns, outlet, address, region, worker],
      },
    };
  }, [t, visitColumns, loadedCases]);
}
