import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '../../components/base/Header';
import { Screen } from '../../components/base/Screen';
import { useSnackbar } from '../../components/base/Snackbar';
import { useLockMutation } from '../../hooks/useAppLock';
import type { ScreenProps } from '../../navigation/routes';
import { MAX_PIN_ATTEMPT_COUNT } from '../../services/AppLock';
import { verificationPassed } from '../../store/appLockSlice';
import { useAppDispatch } from '../../store/hooks';
import { PinEntry } from './PinEntry';
import { PinVerification } from './PinVerification';

export function PinSetupScreen({ navigation, route }: ScreenProps<'PinSetup'>) {
  const { action } = route.params;
  const { t } = useTranslation('profile');
  const dispatch = useAppDispatch();
  const { showMessage } = useSnackbar();
  const [isVerified, setIsVerified] = useState(action === 'create');
  const [firstPin, setFirstPin] = useState<string | null>(null);
  const [hasMismatch, setHasMismatch] = useState(false);

  const savePin = useLockMutation(async (lock, pin: string) => {
    await lock.setPin(pin);
    dispatch(verificationPassed());
    showMessage('profile:lock.pinSaved');
    navigation.goBack();
  });
  const removePin = useLockMutation(async (lock) => {
    await lock.removePin();
    showMessage('profile:lock.turnedOff');
    navigation.goBack();
  });

  function submitNewPin(pin: string) {
    if (pin === firstPin) return savePin.mutate(pin);
    setHasMismatch(firstPin !== null);
    setFirstPin(firstPin === null ? pin : null);
  }

  return (
    <Screen header={<Header title={t('lock.title')} />}>
      {isVerified ? (
        <PinEntry
          title={t(firstPin === null ? 'lock.choosePin' : 'lock.repeatPin')}
          hint={
            firstPin === null
              ? t('lock.choosePinHint', { attemptCount: MAX_PIN_ATTEMPT_COUNT })
              : undefined
          }
          error={hasMismatch ? t('lock.mismatch') : undefined}
          isBusy={savePin.isPending}
          onSubmit={submitNewPin}
        />
      ) : (
        <PinVerification
          title={t('lock.enterCurrentPin')}
          onVerified={() => (action === 'remove' ? removePin.mutate() : setIsVerified(true))}
        />
      )}
    </Screen>
  );
}
