import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, RefreshControl, StyleSheet, View } from 'react-native';

import { Banner } from '../../components/base/Banner';
import { TabHeader } from '../../components/base/Header';
import { Screen } from '../../components/base/Screen';
import { Skeleton } from '../../components/base/Skeleton';
import { useSnackbar } from '../../components/base/Snackbar';
import { EmptyState, ErrorState } from '../../components/base/States';
import { CatalogueProgress } from '../../components/CatalogueProgress';
import { colors, spacing } from '../../constants/theme';
import { useCurrentPosition } from '../../hooks/useCurrentPosition';
import { useFormatters } from '../../hooks/useFormatters';
import { usePermission } from '../../hooks/usePermission';
import { useRefresh } from '../../hooks/useSync';
import { useToday, useTodayTasks } from '../../hooks/useTasks';
import { useOpenVisits } from '../../hooks/useVisits';
import { DayProgress } from './DayProgress';
import { NoTasks } from './NoTasks';
import { OpenVisitCard } from './OpenVisitCard';
import { OtherDaysLinks } from './OtherDaysLinks';
import { filterTasks, StatusFilter, type StatusFilterValue } from './StatusFilter';
import { SyncBadge } from './SyncBadge';
import { TaskCard } from './TaskCard';

export function TodayScreen() {
  const { t } = useTranslation(['today', 'common']);
  const { formatDay } = useFormatters();
  const { showError } = useSnackbar();
  const today = useToday();
  const tasksQuery = useTodayTasks();
  const { data: openVisits = [] } = useOpenVisits();
  const refresh = useRefresh();
  const position = useCurrentPosition();
  const locationPermission = usePermission('location');
  const [filter, setFilter] = useState<StatusFilterValue>('all');
  const tasks = tasksQuery.data ?? [];
  const handleRefresh = () => refresh.mutate(undefined, { onError: showError });

  const overview = (
    <View style={styles.overview}>
      <CatalogueProgress />
      {locationPermission.state === 'undetermined' && (
        <Banner
          icon="map-marker-outline"
          message={t('location.message')}
          action={{ label: t('location.allow'), onPress: () => void locationPermission.request() }}
        />
      )}
      {openVisits.map((contents) => (
        <OpenVisitCard key={contents.visit.id} contents={contents} />
      ))}
      {tasks.length > 0 && (
        <>
          <DayProgress tasks={tasks} position={position} />
          <StatusFilter tasks={tasks} value={filter} onChange={setFilter} />
        </>
      )}
    </View>
  );

  function renderEmptyList() {
    if (tasksQuery.isPending) return <Skeleton hasGaps />;
    if (tasksQuery.isError)
      return <ErrorState error={tasksQuery.error} onRetry={() => void tasksQuery.refetch()} />;
    if (tasks.length === 0) return <NoTasks onRefresh={handleRefresh} />;
    return (
      <EmptyState
        icon="filter-outline"
        tone="muted"
        title={t('filter.noMatch')}
        action={{ label: t('filter.showAll'), onPress: () => setFilter('all') }}
      />
    );
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <TabHeader
          title={t('common:tabs.Today')}
          subtitle={formatDay(today, 'long')}
          trailing={<SyncBadge />}
        />
      }
    >
      <FlatList
        data={filterTasks(tasks, filter)}
        renderItem={({ item }) => <TaskCard task={item} day={today} position={position} />}
        ListHeaderComponent={overview}
        ListEmptyComponent={renderEmptyList()}
        ListFooterComponent={<OtherDaysLinks />}
        contentContainerStyle={styles.list}
        refreshControl={
          <RefreshControl
            refreshing={refresh.isPending}
            onRefresh={handleRefresh}
            colors={[colors.primary]}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
  overview: { gap: spacing.md },
});
