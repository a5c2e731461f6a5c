import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/base/Banner';
import { ListCard } from '../../components/base/Card';
import { Icon } from '../../components/base/Icon';
import { ListRow } from '../../components/base/ListRow';
import { SectionTitle } from '../../components/base/SectionTitle';
import { useSnackbar } from '../../components/base/Snackbar';
import { spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useLastOrder, useProducts } from '../../hooks/useProducts';
import { useVisitEditor } from '../../hooks/useVisitEditor';
import type { LocalProduct, LocalVisit } from '../../types/records';

/** The next ones appear as these are ordered. */
const MAX_OUT_OF_STOCK_ROW_COUNT = 5;

interface Props {
  visit: LocalVisit;
  onSelect: (product: LocalProduct) => void;
}

/** Offers the last order and the products found out of stock, except what is already ordered. */
export function OrderSuggestions({ visit, onSelect }: Props) {
  const { t } = useTranslation('visit');
  const { formatDate, formatMoney } = useFormatters();
  const { showError } = useSnackbar();
  const editor = useVisitEditor(visit.id);
  const { data: lastOrder } = useLastOrder(visit.outlet_id);
  const { data: outOfStockProducts = [] } = useProducts(
    visit.stock_lines.filter((line) => line.quantity === 0).map((line) => line.product_id),
  );
  const orderedIds = new Set(visit.order_lines.map((line) => line.product_id));
  const products = outOfStockProducts.filter(
    ({ id, price_cents }) => price_cents !== null && !orderedIds.has(id),
  );
  const canRepeat = lastOrder?.lines.some((line) => !orderedIds.has(line.product_id));
  if (!canRepeat && products.length === 0) return null;

  return (
    <View style={styles.suggestions}>
      {lastOrder && canRepeat && (
        <Banner
          icon="history"
          message={t('order.lastOrder', {
            date: formatDate(lastOrder.finishedAt),
            count: lastOrder.lines.length,
          })}
          action={{
            label: t('order.repeat'),
            onPress: () => void editor.addOrderLines(lastOrder.lines).catch(showError),
          }}
        />
      )}
      {products.length > 0 && (
        <>
          <SectionTitle>
            {t('order.outOfStockTitle', { productCount: products.length })}
          </SectionTitle>
          <ListCard>
            {products.slice(0, MAX_OUT_OF_STOCK_ROW_COUNT).map((product) => (
              <ListRow
                key={product.id}
                title={product.name}
                subtitle={t('order.unitPrice', { price: formatMoney(product.price_cents ?? 0) })}
                label={t('order.add', { productName: product.name })}
                trailing={<Icon name="plus" color="primary" />}
                onPress={() => onSelect(product)}
              />
            ))}
          </ListCard>
          {orderedIds.size > 0 && <SectionTitle>{t('order.linesTitle')}</SectionTitle>}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  suggestions: { gap: spacing.md, paddingBottom: spacing.md },
});
