import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/base/Card';
import { Icon } from '../../components/base/Icon';
import { ListRow } from '../../components/base/ListRow';
import { useTasksOfPeriod } from '../../hooks/useTasks';

const PERIODS = [
  { period: 'overdue', icon: 'clock-alert-outline', tone: 'error' },
  { period: 'coming', icon: 'calendar-month-outline', tone: 'primary' },
] as const;

export function OtherDaysLinks() {
  const { t } = useTranslation('today');
  const navigation = useNavigation();
  const taskCounts = {
    overdue: useTasksOfPeriod('overdue').data?.length ?? 0,
    coming: useTasksOfPeriod('coming').data?.length ?? 0,
  };
  const links = PERIODS.filter(({ period }) => taskCounts[period] > 0);
  if (links.length === 0) return null;

  return (
    <ListCard>
      {links.map(({ period, icon, tone }) => (
        <ListRow
          key={period}
          icon={icon}
          tone={tone}
          title={t(`${period}.title`)}
          subtitle={t('taskCount', { count: taskCounts[period] })}
          trailing={<Icon name="chevron-right" />}
          onPress={() => navigation.navigate('OtherDays', { period })}
        />
      ))}
    </ListCard>
  );
}
