import { Checkbox, type MantineBreakpoint, Paper, Table } from '@mantine/core';
import { useVirtualizer } from '@tanstack/react-virtual';
import { type ReactNode, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { TableSort } from '../hooks/useUrlSort';
import classes from './DataTable.module.css';
import { DataTableHeaderCell } from './DataTableHeaderCell';
import { sortRows, type SortValue } from './sortRows';

const ESTIMATED_ROW_HEIGHT = 48;

export interface Column<Row> {
  key: string;
  header: ReactNode;
  render: (row: Row) => ReactNode;
  /** Columns without a width share the remaining space equally. */
  width?: number | string;
  align?: 'left' | 'right';
  /** Hides the column in a window narrower than this breakpoint. */
  visibleFrom?: MantineBreakpoint;
  /** Makes the column sortable. */
  getSortValue?: (row: Row) => SortValue;
}

interface DataTableProps<Row> {
  label: string;
  rows: readonly Row[];
  /** Memoise these for a long table: it is sorted again whenever they change. */
  columns: readonly Column<Row>[];
  sort?: TableSort;
  onSortChange?: (sort: TableSort) => void;
  selectedIds?: readonly string[];
  /** Adds a checkbox to each row. */
  onSelectionChange?: (selectedIds: string[]) => void;
  onRowClick?: (row: Row) => void;
  /** Shown instead of the table when `rows` is empty. */
  emptyState?: ReactNode;
  /** Limits the height outside a full-height `Page`. */
  maxHeight?: number;
}

/** A table that keeps only its visible rows in the DOM. */
export function DataTable<Row extends { id: string }>(props: DataTableProps<Row>) {
  const { label, rows, columns, sort, selectedIds = [], onSelectionChange, onRowClick } = props;
  const { t } = useTranslation();
  const getSortValue = columns.find(({ key }) => key === sort?.key)?.getSortValue;
  const direction = sort?.direction;
  const sortedRows = useMemo(
    () => (getSortValue && direction ? sortRows(rows, getSortValue, direction) : rows),
    [rows, getSortValue, direction],
  );

  const scrollRef = useRef<HTMLDivElement>(null);
  // eslint-disable-next-line react-hooks/incompatible-library -- The build does not use React Compiler.
  const virtualizer = useVirtualizer({
    count: rows.length,
    getScrollElement: () => scrollRef.current,
    estimateSize: () => ESTIMATED_ROW_HEIGHT,
    overscan: 10,
    useFlushSync: false,
  });
  const virtualRows = virtualizer.getVirtualItems();
  const heightBefore = virtualRows[0]?.start ?? 0;
  const heightAfter = virtualizer.getTotalSize() - (virtualRows.at(-1)?.end ?? 0);
  const selection = new Set(selectedIds);
  const isAllSelected = rows.every(({ id }) => selection.has(id));

  function renderRow(index: number) {
    const row = sortedRows[index];
    if (!row) return null;
    const isSelected = selection.has(row.id);
    return (
      <Table.Tr
        key={row.id}
        ref={virtualizer.measureElement}
        data-index={index}
        data-selected={isSelected || undefined}
        aria-rowindex={index + 2}
        className={classes.row}
        tabIndex={onRowClick && 0}
        onClick={({ target, currentTarget }) => {
          // React also bubbles clicks from portals, such as a row's menu.
          const element = target as Element;
          const isControl = element.closest('a, button, input, label') !== null;
          if (currentTarget.contains(element) && !isControl) onRowClick?.(row);
        }}
        onKeyDown={(event) => {
          if (event.key !== 'Enter' || event.target !== event.currentTarget) return;
          event.preventDefault();
          onRowClick?.(row);
        }}
      >
        {onSelectionChange && (
          <Table.Td>
            <Checkbox
              aria-label={t('table.selectRow', { rowNumber: index + 1 })}
              checked={isSelected}
              onChange={() =>
                onSelectionChange(
                  isSelected ? selectedIds.filter((id) => id !== row.id) : [...selectedIds, row.id],
                )
              }
            />
          </Table.Td>
        )}
        {columns.map(({ key, align, visibleFrom, render }) => (
          <Table.Td
            key={key}
            ta={align}
            visibleFrom={visibleFrom}
            data-align={align}
            className={align === 'right' ? 'tabular' : undefined}
          >
            {render(row)}
          </Table.Td>
        ))}
      </Table.Tr>
    );
  }

  return (
    <Paper ref={scrollRef} withBorder className={classes.root} mah={props.maxHeight} tabIndex={0}>
      {rows.length === 0 ? (
        props.emptyState
      ) : (
        <Table
          aria-label={label}
          aria-rowcount={rows.length + 1}
          className={classes.table}
          layout="fixed"
          stickyHeader
        >
          <Table.Thead>
            <Table.Tr aria-rowindex={1}>
              {onSelectionChange && (
                <Table.Th w={44}>
                  <Checkbox
                    aria-label={t('table.selectAll')}
                    checked={isAllSelected}
                    indeterminate={!isAllSelected && selection.size > 0}
                    onChange={() =>
                      onSelectionChange(isAllSelected ? [] : rows.map(({ id }) => id))
                    }
                  />
                </Table.Th>
              )}
              {columns.map((column) => (
                <DataTableHeaderCell
                  key={column.key}
                  column={column}
                  sort={sort}
                  onSortChange={props.onSortChange}
                />
              ))}
            </Table.Tr>
          </Table.Thead>
          <Table.Tbody>
            {heightBefore > 0 && <tr aria-hidden style={{ height: heightBefore }} />}
            {virtualRows.map(({ index }) => renderRow(index))}
            {heightAfter > 0 && <tr aria-hidden style={{ height: heightAfter }} />}
          </Table.Tbody>
        </Table>
      )}
    </Paper>
  );
}
