import { type ReactNode, useEffect } from 'react';
import { BackHandler, Keyboard, Modal, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { useIsLocked, useLockSettings } from '../hooks/useAppLock';
import { useIsAppActive } from '../hooks/useIsAppActive';
import { UnlockScreen } from '../screens/Profile/UnlockScreen';
import { shouldLock } from '../services/AppLock';
import { verificationExpired, verificationPassed } from '../store/appLockSlice';
import { useAppDispatch } from '../store/hooks';

/** Covers `children` with the lock screen. They stay mounted, so the user resumes where they were. */
export function AppLockGate({ children }: { children: ReactNode }) {
  const dispatch = useAppDispatch();
  const { isPending } = useLockSettings();
  const isLocked = useIsLocked();
  const isAppActive = useIsAppActive();

  useEffect(() => {
    if (isAppActive) return;
    const backgroundedAt = Date.now();
    // The cleanup runs on the return to the foreground.
    return () => {
      if (shouldLock(backgroundedAt, Date.now())) dispatch(verificationExpired());
    };
  }, [dispatch, isAppActive]);

  // The store outlives this component: after a sign-out, or when Android destroys the activity.
  useEffect(() => () => void dispatch(verificationExpired()), [dispatch]);

  useEffect(() => {
    if (isLocked) Keyboard.dismiss();
  }, [isLocked]);

  if (isPending) return null;
  return (
    <>
      {/* The modal appears a few frames later, and the screens must not show until then. */}
      <View style={[styles.screens, isLocked && styles.hidden]}>{children}</View>
      {isLocked && (
        // A native modal also covers open dialogs, and takes Android's back button.
        <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={BackHandler.exitApp}>
          <Portal.Host>
            <UnlockScreen onUnlock={() => dispatch(verificationPassed())} />
          </Portal.Host>
        </Modal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
  hidden: { opacity: 0 },
});
