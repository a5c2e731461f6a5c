import { useSnackbar } from '../../components/base/Snackbar';
import { usePermission } from '../../hooks/usePermission';
import { useStartVisit } from '../../hooks/useVisits';
import type { StartVisitRequest } from '../../services/visits/startVisit';

/** Starts a visit only with location permission, which it asks for the first time. */
export function useVisitStarter() {
  const { showError } = useSnackbar();
  const permission = usePermission('location');
  const mutation = useStartVisit();

  async function start(request: StartVisitRequest, onStarted: (visitId: string) => void) {
    const state =
      permission.state === 'undetermined' ? await permission.request() : permission.state;
    if (state === 'granted' || state === 'approximate')
      mutation.mutate(request, { onSuccess: onStarted, onError: showError });
  }

  return {
    start,
    isStarting: mutation.isPending,
    isBlocked: permission.state === undefined || permission.state === 'denied',
  };
}
