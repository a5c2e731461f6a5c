import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from './Header';
import { Screen } from './Screen';
import { Skeleton } from './Skeleton';
import { EmptyState, ErrorState } from './States';

interface Props<Data> {
  /** The header's title until the record has loaded. */
  title: string;
  query: UseQueryResult<Data | null>;
  /** Shown when `query` resolves with null. */
  missingMessage?: string;
  children: (data: Data) => ReactNode;
}

/** Renders the loading, error and missing states of a stack screen that shows one record. */
export function RecordScreen<Data>({ title, query, missingMessage, children }: Props<Data>) {
  const { t } = useTranslation(['errors', 'common']);
  const navigation = useNavigation();
  if (query.data) return children(query.data);

  return (
    <Screen header={<Header title={title} />}>
      {query.isPending && <Skeleton hasGaps />}
      {query.isError && <ErrorState error={query.error} onRetry={() => void query.refetch()} />}
      {query.isSuccess && (
        <EmptyState
          icon="file-hidden"
          tone="muted"
          title={missingMessage ?? t('not_found')}
          action={{ label: t('common:goBack'), onPress: () => navigation.goBack() }}
        />
      )}
    </Screen>
  );
}
