import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { useIsOnline } from '../../hooks/useSync';
import { Icon } from './Icon';
import { Text } from './Text';

/** Renders nothing while online. `message` says what still works. */
export function OfflineStrip({ message }: { message?: string }) {
  const { t } = useTranslation();
  if (useIsOnline()) return null;

  return (
    <View role="status" aria-live="polite" style={styles.strip}>
      <Icon name="cloud-off-outline" size="sm" color="warning" />
      <Text variant="label" color="warning" style={styles.message}>
        {message ?? t('offline')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.warningTint,
  },
  message: { flex: 1 },
});
