import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type FlatList, StyleSheet, View } from 'react-native';

import { ConfirmDialog } from '../../components/base/Dialog';
import { IconButton } from '../../components/base/IconButton';
import { useSnackbar } from '../../components/base/Snackbar';
import { Text } from '../../components/base/Text';
import { DarkScreen } from '../../components/media/DarkScreen';
import { MediaPager } from '../../components/media/MediaPager';
import { useDeleteMedia } from '../../hooks/useMedia';
import type { ScreenProps } from '../../navigation/routes';
import type { ViewableMedia } from '../../types/device';

export function MediaPreviewScreen({ navigation, route }: ScreenProps<'MediaPreview'>) {
  const { items, initialIndex, canDelete } = route.params;
  const { t } = useTranslation(['media', 'common', 'domain']);
  const { showError } = useSnackbar();
  const deleteMedia = useDeleteMedia();
  const pagerRef = useRef<FlatList<ViewableMedia>>(null);
  const [scrolledIndex, setScrolledIndex] = useState(initialIndex);
  const [isConfirming, setIsConfirming] = useState(false);
  const index = Math.max(0, Math.min(scrolledIndex, items.length - 1));
  const item = items[index];
  if (!item) return null;

  function deleteItem(mediaId: string) {
    const remainingItems = items.filter(({ id }) => id !== mediaId);
    deleteMedia.mutate(mediaId, {
      onSuccess() {
        if (remainingItems.length === 0) navigation.goBack();
        else navigation.setParams({ items: remainingItems });
      },
      onError: (error) => showError(error),
      onSettled: () => setIsConfirming(false),
    });
  }

  const pagination = (
    <View style={styles.pagination}>
      <IconButton
        icon="chevron-left"
        label={t('preview.previous')}
        color="inverse"
        isDisabled={index === 0}
        onPress={() => pagerRef.current?.scrollToIndex({ index: index - 1 })}
      />
      <Text variant="bodyMedium" color="inverse" isTabular>
        {t('preview.pageNumber', { number: index + 1, total: items.length })}
      </Text>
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
      onClose={() => navigation.goBack()}
      footer={items.length > 1 && pagination}
      trailing={
        canDelete && (
          <IconButton
            icon="trash-can-outline"
            label={t('common:delete')}
            color="inverse"
            onPress={() => setIsConfirming(true)}
          />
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
      <ConfirmDialog
        isVisible={isConfirming}
        title={t(`confirmDelete.${item.kind}`)}
        message={t('confirmDelete.message')}
        confirmLabel={t('common:delete')}
        isDestructive
        isLoading={deleteMedia.isPending}
        onConfirm={() => deleteItem(item.id)}
        onDismiss={() => setIsConfirming(false)}
      />
    </DarkScreen>
  );
}

const styles = StyleSheet.create({
  pagination: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
