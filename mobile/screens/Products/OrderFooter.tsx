import { getOrderTotalCents } from '@shelfroute/core/money';
import type { OrderLine } from '@shelfroute/core/records/order';
import { useTranslation } from 'react-i18next';

import type { Action } from '../../components/base/States';
import { useFormatters } from '../../hooks/useFormatters';
import { TotalFooter } from './TotalFooter';

export function OrderFooter({ lines, action }: { lines: OrderLine[]; action: Action }) {
  const { t } = useTranslation('visit');
  const { formatMoney, formatNumber } = useFormatters();
  const itemCount = lines.reduce((total, line) => total + line.qty, 0);
  const captionParts = [
    t('order.lineCount', { count: lines.length }),
    t('order.itemCount', { count: itemCount, formattedCount: formatNumber(itemCount) }),
  ];

  return (
    <TotalFooter
      caption={captionParts.join(' · ')}
      total={formatMoney(getOrderTotalCents(lines))}
      action={{ ...action, isDisabled: lines.length === 0 }}
    />
  );
}
