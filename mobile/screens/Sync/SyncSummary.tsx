import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/base/Button';
import { Card } from '../../components/base/Card';
import { ListRow } from '../../components/base/ListRow';
import { useSnackbar } from '../../components/base/Snackbar';
import { spacing } from '../../constants/theme';
import type { SyncEntry } from '../../database/syncGroups';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOnline, useRefresh, useUnsentWork } from '../../hooks/useSync';
import { useAppSelector } from '../../store/hooks';

function useSummary(unsentEntries: SyncEntry[]) {
  const { t } = useTranslation('sync');
  const { formatFileSize } = useFormatters();
  const isOnline = useIsOnline();
  const hasOpenVisit = Boolean(useUnsentWork().data?.openVisitCount);
  const progressByItemId = useAppSelector((state) => state.transfer.progressByItemId);
  const waitingEntries = unsentEntries.filter((entry) => !entry.is_dismissed);
  const count = waitingEntries.length;
  const failedCount = waitingEntries.filter((entry) => entry.state === 'failed').length;
  const hasMissingFile = waitingEntries.some((entry) => entry.last_error === 'file_missing');
  const remainingBytes = waitingEntries.reduce(
    (total, { id, size_bytes }) => total + (size_bytes ?? 0) * (1 - (progressByItemId[id] ?? 0)),
    0,
  );

  if (unsentEntries.length === 0)
    return {
      icon: 'cloud-check-outline',
      tone: 'success',
      title: t('summary.allSent'),
      subtitle: t(hasOpenVisit ? 'summary.openVisitDetail' : 'summary.allSentDetail'),
    } as const;
  if (count === 0)
    return {
      icon: 'cloud-outline',
      tone: 'muted',
      title: t('summary.dismissed', { count: unsentEntries.length }),
      subtitle: t('summary.savedDetail'),
    } as const;
  if (waitingEntries.some(({ id }) => id in progressByItemId))
    return {
      icon: 'cloud-upload-outline',
      tone: 'primary',
      title: t('summary.sending', { count }),
      subtitle:
        remainingBytes > 0
          ? t('summary.sizeLeft', { size: formatFileSize(remainingBytes) })
          : t('summary.savedDetail'),
    } as const;
  if (failedCount > 0)
    return {
      icon: 'cloud-alert-outline',
      tone: 'error',
      title: t('summary.failed', { count: failedCount }),
      subtitle: t(hasMissingFile ? 'summary.missingFileDetail' : 'summary.savedDetail'),
    } as const;
  return {
    icon: isOnline ? 'cloud-clock-outline' : 'cloud-off-outline',
    tone: 'warning',
    title: t('summary.waiting', { count }),
    subtitle: t(isOnline ? 'summary.savedDetail' : 'summary.offlineDetail'),
  } as const;
}

export function SyncSummary({ unsentEntries }: { unsentEntries: SyncEntry[] }) {
  const { t } = useTranslation('sync');
  const { showError } = useSnackbar();
  const refresh = useRefresh();
  const summary = useSummary(unsentEntries);

  return (
    <Card isFlush>
      <ListRow {...summary} />
      <View style={styles.action}>
        <Button
          variant="secondary"
          icon="refresh"
          label={t(unsentEntries.length > 0 ? 'retryNow' : 'syncNow')}
          isLoading={refresh.isPending}
          onPress={() => refresh.mutate(undefined, { onError: showError })}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  action: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
