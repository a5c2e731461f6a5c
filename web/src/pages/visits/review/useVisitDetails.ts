import { queryManaged } from '@shelfroute/client/queries';
import { fetchVisitDetails, type VisitDetails } from '@shelfroute/client/visitDetails';
import type { Visit } from '@shelfroute/core/records/visit';
import { useQuery } from '@tanstack/react-query';
import { where } from 'firebase/firestore';

import { useLiveQuery } from '../../../hooks/useLiveQuery';
import { useSession } from '../../../hooks/useSession';
import type { QueryState } from '../../../hooks/useSubscription';

/** Reads the details of `visit` once, and then follows the files that had not arrived by then. */
export function useVisitDetails(visit: Visit): QueryState<VisitDetails> {
  const session = useSession();
  const {
    data: details,
    error,
    refetch,
  } = useQuery({
    queryKey: ['visitDetails', visit.id],
    queryFn: () => fetchVisitDetails(session, visit),
  });

  const isMediaMissing =
    details !== undefined && details.mediaItems.length < visit.media_ids.length;
  const uploadedItems = useLiveQuery(
    isMediaMissing
      ? queryManaged(
          session,
          'mediaItems',
          where('task_id', '==', visit.task_id),
          where('upload_state', '==', 'done'),
        )
      : null,
  ).data;
  const mediaItems =
    uploadedItems &&
    visit.media_ids.flatMap((id) => uploadedItems.filter((item) => item.id === id));

  return { data: details && mediaItems ? { ...details, mediaItems } : details, error, refetch };
}
