import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '../../components/base/Icon';
import { Text } from '../../components/base/Text';
import { Touchable } from '../../components/base/Touchable';
import { spacing, tones } from '../../constants/theme';
import { useBadgeCounts } from '../../hooks/useSync';

const APPEARANCES = {
  unsent: { tone: 'warning', icon: 'cloud-upload-outline' },
  onlyDismissed: { tone: 'muted', icon: 'cloud-outline' },
  allSent: { tone: 'success', icon: 'cloud-check-outline' },
} as const;

function getBadgeState(waitingCount: number, dismissedCount: number): keyof typeof APPEARANCES {
  if (waitingCount > 0) return 'unsent';
  return dismissedCount > 0 ? 'onlyDismissed' : 'allSent';
}

export function SyncBadge() {
  const { t } = useTranslation('today');
  const navigation = useNavigation();
  const { data: counts } = useBadgeCounts();
  if (!counts) return null;
  const state = getBadgeState(counts.waitingCount, counts.dismissedCount);
  const { tone, icon } = APPEARANCES[state];
  const label = t(`badge.${state}`, { count: counts.waitingCount });

  return (
    <Touchable
      label={label}
      hitSlop={spacing.xs}
      onPress={() => navigation.navigate('Tabs', { screen: 'Sync' })}
      style={[styles.badge, { backgroundColor: tones[tone].tint }]}
    >
      <Icon name={icon} size="md" color={tone} />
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
