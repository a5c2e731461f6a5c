import {
  type AudioStatus,
  setAudioModeAsync,
  useAudioPlayer,
  useAudioPlayerStatus,
} from 'expo-audio';

import type { AudioPlayback } from '../types/device';

const UPDATE_INTERVAL_MS = 200;
const END_TOLERANCE_S = 0.1;

function getPlaybackStatus({ error, playing, isBuffering }: AudioStatus): AudioPlayback['status'] {
  if (error) return 'failed';
  if (playing) return 'playing';
  return isBuffering ? 'loading' : 'paused';
}

function isAtEnd({
  currentTime,
  duration,
}: Pick<AudioStatus, 'currentTime' | 'duration'>): boolean {
  return duration > 0 && currentTime >= duration - END_TOLERANCE_S;
}

export function useExpoAudioPlayback(uri: string): AudioPlayback {
  const player = useAudioPlayer(uri, { updateInterval: UPDATE_INTERVAL_MS });
  const status = useAudioPlayerStatus(player);

  async function startPlayback() {
    await setAudioModeAsync({ playsInSilentMode: true });
    // A player that has reached the end does not rewind by itself.
    if (isAtEnd(player)) await player.seekTo(0);
    player.play();
  }

  return {
    status: getPlaybackStatus(status),
    positionS: status.currentTime,
    isAtEnd: isAtEnd(status),
    play: () => void startPlayback(),
    pause: () => player.pause(),
    seekTo: (positionS) => void player.seekTo(positionS),
  };
}
