import { useTranslation } from 'react-i18next';

import { Button } from '../../components/base/Button';
import { ListCard } from '../../components/base/Card';
import { Dialog } from '../../components/base/Dialog';
import { ListRow } from '../../components/base/ListRow';
import { Text } from '../../components/base/Text';
import { useFormatters } from '../../hooks/useFormatters';
import type { LocalProduct } from '../../types/records';

interface Props {
  barcode: string;
  products: LocalProduct[];
  onPick: (product: LocalProduct) => void;
  onDismiss: () => void;
}

export function ProductPickerDialog({ barcode, products, onPick, onDismiss }: Props) {
  const { t } = useTranslation(['scanner', 'common', 'visit']);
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
              product.price_cents === null ? (
                <Text color="muted">{t('visit:order.noPrice')}</Text>
              ) : (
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
