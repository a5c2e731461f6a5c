import { useNavigation } from '@react-navigation/native';
import { isTaskDone } from '@shelfroute/core/dayProgress';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/base/Banner';
import { Button } from '../../components/base/Button';
import { Header } from '../../components/base/Header';
import { RecordScreen } from '../../components/base/RecordScreen';
import { Screen } from '../../components/base/Screen';
import { StatusLabel } from '../../components/base/StatusLabel';
import { TaskNotices } from '../../components/TaskNotices';
import { useTask } from '../../hooks/useTasks';
import type { ScreenProps } from '../../navigation/routes';
import type { LocalTask } from '../../types/records';
import { OutletCard } from '../../components/OutletCard';
import { RequiredSteps } from './RequiredSteps';
import { TaskActions } from './TaskActions';
import { useDueWindowText } from './useDueWindowText';

export function TaskDetailScreen({ route }: ScreenProps<'TaskDetail'>) {
  const { t } = useTranslation('task');

  return (
    <RecordScreen
      title={t('title')}
      query={useTask(route.params.taskId)}
      missingMessage={t('removed')}
    >
      {(task) => <TaskDetail task={task} />}
    </RecordScreen>
  );
}

function TaskDetail({ task }: { task: LocalTask }) {
  const { t } = useTranslation('task');
  const navigation = useNavigation();
  const dueWindow = useDueWindowText(task);
  const visitId = task.visit_id;
  const viewVisitButton = visitId && (
    <Button
      variant="secondary"
      label={t('viewVisit')}
      onPress={() => navigation.navigate('PastVisit', { visitId })}
    />
  );

  return (
    <Screen
      header={
        <Header
          title={t('title')}
          subtitle={dueWindow}
          trailing={<StatusLabel status={task.status} />}
        />
      }
      footer={isTaskDone(task) ? viewVisitButton : <TaskActions task={task} />}
    >
      {task.status === 'missed' && (
        <Banner tone="error" icon="clock-alert-outline" message={t('missed')} />
      )}
      <OutletCard outlet={task} />
      <TaskNotices task={task} />
      <RequiredSteps task={task} />
    </Screen>
  );
}
