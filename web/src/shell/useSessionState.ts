import { getReference } from '@shelfroute/client/queries';
import { awaitResponse } from '@shelfroute/client/request';
import { AppError } from '@shelfroute/core/errors';
import type { Role } from '@shelfroute/core/records/user';
import { skipToken, useQuery } from '@tanstack/react-query';
import type { User as AuthUser } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFirestore as getLiteFirestore } from 'firebase/firestore/lite';
import { useMemo } from 'react';

import { useDependencies } from '../hooks/useDependencies';
import { useLiveRecord } from '../hooks/useLiveQuery';
import type { Session } from '../hooks/useSession';

/** The rules refuse a token whose role claim differs from the user's document. */
async function ensureRoleClaim(authUser: AuthUser, role: Role): Promise<true> {
  for (const forceRefresh of [false, true]) {
    const { claims } = await awaitResponse(authUser.getIdTokenResult(forceRefresh));
    if (claims.role === role) return true;
  }
  throw new AppError('forbidden', `the refreshed token lacks the role claim "${role}"`);
}

/** Follows the user's document and organisation. `session` is set for an active manager or admin. */
export function useSessionState(authUser: AuthUser) {
  const { firebaseApp } = useDependencies();
  const firestore = getFirestore(firebaseApp);
  const liteFirestore = getLiteFirestore(firebaseApp);

  const userQuery = useLiveRecord(getReference(firestore, 'users', authUser.uid));
  const user = userQuery.data;
  const panelUser = user?.active && user.role !== 'worker' ? user : null;

  const claimQuery = useQuery({
    queryKey: ['roleClaim', authUser.uid, panelUser?.role],
    queryFn: panelUser ? () => ensureRoleClaim(authUser, panelUser.role) : skipToken,
    // The server changes the document before the claims.
    retry: 3,
    staleTime: Infinity,
    gcTime: 0,
  });

  const organisationQuery = useLiveRecord(
    panelUser && claimQuery.data
      ? getReference(firestore, 'organisations', panelUser.org_id)
      : null,
  );
  const organisation = organisationQuery.data;

  const session = useMemo<Session | null>(
    () =>
      panelUser && organisation
        ? { user: panelUser, organisation, firestore, liteFirestore }
        : null,
    [panelUser, organisation, firestore, liteFirestore],
  );

  return {
    user,
    session,
    error: userQuery.error ?? claimQuery.error ?? organisationQuery.error,
    retry: () => {
      userQuery.refetch();
      organisationQuery.refetch();
    },
  };
}
