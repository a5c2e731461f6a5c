import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, use } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '../../constants/theme';

interface Props {
  header?: ReactNode;
  /** The primary action, fixed above the safe area and the keyboard. */
  footer?: ReactNode;
  /** Set to false when `children` is a list or a map; it then has no padding. */
  isScrollable?: boolean;
  children?: ReactNode;
}

export function Screen({ header, footer, isScrollable = true, children }: Props) {
  const insets = useSafeAreaInsets();
  // The tab bar already clears the bottom safe area.
  const bottomInset = use(BottomTabBarHeightContext) === undefined ? insets.bottom : 0;

  return (
    <View
      style={[styles.screen, { paddingBottom: bottomInset }, Boolean(footer) && styles.withFooter]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.screen}>
        {header}
        {isScrollable ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        ) : (
          <View style={styles.screen}>{children}</View>
        )}
        {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

/** The gap between the cards of a virtualised list. */
export function ListGap() {
  return <View style={styles.gap} />;
}

/** The `contentContainerStyle` of a list inside a screen that is not scrollable. */
export const listContentStyle = { padding: spacing.lg } as const;

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  withFooter: { backgroundColor: colors.surface },
  content: { flexGrow: 1, padding: spacing.lg, gap: spacing.md },
  gap: { height: spacing.md },
  footer: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.surface,
    borderTopColor: colors.border,
    borderTopWidth: 1,
  },
});
