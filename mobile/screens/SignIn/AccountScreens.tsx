import { useTranslation } from 'react-i18next';

import { Button } from '../../components/base/Button';
import { TabHeader } from '../../components/base/Header';
import { Screen } from '../../components/base/Screen';
import { Skeleton } from '../../components/base/Skeleton';
import { useSnackbar } from '../../components/base/Snackbar';
import { useAuthState, useSignOut } from '../../hooks/useSession';
import { SignInLayout } from './SignInLayout';

export function AccountLoadingScreen() {
  const { t } = useTranslation('signIn');

  return (
    <Screen header={<TabHeader title={t('appName')} />}>
      <Skeleton hasGaps />
    </Screen>
  );
}

export function AccountErrorScreen() {
  const { t } = useTranslation(['signIn', 'common', 'errors']);
  const { showError } = useSnackbar();
  const { errorCode, retry } = useAuthState();
  const signOut = useSignOut();

  return (
    <SignInLayout
      title={t('failed.title')}
      message={t(`errors:${errorCode ?? 'unexpected'}`, { replace: {} })}
      footer={
        <>
          <Button label={t('common:retry')} onPress={retry} />
          <Button
            variant="text"
            label={t('failed.signOut')}
            isLoading={signOut.isPending}
            onPress={() => signOut.mutate(undefined, { onError: showError })}
          />
        </>
      }
    />
  );
}
