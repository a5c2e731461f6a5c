import { callFunction } from '@shelfroute/client/callFunction';
import { requestCodeContract } from '@shelfroute/core/callables/auth';
import { useMutation } from '@tanstack/react-query';

import { useDependencies } from '../../hooks/useDependencies';

export interface SentCode {
  email: string;
  /** The instant from which the server accepts another request. */
  resendAt: number;
}

export function useRequestCode(onSent: (sentCode: SentCode) => void) {
  const { functions } = useDependencies();
  return useMutation({
    mutationFn: (email: string) => callFunction(functions, requestCodeContract, { email }),
    onSuccess: ({ resend_delay_s }, email) =>
      onSent({ email, resendAt: Date.now() + resend_delay_s * 1000 }),
  });
}
