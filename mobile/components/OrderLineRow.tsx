import { getLineTotalCents } from '@shelfroute/core/money';
import type { OrderLine } from '@shelfroute/core/records/order';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../constants/theme';
import { useFormatters } from '../hooks/useFormatters';
import { ListRow } from './base/ListRow';
import { Text } from './base/Text';

/** A read-only order line, laid out as on a receipt. */
export function OrderLineRow({ line }: { line: OrderLine }) {
  const { t } = useTranslation('visit');
  const { formatMoney, formatNumber } = useFormatters();

  return (
    <ListRow title={line.name}>
      <View style={styles.figures}>
        <Text color="muted">
          {line.qty > 0
            ? `${formatNumber(line.qty)} × ${formatMoney(line.unit_price_cents)}`
            : t('order.notOrdered')}
        </Text>
        <Text variant="heading" isTabular style={styles.total}>
          {formatMoney(getLineTotalCents(line))}
        </Text>
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  total: { marginLeft: 'auto' },
});
