import { getDay, MINUTE_MS } from '@shelfroute/core/days';
import { useSyncExternalStore } from 'react';

import { useSession } from './useSession';

function subscribeToClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, MINUTE_MS);
  return () => clearInterval(timer);
}

/** Returns the current `yyyy-MM-dd` day in the organisation's time zone. */
export function useToday(): string {
  const { organisation } = useSession();
  return useSyncExternalStore(subscribeToClock, () => getDay(Date.now(), organisation.time_zone));
}
