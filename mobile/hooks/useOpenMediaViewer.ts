import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { ViewableMedia } from '../types/media';

/** Returns a function that opens `items` full screen. With `openVisitId` they can be deleted there. */
export function useOpenMediaViewer(items: ViewableMedia[] | undefined, openVisitId?: string) {
  const navigation = useNavigation();
  return useCallback(
    (initialIndex: number) => {
      if (items) navigation.navigate('MediaViewer', { items, initialIndex, openVisitId });
    },
    [items, navigation, openVisitId],
  );
}
