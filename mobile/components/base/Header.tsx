import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '../../constants/theme';
import { IconButton } from './IconButton';
import { OfflineStrip } from './OfflineStrip';
import { Text } from './Text';

interface Props {
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
  /** Replaces the default text of the offline strip. */
  offlineMessage?: string;
}

function HeaderFrame({
  offlineMessage,
  children,
}: {
  offlineMessage?: string;
  children: ReactNode;
}) {
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.frame, { paddingTop: insets.top }]}>
      <OfflineStrip message={offlineMessage} />
      {children}
    </View>
  );
}

/** The header of a stack screen, with a back button. */
export function Header({ title, subtitle, trailing, offlineMessage }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <HeaderFrame offlineMessage={offlineMessage}>
      <View style={styles.stackRow}>
        <IconButton icon="arrow-left" label={t('back')} onPress={() => navigation.goBack()} />
        <View style={styles.titles}>
          <Text variant="heading" role="heading" numberOfLines={1}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="caption" color="muted" numberOfLines={2}>
              {subtitle}
            </Text>
          )}
        </View>
        {trailing}
      </View>
    </HeaderFrame>
  );
}

/** The header of a tab, with a large title under its subtitle. */
export function TabHeader({ title, subtitle, trailing, offlineMessage }: Props) {
  return (
    <HeaderFrame offlineMessage={offlineMessage}>
      <View style={styles.tabHeader}>
        {Boolean(subtitle) && (
          <Text color="muted" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
        <View style={styles.tabRow}>
          <Text
            variant="display"
            role="heading"
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.titles}
          >
            {title}
          </Text>
          {trailing}
        </View>
      </View>
    </HeaderFrame>
  );
}

const styles = StyleSheet.create({
  frame: {
    backgroundColor: colors.surface,
    borderBottomColor: colors.border,
    borderBottomWidth: 1,
  },
  stackRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.xs,
    paddingRight: spacing.lg,
    paddingVertical: spacing.sm,
  },
  tabHeader: {
    minHeight: 84,
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  tabRow: { minHeight: 40, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titles: { flex: 1 },
});
