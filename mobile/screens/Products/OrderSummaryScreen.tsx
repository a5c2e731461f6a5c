import { getLineTotalCents } from '@shelfroute/core/money';
import type { OrderLine } from '@shelfroute/core/records/order';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/base/Banner';
import { Header } from '../../components/base/Header';
import { ListRow } from '../../components/base/ListRow';
import { RecordScreen } from '../../components/base/RecordScreen';
import { Screen } from '../../components/base/Screen';
import { Text } from '../../components/base/Text';
import { spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useSession } from '../../hooks/useSession';
import { useVisit } from '../../hooks/useVisits';
import type { ScreenProps } from '../../navigation/routes';
import { listLatestFirst } from './lineProducts';
import { OrderFooter } from './OrderFooter';
import { SegmentedList } from '../../components/base/SegmentedList';

export function OrderSummaryScreen({ route, navigation }: ScreenProps<'OrderSummary'>) {
  const { t } = useTranslation(['visit', 'common']);
  const { formatMoney, formatNumber } = useFormatters();
  const { currency } = useSession().organisation;
  const { visitId } = route.params;
  const doneAction = {
    label: t('common:done'),
    onPress: () => navigation.popTo('Visit', { visitId }),
  };

  const renderRow = (line: OrderLine) => (
    <ListRow
      title={line.name}
      subtitle={
        line.qty > 0
          ? `${formatNumber(line.qty)} × ${formatMoney(line.unit_price_cents)}`
          : t('order.notOrdered')
      }
      trailing={
        <Text variant="heading" isTabular>
          {formatMoney(getLineTotalCents(line))}
        </Text>
      }
    />
  );

  return (
    <RecordScreen title={t('order.summary')} query={useVisit(visitId)}>
      {({ visit }) => (
        <Screen
          isScrollable={false}
          header={<Header title={t('order.summary')} subtitle={visit.outlet_name} />}
          footer={<OrderFooter lines={visit.order_lines} action={doneAction} />}
        >
          <SegmentedList
            items={listLatestFirst(visit.order_lines)}
            getKey={(line) => line.product_id}
            renderRow={renderRow}
            ListHeaderComponent={
              <View style={styles.notice}>
                <Banner
                  icon="information-outline"
                  message={t('order.summaryNotice', { currency })}
                />
              </View>
            }
          />
        </Screen>
      )}
    </RecordScreen>
  );
}

const styles = StyleSheet.create({
  notice: { paddingTop: spacing.lg, paddingBottom: spacing.md },
});
