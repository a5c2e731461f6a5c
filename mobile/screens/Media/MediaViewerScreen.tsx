import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type FlatList, StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/base/IconButton';
import { DarkScreen } from '../../components/media/DarkScreen';
import type { ScreenProps } from '../../navigation/routes';
import type { ViewableMedia } from '../../types/media';
import { DeleteMediaButton } from './DeleteMediaButton';
import { MediaPager } from './MediaPager';
import { ZoomedPhoto } from './ZoomedPhoto';

export function MediaViewerScreen({ navigation, route }: ScreenProps<'MediaViewer'>) {
  const { items, initialIndex, openVisitId } = route.params;
  const { t } = useTranslation(['media', 'domain']);
  const pagerRef = useRef<FlatList<ViewableMedia>>(null);
  const [scrolledIndex, setScrolledIndex] = useState(initialIndex);
  const [zoomedId, setZoomedId] = useState<string | null>(null);
  const index = Math.max(0, Math.min(scrolledIndex, items.length - 1));
  const item = items[index];
  if (!item) return null;
  const isZoomed = item.id === zoomedId;

  function removePage(mediaId: string) {
    if (items.length === 1) navigation.goBack();
    else navigation.setParams({ items: items.filter(({ id }) => id !== mediaId) });
  }

  const controls = (
    <View style={styles.controls}>
      <IconButton
        icon="chevron-left"
        label={t('preview.previous')}
        color="inverse"
        isDisabled={index === 0}
        onPress={() => pagerRef.current?.scrollToIndex({ index: index - 1 })}
      />
      {item.kind === 'photo' && (
        <IconButton
          icon={isZoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
          label={t(isZoomed ? 'preview.zoomOut' : 'preview.zoomIn')}
          color="inverse"
          onPress={() => setZoomedId(isZoomed ? null : item.id)}
        />
      )}
      <IconButton
        icon="chevron-right"
        label={t('preview.next')}
        color="inverse"
        isDisabled={index === items.length - 1}
        onPress={() => pagerRef.current?.scrollToIndex({ index: index + 1 })}
      />
    </View>
  );

  return (
    <DarkScreen
      title={t(`domain:mediaKind.${item.kind}`)}
      subtitle={t('preview.pageNumber', { number: index + 1, total: items.length })}
      onClose={() => navigation.goBack()}
      footer={controls}
      trailing={
        openVisitId !== undefined && (
          <DeleteMediaButton visitId={openVisitId} item={item} onDeleted={removePage} />
        )
      }
    >
      <MediaPager
        // After a deletion the pager starts again at `index`.
        key={items.length}
        ref={pagerRef}
        items={items}
        index={index}
        onIndexChange={setScrolledIndex}
      />
      {isZoomed && <ZoomedPhoto item={item} />}
    </DarkScreen>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
