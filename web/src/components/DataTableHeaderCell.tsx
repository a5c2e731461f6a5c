import { Table, UnstyledButton } from '@mantine/core';
import { mdiArrowDown, mdiArrowUp } from '@mdi/js';

import type { TableSort } from '../hooks/useUrlSort';
import type { Column } from './DataTable';
import classes from './DataTable.module.css';
import { Icon } from './Icon';

const ARIA_SORT = { asc: 'ascending', desc: 'descending' } as const;

interface DataTableHeaderCellProps<Row> {
  column: Column<Row>;
  sort?: TableSort;
  onSortChange?: (sort: TableSort) => void;
}

export function DataTableHeaderCell<Row>({
  column: { key, header, width, align, visibleFrom, getSortValue },
  sort,
  onSortChange,
}: DataTableHeaderCellProps<Row>) {
  const direction = sort?.key === key ? sort.direction : undefined;
  return (
    <Table.Th
      w={width}
      ta={align}
      visibleFrom={visibleFrom}
      data-align={align}
      aria-sort={direction && ARIA_SORT[direction]}
    >
      {getSortValue && onSortChange ? (
        <UnstyledButton
          className={classes.sortButton}
          onClick={() => onSortChange({ key, direction: direction === 'asc' ? 'desc' : 'asc' })}
        >
          {header}
          {direction && <Icon path={direction === 'asc' ? mdiArrowUp : mdiArrowDown} size={14} />}
        </UnstyledButton>
      ) : (
        header
      )}
    </Table.Th>
  );
}
