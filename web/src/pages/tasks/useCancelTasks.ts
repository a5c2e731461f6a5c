import { cancelTasksContract } from '@shelfroute/core/callables/tasks';
import type { Task } from '@shelfroute/core/records/task';
import { useTranslation } from 'react-i18next';

import { useCallable } from '../../hooks/useCallable';
import { useConfirm } from '../../hooks/useConfirm';

/** Cancels or deletes tasks after a confirmation that names them. */
export function useCancelTasks(onDone: () => void) {
  const { t } = useTranslation('tasks');
  const confirm = useConfirm();
  const { mutate, isPending } = useCallable(cancelTasksContract, {
    successMessage: (_response, { task_ids, is_deleted }) =>
      t(is_deleted ? 'delete.success' : 'cancel.success', { count: task_ids.length }),
    onSuccess: onDone,
  });

  function confirmAction(action: 'cancel' | 'delete', tasks: readonly Task[]) {
    const [firstTask, ...otherTasks] = tasks;
    if (!firstTask) return;
    const subject =
      otherTasks.length === 0
        ? t('subject.single', { outlet: firstTask.outlet_name, worker: firstTask.assignee_name })
        : t('subject.several', { outlet: firstTask.outlet_name, total: otherTasks.length });
    confirm({
      title: t(`${action}.title`, { count: tasks.length }),
      message: `${subject} ${t(`${action}.consequence`)}`,
      confirmLabel: t(`${action}.confirm`),
      cancelLabel: t('keep'),
      isDestructive: true,
      onConfirm: () =>
        mutate({ task_ids: tasks.map(({ id }) => id), is_deleted: action === 'delete' }),
    });
  }

  return { confirmAction, isPending };
}
