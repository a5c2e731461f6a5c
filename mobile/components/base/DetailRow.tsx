import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { Text } from './Text';

interface Props {
  label: string;
  /** Shown beside `label` when both fit on a line, and under it otherwise. */
  value?: string;
  isMuted?: boolean;
  /** Rendered under both. */
  children?: ReactNode;
}

/** A read-only row of a `ListCard`. */
export function DetailRow({ label, value, isMuted, children }: Props) {
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <Text color="muted" style={styles.text}>
          {label}
        </Text>
        {Boolean(value) && (
          <Text
            variant={isMuted ? 'body' : 'bodyStrong'}
            color={isMuted ? 'muted' : 'text'}
            style={styles.text}
          >
            {value}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  texts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    rowGap: spacing.xs,
  },
  text: { flexShrink: 1 },
});
