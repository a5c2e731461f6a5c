import { useTranslation } from 'react-i18next';

import { Card } from '../../components/base/Card';
import { Icon } from '../../components/base/Icon';
import { ListRow } from '../../components/base/ListRow';
import { useFormatters } from '../../hooks/useFormatters';
import type { LocalProduct, LocalVisit, ProductStep } from '../../types/records';
import { findQuantity } from './lineProducts';

interface Props {
  visit: LocalVisit;
  step: ProductStep;
  product: LocalProduct;
  onEdit: () => void;
}

/** Confirms the stored quantity of `product`. Renders nothing if `visit` has no line for it. */
export function SavedLineNotice({ visit, step, product, onEdit }: Props) {
  const { t } = useTranslation('scanner');
  const { formatNumber } = useFormatters();
  const quantity = findQuantity(visit, step, product.id);
  if (quantity === null) return null;

  return (
    <Card isFlush>
      <ListRow
        icon="check"
        tone="success"
        title={product.name}
        subtitle={t(`saved.${step}`, { quantity: formatNumber(quantity) })}
        trailing={<Icon name="pencil-outline" color="primary" />}
        onPress={onEdit}
      />
    </Card>
  );
}
