import { getLineTotalCents } from '@shelfroute/core/money';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/base/Banner';
import { Button } from '../../components/base/Button';
import { Dialog } from '../../components/base/Dialog';
import { Text } from '../../components/base/Text';
import { spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { getProductId, type LineProduct } from '../../services/visits/visitEdits';
import type { LocalVisit, ProductStep } from '../../types/records';
import { findQuantity, findUnitPriceCents } from './lineProducts';
import { PriceDetails } from './PriceDetails';
import { QuantityStepper } from './QuantityStepper';
import { useLineEditor } from './useLineEditor';

interface Props {
  visit: LocalVisit;
  step: ProductStep;
  product: LineProduct;
  onClose: () => void;
  onSaved?: () => void;
}

/** Adds the line of `product`, or edits it if the visit already has one. */
export function QuantityDialog(props: Props) {
  const { t } = useTranslation(['visit', 'common', 'errors']);
  const { visit, step, product, onClose } = props;
  const isUnavailable = step === 'order' && findUnitPriceCents(visit, product) === null;

  return (
    <Dialog isVisible title={product.name} message={product.sku} onDismiss={onClose}>
      {isUnavailable ? (
        <>
          <Banner
            tone="warning"
            icon="tag-off-outline"
            message={t('errors:product_without_price')}
          />
          <Button variant="secondary" label={t('common:close')} onPress={onClose} />
        </>
      ) : (
        <QuantityForm {...props} />
      )}
    </Dialog>
  );
}

function QuantityForm({ visit, step, product, onClose, onSaved }: Props) {
  const { t } = useTranslation(['visit', 'common']);
  const { formatMoney } = useFormatters();
  const editor = useLineEditor(visit.id, step);
  const savedQuantity = findQuantity(visit, step, getProductId(product));
  const [quantity, setQuantity] = useState(savedQuantity);
  const unitPriceCents = step === 'order' ? findUnitPriceCents(visit, product) : null;

  function handleSave() {
    if (quantity === null) return;
    editor.setQuantity(product, quantity);
    onSaved?.();
    onClose();
  }

  function handleRemove() {
    editor.removeLine(product);
    onClose();
  }

  return (
    <>
      <Text variant="bodyStrong">{t(`${step}.quantityLabel`)}</Text>
      <QuantityStepper
        isWide
        autoFocus
        productName={product.name}
        quantity={quantity}
        onChange={setQuantity}
        onSubmitEditing={handleSave}
      />
      {unitPriceCents !== null && (
        <View style={styles.prices}>
          <PriceDetails
            unitPriceCents={unitPriceCents}
            shelfQuantity={findQuantity(visit, 'stock', getProductId(product))}
          />
          <Text variant="title" isTabular style={styles.total}>
            {formatMoney(
              getLineTotalCents({ qty: quantity ?? 0, unit_price_cents: unitPriceCents }),
            )}
          </Text>
        </View>
      )}
      <View style={styles.row}>
        {savedQuantity === null ? (
          <Button variant="text" label={t('common:cancel')} onPress={onClose} />
        ) : (
          <Button variant="dangerText" label={t('products.remove')} onPress={handleRemove} />
        )}
        <Button
          label={t('common:save')}
          isDisabled={quantity === null}
          onPress={handleSave}
          style={styles.fill}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  prices: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  total: { marginLeft: 'auto' },
  fill: { flex: 1 },
});
