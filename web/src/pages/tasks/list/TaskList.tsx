import { Group, Paper } from '@mantine/core';
import { fetchCount } from '@shelfroute/client/fetchCount';
import type { Task } from '@shelfroute/core/records/task';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DataTable } from '../../../components/DataTable';
import { Pager } from '../../../components/Pager';
import { QueryBoundary } from '../../../components/QueryBoundary';
import { SkeletonRows } from '../../../components/SkeletonRows';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { useSession } from '../../../hooks/useSession';
import { useUrlParameters } from '../../../hooks/useUrlParameters';
import { ReassignModal } from '../forms/ReassignModal';
import { queryTasks } from '../taskQuery';
import { useTaskFilters } from '../useTaskFilters';
import { NoTasks } from './NoTasks';
import { SelectionActions } from './SelectionActions';
import { TaskFilterBar } from './TaskFilterBar';
import { useTaskColumns } from './useTaskColumns';

export function TaskList() {
  const { t } = useTranslation('tasks');
  const [parameters, setParameters] = useUrlParameters();
  const filters = useTaskFilters();
  const columns = useTaskColumns();
  const direction = parameters.direction === 'desc' ? 'desc' : 'asc';
  const matchingTasks = queryTasks(useSession(), filters);
  const pageQuery = usePagedQuery(matchingTasks, 'due_from', direction);
  const countQuery = useQuery({
    queryKey: ['taskCount', filters, pageQuery.data?.at(-1)?.id],
    queryFn: () => fetchCount(matchingTasks),
    enabled: pageQuery.paging.showNextPage !== undefined,
    staleTime: 0,
  });

  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const selectedTasks = pageQuery.data?.filter(({ id }) => selectedIds.includes(id)) ?? [];
  const clearSelection = () => setSelectedIds([]);
  const [reassignedTasks, setReassignedTasks] = useState<Task[] | null>(null);

  return (
    <>
      <TaskFilterBar filters={filters} />
      <QueryBoundary
        query={pageQuery}
        skeleton={
          <Paper withBorder>
            <SkeletonRows />
          </Paper>
        }
      >
        {(tasks) => (
          <DataTable
            label={t('title')}
            rows={tasks}
            columns={columns}
            sort={{ key: 'due', direction }}
            onSortChange={(sort) => setParameters({ direction: sort.direction, page: null })}
            selectedIds={selectedTasks.map(({ id }) => id)}
            onSelectionChange={setSelectedIds}
            onRowClick={(task) => setParameters({ task: task.id })}
            emptyState={<NoTasks filters={filters} />}
          />
        )}
      </QueryBoundary>
      <Group justify="space-between" mih={32}>
        <div>
          {selectedTasks.length > 0 && (
            <SelectionActions
              tasks={selectedTasks}
              onReassign={setReassignedTasks}
              onDone={clearSelection}
            />
          )}
        </div>
        <Pager paging={pageQuery.paging} totalCount={countQuery.data} />
      </Group>
      {reassignedTasks && (
        <ReassignModal
          tasks={reassignedTasks}
          onDone={clearSelection}
          onClose={() => setReassignedTasks(null)}
        />
      )}
    </>
  );
}
