import { render } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { verificationPassed } from '../store/appLockSlice';
import { createAppStore } from '../store/store';
import { AppLockGate } from './AppLockGate';

jest.mock('../hooks/useAppLock', () => ({
  useIsLocked: () => false,
  useLockSettings: () => ({ isPending: false }),
}));
jest.mock('../screens/Profile/UnlockScreen', () => ({ UnlockScreen: () => null }));

test('the PIN is required again after the interface unmounts', () => {
  const store = createAppStore();
  store.dispatch(verificationPassed());
  const { unmount } = render(
    <Provider store={store}>
      <AppLockGate>{null}</AppLockGate>
    </Provider>,
  );

  unmount();

  expect(store.getState().appLock.isVerified).toBe(false);
});
