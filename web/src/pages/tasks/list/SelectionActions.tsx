import { Button, Group, Text } from '@mantine/core';
import type { Task } from '@shelfroute/core/records/task';
import { isEditableTask } from '@shelfroute/core/taskEdits';
import { useTranslation } from 'react-i18next';

import { useCancelTasks } from '../useCancelTasks';

interface SelectionActionsProps {
  tasks: readonly Task[];
  onReassign: (tasks: Task[]) => void;
  onDone: () => void;
}

/** Each action applies to those of the selected `tasks` whose status allows it. */
export function SelectionActions({ tasks, onReassign, onDone }: SelectionActionsProps) {
  const { t } = useTranslation('tasks');
  const { confirmAction, isPending } = useCancelTasks(onDone);
  const editableTasks = tasks.filter(isEditableTask);
  const plannedTasks = tasks.filter(({ status }) => status === 'planned');

  const renderButton = (action: 'reassign' | 'cancel' | 'delete', targets: Task[]) => (
    <Button
      size="xs"
      h={32}
      radius="sm"
      variant={action === 'delete' ? 'subtle' : 'default'}
      color="error"
      disabled={isPending || targets.length === 0}
      onClick={() => (action === 'reassign' ? onReassign(targets) : confirmAction(action, targets))}
    >
      {t(`selection.${action}`, { total: targets.length })}
    </Button>
  );

  return (
    <Group gap="xs">
      <Text size="sm" fw={600} mr={4}>
        {t('selection.count', { total: tasks.length })}
      </Text>
      {renderButton('reassign', editableTasks)}
      {renderButton('cancel', editableTasks)}
      {renderButton('delete', plannedTasks)}
    </Group>
  );
}
