import { StackActions, useNavigation } from '@react-navigation/native';

import { useSnackbar } from '../../components/base/Snackbar';
import { useDependencies } from '../../hooks/useDependencies';

/** Returns the mutation callbacks of a Finish: confirm and return to Today, or show the error. */
export function useFinishCallbacks() {
  const navigation = useNavigation();
  const { haptics } = useDependencies();
  const { showMessage, showError } = useSnackbar();

  function onSuccess() {
    haptics.notify('success');
    showMessage('visit:finished');
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Today' }));
  }

  return { onSuccess, onError: showError };
}
