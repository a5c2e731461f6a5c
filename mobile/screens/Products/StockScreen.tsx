import { useNavigation } from '@react-navigation/native';
import { countOutOfStock } from '@shelfroute/core/records/stockCount';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/base/Banner';
import { Icon } from '../../components/base/Icon';
import { RecordScreen } from '../../components/base/RecordScreen';
import { ListGap } from '../../components/base/Screen';
import { SegmentedList } from '../../components/base/SegmentedList';
import { EmptyState } from '../../components/base/States';
import { Text } from '../../components/base/Text';
import { STEP_ICONS } from '../../constants/icons';
import { useFormatters } from '../../hooks/useFormatters';
import { useLastStockCount } from '../../hooks/useProducts';
import { useVisit } from '../../hooks/useVisits';
import type { ScreenProps } from '../../navigation/routes';
import { getProductId } from '../../services/visits/visitEdits';
import type { LocalVisit } from '../../types/records';
import { LineRow } from './LineRow';
import { ProductStepLayout } from './ProductStepLayout';
import { QuantityStepper } from './QuantityStepper';
import { getStockRows, type StockRow } from './stockRows';
import { TotalFooter } from './TotalFooter';
import { useLineEditor } from './useLineEditor';

export function StockScreen({ route }: ScreenProps<'Stock'>) {
  const { t } = useTranslation('domain');

  return (
    <RecordScreen title={t('step.stock')} query={useVisit(route.params.visitId)}>
      {({ visit }) => <StockList visit={visit} />}
    </RecordScreen>
  );
}

function StockList({ visit }: { visit: LocalVisit }) {
  const { t } = useTranslation(['visit', 'common']);
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const { data: lastCount, isPending } = useLastStockCount(visit.outlet_id);
  const lines = visit.stock_lines;
  const rows = isPending ? [] : getStockRows(lines, lastCount?.products ?? []);
  const outOfStockCount = countOutOfStock(lines);

  const footer = (
    <TotalFooter
      caption={outOfStockCount > 0 ? t('stock.caption', { outOfStockCount }) : t('stock.counted')}
      total={t('stock.progress', { countedCount: lines.length, productCount: rows.length })}
      action={{ label: t('common:done'), onPress: () => navigation.goBack() }}
    />
  );
  const lastCountNotice = lastCount && (
    <>
      <Banner
        icon="history"
        message={t('stock.lastCount', { date: formatDate(lastCount.finishedAt) })}
      />
      <ListGap />
    </>
  );
  const emptyState = (
    <EmptyState
      icon={STEP_ICONS.stock}
      title={t('steps.noStock')}
      message={t('stock.emptyHint')}
      action={{
        label: t('products.startScanning'),
        onPress: () => navigation.navigate('Scanner', { visitId: visit.id, step: 'stock' }),
      }}
    />
  );

  return (
    <ProductStepLayout visit={visit} step="stock" footer={rows.length > 0 && footer}>
      {(editProduct) => (
        <SegmentedList
          items={rows}
          getKey={(row) => getProductId(row.product)}
          renderRow={(row) => (
            <StockLineRow visitId={visit.id} row={row} onPress={() => editProduct(row.product)} />
          )}
          ListHeaderComponent={lastCountNotice}
          ListEmptyComponent={isPending ? null : emptyState}
        />
      )}
    </ProductStepLayout>
  );
}

function StockLineRow({
  visitId,
  row,
  onPress,
}: {
  visitId: string;
  row: StockRow;
  onPress: () => void;
}) {
  const { t } = useTranslation('visit');
  const editor = useLineEditor(visitId, 'stock');
  const { product, quantity, isPrefilled } = row;

  function handleChange(newQuantity: number | null) {
    if (newQuantity !== null) editor.setQuantity(product, newQuantity);
    else if (isPrefilled) editor.removeLine(product);
  }

  return (
    <LineRow
      name={product.name}
      trailing={quantity !== null && <Icon name="check-circle" size="md" color="success" />}
      details={
        quantity === 0 ? (
          <Text color="error">{t('stock.outOfStock')}</Text>
        ) : (
          <Text color="muted">{product.sku}</Text>
        )
      }
      stepper={
        <QuantityStepper
          key={getProductId(product)}
          productName={product.name}
          quantity={quantity}
          onChange={handleChange}
        />
      }
      onPress={onPress}
    />
  );
}
