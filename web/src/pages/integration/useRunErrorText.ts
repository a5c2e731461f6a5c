import { AppError, type ErrorCode } from '@shelfroute/core/errors';
import type { RunError } from '@shelfroute/core/records/integrationRun';
import { formatErrorCause, type ReadErrorCode } from '@shelfroute/importers/errors';

import { useSession } from '../../hooks/useSession';
import { getErrorMessage } from '../../locales/getErrorMessage';

/** Returns a function that gives a stored error in the user's words. */
export function useRunErrorText() {
  const { locale } = useSession().user;
  return ({ origin, code, parameters }: RunError): string =>
    origin === 'file'
      ? formatErrorCause({ rowNumber: null, code: code as ReadErrorCode, parameters }, locale)
      : getErrorMessage(new AppError(code as ErrorCode, code, parameters));
}
