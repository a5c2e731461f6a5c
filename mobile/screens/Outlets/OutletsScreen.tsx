import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TabHeader } from '../../components/base/Header';
import { Screen } from '../../components/base/Screen';
import { SearchField } from '../../components/base/SearchField';
import { Skeleton } from '../../components/base/Skeleton';
import { EmptyState, ErrorState } from '../../components/base/States';
import { OutletRow } from '../../components/OutletRow';
import { spacing } from '../../constants/theme';
import { useOutletSearch } from '../../hooks/useOutlets';
import { useRegionName } from '../../hooks/useRegionName';
import { SegmentedList } from '../../components/base/SegmentedList';
import { NoOutlets } from './NoOutlets';

export function OutletsScreen() {
  const { t } = useTranslation(['outlets', 'common']);
  const navigation = useNavigation();
  const regionName = useRegionName();
  const [searchText, setSearchText] = useState('');
  const query = useOutletSearch(searchText);

  function renderEmptyList() {
    if (query.isPending) return <Skeleton rowCount={6} />;
    if (query.isError)
      return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
    if (searchText.trim() === '') return <NoOutlets />;
    return (
      <EmptyState
        icon="magnify"
        tone="muted"
        title={t('noMatch.title', { searchText })}
        message={t('noMatch.message')}
      />
    );
  }

  return (
    <Screen
      isScrollable={false}
      header={<TabHeader title={t('common:tabs.Outlets')} subtitle={regionName} />}
    >
      <View style={styles.search}>
        <SearchField label={t('search')} value={searchText} onChangeText={setSearchText} />
      </View>
      <SegmentedList
        // A new search starts at the top of the list.
        key={searchText}
        items={query.data ?? []}
        getKey={(outlet) => outlet.id}
        renderRow={(outlet) => (
          <OutletRow
            outlet={outlet}
            onPress={() => navigation.navigate('OutletHistory', { outletId: outlet.id })}
          />
        )}
        ListEmptyComponent={renderEmptyList()}
        onEndReached={() => void query.fetchNextPage({ cancelRefetch: false })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { padding: spacing.lg, paddingBottom: spacing.md },
});
