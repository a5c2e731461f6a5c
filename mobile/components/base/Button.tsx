import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { type ColorName, colors, radii, sizes, spacing } from '../../constants/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const APPEARANCES = {
  primary: { content: 'inverse', background: 'primary', border: 'primary' },
  secondary: { content: 'primary', background: 'surface', border: 'border' },
  danger: { content: 'inverse', background: 'error', border: 'error' },
  text: { content: 'primary', background: 'transparent', border: 'transparent' },
  dangerText: { content: 'error', background: 'transparent', border: 'transparent' },
} satisfies Record<string, Record<'content' | 'background' | 'border', ColorName>>;

const DISABLED_APPEARANCE = { content: 'muted', background: 'border', border: 'border' } as const;

interface Props {
  label: string;
  onPress: () => void;
  variant?: keyof typeof APPEARANCES;
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled,
  isLoading,
  style,
}: Props) {
  const isFilled = variant === 'primary' || variant === 'danger';
  const enabledAppearance = APPEARANCES[variant];
  const disabledAppearance = isFilled
    ? DISABLED_APPEARANCE
    : ({ ...enabledAppearance, content: 'muted' } as const);
  const { content, background, border } = isDisabled ? disabledAppearance : enabledAppearance;

  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      style={[
        styles.button,
        isFilled && styles.filled,
        { backgroundColor: colors[background], borderColor: colors[border] },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[content]} aria-hidden />}
      {icon && !isLoading && <Icon name={icon} size="md" color={content} />}
      <Text variant="heading" color={content} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  filled: { minHeight: sizes.button },
  label: { flexShrink: 1 },
});
