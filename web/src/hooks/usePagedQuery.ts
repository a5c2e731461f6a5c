import { orderBy as sortRecords } from 'es-toolkit';
import { documentId, limit, orderBy, type Query, query, startAfter } from 'firebase/firestore';
import { useMemo } from 'react';

import { useLiveQueries } from './useLiveQuery';
import { usePageParameter } from './usePageParameter';
import type { QueryState } from './useSubscription';

const PAGE_SIZE = 100;

export interface Paging {
  /** The number of rows on earlier pages. */
  offset: number;
  rowCount: number;
  /** Each is undefined when there is no such page. */
  showPreviousPage?: () => void;
  showNextPage?: () => void;
}

/**
 * Listens to one page of the union of `baseQueries`, which must not overlap. The `page` URL parameter
 * holds its cursor, so a control that changes `baseQueries` or `direction` must remove it.
 */
export function usePagedQuery<
  Field extends string,
  Row extends { id: string } & Record<Field, number>,
>(
  baseQueries: readonly Query<Row>[] | null,
  sortField: Field,
  direction: 'asc' | 'desc',
): QueryState<Row[]> & { paging: Paging } {
  const { cursor, showPage, showPreviousPage } = usePageParameter();
  const offset = cursor?.offset ?? 0;

  const { data, error, refetch } = useLiveQueries(
    baseQueries?.map((baseQuery) =>
      query(
        baseQuery,
        orderBy(sortField, direction),
        orderBy(documentId(), direction),
        ...(cursor ? [startAfter(cursor.sortValue, cursor.id)] : []),
        // The extra row tells whether there is a next page.
        limit(PAGE_SIZE + 1),
      ),
    ) ?? null,
  );
  const rows = useMemo(
    () => data && sortRecords(data, [sortField, 'id'], [direction]).slice(0, PAGE_SIZE),
    [data, sortField, direction],
  );
  const lastRow = data && data.length > PAGE_SIZE ? rows?.at(-1) : undefined;

  function showPageAfter(row: Row) {
    showPage({
      offset: offset + PAGE_SIZE,
      sortValue: row[sortField],
      id: row.id,
    });
  }

  const paging = {
    offset,
    rowCount: rows?.length ?? 0,
    showPreviousPage,
    showNextPage: lastRow && (() => showPageAfter(lastRow)),
  };
  return { data: rows, error, refetch, paging };
}
