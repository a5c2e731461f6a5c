import { useTranslation } from 'react-i18next';

import { Skeleton } from '../../components/base/Skeleton';
import { EmptyState, ErrorState } from '../../components/base/States';
import { useIsOnline } from '../../hooks/useSync';

interface Props {
  query: { error: unknown; isFetching: boolean; refetch: () => unknown };
  skeletonRowCount?: number;
}

/** The offline, error or loading state of a server query that has no data to show. */
export function ServerState({ query, skeletonRowCount = 6 }: Props) {
  const { t } = useTranslation('review');

  if (!useIsOnline()) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        tone="warning"
        title={t('offline.title')}
        message={t('offline.message')}
      />
    );
  }
  if (query.error && !query.isFetching)
    return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
  return <Skeleton rowCount={skeletonRowCount} />;
}
