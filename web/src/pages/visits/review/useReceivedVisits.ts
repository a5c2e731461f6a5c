import { queryManaged } from '@shelfroute/client/queries';
import type { Visit } from '@shelfroute/core/records/visit';
import { where } from 'firebase/firestore';

import { useLiveQuery } from '../../../hooks/useLiveQuery';
import { useSession } from '../../../hooks/useSession';
import type { QueryState } from '../../../hooks/useSubscription';

/** Listens to the visits whose `field` equals `value`, omitting those not yet finished and processed. */
export function useReceivedVisits(field: 'id' | 'task_id', value: string): QueryState<Visit[]> {
  const visitsQuery = useLiveQuery(queryManaged(useSession(), 'visits', where(field, '==', value)));
  return { ...visitsQuery, data: visitsQuery.data?.filter((visit) => 'received_at' in visit) };
}
