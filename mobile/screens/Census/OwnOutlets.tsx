import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Skeleton } from '../../components/base/Skeleton';
import { EmptyState, ErrorState } from '../../components/base/States';
import { OutletRow } from '../../components/OutletRow';
import { useFormatters } from '../../hooks/useFormatters';
import { useOwnOutlets } from '../../hooks/useOutlets';
import { SegmentedList } from '../../components/base/SegmentedList';

/** The outlets that the worker added, each with the manager's decision. */
export function OwnOutlets() {
  const { t } = useTranslation('census');
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const { data: outlets, error, refetch } = useOwnOutlets();

  function renderEmptyList() {
    if (error) return <ErrorState error={error} onRetry={() => void refetch()} />;
    if (!outlets) return <Skeleton />;
    return <EmptyState icon="store-plus-outline" title={t('own.empty')} message={t('own.hint')} />;
  }

  return (
    <SegmentedList
      items={outlets ?? []}
      getKey={(outlet) => outlet.id}
      renderRow={(outlet) => (
        <OutletRow
          outlet={outlet}
          showsStatus
          caption={t('own.added', { date: formatDate(outlet.created_at) })}
          onPress={() => navigation.navigate('OutletHistory', { outletId: outlet.id })}
        />
      )}
      ListEmptyComponent={renderEmptyList()}
    />
  );
}
