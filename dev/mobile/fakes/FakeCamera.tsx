import { MAX_VIDEO_DURATION_S } from '@shelfroute/core/records/media';
import { compressPhoto } from '@shelfroute/mobile/adapters/compressPhoto';
import type { CameraProps } from '@shelfroute/mobile/types/device';
import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';

import { getPreviewState, subscribeToBarcodes } from '../preview/previewState';
import { drawShelves } from './drawShelves';
import { recordStream, type StreamRecording } from './recordStream';

const SENSOR_SIZE = { width: 1500, height: 2000 };
const FRAME_INTERVAL_MS = 100;
const PAN_PER_FRAME = 0.05;
const PAN_PER_PHOTO = 5;

/** A camera that points at drawn shelves, and pans along them between photos and during a video. */
export function FakeCamera({ ref, isTorchOn, onReady, onError, onBarcode }: CameraProps) {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const offsetRef = useRef(0);
  const recordingRef = useRef<StreamRecording>(null);

  function panCamera(distance: number) {
    offsetRef.current += distance;
    if (canvasRef.current) drawShelves(canvasRef.current, offsetRef.current);
  }

  const startCamera = useEffectEvent(() => {
    if (!getPreviewState().isCameraAvailable) return onError();
    panCamera(Math.floor(Math.random() * 100));
    onReady?.();
  });
  useEffect(() => startCamera(), []);
  useEffect(() => onBarcode && subscribeToBarcodes(onBarcode), [onBarcode]);

  useImperativeHandle(ref, () => ({
    takePhoto() {
      const sensor = Object.assign(document.createElement('canvas'), SENSOR_SIZE);
      drawShelves(sensor, offsetRef.current);
      panCamera(PAN_PER_PHOTO);
      return compressPhoto(sensor.toDataURL('image/jpeg'));
    },
    async recordVideo() {
      if (!canvasRef.current) throw new Error('The camera is not mounted');
      const recording = recordStream(canvasRef.current.captureStream(), 'video/mp4');
      recordingRef.current = recording;
      const interval = setInterval(() => panCamera(PAN_PER_FRAME), FRAME_INTERVAL_MS);
      const timeout = setTimeout(recording.stop, MAX_VIDEO_DURATION_S * 1000);
      const uri = await recording.uri;
      clearInterval(interval);
      clearTimeout(timeout);
      return { uri, contentType: 'video/mp4' };
    },
    stopRecording: () => recordingRef.current?.stop(),
  }));

  return (
    <canvas
      ref={canvasRef}
      data-testid="viewfinder"
      width={540}
      height={720}
      style={{
        position: 'absolute',
        width: '100%',
        height: '100%',
        objectFit: 'cover',
        filter: isTorchOn ? 'brightness(1.25)' : undefined,
      }}
    />
  );
}
