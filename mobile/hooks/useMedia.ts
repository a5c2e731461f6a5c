import { useMemo } from 'react';

import type { MediaTarget } from '../types/media';
import { useVisit } from './useVisits';

/** Returns the media of `target` in capture order. `items` is undefined while loading. */
export function useMedia({ visitId, questionId }: MediaTarget) {
  const { data: contents, error, refetch } = useVisit(visitId);
  const media = contents?.media;
  const items = useMemo(
    () => media?.filter((item) => item.question_id === questionId),
    [media, questionId],
  );
  return { items, error, refetch };
}
