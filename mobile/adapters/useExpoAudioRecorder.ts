import {
  type RecordingOptions,
  RecordingPresets,
  setAudioModeAsync,
  useAudioRecorder,
  useAudioRecorderState,
} from 'expo-audio';
import { useKeepAwake } from 'expo-keep-awake';

import type { AudioRecorder } from '../types/device';

/** Mono AAC: about 2.4 MB for five minutes. The low-quality preset is AMR, which browsers lack. */
const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};
const POLL_INTERVAL_MS = 100;
const SILENCE_DB = -60;

export function useExpoAudioRecorder(): AudioRecorder {
  const recorder = useAudioRecorder(RECORDING_OPTIONS);
  const state = useAudioRecorderState(recorder, POLL_INTERVAL_MS);
  useKeepAwake();

  return {
    // Pausing keeps the duration, and stopping resets it.
    isInterrupted: !state.isRecording && state.durationMillis > 0,
    durationS: state.durationMillis / 1000,
    level: Math.max(0, 1 - (state.metering ?? SILENCE_DB) / SILENCE_DB),
    async start() {
      await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
      // Given the options, iOS creates a new file instead of overwriting the previous one.
      await recorder.prepareToRecordAsync(RECORDING_OPTIONS);
      recorder.record();
    },
    async stop() {
      const { url, durationMillis } = recorder.getStatus();
      await recorder.stop();
      await setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true });
      if (!url) throw new Error('The audio recorder reported no url');
      return { uri: url, durationS: durationMillis / 1000 };
    },
  };
}
