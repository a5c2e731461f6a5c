import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/base/Text';
import { colors, radii, spacing } from '../../constants/theme';

/** Dims the picture around the area where the user should hold the barcode. */
export function ScanFrame({ hint }: { hint: string }) {
  return (
    <View style={StyleSheet.absoluteFill}>
      <View style={[styles.shade, styles.above]}>
        <Text variant="bodyMedium" color="inverse" align="center">
          {hint}
        </Text>
      </View>
      <View style={styles.row}>
        <View style={styles.shade} />
        <View style={styles.window}>
          <View style={styles.outline} />
        </View>
        <View style={styles.shade} />
      </View>
      <View style={[styles.shade, styles.below]} />
    </View>
  );
}

const styles = StyleSheet.create({
  shade: { flex: 1, backgroundColor: colors.cameraOverlay },
  above: { flex: 2, justifyContent: 'flex-end', padding: spacing.lg },
  below: { flex: 4 },
  row: { flexDirection: 'row', zIndex: 1 },
  window: { width: '78%', aspectRatio: 1.8, zIndex: 1 },
  outline: {
    flex: 1,
    margin: -spacing.xs,
    borderColor: colors.inverse,
    borderWidth: spacing.xs,
    borderRadius: radii.control,
  },
});
