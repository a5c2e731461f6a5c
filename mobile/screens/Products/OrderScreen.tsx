import { useNavigation } from '@react-navigation/native';
import { getLineTotalCents } from '@shelfroute/core/money';
import type { OrderLine } from '@shelfroute/core/records/order';
import { useTranslation } from 'react-i18next';

import { RecordScreen } from '../../components/base/RecordScreen';
import { SegmentedList } from '../../components/base/SegmentedList';
import { EmptyState } from '../../components/base/States';
import { Text } from '../../components/base/Text';
import { STEP_ICONS } from '../../constants/icons';
import { useFormatters } from '../../hooks/useFormatters';
import { useVisit } from '../../hooks/useVisits';
import type { ScreenProps } from '../../navigation/routes';
import type { LocalVisit } from '../../types/records';
import { findQuantity, listLatestFirst } from './lineProducts';
import { LineRow } from './LineRow';
import { OrderFooter } from './OrderFooter';
import { OrderSuggestions } from './OrderSuggestions';
import { PriceDetails } from './PriceDetails';
import { ProductStepLayout } from './ProductStepLayout';
import { QuantityStepper } from './QuantityStepper';
import { useLineEditor } from './useLineEditor';

export function OrderScreen({ route }: ScreenProps<'Order'>) {
  const { t } = useTranslation('domain');

  return (
    <RecordScreen title={t('step.order')} query={useVisit(route.params.visitId)}>
      {({ visit }) => <OrderList visit={visit} />}
    </RecordScreen>
  );
}

function OrderList({ visit }: { visit: LocalVisit }) {
  const { t } = useTranslation('visit');
  const navigation = useNavigation();
  const visitId = visit.id;

  const footer = (
    <OrderFooter
      lines={visit.order_lines}
      action={{
        label: t('order.review'),
        onPress: () => navigation.navigate('OrderSummary', { visitId }),
      }}
    />
  );
  const emptyState = (
    <EmptyState
      icon={STEP_ICONS.order}
      title={t('steps.noOrder')}
      message={t('order.emptyHint')}
      action={{
        label: t('products.startScanning'),
        onPress: () => navigation.navigate('Scanner', { visitId, step: 'order' }),
      }}
    />
  );

  return (
    <ProductStepLayout visit={visit} step="order" footer={footer}>
      {(editProduct) => (
        <SegmentedList
          items={listLatestFirst(visit.order_lines)}
          getKey={(line) => line.product_id}
          renderRow={(line) => (
            <OrderLineRow visit={visit} line={line} onPress={() => editProduct(line)} />
          )}
          ListHeaderComponent={<OrderSuggestions visit={visit} onSelect={editProduct} />}
          ListEmptyComponent={emptyState}
        />
      )}
    </ProductStepLayout>
  );
}

function OrderLineRow({
  visit,
  line,
  onPress,
}: {
  visit: LocalVisit;
  line: OrderLine;
  onPress: () => void;
}) {
  const { formatMoney } = useFormatters();
  const editor = useLineEditor(visit.id, 'order');

  return (
    <LineRow
      name={line.name}
      trailing={
        <Text variant="heading" isTabular>
          {formatMoney(getLineTotalCents(line))}
        </Text>
      }
      details={
        <PriceDetails
          unitPriceCents={line.unit_price_cents}
          shelfQuantity={findQuantity(visit, 'stock', line.product_id)}
        />
      }
      stepper={
        <QuantityStepper
          key={line.product_id}
          productName={line.name}
          quantity={line.qty}
          onChange={(quantity) => editor.setQuantity(line, quantity ?? 0)}
          onRemove={() => editor.removeLine(line)}
        />
      }
      onPress={onPress}
    />
  );
}
