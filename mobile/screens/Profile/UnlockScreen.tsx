import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../components/base/Button';
import { ConfirmDialog } from '../../components/base/Dialog';
import { IconButton } from '../../components/base/IconButton';
import { Screen } from '../../components/base/Screen';
import { useLockMutation, useLockSettings } from '../../hooks/useAppLock';
import { useBiometrics } from '../../hooks/useBiometrics';
import { useSession } from '../../hooks/useSession';
import { useSignOutAndRemovePin } from '../../hooks/useSignOutAndRemovePin';
import { PinVerification } from './PinVerification';

export function UnlockScreen({ onUnlock }: { onUnlock: () => void }) {
  const { t } = useTranslation('profile');
  const { user } = useSession();
  const insets = useSafeAreaInsets();
  const biometrics = useBiometrics();
  const signOut = useSignOutAndRemovePin();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);
  const { data: settings } = useLockSettings();
  const usesBiometrics = Boolean(settings?.usesBiometrics) && biometrics.isAvailable;

  const { mutate: unlockWithBiometrics } = useLockMutation(async (lock) => {
    if (!(await biometrics.authenticate())) return;
    await lock.resetAttempts();
    onUnlock();
  });

  useEffect(() => {
    if (usesBiometrics) unlockWithBiometrics();
  }, [unlockWithBiometrics, usesBiometrics]);

  return (
    <Screen header={<View style={{ height: insets.top }} />}>
      <StatusBar style="dark" />
      <PinVerification
        title={t('lock.enterPin')}
        hint={user.full_name}
        onVerified={onUnlock}
        extraKey={
          usesBiometrics && (
            <IconButton
              icon="fingerprint"
              label={t('lock.useBiometrics')}
              color="primary"
              onPress={unlockWithBiometrics}
            />
          )
        }
      />
      <Button
        label={t('lock.forgotPin')}
        variant="text"
        onPress={() => setIsConfirmingSignOut(true)}
      />
      <ConfirmDialog
        isVisible={isConfirmingSignOut}
        title={t('lock.forgotPin')}
        message={t('lock.forgotPinHint')}
        confirmLabel={t('signOut.action')}
        isDestructive
        isLoading={signOut.isPending}
        onConfirm={signOut.mutate}
        onDismiss={() => setIsConfirmingSignOut(false)}
      />
    </Screen>
  );
}
