import { updateTaskContract } from '@shelfroute/core/callables/tasks';
import type { Task } from '@shelfroute/core/records/task';
import { useTranslation } from 'react-i18next';

import { FormModal } from '../../../components/FormModal';
import { OutletSelect } from '../../../directories/OutletSelect';
import { useCallable } from '../../../hooks/useCallable';
import { useSession } from '../../../hooks/useSession';
import { DueWindowFields } from './DueWindowFields';
import { getTaskErrors, type TaskValues, toTaskDetails, toTaskValues } from './taskValues';
import { useOutletPredicate } from './useOutletPredicate';
import { useValidatedForm } from './useValidatedForm';
import { WorkerSelect } from './WorkerSelect';
import { WorkFields } from './WorkFields';

export function EditTaskModal({ task, onClose }: { task: Task; onClose: () => void }) {
  const { t } = useTranslation(['tasks', 'common']);
  const { time_zone } = useSession().organisation;
  // An overdue task can be reassigned without moving its window.
  const form = useValidatedForm(toTaskValues(task, time_zone), (values) =>
    getTaskErrors(values, time_zone, -Infinity),
  );
  const { assignee_id, outlet_ids } = form.getValues();
  const isSelectable = useOutletPredicate(assignee_id);
  const updateTask = useCallable(updateTaskContract, {
    isErrorInline: true,
    successMessage: t('edit.success'),
    onSuccess: onClose,
  });

  function submitTask(values: TaskValues) {
    const [details] = toTaskDetails(values, time_zone);
    if (details) updateTask.mutate({ ...details, id: task.id });
  }

  return (
    <FormModal
      title={t('edit.title')}
      size={640}
      submitLabel={t('common:action.save')}
      isDirty={form.isDirty()}
      isPending={updateTask.isPending}
      error={updateTask.error}
      onSubmit={form.onSubmit(submitTask)}
      onClose={onClose}
    >
      <WorkerSelect {...form.getInputProps('assignee_id')} />
      <OutletSelect
        label={t('field.outlet')}
        isSelectable={isSelectable}
        value={outlet_ids[0] ?? null}
        onChange={(outletId) => form.setFieldValue('outlet_ids', [outletId])}
      />
      <DueWindowFields form={form} />
      <WorkFields form={form} />
    </FormModal>
  );
}
