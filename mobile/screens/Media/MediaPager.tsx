import { type Ref, useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import type { ViewableMedia } from '../../types/media';
import { MediaPage } from './MediaPage';

/** The visible page and one on each side, which bounds the number of decoded photos. */
const RENDERED_PAGE_COUNT = 3;

interface Props {
  ref: Ref<FlatList<ViewableMedia>>;
  items: ViewableMedia[];
  index: number;
  onIndexChange: (index: number) => void;
}

export function MediaPager({ ref, items, index, onIndexChange }: Props) {
  const { width } = useWindowDimensions();
  const [height, setHeight] = useState(0);
  const [initialIndex] = useState(index);
  const isVisible = useIsScreenVisible();

  return (
    <FlatList
      ref={ref}
      data={items}
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      initialScrollIndex={initialIndex}
      initialNumToRender={1}
      windowSize={RENDERED_PAGE_COUNT}
      getItemLayout={(_, itemIndex) => ({
        length: width,
        offset: width * itemIndex,
        index: itemIndex,
      })}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      onScroll={({ nativeEvent }) => onIndexChange(Math.round(nativeEvent.contentOffset.x / width))}
      renderItem={({ item, index: itemIndex }) => (
        <View style={{ width, height }} aria-hidden={itemIndex !== index}>
          <MediaPage item={item} isActive={isVisible && itemIndex === index} />
        </View>
      )}
      style={styles.pager}
    />
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1 },
});
