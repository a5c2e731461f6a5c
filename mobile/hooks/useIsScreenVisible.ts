import { useIsFocused } from '@react-navigation/native';

import { useIsLocked } from './useAppLock';
import { useIsAppActive } from './useIsAppActive';

/** False while another screen, another app or the lock screen is in front. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const isLocked = useIsLocked();
  return isFocused && isAppActive && !isLocked;
}
