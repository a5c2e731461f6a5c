import { Fieldset, Stack } from '@mantine/core';
import {
  createTasksContract,
  MAX_TASKS_PER_ASSIGNMENT,
  MAX_TASKS_PER_REQUEST,
} from '@shelfroute/core/callables/tasks';
import { getErrorCode } from '@shelfroute/core/errors';
import { chunk } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BatchProgress } from '../../../components/BatchProgress';
import { FormModal } from '../../../components/FormModal';
import { OutletMultiSelect } from '../../../directories/OutletMultiSelect';
import { useBatchCallable } from '../../../hooks/useBatchCallable';
import { useSession } from '../../../hooks/useSession';
import { useUrlParameters } from '../../../hooks/useUrlParameters';
import { notifySuccess } from '../../../notifications';
import { useTaskFilters } from '../useTaskFilters';
import { DueWindowFields } from './DueWindowFields';
import {
  DEFAULT_TIMES,
  getDefaultDay,
  getTaskErrors,
  type TaskValues,
  toTaskDetails,
} from './taskValues';
import { useOutletPredicate } from './useOutletPredicate';
import { useValidatedForm } from './useValidatedForm';
import { WorkerSelect } from './WorkerSelect';
import { WorkFields } from './WorkFields';
import { INITIAL_WORK_VALUES } from './workValues';

interface CreateTasksModalProps {
  workerId?: string;
  outletId?: string;
  day?: string;
  onClose: () => void;
}

/** Creates one task for each chosen outlet. */
export function CreateTasksModal({ workerId, outletId, day, onClose }: CreateTasksModalProps) {
  const { t } = useTranslation(['tasks', 'common']);
  const { time_zone } = useSession().organisation;
  const { range } = useTaskFilters();
  const [, setParameters] = useUrlParameters();
  const [initialDay] = useState(() => day ?? getDefaultDay(Date.now(), time_zone));
  const form = useValidatedForm<TaskValues>(
    {
      ...INITIAL_WORK_VALUES,
      ...DEFAULT_TIMES,
      assignee_id: workerId ?? null,
      outlet_ids: outletId ? [outletId] : [],
      day_from: initialDay,
      day_to: initialDay,
    },
    (values) => getTaskErrors(values, time_zone, Date.now()),
  );
  const { assignee_id, outlet_ids } = form.getValues();
  const isSelectable = useOutletPredicate(assignee_id);

  // The server derives each task's id from this and the task's details, so a retry creates no
  // duplicates. Changed details would, so they are locked once any task may have been stored.
  const [requestId] = useState(() => crypto.randomUUID());
  const [isLocked, setIsLocked] = useState(false);
  const createTasks = useBatchCallable(createTasksContract);
  const { completedCount, error, isPending } = createTasks;
  const isOutcomeUnknown =
    error !== null && ['timeout', 'unreachable', 'unexpected'].includes(getErrorCode(error));
  if (!isLocked && (completedCount > 0 || isOutcomeUnknown)) setIsLocked(true);

  function submitTasks(values: TaskValues) {
    const requests = chunk(toTaskDetails(values, time_zone), MAX_TASKS_PER_REQUEST).map(
      (tasks) => ({
        request_id: requestId,
        tasks,
      }),
    );
    createTasks.mutate(requests, {
      onSuccess: () => {
        notifySuccess(t('create.success', { count: values.outlet_ids.length }));
        const isInView =
          day !== undefined || (range.from <= values.day_from && values.day_from <= range.to);
        if (!isInView) setParameters({ from: values.day_from, to: values.day_from, page: null });
        onClose();
      },
    });
  }

  const createLabel =
    outlet_ids.length > 1
      ? t('create.submit', { count: outlet_ids.length })
      : t('create.submitSingle');

  return (
    <FormModal
      title={t('create.action')}
      size={640}
      submitLabel={error ? t('common:action.retry') : createLabel}
      isDirty={form.isDirty()}
      isPending={isPending}
      progress={
        <BatchProgress
          savedCount={Math.min(completedCount * MAX_TASKS_PER_REQUEST, outlet_ids.length)}
          totalCount={outlet_ids.length}
          isPending={isPending}
          error={error}
        />
      }
      onSubmit={form.onSubmit(submitTasks)}
      onClose={onClose}
    >
      <WorkerSelect disabled={isLocked || isPending} {...form.getInputProps('assignee_id')} />
      <OutletMultiSelect
        label={t('field.outlets')}
        description={t('field.outletsHint')}
        maxCount={MAX_TASKS_PER_ASSIGNMENT}
        isSelectable={isSelectable}
        {...form.getInputProps('outlet_ids')}
      />
      <Fieldset variant="unstyled" m={0} miw={0} disabled={isLocked || isPending}>
        <Stack>
          <DueWindowFields form={form} />
          <WorkFields form={form} />
        </Stack>
      </Fieldset>
    </FormModal>
  );
}
