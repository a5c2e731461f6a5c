import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';

/** The height of each bar at full level, as a fraction of the meter's height. */
const BAR_SCALES = [0.2, 0.35, 0.6, 0.45, 0.8, 0.65, 1, 0.7, 0.85, 0.5, 0.6, 0.35, 0.2];
const METER_HEIGHT = 96;
const BAR_WIDTH = 6;

/** Shows that the microphone hears sound. `level` is from 0 to 1. */
export function LevelMeter({ level }: { level: number }) {
  return (
    <View aria-hidden style={styles.meter}>
      {BAR_SCALES.map((scale, index) => (
        <View key={index} style={[styles.bar, { height: METER_HEIGHT * scale * level }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { height: METER_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  bar: {
    width: BAR_WIDTH,
    minHeight: BAR_WIDTH,
    borderRadius: BAR_WIDTH / 2,
    backgroundColor: colors.primary,
  },
});
