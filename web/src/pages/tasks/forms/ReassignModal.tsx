import { taskDetailsSchema, updateTaskContract } from '@shelfroute/core/callables/tasks';
import type { Task } from '@shelfroute/core/records/task';
import { useTranslation } from 'react-i18next';

import { BatchProgress } from '../../../components/BatchProgress';
import { FormModal } from '../../../components/FormModal';
import { useBatchCallable } from '../../../hooks/useBatchCallable';
import { notifySuccess } from '../../../notifications';
import { useValidatedForm } from './useValidatedForm';
import { WorkerSelect } from './WorkerSelect';

interface ReassignModalProps {
  tasks: readonly Task[];
  onDone: () => void;
  onClose: () => void;
}

export function ReassignModal({ tasks, onDone, onClose }: ReassignModalProps) {
  const { t } = useTranslation('tasks');
  const updateTasks = useBatchCallable(updateTaskContract);
  const form = useValidatedForm<{ assignee_id: string | null }>(
    { assignee_id: null },
    (values) => ({
      assignee_id: !values.assignee_id && 'worker',
    }),
  );

  const reassignTasks = form.onSubmit(({ assignee_id }) => {
    const requests = tasks.map((task) => ({
      ...taskDetailsSchema.parse({ ...task, assignee_id }),
      id: task.id,
    }));
    updateTasks.mutate(requests, {
      onSuccess: () => {
        notifySuccess(t('reassign.success', { count: tasks.length }));
        onDone();
        onClose();
      },
    });
  });

  return (
    <FormModal
      title={t('reassign.title', { count: tasks.length })}
      submitLabel={t('reassign.submit')}
      isDirty={false}
      isPending={updateTasks.isPending}
      progress={
        <BatchProgress
          savedCount={updateTasks.completedCount}
          totalCount={tasks.length}
          isPending={updateTasks.isPending}
          error={updateTasks.error}
        />
      }
      onSubmit={reassignTasks}
      onClose={onClose}
    >
      <WorkerSelect {...form.getInputProps('assignee_id')} />
    </FormModal>
  );
}
