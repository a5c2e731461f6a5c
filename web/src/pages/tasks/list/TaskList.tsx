import { Group, Paper } from '@mantine/core';
import { mdiMagnify } from '@mdi/js';
import type { Task } from '@shelfroute/core/records/task';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DataTable } from '../../../components/DataTable';
import { EmptyState } from '../../../components/EmptyState';
import { Pager } from '../../../components/Pager';
import { QueryBoundary } from '../../../components/QueryBoundary';
import { useUrlParameters } from '../../../hooks/useUrlParameters';
import { ReassignModal } from '../forms/ReassignModal';
import { useTaskFilters } from '../useTaskFilters';
import { NoTasks } from './NoTasks';
import { SelectionActions } from './SelectionActions';
import { TaskFilterBar } from './TaskFilterBar';
import { useTaskColumns } from './useTaskColumns';
import { useTaskPage } from './useTaskPage';

export function TaskList() {
  const { t } = useTranslation('tasks');
  const [parameters, setParameters] = useUrlParameters();
  const filters = useTaskFilters();
  const columns = useTaskColumns();
  const direction = parameters.direction === 'desc' ? 'desc' : 'asc';
  const { tasksQuery, paging, totalCount, isSearchTooBroad } = useTaskPage(filters, direction);

  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const selectedTasks = tasksQuery.data?.filter(({ id }) => selectedIds.includes(id)) ?? [];
  const clearSelection = () => setSelectedIds([]);
  const [reassignedTasks, setReassignedTasks] = useState<Task[] | null>(null);

  return (
    <>
      <TaskFilterBar filters={filters} />
      {isSearchTooBroad ? (
        <Paper withBorder>
          <EmptyState icon={mdiMagnify} tone="muted" message={t('empty.tooManyOutlets')} />
        </Paper>
      ) : (
        <QueryBoundary query={tasksQuery} isFramed>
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
      )}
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
        <Pager paging={paging} totalCount={totalCount} />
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
