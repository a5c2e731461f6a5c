import { Text } from '@mantine/core';
import { getSearchTerms, matchesSearchTerms, toSearchText } from '@shelfroute/core/search';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';

import { type Column, DataTable } from '../../components/DataTable';
import { NoMatchState } from '../../components/NoMatchState';
import { useFormatters } from '../../hooks/useFormatters';
import { useUrlParameters } from '../../hooks/useUrlParameters';
import { useUrlSort } from '../../hooks/useUrlSort';
import type { ReportColumn } from './reportColumn';
import { getVisitLink, type ReportVisit } from './reportVisit';

interface ReportTableProps<Row> {
  name: string;
  /** Both must be memoised. */
  rows: readonly Row[];
  columns: readonly ReportColumn<Row>[];
  /** The column that sorts the table, descending, until the user picks another. */
  defaultSortKey: string;
  /** By default a row opens its visit. */
  onRowClick?: (row: Row) => void;
}

function searchRows<Row>(
  rows: readonly Row[],
  columns: readonly ReportColumn<Row>[],
  search: string,
) {
  const terms = getSearchTerms(search);
  if (terms.length === 0) return rows;
  const textColumns = columns.filter(({ type }) => type === 'text');
  return rows.filter((row) => {
    const texts = textColumns.map(({ getValue }) => String(getValue(row) ?? ''));
    return matchesSearchTerms(toSearchText(...texts), terms);
  });
}

/** A sortable table, narrowed by the `search` URL parameter. */
export function ReportTable<Row extends { id: string; visit: ReportVisit }>({
  name,
  rows,
  columns,
  defaultSortKey,
  onRowClick,
}: ReportTableProps<Row>) {
  const { t } = useTranslation('reports');
  const navigate = useNavigate();
  const { formatMoney, formatNumber } = useFormatters();
  const [{ search = '' }] = useUrlParameters();
  const [sort, setSort] = useUrlSort({ key: defaultSortKey, direction: 'desc' });
  const matchingRows = useMemo(() => searchRows(rows, columns, search), [rows, columns, search]);

  const tableColumns = useMemo(() => {
    function toTableColumn({
      key,
      header,
      type,
      width,
      getValue,
      render,
    }: ReportColumn<Row>): Column<Row> {
      function renderValue(row: Row) {
        const value = getValue(row);
        if (value === null) return '–';
        if (typeof value === 'string')
          return (
            <Text inherit lineClamp={3} title={value} style={{ whiteSpace: 'normal' }}>
              {value}
            </Text>
          );
        return type === 'money' ? formatMoney(value) : formatNumber(value);
      }
      const align = type === 'number' || type === 'money' ? 'right' : 'left';
      // A header can be a question of 300 characters.
      const clampedHeader = (
        <Text span inherit lineClamp={3} title={header}>
          {header}
        </Text>
      );
      return {
        key,
        header: clampedHeader,
        width,
        align,
        getSortValue: getValue,
        render: render ?? renderValue,
      };
    }
    return columns.filter(({ isDownloadOnly }) => !isDownloadOnly).map(toTableColumn);
  }, [columns, formatMoney, formatNumber]);

  return (
    <DataTable
      label={name}
      rows={matchingRows}
      columns={tableColumns}
      sort={sort}
      onSortChange={setSort}
      onRowClick={onRowClick ?? (({ visit }) => void navigate(getVisitLink(visit)))}
      emptyState={<NoMatchState message={t('noMatch')} filterNames={['search']} />}
    />
  );
}
