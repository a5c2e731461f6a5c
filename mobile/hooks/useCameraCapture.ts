import { MAX_VIDEO_DURATION_S } from '@shelfroute/core/records/media';
import { useMutation } from '@tanstack/react-query';
import { type RefObject, useEffect, useState } from 'react';

import { useSnackbar } from '../components/base/Snackbar';
import type { CameraHandle } from '../types/device';
import type { CapturedFile } from '../types/records';
import { useDependencies } from './useDependencies';
import { useFinishBeforeLeaving } from './useFinishBeforeLeaving';
import { useIsScreenVisible } from './useIsScreenVisible';

const TIMER_INTERVAL_MS = 250;

/** Passes each capture to `onCapture`. Leaving the screen or the app ends a recording and keeps it. */
export function useCameraCapture(
  cameraRef: RefObject<CameraHandle | null>,
  onCapture: (file: CapturedFile) => Promise<unknown>,
) {
  const { haptics } = useDependencies();
  const { showError } = useSnackbar();
  const isVisible = useIsScreenVisible();
  /** Null when no video is being recorded. */
  const [recordedS, setRecordedS] = useState<number | null>(null);

  async function takePhoto(camera: CameraHandle) {
    const uri = await camera.takePhoto();
    return { uri, kind: 'photo', contentType: 'image/jpeg', durationS: null } as const;
  }

  async function recordVideo(camera: CameraHandle) {
    const startedAt = performance.now();
    const getElapsedS = () =>
      Math.min((performance.now() - startedAt) / 1000, MAX_VIDEO_DURATION_S);
    const interval = setInterval(() => setRecordedS(getElapsedS()), TIMER_INTERVAL_MS);
    setRecordedS(0);
    try {
      const video = await camera.recordVideo();
      return { ...video, kind: 'video', durationS: Math.round(getElapsedS()) } as const;
    } finally {
      clearInterval(interval);
      setRecordedS(null);
    }
  }

  const capture = useMutation({
    async mutationFn(mode: 'photo' | 'video') {
      const camera = cameraRef.current;
      if (!camera) throw new Error(`Cannot capture a ${mode}: the camera is not mounted`);
      haptics.tap();
      const file = await (mode === 'photo' ? takePhoto(camera) : recordVideo(camera));
      await onCapture(file);
    },
    onError: showError,
  });

  const isRecording = recordedS !== null;
  function stopRecording() {
    if (isRecording) cameraRef.current?.stopRecording();
  }

  useFinishBeforeLeaving(capture.isPending, stopRecording);
  useEffect(() => {
    if (isRecording && !isVisible) cameraRef.current?.stopRecording();
  }, [cameraRef, isRecording, isVisible]);

  return {
    capture: capture.mutate,
    stopRecording,
    isBusy: capture.isPending,

    recordedS,
  };
}
