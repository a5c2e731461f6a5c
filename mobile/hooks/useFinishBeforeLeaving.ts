import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

/** Leaving while `isBusy` calls `finish`, and is postponed until `isBusy` is false. */
export function useFinishBeforeLeaving(isBusy: boolean, finish: () => void): void {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isBusy, ({ data }) => {
    setPendingAction(data.action);
    finish();
  });

  useEffect(() => {
    if (pendingAction && !isBusy) navigation.dispatch(pendingAction);
  }, [isBusy, navigation, pendingAction]);
}
