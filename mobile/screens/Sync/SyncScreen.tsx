import { getDay } from '@shelfroute/core/days';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListCard } from '../../components/base/Card';
import { TabHeader } from '../../components/base/Header';
import { listContentStyle, Screen } from '../../components/base/Screen';
import { SectionTitle } from '../../components/base/SectionTitle';
import { Skeleton } from '../../components/base/Skeleton';
import { EmptyState, ErrorState } from '../../components/base/States';
import { Text } from '../../components/base/Text';
import { spacing } from '../../constants/theme';
import type { SyncGroup } from '../../database/syncGroups';
import { useFormatters } from '../../hooks/useFormatters';
import { useSession } from '../../hooks/useSession';
import { useLastSyncTime, useSyncGroups } from '../../hooks/useSync';
import { useToday } from '../../hooks/useTasks';
import { UPLOADED_FILE_RETENTION_DAYS } from '../../services/session/cleanUp';
import { DownloadStatus } from './DownloadStatus';
import { RefusalNotice } from './RefusalNotice';
import { RemoveMissingFileButton } from './RemoveMissingFileButton';
import { SyncEntryRow } from './SyncEntryRow';
import { SyncSummary } from './SyncSummary';

function useIsToday(): (instant: number) => boolean {
  const today = useToday();
  const timeZone = useSession().organisation.time_zone;
  return (instant) => getDay(instant, timeZone) === today;
}

function SyncHeader() {
  const { t } = useTranslation('sync');
  const { formatDateTime, formatTime } = useFormatters();
  const { data: lastSyncAt } = useLastSyncTime();
  const isToday = useIsToday();

  function getSubtitle() {
    if (lastSyncAt === undefined) return undefined;
    if (lastSyncAt === null) return t('lastSync.never');
    return isToday(lastSyncAt)
      ? t('lastSync.today', { time: formatTime(lastSyncAt) })
      : t('lastSync.earlier', { dateTime: formatDateTime(lastSyncAt) });
  }

  return <TabHeader title={t('title')} subtitle={getSubtitle()} />;
}

function GroupSection({ group }: { group: SyncGroup }) {
  const { t } = useTranslation('sync');
  const { formatDateTime, formatTime } = useFormatters();
  const formatInstant = useIsToday()(group.queuedAt) ? formatTime : formatDateTime;
  const name = group.isCensus ? t('census') : group.outletName;

  return (
    <View style={styles.group}>
      <SectionTitle>{`${name} · ${formatInstant(group.queuedAt)}`}</SectionTitle>
      <ListCard>
        {group.entries.map((entry) => (
          <View key={entry.id}>
            <SyncEntryRow entry={entry} outletName={group.outletName} />
            {entry.last_error === 'file_missing' && <RemoveMissingFileButton mediaId={entry.id} />}
          </View>
        ))}
      </ListCard>
    </View>
  );
}

export function SyncScreen() {
  const { t } = useTranslation('sync');
  const { data: groups, error, refetch } = useSyncGroups();

  if (!groups)
    return (
      <Screen header={<SyncHeader />}>
        {error ? <ErrorState error={error} onRetry={() => void refetch()} /> : <Skeleton />}
      </Screen>
    );

  const unsentEntries = groups
    .flatMap((group) => group.entries)
    .filter((entry) => entry.state !== 'sent');
  return (
    <Screen header={<SyncHeader />} isScrollable={false}>
      <FlashList
        data={groups}
        keyExtractor={(group) => group.id}
        renderItem={({ item }) => <GroupSection group={item} />}
        contentContainerStyle={listContentStyle}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <View style={styles.summary}>
            <SyncSummary unsentEntries={unsentEntries} />
            <RefusalNotice unsentEntries={unsentEntries} />
            <DownloadStatus />
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon="history"
            tone="muted"
            title={t('empty.title')}
            message={t('empty.message')}
          />
        }
        ListFooterComponent={
          <Text variant="caption" color="muted" align="center" style={styles.note}>
            {t('retention', { days: UPLOADED_FILE_RETENTION_DAYS })}
          </Text>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  group: { gap: spacing.md, paddingTop: spacing.md },
  note: { padding: spacing.lg },
});
