import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import type { LocalProduct } from '../../types/records';
import { Button } from '../base/Button';
import { ListCard } from '../base/Card';
import { Dialog } from '../base/Dialog';
import { ListRow } from '../base/ListRow';
import { Text } from '../base/Text';

interface Props {
  barcode: string;
  products: LocalProduct[];
  onPick: (product: LocalProduct) => void;
  onDismiss: () => void;
}

export function ProductPickerDialog({ barcode, products, onPick, onDismiss }: Props) {
  const { t } = useTranslation(['scanner', 'common']);
  const { formatMoney } = useFormatters();

  return (
    <Dialog
      isVisible
      title={t('pickProduct')}
      message={t('pickProductHint', { barcode })}
      onDismiss={onDismiss}
    >
      <ListCard>
        {products.map((product) => (
          <ListRow
            key={product.id}
            title={product.name}
            subtitle={[product.sku, product.unit].filter(Boolean).join(' · ')}
            trailing={
              product.price_cents !== null && (
                <Text variant="bodyStrong" isTabular>
                  {formatMoney(product.price_cents)}
                </Text>
              )
            }
            onPress={() => onPick(product)}
          />
        ))}
      </ListCard>
      <Button label={t('common:cancel')} variant="secondary" onPress={onDismiss} />
    </Dialog>
  );
}
