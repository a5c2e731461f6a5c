import { getErrorTranslation } from '@shelfroute/core/errors';
import { useTranslation } from 'react-i18next';

/** Returns a function that translates any thrown value into a message for the user. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation(['errors']);

  return (error) => {
    const [key, parameters] = getErrorTranslation(error);
    return t(key, { replace: parameters });
  };
}
