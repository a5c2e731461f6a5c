import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useDependencies } from './useDependencies';

export function useBiometrics() {
  const { t } = useTranslation(['profile', 'common']);
  const { biometrics } = useDependencies();
  const { data: isAvailable = false } = useQuery({
    queryKey: ['biometrics'],
    queryFn: () => biometrics.isAvailable(),
    staleTime: 0,
  });

  return {
    isAvailable,
    authenticate: () =>
      biometrics.authenticate({ prompt: t('lock.biometricsPrompt'), cancel: t('common:cancel') }),
  };
}
