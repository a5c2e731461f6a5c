import { notifications } from '@mantine/notifications';

import { getErrorMessage } from './locales/getErrorMessage';

const ERROR_DURATION_MS = 10_000;

export function notifySuccess(message: string): void {
  notifications.show({ message, color: 'success', role: 'status' });
}

export function notifyError(error: unknown): void {
  notifications.show({
    message: getErrorMessage(error),
    color: 'error',
    autoClose: ERROR_DURATION_MS,
  });
}
