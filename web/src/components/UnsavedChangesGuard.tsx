import { useWindowEvent } from '@mantine/hooks';
import { modals } from '@mantine/modals';
import { useEffect, useEffectEvent } from 'react';
import { type BlockerFunction, NavigationType, useBlocker } from 'react-router';

import { useConfirmDiscard } from '../hooks/useConfirmDiscard';

/** A page changes its own URL parameters without losing input, but Back can close its dialog. */
export const isLeavingPage: BlockerFunction = ({ historyAction, currentLocation, nextLocation }) =>
  historyAction === NavigationType.Pop || nextLocation.pathname !== currentLocation.pathname;

/**
 * Asks before the user navigates away, reloads or closes the tab. Mount it only while there is
 * unsaved input, because the router supports one blocker at a time.
 */
export function UnsavedChangesGuard() {
  const blocker = useBlocker(isLeavingPage);
  const confirmDiscard = useEffectEvent(useConfirmDiscard());
  useWindowEvent('beforeunload', (event) => event.preventDefault());

  // Each blocked navigation yields a new `blocker`, so cancelling needs no reset.
  useEffect(() => {
    if (blocker.state !== 'blocked') return;
    const modalId = confirmDiscard(blocker.proceed);
    return () => modals.close(modalId);
  }, [blocker]);

  return null;
}
