import { formatTimer } from '@shelfroute/core/formatters';
import { MAX_AUDIO_DURATION_S } from '@shelfroute/core/records/media';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '../../components/base/Button';
import { Card } from '../../components/base/Card';
import { Header } from '../../components/base/Header';
import { LabelledProgress } from '../../components/base/ProgressBar';
import { Screen } from '../../components/base/Screen';
import { Label } from '../../components/base/StatusLabel';
import { Text } from '../../components/base/Text';
import { PermissionGate } from '../../components/media/PermissionGate';
import { MIN_RECORDING_DURATION_S } from '../../constants/recording';
import { spacing } from '../../constants/theme';
import { useAudioCapture } from '../../hooks/useAudioCapture';
import { usePermission } from '../../hooks/usePermission';
import type { ScreenProps } from '../../navigation/routes';
import { LevelMeter } from './LevelMeter';

export function AudioRecorderScreen({ route }: ScreenProps<'AudioRecorder'>) {
  const { t } = useTranslation('media');
  const { state: permissionState } = usePermission('microphone');
  const { phase, durationS, level, start, stop } = useAudioCapture(route.params.visitId);
  const isRecording = phase === 'recording';

  const footer = isRecording ? (
    <Button
      label={t('audio.stop')}
      icon="stop"
      variant="danger"
      isDisabled={durationS < MIN_RECORDING_DURATION_S}
      onPress={stop}
    />
  ) : (
    <Button
      label={t('startRecording')}
      icon="microphone"
      isDisabled={permissionState !== 'granted'}
      isLoading={phase !== 'idle'}
      onPress={start}
    />
  );

  return (
    <Screen header={<Header title={t('audio.title')} />} footer={footer} isScrollable={false}>
      <PermissionGate name="microphone" message={t('permission.microphonePurpose')}>
        <ScrollView contentContainerStyle={styles.content}>
          <Card style={styles.recorder}>
            <Label
              text={t(isRecording ? 'audio.recording' : 'audio.ready')}
              tone={isRecording ? 'error' : 'muted'}
            />
            <LevelMeter level={isRecording ? level : 0} />
            <Text variant="display" role="timer" isTabular>
              {formatTimer(durationS)}
            </Text>
            <Text color="muted" align="center">
              {t('audio.hint')}
            </Text>
          </Card>
          <LabelledProgress
            fraction={durationS / MAX_AUDIO_DURATION_S}
            label={t('audio.remaining')}
            detail={formatTimer(Math.ceil(MAX_AUDIO_DURATION_S - durationS))}
          />
        </ScrollView>
      </PermissionGate>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg },
  recorder: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.lg },
});
