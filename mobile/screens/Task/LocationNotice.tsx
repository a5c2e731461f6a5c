import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/base/Banner';
import { spacing } from '../../constants/theme';
import { usePermission } from '../../hooks/usePermission';

/** Explains, above the Start button, that location is denied or only approximate. */
export function LocationNotice() {
  const { t } = useTranslation(['task', 'common']);
  const { state, openSettings } = usePermission('location');
  if (state !== 'denied' && state !== 'approximate') return null;

  return (
    <View role="alert" style={styles.notice}>
      <Banner
        tone="warning"
        icon={state === 'denied' ? 'map-marker-off-outline' : 'map-marker-question-outline'}
        title={t(`location.${state}.title`)}
        message={t(`location.${state}.message`)}
        action={{ label: t('common:openSettings'), onPress: openSettings }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: spacing.sm },
});
