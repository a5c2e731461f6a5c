import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { ViewableMedia } from '../types/device';

/** Returns a function that opens the full-screen preview of `items` at an index. */
export function useOpenMediaPreview(items: ViewableMedia[] | undefined, canDelete = false) {
  const navigation = useNavigation();
  return useCallback(
    (initialIndex: number) => {
      if (items) navigation.navigate('MediaPreview', { items, initialIndex, canDelete });
    },
    [canDelete, items, navigation],
  );
}
