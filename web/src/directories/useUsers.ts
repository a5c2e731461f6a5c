import { queryManaged } from '@shelfroute/client/queries';
import { isActiveWorker } from '@shelfroute/core/assignment';
import type { User } from '@shelfroute/core/records/user';
import { useMemo } from 'react';

import { useLiveQuery } from '../hooks/useLiveQuery';
import { useSession } from '../hooks/useSession';
import type { Directory } from './directoryContext';
import { compareText } from './namedRecords';

/** Returns the users that the signed-in user manages, deactivated ones included, sorted by name. */
export function useUsers(): Directory<User> {
  const { data, error, refetch } = useLiveQuery(queryManaged(useSession(), 'users'));
  const users = useMemo(
    () => data?.toSorted((first, second) => compareText(first.full_name, second.full_name)),
    [data],
  );
  return { data: users, error, refetch };
}

/** Returns the active field workers of `useUsers`. */
export function useWorkers(): Directory<User> {
  const { data, error, refetch } = useUsers();
  const workers = useMemo(() => data?.filter(isActiveWorker), [data]);
  return { data: workers, error, refetch };
}
