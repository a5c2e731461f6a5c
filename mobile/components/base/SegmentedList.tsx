import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { CardSegment } from './Card';

interface Props<Item> extends Pick<
  FlashListProps<Item>,
  'ListFooterComponent' | 'onEndReached' | 'refreshControl'
> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactNode;
  ListHeaderComponent?: ReactElement | null;
  ListEmptyComponent?: ReactElement | null;
}

/** A virtualised list that looks like one card. */
export function SegmentedList<Item>({
  items,
  getKey,
  renderRow,
  ListEmptyComponent,
  ...props
}: Props<Item>) {
  // FlashList does not stretch its empty component, which would stay at the top of the screen.
  if (items.length === 0) {
    return (
      <ScrollView
        keyboardShouldPersistTaps="handled"
        refreshControl={props.refreshControl}
        contentContainerStyle={[styles.content, styles.empty]}
      >
        {props.ListHeaderComponent}
        {ListEmptyComponent}
      </ScrollView>
    );
  }

  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === items.length - 1}>
          {renderRow(item)}
        </CardSegment>
      )}
      // New rows are added at the top, and must push the others down.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  empty: { flexGrow: 1 },
});
