import { useNavigation } from '@react-navigation/native';
import { getVisitProgress } from '@shelfroute/core/visitProgress';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/base/Text';
import { Touchable } from '../../components/base/Touchable';
import { colors, radii, spacing } from '../../constants/theme';
import { useElapsedText } from '../../hooks/useElapsedText';
import type { VisitContents } from '../../types/records';

export function OpenVisitCard({ contents }: { contents: VisitContents }) {
  const { t } = useTranslation('today');
  const navigation = useNavigation();
  const { visit } = contents;
  const elapsed = useElapsedText(visit.started_at);
  const { doneCount, steps } = getVisitProgress(contents);

  return (
    <Touchable
      label={t('openVisit.label', { outletName: visit.outlet_name })}
      onPress={() => navigation.navigate('Visit', { visitId: visit.id })}
      style={styles.card}
    >
      <View style={styles.row}>
        <Text variant="caption" color="inverseMuted" style={styles.fill}>
          {t('openVisit.inProgress', { elapsed })}
        </Text>
        <Text variant="caption" color="inverseMuted">
          {t('openVisit.steps', { doneCount, count: steps.length })}
        </Text>
      </View>
      <View style={styles.row}>
        <Text variant="title" color="inverse" numberOfLines={2} style={styles.fill}>
          {visit.outlet_name}
        </Text>
        <View style={styles.action}>
          <Text variant="bodyStrong" color="navy">
            {t('openVisit.continue')}
          </Text>
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.navy,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
  action: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
});
