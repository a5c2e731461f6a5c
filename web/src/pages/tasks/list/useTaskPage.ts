import { fetchCount } from '@shelfroute/client/fetchCount';
import { skipToken, useQuery } from '@tanstack/react-query';
import { sum } from 'es-toolkit';
import { query, where } from 'firebase/firestore';
import { useMemo } from 'react';

import { searchOutlets } from '../../../directories/searchRecords';
import { useOutlets } from '../../../directories/useOutlets';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { useSession } from '../../../hooks/useSession';
import { queryTasks, type TaskFilters } from '../taskQuery';
import { getOutletBatches } from './outletBatches';

/** Listens to one page of the tasks that match `filters`. A search reads only the matching outlets' tasks. */
export function useTaskPage(filters: TaskFilters, direction: 'asc' | 'desc') {
  const { search } = filters;
  const tasks = queryTasks(useSession(), filters);
  const outletsQuery = useOutlets({ isEnabled: Boolean(search) });
  const outlets = outletsQuery.data;
  const outletIds = useMemo(
    () => (search && outlets ? searchOutlets(outlets, search).map(({ id }) => id) : undefined),
    [outlets, search],
  );
  const outletBatches = outletIds && getOutletBatches(outletIds, filters);
  const searchQueries = outletBatches?.map((ids) => query(tasks, where('outlet_id', 'in', ids)));
  const queries = search ? searchQueries : [tasks];

  const pageQuery = usePagedQuery(queries ?? null, 'due_from', direction);
  const countQuery = useQuery({
    queryKey: ['taskCount', filters, pageQuery.data?.at(-1)?.id],
    queryFn: queries ? async () => sum(await Promise.all(queries.map(fetchCount))) : skipToken,
    enabled: pageQuery.paging.showNextPage !== undefined,
    staleTime: 0,
  });

  return {
    tasksQuery: search && !outlets ? { ...outletsQuery, data: undefined } : pageQuery,
    paging: pageQuery.paging,
    totalCount: countQuery.data,
    isSearchTooBroad: outletBatches === null,
  };
}
