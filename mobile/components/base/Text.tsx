import { Text as NativeText, StyleSheet, type TextProps, type TextStyle } from 'react-native';

import { type ColorName, colors, type TextVariant, typography } from '../../constants/theme';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
  /** Gives digits equal widths, for money, time and quantities. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  isTabular,
  style,
  ...props
}: Props) {
  return (
    <NativeText
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        isTabular && styles.tabular,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
