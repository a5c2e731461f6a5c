import { type Queue, QUEUES } from '@shelfroute/client/visitQueue';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chips } from '../../components/base/Chips';
import { TabHeader } from '../../components/base/Header';
import { Screen } from '../../components/base/Screen';
import { EmptyState } from '../../components/base/States';
import { spacing } from '../../constants/theme';
import { useRegionName } from '../../hooks/useRegionName';
import { useVisitQueue } from '../../hooks/useReview';
import { SegmentedList } from '../../components/base/SegmentedList';
import { RefetchError } from './RefetchError';
import { ServerState } from './ServerState';
import { useRefreshControl } from './useRefreshControl';
import { VisitRow } from './VisitRow';

export function ReviewVisitsScreen() {
  const { t } = useTranslation(['review', 'common']);
  const [queue, setQueue] = useState<Queue>('review');
  const query = useVisitQueue(queue);
  const loadNextPage = () => void query.fetchNextPage({ cancelRefetch: false });

  const emptyQueue = (
    <EmptyState
      icon="clipboard-check-outline"
      title={t(`queue.empty.${queue}`)}
      action={
        queue === 'all' ? undefined : { label: t('queue.showAll'), onPress: () => setQueue('all') }
      }
    />
  );
  const nextPageState = query.hasNextPage ? (
    <View style={styles.nextPage}>
      <ServerState query={{ ...query, refetch: loadNextPage }} skeletonRowCount={1} />
    </View>
  ) : null;

  return (
    <Screen
      isScrollable={false}
      header={
        <TabHeader
          title={t('common:tabs.ReviewVisits')}
          subtitle={useRegionName()}
          offlineMessage={t('offline.strip')}
        />
      }
    >
      <View style={styles.filters}>
        <Chips
          label={t('queue.label')}
          options={QUEUES.map((value) => ({ value, label: t(`queue.${value}`) }))}
          value={queue}
          onChange={setQueue}
        />
        <RefetchError query={query} />
      </View>
      <SegmentedList
        key={queue}
        items={query.data ?? []}
        getKey={(visit) => visit.id}
        renderRow={(visit) => <VisitRow visit={visit} showsStatus={queue === 'all'} />}
        ListEmptyComponent={query.data ? emptyQueue : <ServerState query={query} />}
        ListFooterComponent={nextPageState}
        refreshControl={useRefreshControl(query)}
        onEndReached={query.hasNextPage ? loadNextPage : undefined}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.md, padding: spacing.lg, paddingBottom: spacing.md },
  nextPage: { paddingTop: spacing.md },
});
