import { useTranslation } from 'react-i18next';

import { Text } from '../../components/base/Text';
import { useFormatters } from '../../hooks/useFormatters';

interface Props {
  unitPriceCents: number;
  /** The quantity counted in this visit, if any. */
  shelfQuantity: number | null;
}

export function PriceDetails({ unitPriceCents, shelfQuantity }: Props) {
  const { t } = useTranslation('visit');
  const { formatMoney, formatNumber } = useFormatters();

  return (
    <Text color="muted">
      {t('order.unitPrice', { price: formatMoney(unitPriceCents) })}
      {shelfQuantity !== null && ' · '}
      {shelfQuantity === 0 && <Text color="error">{t('order.outOfStock')}</Text>}
      {shelfQuantity ? t('order.onShelf', { quantity: formatNumber(shelfQuantity) }) : null}
    </Text>
  );
}
