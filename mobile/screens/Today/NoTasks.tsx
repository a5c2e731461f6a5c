import { useTranslation } from 'react-i18next';

import { Skeleton } from '../../components/base/Skeleton';
import { EmptyState } from '../../components/base/States';
import { useIsOnline, useLoadStatus } from '../../hooks/useSync';

/** Tells a day without tasks from one whose tasks have not been downloaded yet. */
export function NoTasks({ onRefresh }: { onRefresh: () => void }) {
  const { t } = useTranslation(['today', 'common']);
  const isOnline = useIsOnline();
  const { hasTasks, errorCode } = useLoadStatus();

  if (hasTasks) {
    return (
      <EmptyState
        icon="calendar-check-outline"
        title={t('empty.title')}
        message={t('empty.message')}
        action={{ label: t('refresh'), onPress: onRefresh }}
      />
    );
  }
  if (isOnline && !errorCode) return <Skeleton hasGaps />;
  return (
    <EmptyState
      icon="cloud-download-outline"
      tone="warning"
      title={t('notDownloaded.title')}
      message={t('notDownloaded.message')}
      action={{ label: t('common:retry'), onPress: onRefresh }}
    />
  );
}
