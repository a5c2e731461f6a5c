import { formatTimer } from '@shelfroute/core/formatters';
import { Image } from 'expo-image';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';
import { useDependencies } from '../../hooks/useDependencies';
import { useMediaUri } from '../../hooks/useMediaUri';
import type { ViewableMedia } from '../../types/media';
import { Icon } from '../base/Icon';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';

const APPEARANCES = {
  photo: { icon: 'image-outline', content: 'muted', background: colors.mutedTint },
  video: { icon: 'play-circle', content: 'inverse', background: colors.navy },
  audio: { icon: 'waveform', content: 'primary', background: colors.primaryTint },
} as const;

interface Props {
  item: ViewableMedia;
  index: number;
  onPress: (index: number) => void;
  /** The number of further items that this tile stands for. */
  overflowCount?: number;
  style?: StyleProp<ViewStyle>;
}

/** expo-image decodes the photo at the tile's size, not the file's. */
function PhotoThumbnail({ item }: { item: ViewableMedia }) {
  const { data: uri } = useMediaUri(item);
  // A signed URL changes with each request, so the item's id is the cache key.
  const source = uri ? { uri, cacheKey: item.id } : null;
  return (
    <Image
      source={source}
      recyclingKey={item.id}
      cachePolicy="memory"
      alt=""
      style={StyleSheet.absoluteFill}
    />
  );
}

function VideoFrame({ item }: { item: ViewableMedia }) {
  const { VideoThumbnail } = useDependencies();
  const { data: uri } = useMediaUri(item);
  if (!uri) return null;
  return (
    <>
      <VideoThumbnail key={item.id} uri={uri} />
      <View style={[StyleSheet.absoluteFill, styles.shade]} />
    </>
  );
}

export const MediaTile = memo(function MediaTile(props: Props) {
  const { item, index, onPress, overflowCount = 0, style } = props;
  const { t } = useTranslation('domain');
  const { icon, content, background } = APPEARANCES[item.kind];

  return (
    <Touchable
      label={`${t(`mediaKind.${item.kind}`)} ${index + 1}`}
      onPress={() => onPress(index)}
      style={[styles.tile, { backgroundColor: background }, style]}
    >
      {item.kind === 'video' && <VideoFrame item={item} />}
      <Icon name={icon} size="xl" color={content} />
      {item.duration_s !== null && (
        <Text variant="caption" color={content} isTabular>
          {formatTimer(item.duration_s)}
        </Text>
      )}
      {item.kind === 'photo' && <PhotoThumbnail item={item} />}
      {overflowCount > 0 && (
        <View style={[StyleSheet.absoluteFill, styles.overflow]}>
          <Text variant="title" color="inverse" isTabular>
            +{overflowCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  tile: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.control,
    overflow: 'hidden',
  },
  shade: { backgroundColor: colors.cameraOverlay },
  overflow: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.navy },
});
