import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/base/Banner';
import { Header } from '../../components/base/Header';
import { RecordScreen } from '../../components/base/RecordScreen';
import { Screen } from '../../components/base/Screen';
import { SegmentedList } from '../../components/base/SegmentedList';
import { OrderLineRow } from '../../components/OrderLineRow';
import { spacing } from '../../constants/theme';
import { useSession } from '../../hooks/useSession';
import { useVisit } from '../../hooks/useVisits';
import type { ScreenProps } from '../../navigation/routes';
import { listLatestFirst } from './lineProducts';
import { OrderFooter } from './OrderFooter';

export function OrderSummaryScreen({ route, navigation }: ScreenProps<'OrderSummary'>) {
  const { t } = useTranslation(['visit', 'common']);
  const { currency } = useSession().organisation;
  const { visitId } = route.params;
  const doneAction = {
    label: t('common:done'),
    onPress: () => navigation.popTo('Visit', { visitId }),
  };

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
            renderRow={(line) => <OrderLineRow line={line} />}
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
