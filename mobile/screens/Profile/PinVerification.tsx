import { useTranslation } from 'react-i18next';

import { useSnackbar } from '../../components/base/Snackbar';
import { useLockMutation, useLockSettings } from '../../hooks/useAppLock';
import { useDependencies } from '../../hooks/useDependencies';
import { useSignOutAndRemovePin } from '../../hooks/useSignOutAndRemovePin';
import { MAX_PIN_ATTEMPT_COUNT } from '../../services/AppLock';
import { PinEntry, type PinEntryProps } from './PinEntry';

interface Props extends Pick<PinEntryProps, 'title' | 'hint' | 'extraKey'> {
  onVerified: () => void;
}

/** Asks for the stored PIN, and signs the user out when no attempts remain. */
export function PinVerification({ onVerified, ...entryProps }: Props) {
  const { t } = useTranslation('profile');
  const { haptics } = useDependencies();
  const { showMessage } = useSnackbar();
  const signOut = useSignOutAndRemovePin();
  const count = useLockSettings().data?.remainingAttemptCount ?? MAX_PIN_ATTEMPT_COUNT;

  const verification = useLockMutation(async (lock, pin: string) => {
    const result = await lock.verifyPin(pin);
    if (result === 'correct') return onVerified();
    haptics.notify('error');
    if (result === 'exhausted') {
      await signOut.mutateAsync();
      showMessage('profile:lock.exhausted');
    }
  });

  return (
    <PinEntry
      {...entryProps}
      error={count < MAX_PIN_ATTEMPT_COUNT ? t('lock.wrongPin', { count }) : undefined}
      isBusy={verification.isPending}
      onSubmit={verification.mutate}
    />
  );
}
