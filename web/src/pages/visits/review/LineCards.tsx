import { Text } from '@mantine/core';
import { getLineTotalCents } from '@shelfroute/core/money';
import type { Order } from '@shelfroute/core/records/order';
import { countOutOfStock, type StockCount } from '@shelfroute/core/records/stockCount';
import { useTranslation } from 'react-i18next';

import { SectionCard } from '../../../components/SectionCard';
import { ToneLabel } from '../../../components/ToneLabel';
import { useFormatters } from '../../../hooks/useFormatters';
import classes from './Review.module.css';

export function StockCard({ stockCount: { lines } }: { stockCount: StockCount }) {
  const { t } = useTranslation(['visits', 'domain']);
  const { formatNumber } = useFormatters();
  const outOfStockCount = countOutOfStock(lines);
  const outOfStockFirst = lines.toSorted(
    (first, second) => Number(second.quantity === 0) - Number(first.quantity === 0),
  );

  return (
    <SectionCard
      title={t('domain:step.stock')}
      aside={
        outOfStockCount > 0 && (
          <ToneLabel tone="error">{t('outOfStock', { total: outOfStockCount })}</ToneLabel>
        )
      }
      isFlush
    >
      <dl className={classes.rows} tabIndex={0}>
        {outOfStockFirst.map(({ product_id, name, sku, quantity }) => (
          <div key={product_id} className={classes.row}>
            <dt title={sku}>{name}</dt>
            <Text
              component="dd"
              size="sm"
              className="tabular"
              c={quantity === 0 ? 'error' : undefined}
            >
              {formatNumber(quantity)}
            </Text>
          </div>
        ))}
      </dl>
    </SectionCard>
  );
}

export function OrderCard({ order }: { order: Order }) {
  const { t } = useTranslation('domain');
  const { formatNumber, formatMoney } = useFormatters();
  return (
    <SectionCard
      title={t('step.order')}
      aside={
        <Text size="sm" fw={700} className="tabular">
          {formatMoney(order.total_cents)}
        </Text>
      }
      isFlush
    >
      <dl className={classes.rows} tabIndex={0}>
        {order.lines.map((line) => (
          <div key={line.product_id} className={classes.row}>
            <dt title={line.sku}>
              {line.name}{' '}
              <Text span inherit c="dimmed" style={{ whiteSpace: 'nowrap' }}>
                {formatNumber(line.qty)} × {formatMoney(line.unit_price_cents)}
              </Text>
            </dt>
            <dd className="tabular">{formatMoney(getLineTotalCents(line))}</dd>
          </div>
        ))}
      </dl>
    </SectionCard>
  );
}
