import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

/**
 * Going back while `isBusy` calls `finish`, and leaves the screen once `isBusy` is false.
 * Returns whether the user has asked to leave.
 */
export function useFinishBeforeLeaving(isBusy: boolean, finish: () => void): boolean {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isBusy, ({ data }) => {
    setPendingAction(data.action);
    finish();
  });

  useEffect(() => {
    if (pendingAction && !isBusy) navigation.dispatch(pendingAction);
  }, [isBusy, navigation, pendingAction]);

  return pendingAction !== null;
}
