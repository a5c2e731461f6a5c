import { formatTimer } from '@shelfroute/core/formatters';
import { MAX_VIDEO_DURATION_S } from '@shelfroute/core/records/media';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/base/Text';
import { colors, radii, spacing } from '../../constants/theme';

/** `recordedS` is null before the recording starts. */
export function RecordingTimer({ recordedS }: { recordedS: number | null }) {
  return (
    <View role="timer" style={[styles.timer, recordedS !== null && styles.recording]}>
      <Text variant="bodyStrong" color="inverse" isTabular>
        {formatTimer(recordedS ?? 0)} / {formatTimer(MAX_VIDEO_DURATION_S)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  timer: {
    alignSelf: 'center',
    marginTop: spacing.lg,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.label,
    backgroundColor: colors.cameraOverlay,
  },
  recording: { backgroundColor: colors.error },
});
