import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useOpenMediaPreview } from '../../hooks/useOpenMediaPreview';
import type { ViewableMedia } from '../../types/media';
import { MediaTile } from './MediaTile';

interface Props {
  items: ViewableMedia[];
  /** The number of columns. The last one shows how many items do not fit. */
  maxCount?: number;
  /** The open visit from which the items can be deleted. */
  openVisitId?: string;
}

/** One row of thumbnails, each of which opens the full-screen preview. */
export function MediaThumbnails({ items, maxCount = 4, openVisitId }: Props) {
  const openPreview = useOpenMediaPreview(items, openVisitId);
  const overflowCount = items.length > maxCount ? items.length - maxCount + 1 : 0;

  return (
    <View style={styles.row}>
      {Array.from({ length: maxCount }, (_, index) => {
        const item = items[index];
        return (
          <View key={item?.id ?? index} style={styles.column}>
            {item && (
              <MediaTile
                item={item}
                index={index}
                onPress={openPreview}
                overflowCount={index === maxCount - 1 ? overflowCount : 0}
              />
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  column: { flex: 1 },
});
