import { formatTimer } from '@shelfroute/core/formatters';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/base/IconButton';
import { ProgressBar } from '../../components/base/ProgressBar';
import { Text } from '../../components/base/Text';
import { colors, spacing } from '../../constants/theme';
import { useDependencies } from '../../hooks/useDependencies';
import { LevelMeter } from './LevelMeter';

const SEEK_STEP_S = 10;
const PLAY_BUTTON_SIZE = 68;

interface Props {
  uri: string;
  durationS: number;
  onError: () => void;
}

/** Starts playing on mount, as the video player does. */
export function AudioPlayer({ uri, durationS, onError }: Props) {
  const { t } = useTranslation('media');
  const { useAudioPlayback } = useDependencies();
  const { status, positionS, isAtEnd, play, pause, seekTo } = useAudioPlayback(uri);
  const isPlaying = status === 'playing';
  // `durationS` is rounded, so the player's position can end short of it.
  const elapsedS = isAtEnd ? durationS : positionS;

  const startPlayback = useEffectEvent(play);
  useEffect(() => startPlayback(), []);
  useEffect(() => {
    if (status === 'failed') onError();
  }, [onError, status]);

  return (
    <View style={styles.player}>
      <View style={styles.centred}>
        {status === 'loading' ? (
          <ActivityIndicator color={colors.inverse} />
        ) : (
          <LevelMeter level={1} />
        )}
      </View>
      <ProgressBar
        fraction={elapsedS / Math.max(1, durationS)}
        label={t('preview.position')}
        isOnDark
      />
      <Text color="inverseMuted" align="center" role="timer" isTabular>
        {formatTimer(elapsedS)} / {formatTimer(durationS)}
      </Text>
      <View style={styles.centred}>
        <IconButton
          icon="rewind-10"
          label={t('preview.rewind')}
          color="inverse"
          onPress={() => seekTo(Math.max(0, positionS - SEEK_STEP_S))}
        />
        <IconButton
          icon={isPlaying ? 'pause' : 'play'}
          label={t(isPlaying ? 'preview.pause' : 'preview.play')}
          background="inverse"
          onPress={isPlaying ? pause : play}
          style={styles.playButton}
        />
        <IconButton
          icon="fast-forward-10"
          label={t('preview.fastForward')}
          color="inverse"
          onPress={() => seekTo(Math.min(durationS, positionS + SEEK_STEP_S))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  player: { flex: 1, justifyContent: 'center', gap: spacing.lg, padding: spacing.xxl },
  centred: {
    minHeight: 96,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
  },
  playButton: {
    width: PLAY_BUTTON_SIZE,
    height: PLAY_BUTTON_SIZE,
    borderRadius: PLAY_BUTTON_SIZE / 2,
  },
});
