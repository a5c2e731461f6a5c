import { getDay } from '@shelfroute/core/days';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Header } from '../../components/base/Header';
import { RecordScreen } from '../../components/base/RecordScreen';
import { ListGap, listContentStyle, Screen } from '../../components/base/Screen';
import { SectionTitle } from '../../components/base/SectionTitle';
import { EmptyState } from '../../components/base/States';
import { spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useSession } from '../../hooks/useSession';
import { useTasksOfPeriod } from '../../hooks/useTasks';
import type { ScreenProps } from '../../navigation/routes';
import { TaskCard } from './TaskCard';

export function OtherDaysScreen({ route }: ScreenProps<'OtherDays'>) {
  const { period } = route.params;
  const { t } = useTranslation('today');
  const { formatDay } = useFormatters();
  const timeZone = useSession().organisation.time_zone;
  const title = t(`${period}.title`);

  return (
    <RecordScreen title={title} query={useTasksOfPeriod(period)}>
      {(tasks) => (
        <Screen
          isScrollable={false}
          header={<Header title={title} subtitle={t('taskCount', { count: tasks.length })} />}
        >
          <FlashList
            data={tasks}
            keyExtractor={(task) => task.id}
            renderItem={({ item, index }) => {
              const day = getDay(item.due_from, timeZone);
              const previousTask = tasks[index - 1];
              const startsDay = !previousTask || getDay(previousTask.due_from, timeZone) !== day;
              return (
                <View style={styles.item}>
                  {startsDay && <SectionTitle>{formatDay(day, 'long')}</SectionTitle>}
                  <TaskCard task={item} day={day} position={null} />
                </View>
              );
            }}
            ItemSeparatorComponent={ListGap}
            ListEmptyComponent={
              <EmptyState icon="calendar-month-outline" title={t(`${period}.empty`)} />
            }
            contentContainerStyle={listContentStyle}
          />
        </Screen>
      )}
    </RecordScreen>
  );
}

const styles = StyleSheet.create({
  item: { gap: spacing.md },
});
