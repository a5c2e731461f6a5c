import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/base/Text';
import { Touchable } from '../../components/base/Touchable';
import { DarkScreen } from '../../components/media/DarkScreen';
import { PermissionGate } from '../../components/media/PermissionGate';
import { TorchButton } from '../../components/media/TorchButton';
import { Viewfinder } from '../../components/media/Viewfinder';
import { MIN_RECORDING_DURATION_S } from '../../constants/recording';
import { sizes, spacing } from '../../constants/theme';
import { useCameraCapture } from '../../hooks/useCameraCapture';
import type { CameraHandle } from '../../types/device';
import type { CapturedFile } from '../../types/records';
import { RecordingTimer } from './RecordingTimer';
import { ShutterButton } from './ShutterButton';

const THUMBNAIL_SIZE = 64;

interface Props {
  mode: 'photo' | 'video';
  title: string;
  subtitle: string;
  thumbnail?: ReactNode;
  /** The shutter stays busy until this settles. A rejection is shown to the user. */
  onCapture: (file: CapturedFile) => Promise<unknown>;
}

/** A full-screen camera with its permissions, torch and shutter. */
export function CameraCapture({ mode, title, subtitle, thumbnail, onCapture }: Props) {
  const { t } = useTranslation(['media', 'common']);
  const navigation = useNavigation();
  const cameraRef = useRef<CameraHandle>(null);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isReady, setIsReady] = useState(false);
  const { capture, stopRecording, isBusy, recordedS } = useCameraCapture(cameraRef, onCapture);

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
        {recordedS === null && <View style={styles.thumbnail}>{thumbnail}</View>}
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
      title={title}
      subtitle={subtitle}
      onClose={() => navigation.goBack()}
      trailing={<TorchButton isOn={isTorchOn} onChange={setIsTorchOn} />}
      footer={controls}
    >
      <PermissionGate name="camera" message={t('permission.cameraPurpose')} isOnDark>
        {mode === 'photo' ? (
          viewfinder
        ) : (
          <PermissionGate name="microphone" message={t('permission.microphonePurpose')} isOnDark>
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
  thumbnail: { width: THUMBNAIL_SIZE },
  done: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.md },
});
