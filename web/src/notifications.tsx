import { notifications } from '@mantine/notifications';
import { mdiCheck, mdiExclamation } from '@mdi/js';

import { Icon } from './components/Icon';
import { getErrorMessage } from './locales/getErrorMessage';

const ERROR_DURATION_MS = 10_000;

export function notifySuccess(message: string): void {
  notifications.show({
    message,
    color: 'success',
    icon: <Icon path={mdiCheck} size={18} />,
    role: 'status',
  });
}

export function notifyError(error: unknown): void {
  notifications.show({
    message: getErrorMessage(error),
    color: 'error',
    icon: <Icon path={mdiExclamation} size={18} />,
    autoClose: ERROR_DURATION_MS,
  });
}
