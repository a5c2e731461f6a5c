import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { useDependencies } from '../../hooks/useDependencies';
import type { ViewableMedia } from '../../types/device';
import { Button } from '../base/Button';
import { Icon } from '../base/Icon';
import { Text } from '../base/Text';
import { AudioPlayer } from './AudioPlayer';

interface Props {
  item: ViewableMedia;
  /** Only the active page holds a player. */
  isActive: boolean;
}

export function MediaPage({ item: { kind, uri, duration_s }, isActive }: Props) {
  const { t } = useTranslation(['media', 'common', 'domain']);
  const { VideoPlayer } = useDependencies();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const reportFailure = () => setStatus('failed');

  if (uri === null || status === 'failed') {
    return (
      <View style={styles.centred}>
        <Icon name="cloud-off-outline" size="xl" color="inverseMuted" />
        <Text color="inverse" align="center">
          {t(uri === null ? 'preview.unavailable' : 'preview.failed')}
        </Text>
        {uri !== null && (
          <Button
            label={t('common:retry')}
            variant="secondary"
            onPress={() => setStatus('loading')}
          />
        )}
      </View>
    );
  }
  if (kind === 'photo') {
    return (
      <View style={styles.centred}>
        {status === 'loading' && <ActivityIndicator color={colors.inverse} />}
        <Image
          source={uri}
          alt={t('domain:mediaKind.photo')}
          contentFit="contain"
          style={StyleSheet.absoluteFill}
          onLoad={() => setStatus('loaded')}
          onError={reportFailure}
        />
      </View>
    );
  }
  if (!isActive) return null;
  return kind === 'video' ? (
    <VideoPlayer uri={uri} onError={reportFailure} />
  ) : (
    <AudioPlayer uri={uri} durationS={duration_s ?? 0} onError={reportFailure} />
  );
}

const styles = StyleSheet.create({
  centred: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xxl,
  },
});
