import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/base/Card';
import { Icon } from '../../components/base/Icon';
import { ListRow } from '../../components/base/ListRow';
import { useUpcomingTasks } from '../../hooks/useTasks';

export function ComingDaysLink() {
  const { t } = useTranslation('today');
  const navigation = useNavigation();
  const { data: tasks = [] } = useUpcomingTasks();
  if (tasks.length === 0) return null;

  return (
    <ListCard>
      <ListRow
        icon="calendar-month-outline"
        tone="primary"
        title={t('comingDays.title')}
        subtitle={t('comingDays.taskCount', { count: tasks.length })}
        trailing={<Icon name="chevron-right" />}
        onPress={() => navigation.navigate('ComingDays')}
      />
    </ListCard>
  );
}
