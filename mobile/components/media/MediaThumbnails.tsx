import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useOpenMediaViewer } from '../../hooks/useOpenMediaViewer';
import type { ViewableMedia } from '../../types/media';
import { MediaTile } from './MediaTile';

/** The last column shows how many items do not fit. */
const COLUMN_COUNT = 4;

interface Props {
  items: ViewableMedia[];
  /** The open visit from which the items can be deleted. */
  openVisitId?: string;
}

/** One row of thumbnails, each of which opens the full-screen preview. */
export function MediaThumbnails({ items, openVisitId }: Props) {
  const openViewer = useOpenMediaViewer(items, openVisitId);
  const overflowCount = items.length > COLUMN_COUNT ? items.length - COLUMN_COUNT + 1 : 0;

  return (
    <View style={styles.row}>
      {Array.from({ length: COLUMN_COUNT }, (_, index) => {
        const item = items[index];
        return (
          <View key={item?.id ?? index} style={styles.column}>
            {item && (
              <MediaTile
                item={item}
                index={index}
                onPress={openViewer}
                overflowCount={index === COLUMN_COUNT - 1 ? overflowCount : 0}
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
