import { MAX_MEDIA_SIZE_BYTES, MAX_VIDEO_DURATION_S } from '@shelfroute/core/records/media';
import { type BarcodeSettings, CameraView } from 'expo-camera';
import { File } from 'expo-file-system';
import { useKeepAwake } from 'expo-keep-awake';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { CameraProps } from '../types/device';
import { compressPhoto } from './compressPhoto';

const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ['ean13', 'ean8', 'upc_a', 'code128'] };
/** About 19 MB for a video of the maximum duration. */
const VIDEO_BITS_PER_SECOND = 2_500_000;
/** Leaves room for the index that the encoder appends after it reaches the limit. */
const MAX_RECORDING_SIZE_BYTES = MAX_MEDIA_SIZE_BYTES - 2 * 1024 * 1024;

export function ExpoCamera({ ref, mode, isTorchOn, onReady, onError, onBarcode }: CameraProps) {
  const viewRef = useRef<CameraView>(null);
  useKeepAwake();

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const picture = await viewRef.current?.takePictureAsync();
      if (!picture) throw new Error('takePictureAsync returned no picture');
      try {
        return await compressPhoto(picture.uri);
      } finally {
        new File(picture.uri).delete();
      }
    },
    async recordVideo() {
      const video = await viewRef.current?.recordAsync({
        maxDuration: MAX_VIDEO_DURATION_S,
        maxFileSize: MAX_RECORDING_SIZE_BYTES,
        // iOS defaults to HEVC, which many browsers cannot play, and then ignores the bit rate.
        codec: 'avc1',
      });
      if (!video) throw new Error('recordAsync returned no video');
      const contentType = video.uri.endsWith('.mov') ? 'video/quicktime' : 'video/mp4';
      return { uri: video.uri, contentType };
    },
    stopRecording: () => viewRef.current?.stopRecording(),
  }));

  return (
    <CameraView
      ref={viewRef}
      style={StyleSheet.absoluteFill}
      mode={mode === 'photo' ? 'picture' : 'video'}
      enableTorch={isTorchOn}
      videoQuality="720p"
      videoBitrate={VIDEO_BITS_PER_SECOND}
      responsiveOrientationWhenOrientationLocked
      barcodeScannerSettings={BARCODE_SETTINGS}
      onBarcodeScanned={onBarcode && (({ data }) => onBarcode(data))}
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}
