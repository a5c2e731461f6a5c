import { useNavigation } from '@react-navigation/native';
import { MEDIA_KINDS, type MediaKind } from '@shelfroute/core/records/media';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/base/Icon';
import { Text } from '../../components/base/Text';
import { Touchable } from '../../components/base/Touchable';
import { colors, radii, spacing } from '../../constants/theme';

const ICONS = {
  photo: 'camera-outline',
  video: 'video-outline',
  audio: 'microphone-outline',
} as const;

export function CaptureButtons({ visitId }: { visitId: string }) {
  const { t } = useTranslation(['media', 'domain']);
  const navigation = useNavigation();

  function openCapture(kind: MediaKind) {
    if (kind === 'audio') navigation.navigate('AudioRecorder', { visitId });
    else navigation.navigate('Camera', { target: { visitId, questionId: null }, mode: kind });
  }

  return (
    <View style={styles.row}>
      {MEDIA_KINDS.map((kind) => (
        <Touchable
          key={kind}
          label={t(`add.${kind}`)}
          onPress={() => openCapture(kind)}
          style={styles.button}
        >
          <Icon name={ICONS[kind]} color="primary" />
          <Text variant="bodyStrong" color="primary">
            {t(`domain:mediaKind.${kind}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm, marginBottom: spacing.xs },
  button: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.primaryTint,
  },
});
