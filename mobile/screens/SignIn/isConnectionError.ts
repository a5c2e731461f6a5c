import { getErrorCode } from '@shelfroute/core/errors';

/** Whether the same request may succeed if it is sent again. */
export function isConnectionError(error: unknown): boolean {
  const code = getErrorCode(error);
  return code === 'timeout' || code === 'unreachable';
}
