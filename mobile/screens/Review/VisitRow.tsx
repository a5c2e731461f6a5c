import { useNavigation } from '@react-navigation/native';
import type { Visit } from '@shelfroute/core/records/visit';
import { getVisitInstant } from '@shelfroute/core/visitTime';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/base/Icon';
import { ListRow } from '../../components/base/ListRow';
import { Label, StatusLabel } from '../../components/base/StatusLabel';
import { spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';

export function VisitRow({ visit, showsStatus }: { visit: Visit; showsStatus: boolean }) {
  const { t } = useTranslation(['review', 'domain']);
  const navigation = useNavigation();
  const { formatDateTime } = useFormatters();
  const details = [visit.owner_name, formatDateTime(getVisitInstant(visit))];
  const status = t(`domain:status.${visit.review_status}`);
  const flags = visit.review_flags.map((flag) => t(`domain:flag.${flag}`));

  return (
    <ListRow
      title={visit.outlet_name}
      subtitle={details.join(' · ')}
      label={[visit.outlet_name, ...details, status, ...flags].join(', ')}
      trailing={<Icon name="chevron-right" color="outline" />}
      onPress={() => navigation.navigate('ReviewVisit', { visitId: visit.id })}
    >
      <View style={styles.labels}>
        {showsStatus && <StatusLabel status={visit.review_status} />}
        {visit.outcome === 'not_possible' && <Label text={t('series.not_possible')} />}
        {flags.map((flag) => (
          <Label key={flag} tone="warning" text={flag} />
        ))}
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  labels: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.xs },
});
