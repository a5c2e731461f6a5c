import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '../../components/base/Icon';
import { ListRow } from '../../components/base/ListRow';
import { SegmentedList } from '../../components/base/SegmentedList';
import { EmptyState, ErrorState } from '../../components/base/States';
import { Label } from '../../components/base/StatusLabel';
import { Text } from '../../components/base/Text';
import { spacing } from '../../constants/theme';
import { MAX_PRODUCT_RESULT_COUNT } from '../../database/products';
import { useFormatters } from '../../hooks/useFormatters';
import { useProductSearch } from '../../hooks/useProducts';
import { useLoadStatus } from '../../hooks/useSync';
import type { LocalProduct, LocalVisit, ProductStep } from '../../types/records';
import { findQuantity } from './lineProducts';

interface Props {
  visit: LocalVisit;
  step: ProductStep;
  searchText: string;
  onSelect: (product: LocalProduct) => void;
}

export function SearchResults({ visit, step, searchText, onSelect }: Props) {
  const { t } = useTranslation('visit');
  const { formatMoney, formatNumber } = useFormatters();
  const { hasCatalogue } = useLoadStatus();
  const { data: products, error, refetch } = useProductSearch(searchText);

  function renderRow(product: LocalProduct) {
    const quantity = findQuantity(visit, step, product.id);
    const canAdd = step === 'stock' || product.price_cents !== null;
    const price =
      product.price_cents === null ? t('order.noPrice') : formatMoney(product.price_cents);
    return (
      <ListRow
        title={product.name}
        subtitle={[product.sku, step === 'order' && price].filter(Boolean).join(' · ')}
        trailing={
          quantity === null ? (
            canAdd && <Icon name="plus" color="primary" />
          ) : (
            <Label tone="primary" text={formatNumber(quantity)} />
          )
        }
        onPress={() => onSelect(product)}
      />
    );
  }

  if (error) return <ErrorState error={error} onRetry={() => void refetch()} />;
  if (!products) return null;
  return (
    <SegmentedList
      items={products}
      getKey={(product) => product.id}
      renderRow={renderRow}
      ListFooterComponent={
        products.length >= MAX_PRODUCT_RESULT_COUNT ? (
          <Text variant="caption" color="muted" align="center" style={styles.note}>
            {t('products.moreMatches')}
          </Text>
        ) : null
      }
      ListEmptyComponent={
        <EmptyState
          icon="magnify"
          tone="muted"
          title={t('products.noMatch', { searchText })}
          message={t(hasCatalogue ? 'products.noMatchHint' : 'products.catalogueIncomplete')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  note: { paddingTop: spacing.lg },
});
