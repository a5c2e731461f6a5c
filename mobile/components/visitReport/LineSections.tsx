import { getOrderTotalCents } from '@shelfroute/core/money';
import type { OrderLine } from '@shelfroute/core/records/order';
import { countOutOfStock, type StockLine } from '@shelfroute/core/records/stockCount';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { useSession } from '../../hooks/useSession';
import { ExpandableCard } from '../base/ExpandableCard';
import { ListRow } from '../base/ListRow';
import { SectionTitle } from '../base/SectionTitle';
import { Label } from '../base/StatusLabel';
import { Text } from '../base/Text';
import { OrderLineRow } from '../OrderLineRow';

/** Lists the products that are out of stock first. */
export function StockSection({ lines }: { lines: StockLine[] }) {
  const { t } = useTranslation(['review', 'domain']);
  const { formatNumber } = useFormatters();
  const outOfStockCount = countOutOfStock(lines);
  const title = [
    t('domain:step.stock'),
    outOfStockCount > 0 && t('report.outOfStockTotal', { total: outOfStockCount }),
  ];

  return (
    <>
      <SectionTitle>{title.filter(Boolean).join(' · ')}</SectionTitle>
      <ExpandableCard
        items={[...lines].sort(
          (first, second) => Math.sign(first.quantity) - Math.sign(second.quantity),
        )}
        renderRow={({ product_id, name, sku, quantity }) => (
          <ListRow
            key={product_id}
            title={name}
            subtitle={sku}
            trailing={
              quantity === 0 ? (
                <Label tone="error" text={t('report.outOfStock')} />
              ) : (
                <Text variant="heading" isTabular>
                  {formatNumber(quantity)}
                </Text>
              )
            }
          />
        )}
      />
    </>
  );
}

export function OrderSection({ lines }: { lines: OrderLine[] }) {
  const { t } = useTranslation(['review', 'domain']);
  const { formatMoney } = useFormatters();
  const { currency } = useSession().organisation;

  return (
    <>
      <SectionTitle>{t('domain:step.order')}</SectionTitle>
      <ExpandableCard
        items={lines}
        renderRow={(line) => <OrderLineRow key={line.product_id} line={line} />}
        footer={
          <ListRow
            title={t('report.total', { currency })}
            trailing={
              <Text variant="title" isTabular>
                {formatMoney(getOrderTotalCents(lines))}
              </Text>
            }
          />
        }
      />
    </>
  );
}
