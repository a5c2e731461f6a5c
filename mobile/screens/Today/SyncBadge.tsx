import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '../../components/base/Icon';
import { Text } from '../../components/base/Text';
import { Touchable } from '../../components/base/Touchable';
import { spacing, tones } from '../../constants/theme';
import { useUnsentCount } from '../../hooks/useSync';

export function SyncBadge() {
  const { t } = useTranslation('today');
  const navigation = useNavigation();
  const unsentCount = useUnsentCount();
  const tone = unsentCount > 0 ? 'warning' : 'success';
  const label = unsentCount > 0 ? t('badge.unsent', { count: unsentCount }) : t('badge.allSent');

  return (
    <Touchable
      label={label}
      hitSlop={spacing.xs}
      onPress={() => navigation.navigate('Tabs', { screen: 'Sync' })}
      style={[styles.badge, { backgroundColor: tones[tone].tint }]}
    >
      <Icon
        name={unsentCount > 0 ? 'cloud-upload-outline' : 'cloud-check-outline'}
        size="md"
        color={tone}
      />
      <Text variant="bodyStrong" color={tone} isTabular>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  badge: {
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: 20,
  },
});
