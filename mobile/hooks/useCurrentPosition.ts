import { type Coordinates, getDistanceM } from '@shelfroute/core/geo';
import { useEffect, useState } from 'react';

import { useDependencies } from './useDependencies';
import { useIsScreenVisible } from './useIsScreenVisible';
import { usePermission } from './usePermission';

/** A smaller change is GPS noise and does not cause a render. */
const MIN_MOVEMENT_M = 10;

/** Follows the phone's position while the screen is visible. It never asks for permission. */
export function useCurrentPosition(): Coordinates | null {
  const { location } = useDependencies();
  const { state } = usePermission('location');
  const isScreenVisible = useIsScreenVisible();
  const [position, setPosition] = useState<Coordinates | null>(null);
  const isAllowed = state === 'granted' || state === 'approximate';

  useEffect(() => {
    if (!isAllowed || !isScreenVisible) return;
    const followFix = (fix: Coordinates) =>
      setPosition((previous) =>
        previous && getDistanceM(previous, fix) < MIN_MOVEMENT_M ? previous : fix,
      );
    // A rejection means that location services are off, and the position then stays unknown.
    location.getLastKnownFix().then(
      (fix) => setPosition((previous) => previous ?? fix),
      () => undefined,
    );
    // A prompt hides the screen, so dismissing it would rerun this effect and prompt again.
    const subscription = location.watchFixes(followFix, { mayPrompt: false }).catch(() => null);
    return () => void subscription.then((stopWatching) => stopWatching?.());
  }, [isAllowed, isScreenVisible, location]);

  return isAllowed ? position : null;
}
