import { useNavigation } from '@react-navigation/native';
import { MAX_AUDIO_DURATION_S } from '@shelfroute/core/records/media';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useSnackbar } from '../components/base/Snackbar';
import { MIN_RECORDING_DURATION_S } from '../constants/recording';
import { useDependencies } from './useDependencies';
import { useFinishBeforeLeaving } from './useFinishBeforeLeaving';
import { useIsScreenVisible } from './useIsScreenVisible';
import { useVisitEditor } from './useVisitEditor';

type Phase = 'idle' | 'starting' | 'recording' | 'saving';

/** Records into a visit. The time limit, a call or leaving ends the recording, saves it and closes the screen. */
export function useAudioCapture(visitId: string) {
  const navigation = useNavigation();
  const { useAudioRecorder } = useDependencies();
  const recorder = useAudioRecorder();
  const { showError } = useSnackbar();
  const { addMedia } = useVisitEditor(visitId);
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
    setPhase('saving');
    const recording = await recorder.stop();
    if (recording.durationS < MIN_RECORDING_DURATION_S) return setPhase('idle');
    const durationS = Math.min(Math.round(recording.durationS), MAX_AUDIO_DURATION_S);
    await addMedia({ uri: recording.uri, kind: 'audio', contentType: 'audio/mp4', durationS });
    navigation.goBack();
    setPhase('idle');
  }

  const { mutate: start } = useMutation({ mutationFn: startRecording, onError: reportFailure });
  const { mutate: save } = useMutation({ mutationFn: saveRecording, onError: reportFailure });

  function stop() {
    if (!isRecordingRef.current) return;
    isRecordingRef.current = false;
    save();
  }

  const mustStop =
    phase === 'recording' &&
    (!isVisible || recorder.isInterrupted || recorder.durationS >= MAX_AUDIO_DURATION_S);
  const stopAutomatically = useEffectEvent(stop);
  useEffect(() => {
    if (mustStop) stopAutomatically();
  }, [mustStop]);
  useFinishBeforeLeaving(phase === 'recording' || phase === 'saving', stop);

  return { phase, durationS: recorder.durationS, level: recorder.level, start, stop };
}
