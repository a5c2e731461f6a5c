import { Alert } from '@mantine/core';
import { useNetwork } from '@mantine/hooks';
import { mdiAlertCircleOutline, mdiCloudOffOutline } from '@mdi/js';
import { getErrorCode } from '@shelfroute/core/errors';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../components/Icon';
import { getErrorMessage } from '../../locales/getErrorMessage';

/** Whether sending the same request again can succeed. */
export function isRetryable(error: unknown): boolean {
  return ['timeout', 'unreachable', 'email_not_sent'].includes(getErrorCode(error));
}

/** Says that the browser is offline, or else why the last request failed. */
export function SignInAlert({ error }: { error: Error | null }) {
  const { t } = useTranslation('signIn');
  const { online: isOnline } = useNetwork();
  if (isOnline && !error) return null;

  const tone = isOnline ? 'error' : 'warning';
  return (
    <Alert
      color={tone}
      icon={<Icon path={isOnline ? mdiAlertCircleOutline : mdiCloudOffOutline} />}
    >
      {isOnline ? getErrorMessage(error) : t('offline')}
    </Alert>
  );
}
