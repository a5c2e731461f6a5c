import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/base/Text';
import { Touchable } from '../../components/base/Touchable';
import { RecordingTimer } from '../../components/camera/RecordingTimer';
import { ShutterButton } from '../../components/camera/ShutterButton';
import { TorchButton } from '../../components/camera/TorchButton';
import { Viewfinder } from '../../components/camera/Viewfinder';
import { DarkScreen } from '../../components/media/DarkScreen';
import { MediaTile } from '../../components/media/MediaTile';
import { PermissionGate } from '../../components/media/PermissionGate';
import { MIN_RECORDING_DURATION_S } from '../../constants/recording';
import { sizes, spacing } from '../../constants/theme';
import { useCameraCapture } from '../../hooks/useCameraCapture';
import { useMedia } from '../../hooks/useMedia';
import { useOpenMediaPreview } from '../../hooks/useOpenMediaPreview';
import type { ScreenProps } from '../../navigation/routes';
import type { CameraHandle } from '../../types/device';

const THUMBNAIL_SIZE = 60;

export function CameraScreen({ navigation, route }: ScreenProps<'Camera'>) {
  const { target, mode, maxCount = Infinity } = route.params;
  const { t } = useTranslation(['media', 'common', 'domain']);
  const cameraRef = useRef<CameraHandle>(null);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isReady, setIsReady] = useState(false);
  const { capture, stopRecording, isBusy, isLeaving, recordedS } = useCameraCapture(
    cameraRef,
    target,
  );
  const items = (useMedia(target).data ?? []).filter(({ kind }) => kind === mode);
  const openPreview = useOpenMediaPreview(items, true);
  const lastItem = items.at(-1);

  const isComplete = items.length >= maxCount && !isBusy && !isLeaving;
  useEffect(() => {
    if (isComplete) navigation.goBack();
  }, [isComplete, navigation]);

  const viewfinder = (
    <Viewfinder
      ref={cameraRef}
      mode={mode}
      isTorchOn={isTorchOn}
      isCapturing={isBusy}
      onReadyChange={setIsReady}
    >
      {mode === 'video' && <RecordingTimer recordedS={recordedS} />}
    </Viewfinder>
  );

  const controls = (
    <View style={styles.controls}>
      <View style={styles.side}>
        {lastItem && recordedS === null && (
          <MediaTile
            item={lastItem}
            index={items.length - 1}
            onPress={openPreview}
            style={styles.thumbnail}
          />
        )}
      </View>
      {recordedS === null ? (
        <ShutterButton
          action={mode === 'photo' ? 'takePhoto' : 'startRecording'}
          isDisabled={!isReady}
          isLoading={isBusy}
          onPress={() => capture(mode)}
        />
      ) : (
        <ShutterButton
          action="stopRecording"
          isDisabled={recordedS < MIN_RECORDING_DURATION_S}
          onPress={stopRecording}
        />
      )}
      <View style={styles.side}>
        <Touchable label={t('common:done')} onPress={() => navigation.goBack()} style={styles.done}>
          <Text variant="heading" color="inverse">
            {t('common:done')}
          </Text>
        </Touchable>
      </View>
    </View>
  );

  return (
    <DarkScreen
      title={t(`domain:mediaKind.${mode}`)}
      subtitle={lastItem && t(`count.${mode}`, { count: items.length })}
      onClose={() => navigation.goBack()}
      trailing={<TorchButton isOn={isTorchOn} onChange={setIsTorchOn} />}
      footer={controls}
    >
      <PermissionGate name="camera" message={t('permission.cameraPurpose')}>
        {mode === 'photo' ? (
          viewfinder
        ) : (
          <PermissionGate name="microphone" message={t('permission.microphonePurpose')}>
            {viewfinder}
          </PermissionGate>
        )}
      </PermissionGate>
    </DarkScreen>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
  side: { flex: 1, alignItems: 'center' },
  thumbnail: { width: THUMBNAIL_SIZE, gap: 0 },
  done: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.md },
});
