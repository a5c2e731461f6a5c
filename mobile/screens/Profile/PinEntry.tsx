import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '../../components/base/IconTile';
import { Text } from '../../components/base/Text';
import { colors, spacing } from '../../constants/theme';
import { useDependencies } from '../../hooks/useDependencies';
import { PIN_LENGTH } from '../../services/AppLock';
import { Keypad } from './Keypad';

const DOT_SIZE = 16;
/** Two lines of text, so that the dots do not move when an error appears. */
const MESSAGE_HEIGHT = 40;

export interface PinEntryProps {
  title: string;
  hint?: string;
  error?: string;
  isBusy?: boolean;
  extraKey?: ReactNode;
  onSubmit: (pin: string) => void;
}

/** Collects a PIN and submits it with its last digit. */
export function PinEntry({
  title,
  hint,
  error,
  isBusy = false,
  extraKey,
  onSubmit,
}: PinEntryProps) {
  const { t } = useTranslation('profile');
  const { haptics } = useDependencies();
  const [digits, setDigits] = useState('');
  const filledCount = isBusy ? PIN_LENGTH : digits.length;

  function appendDigit(digit: string) {
    haptics.tap();
    const pin = digits + digit;
    const isComplete = pin.length === PIN_LENGTH;
    setDigits(isComplete ? '' : pin);
    if (isComplete) onSubmit(pin);
  }

  return (
    <>
      <View style={styles.prompt}>
        <IconTile icon="lock-outline" tone="primary" />
        <Text variant="title" role="heading" align="center">
          {title}
        </Text>
        <View
          accessible
          role="img"
          aria-label={t('lock.enteredDigits', { entered: filledCount, total: PIN_LENGTH })}
          style={styles.dots}
        >
          {Array.from({ length: PIN_LENGTH }, (_, index) => (
            <View key={index} style={[styles.dot, index < filledCount && styles.filledDot]} />
          ))}
        </View>
        <Text
          aria-live="polite"
          color={error ? 'error' : 'muted'}
          align="center"
          style={styles.message}
        >
          {error ?? hint}
        </Text>
      </View>
      <Keypad
        isDisabled={isBusy}
        extraKey={extraKey}
        onDigit={appendDigit}
        onDelete={() => setDigits(digits.slice(0, -1))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  prompt: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.lg },
  dots: { flexDirection: 'row', gap: spacing.lg },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE / 2,
    borderColor: colors.outline,
    borderWidth: 2,
  },
  filledDot: { backgroundColor: colors.primary, borderColor: colors.primary },
  message: { minHeight: MESSAGE_HEIGHT },
});
