import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../constants/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MAX_INLINE_OPTION_COUNT = 3;
const MAX_INLINE_LABEL_LENGTH = 9;

const INDICATOR_ICONS = {
  radio: { selected: 'radiobox-marked', unselected: 'radiobox-blank' },
  checkbox: { selected: 'checkbox-marked', unselected: 'checkbox-blank-outline' },
} as const;

/** Returns `values` with `value` removed if it is there, and appended otherwise. */
export function toggleValue<Value>(values: readonly Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}

interface Props<Value> {
  /** The accessibility label of the group. */
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  selectedValues: readonly Value[];
  isMultiple?: boolean;
  onPress: (value: Value) => void;
}

/** Radio buttons or checkboxes. A few short single-choice options share one row. */
export function ChoiceGroup<Value extends string | boolean>({
  label,
  options,
  selectedValues,
  isMultiple,
  onPress,
}: Props<Value>) {
  const role = isMultiple ? 'checkbox' : 'radio';
  const isInline =
    !isMultiple &&
    options.length <= MAX_INLINE_OPTION_COUNT &&
    options.every((option) => option.label.length <= MAX_INLINE_LABEL_LENGTH);

  return (
    <View
      role={isMultiple ? 'group' : 'radiogroup'}
      aria-label={label}
      style={[styles.group, isInline && styles.inlineGroup]}
    >
      {options.map((option) => {
        const isSelected = selectedValues.includes(option.value);
        return (
          <Touchable
            key={String(option.value)}
            role={role}
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onPress(option.value)}
            style={[styles.option, isInline && styles.inlineOption, isSelected && styles.selected]}
          >
            {!isInline && (
              <Icon
                name={INDICATOR_ICONS[role][isSelected ? 'selected' : 'unselected']}
                color={isSelected ? 'primary' : 'outline'}
              />
            )}
            <Text variant="bodyStrong" color={isSelected ? 'primary' : 'text'} style={styles.label}>
              {option.label}
            </Text>
            {option.icon && (
              <View style={styles.icon}>
                <Icon name={option.icon} color={isSelected ? 'primary' : 'muted'} />
              </View>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  inlineGroup: { flexDirection: 'row' },
  option: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  inlineOption: { flex: 1, justifyContent: 'center', paddingHorizontal: spacing.xs },
  selected: { backgroundColor: colors.primaryTint, borderColor: colors.primary },
  label: { flexShrink: 1 },
  icon: { marginLeft: 'auto' },
});
