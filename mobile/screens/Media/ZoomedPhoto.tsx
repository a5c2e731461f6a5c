import { Image } from 'expo-image';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { colors } from '../../constants/theme';
import { useMediaUri } from '../../hooks/useMediaUri';
import type { ViewableMedia } from '../../types/media';

/** Large enough to read a price tag on a shelf photo. */
const ZOOMED_WIDTH = 1000;

/** Covers its parent with an enlarged photo that scrolls in both directions. */
export function ZoomedPhoto({ item }: { item: ViewableMedia }) {
  const { t } = useTranslation('domain');
  const { data: uri } = useMediaUri(item);
  const [aspectRatio, setAspectRatio] = useState(1);
  const horizontalRef = useRef<ScrollView>(null);

  return (
    <ScrollView
      style={[StyleSheet.absoluteFill, styles.cover]}
      contentContainerStyle={styles.content}
    >
      <ScrollView
        ref={horizontalRef}
        horizontal
        style={styles.row}
        onLayout={({ nativeEvent }) =>
          horizontalRef.current?.scrollTo({
            x: (ZOOMED_WIDTH - nativeEvent.layout.width) / 2,
            animated: false,
          })
        }
      >
        <Image
          source={{ uri, cacheKey: item.id }}
          alt={t('mediaKind.photo')}
          cachePolicy="memory"
          style={{ width: ZOOMED_WIDTH, height: ZOOMED_WIDTH / aspectRatio }}
          onLoad={({ source }) => setAspectRatio(source.width / source.height)}
        />
      </ScrollView>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  cover: { backgroundColor: colors.camera },
  content: { flexGrow: 1, justifyContent: 'center' },
  row: { flexGrow: 0 },
});
