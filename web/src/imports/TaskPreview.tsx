import { Text } from '@mantine/core';
import { callFunction } from '@shelfroute/client/callFunction';
import { createTasksContract, MAX_TASKS_PER_REQUEST } from '@shelfroute/core/callables/tasks';
import type { ImportReport } from '@shelfroute/core/records/import';
import type { ImportFile } from '@shelfroute/importers/readImportFile';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryBoundary } from '../components/QueryBoundary';
import { useOutlets } from '../directories/useOutlets';
import { useTemplates } from '../directories/useTemplates';
import { useWorkers } from '../directories/useUsers';
import { useDependencies } from '../hooks/useDependencies';
import { useFormatters } from '../hooks/useFormatters';
import { useSession } from '../hooks/useSession';
import { useTaskText } from '../pages/tasks/useTaskText';
import { createBatches, IMPORT_TIMEOUT_MS, type ImportJob } from './importJob';
import { ImportPreview, type PreviewColumn } from './ImportPreview';
import { type ResolvedTask, resolveTasks } from './resolveRecords';

/** Constant, so that a row has the same task id in every import and is created once. */
const REQUEST_ID = 'file-import';

interface TaskPreviewProps {
  file: ImportFile<'tasks'>;
  onStart: (job: ImportJob) => void;
}

function useResolvedTasks(file: ImportFile<'tasks'>) {
  const directories = [useWorkers(), useOutlets(), useTemplates()] as const;
  const [{ data: workers }, { data: outlets }, { data: templates }] = directories;
  const data = useMemo(
    () => workers && outlets && templates && resolveTasks(file, { workers, outlets, templates }),
    [file, workers, outlets, templates],
  );
  const failed = directories.find(({ error }) => error);
  return { data, error: failed?.error, refetch: () => failed?.refetch() };
}

export function TaskPreview({ file, onStart }: TaskPreviewProps) {
  const { t } = useTranslation('imports');
  const { formatDateTime } = useFormatters();
  const { formatSteps } = useTaskText();
  const { functions } = useDependencies();
  const { organisation } = useSession();
  const query = useResolvedTasks(file);

  const columns: PreviewColumn<ResolvedTask>[] = [
    { field: 'worker_email', render: (task) => task.workerName },
    { field: 'outlet_code', render: (task) => task.outletName },
    { field: 'template', render: (task) => task.templateTitle },
    {
      field: 'steps',
      render: ({ details }) => formatSteps(details.steps),
    },
    { field: 'due_from', width: 130, render: ({ details }) => formatDateTime(details.due_from) },
    { field: 'due_to', width: 140, render: ({ details }) => formatDateTime(details.due_to) },
  ];

  async function sendTasks(resolvedTasks: ResolvedTask[]): Promise<ImportReport> {
    const request = { request_id: REQUEST_ID, tasks: resolvedTasks.map(({ details }) => details) };
    const response = await callFunction(functions, createTasksContract, request, IMPORT_TIMEOUT_MS);
    return {
      created_count: response.created_count,
      updated_count: 0,
      unchanged_count: response.existing_count,
      errors: [],
    };
  }

  return (
    <QueryBoundary query={query}>
      {(result) => (
        <ImportPreview
          result={result}
          columns={columns}
          onImport={() =>
            onStart({
              errors: result.errors,
              batches: createBatches(result.records, MAX_TASKS_PER_REQUEST, sendTasks),
            })
          }
          settings={
            <Text size="sm" c="dimmed" my="auto">
              {t('review.timeZone', { timeZone: organisation.time_zone })}
            </Text>
          }
        />
      )}
    </QueryBoundary>
  );
}
