import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from '../../components/base/Button';
import { Icon } from '../../components/base/Icon';
import { Text } from '../../components/base/Text';
import { colors, spacing } from '../../constants/theme';
import { useDependencies } from '../../hooks/useDependencies';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useMediaUri } from '../../hooks/useMediaUri';
import type { ViewableMedia } from '../../types/media';
import { AudioPlayer } from './AudioPlayer';

interface Props {
  item: ViewableMedia;
  /** Only the active page holds a player. */
  isActive: boolean;
}

export function MediaPage({ item, isActive }: Props) {
  const { t } = useTranslation(['media', 'common', 'domain']);
  const { VideoPlayer } = useDependencies();
  const getErrorMessage = useErrorMessage();
  const { data: uri, error, refetch } = useMediaUri(item);
  const [hasFailed, setHasFailed] = useState(false);
  const reportFailure = () => setHasFailed(true);

  async function reloadFile() {
    await refetch();
    setHasFailed(false);
  }

  if (hasFailed || (error && !uri)) {
    return (
      <View style={styles.centred}>
        <Icon name="cloud-off-outline" size="xl" color="inverseMuted" />
        <Text color="inverse" align="center">
          {error ? getErrorMessage(error) : t('preview.failed')}
        </Text>
        <Button label={t('common:retry')} variant="secondary" onPress={reloadFile} />
      </View>
    );
  }
  if (!uri || item.kind === 'photo') {
    return (
      <View style={styles.centred}>
        <ActivityIndicator color={colors.inverse} aria-hidden />
        {uri && (
          <Image
            source={{ uri, cacheKey: item.id }}
            alt={t('domain:mediaKind.photo')}
            contentFit="contain"
            cachePolicy="memory"
            style={StyleSheet.absoluteFill}
            onError={reportFailure}
          />
        )}
      </View>
    );
  }
  if (!isActive) return null;
  return item.kind === 'video' ? (
    <VideoPlayer uri={uri} onError={reportFailure} />
  ) : (
    <AudioPlayer uri={uri} durationS={item.duration_s ?? 0} onError={reportFailure} />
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
