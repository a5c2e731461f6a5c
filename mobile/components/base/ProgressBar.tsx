import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { Text } from './Text';

interface Props {
  /** From 0 to 1. */
  fraction: number;
  /** The accessibility label. */
  label: string;
}

export function ProgressBar({ fraction, label, isOnDark }: Props & { isOnDark?: boolean }) {
  const percent = Math.round(Math.min(1, fraction) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, isOnDark && styles.darkTrack]}
    >
      <View style={[styles.fill, isOnDark && styles.darkFill, { width: `${percent}%` }]} />
    </View>
  );
}

/** A progress bar under its visible label and an optional detail. */
export function LabelledProgress({ fraction, label, detail }: Props & { detail?: string }) {
  return (
    <View style={styles.labelled}>
      <View style={styles.captions}>
        <Text variant="label" style={styles.label}>
          {label}
        </Text>
        <Text variant="caption" color="muted" isTabular>
          {detail}
        </Text>
      </View>
      <ProgressBar fraction={fraction} label={label} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: 3, backgroundColor: colors.border, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: 3, backgroundColor: colors.primary },
  darkTrack: { backgroundColor: colors.muted },
  darkFill: { backgroundColor: colors.inverse },
  labelled: { gap: spacing.sm },
  captions: { flexDirection: 'row', gap: spacing.sm },
  label: { flex: 1 },
});
