import type { NotPossibleReport } from '@shelfroute/core/visitProgress';
import { queryOptions, useMutation, useQuery } from '@tanstack/react-query';

import type { UserContext } from '../services/userContext';
import { discardVisit } from '../services/visits/discardVisit';
import { finishAsNotPossible, finishVisit } from '../services/visits/finishVisit';
import { startVisit, type StartVisitRequest } from '../services/visits/startVisit';
import { getVisitContents, listOpenVisitContents } from '../services/visits/visitContents';
import { useUserContext } from './sessionContexts';
import { getLocalQueryOptions, useLocalQuery } from './useLocalQuery';

export function getVisitQueryOptions(context: UserContext, visitId: string) {
  return queryOptions({
    ...getLocalQueryOptions(context, ['visit', visitId], ['visits', 'draft']),
    queryFn: () => context.database.read((sql) => getVisitContents(sql, visitId)),
  });
}

/** Returns an open or a past visit with its template and media. */
export function useVisit(visitId: string) {
  return useQuery(getVisitQueryOptions(useUserContext(), visitId));
}

/** Returns the unfinished visits, latest first. */
export function useOpenVisits() {
  return useLocalQuery(['openVisits'], ['visits', 'draft'], listOpenVisitContents);
}

/** Resolves with the visit's id. Waiting for the position can take up to 30 s. */
export function useStartVisit() {
  const context = useUserContext();
  return useMutation({ mutationFn: (request: StartVisitRequest) => startVisit(context, request) });
}

export function useFinishVisit(visitId: string) {
  const context = useUserContext();
  return useMutation({ mutationFn: () => finishVisit(context, visitId) });
}

export function useFinishNotPossible(visitId: string) {
  const context = useUserContext();
  return useMutation({
    mutationFn: (report: NotPossibleReport) => finishAsNotPossible(context, visitId, report),
  });
}

export function useDiscardVisit(visitId: string) {
  const context = useUserContext();
  return useMutation({ mutationFn: () => discardVisit(context, visitId) });
}
