import { MAX_AUDIO_DURATION_S } from '@shelfroute/core/records/media';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useSnackbar } from '../components/base/Snackbar';
import { MIN_RECORDING_DURATION_S } from '../constants/recording';
import type { MediaTarget } from '../types/media';
import { useDependencies } from './useDependencies';
import { useFinishBeforeLeaving } from './useFinishBeforeLeaving';
import { useIsScreenVisible } from './useIsScreenVisible';
import { useAddMedia } from './useMedia';

type Phase = 'idle' | 'starting' | 'recording' | 'saving' | 'saved';

/** Records into `target`. The time limit, a call or leaving ends the recording and keeps it. */
export function useAudioCapture(target: MediaTarget) {
  const { useAudioRecorder } = useDependencies();
  const recorder = useAudioRecorder();
  const { showError } = useSnackbar();
  const addMedia = useAddMedia();
  const isVisible = useIsScreenVisible();
  const [phase, setPhase] = useState<Phase>('idle');
  const isRecordingRef = useRef(false);

  function reportFailure(error: unknown) {
    showError(error);
    setPhase('idle');
  }

  async function startRecording() {
    setPhase('starting');
    await recorder.start();
    isRecordingRef.current = true;
    setPhase('recording');
  }

  async function saveRecording() {
    if (!isRecordingRef.current) return;
    isRecordingRef.current = false;
    setPhase('saving');
    const recording = await recorder.stop();
    if (recording.durationS < MIN_RECORDING_DURATION_S) return setPhase('idle');
    const durationS = Math.min(Math.round(recording.durationS), MAX_AUDIO_DURATION_S);
    await addMedia.mutateAsync({
      target,
      file: { uri: recording.uri, kind: 'audio', contentType: 'audio/mp4', durationS },
    });
    setPhase('saved');
  }

  const start = () => void startRecording().catch(reportFailure);
  const stop = () => void saveRecording().catch(reportFailure);

  const mustStop =
    phase === 'recording' &&
    (!isVisible || recorder.isInterrupted || recorder.durationS >= MAX_AUDIO_DURATION_S);
  const stopAutomatically = useEffectEvent(stop);
  useEffect(() => {
    if (mustStop) stopAutomatically();
  }, [mustStop]);
  const isLeaving = useFinishBeforeLeaving(phase === 'recording' || phase === 'saving', stop);

  return { phase, isLeaving, durationS: recorder.durationS, level: recorder.level, start, stop };
}
