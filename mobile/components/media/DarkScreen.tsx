import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, sizes, spacing } from '../../constants/theme';
import { IconButton } from '../base/IconButton';
import { Text } from '../base/Text';

interface Props {
  title: string;
  subtitle?: string;
  onClose: () => void;
  trailing?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** The black frame of the camera, the scanner and the media preview. */
export function DarkScreen({ title, subtitle, onClose, trailing, footer, children }: Props) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      {isFocused && <StatusBar style="light" />}
      <View style={styles.header}>
        <IconButton icon="close" label={t('close')} color="inverse" onPress={onClose} />
        <View style={styles.fill}>
          <Text variant="heading" role="heading" color="inverse" align="center" numberOfLines={1}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="caption" color="inverseMuted" align="center" numberOfLines={1}>
              {subtitle}
            </Text>
          )}
        </View>
        <View style={styles.trailing}>{trailing}</View>
      </View>
      <View style={styles.fill}>{children}</View>
      {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.camera },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, padding: spacing.sm },
  fill: { flex: 1 },
  trailing: { minWidth: sizes.touchTarget },
  footer: { gap: spacing.md, padding: spacing.lg },
});
