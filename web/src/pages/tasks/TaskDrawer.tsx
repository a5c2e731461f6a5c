import { Button, Drawer, Group, Stack } from '@mantine/core';
import { mdiCalendarRemoveOutline } from '@mdi/js';
import { queryManaged } from '@shelfroute/client/queries';
import type { Task } from '@shelfroute/core/records/task';
import { REVIEW_STATUSES } from '@shelfroute/core/records/visit';
import { isEditableTask } from '@shelfroute/core/taskEdits';
import { where } from 'firebase/firestore';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

import { EmptyState } from '../../components/EmptyState';
import { QueryBoundary } from '../../components/QueryBoundary';
import { useDialogProps } from '../../hooks/useDialogProps';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useSession } from '../../hooks/useSession';
import { EditTaskModal } from './forms/EditTaskModal';
import { TaskSummary } from './TaskSummary';
import { useCancelTasks } from './useCancelTasks';

function hasFinishedVisit({ status }: Task): boolean {
  return REVIEW_STATUSES.some((reviewStatus) => reviewStatus === status);
}

export function TaskDrawer({ taskId, onClose }: { taskId: string; onClose: () => void }) {
  const { t } = useTranslation(['tasks', 'common']);
  const taskQuery = useLiveQuery(queryManaged(useSession(), 'tasks', where('id', '==', taskId)));
  const { confirmAction, isPending } = useCancelTasks(onClose);
  const dialogProps = useDialogProps();
  const [editedTask, setEditedTask] = useState<Task | null>(null);

  if (editedTask) return <EditTaskModal task={editedTask} onClose={() => setEditedTask(null)} />;

  const renderActions = (task: Task) => (
    <Group gap="sm">
      {hasFinishedVisit(task) && (
        <Button component={Link} to={`/visits?queue=all&visit=${task.current_visit_id}`}>
          {t('details.openVisit')}
        </Button>
      )}
      {isEditableTask(task) && (
        <>
          <Button
            variant={hasFinishedVisit(task) ? 'default' : 'filled'}
            onClick={() => setEditedTask(task)}
          >
            {t('common:action.edit')}
          </Button>
          <Button
            variant="default"
            disabled={isPending}
            onClick={() => confirmAction('cancel', [task])}
          >
            {t('cancel.action')}
          </Button>
        </>
      )}
      {task.status === 'planned' && (
        <Button
          variant="subtle"
          color="error"
          disabled={isPending}
          onClick={() => confirmAction('delete', [task])}
        >
          {t('common:action.delete')}
        </Button>
      )}
    </Group>
  );

  return (
    <Drawer
      {...dialogProps}
      title={taskQuery.data?.[0]?.outlet_name ?? t('details.title')}
      onClose={onClose}
    >
      <QueryBoundary query={taskQuery}>
        {([task]) =>
          task && !task.is_deleted ? (
            <Stack>
              {renderActions(task)}
              <TaskSummary task={task} />
            </Stack>
          ) : (
            <EmptyState icon={mdiCalendarRemoveOutline} message={t('details.notFound')} />
          )
        }
      </QueryBoundary>
    </Drawer>
  );
}
