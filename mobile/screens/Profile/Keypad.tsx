import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/base/IconButton';
import { Text } from '../../components/base/Text';
import { Touchable } from '../../components/base/Touchable';
import { colors, radii, sizes, spacing } from '../../constants/theme';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

interface Props {
  isDisabled: boolean;
  onDigit: (digit: string) => void;
  onDelete: () => void;
  /** Shown to the left of the zero key. */
  extraKey?: ReactNode;
}

export function Keypad({ isDisabled, onDigit, onDelete, extraKey }: Props) {
  const { t } = useTranslation('profile');

  const renderKey = (digit: string) => (
    <Touchable
      key={digit}
      label={digit}
      disabled={isDisabled}
      onPress={() => onDigit(digit)}
      style={[styles.cell, styles.key]}
    >
      <Text variant="title">{digit}</Text>
    </Touchable>
  );

  return (
    <View style={styles.keypad}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits[0]} style={styles.row}>
          {digits.map(renderKey)}
        </View>
      ))}
      <View style={styles.row}>
        <View style={styles.cell}>{extraKey}</View>
        {renderKey('0')}
        <View style={styles.cell}>
          <IconButton icon="backspace-outline" label={t('lock.deleteDigit')} onPress={onDelete} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  cell: {
    flex: 1,
    minHeight: sizes.touchTarget + spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderColor: colors.transparent,
    borderWidth: 1,
  },
  key: { backgroundColor: colors.surface, borderColor: colors.border, borderRadius: radii.control },
});
