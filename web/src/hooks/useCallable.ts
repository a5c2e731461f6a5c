import { callFunction } from '@shelfroute/client/callFunction';
import type {
  CallableContract,
  CallableInput,
  CallableOutput,
} from '@shelfroute/core/callables/contract';
import { useMutation } from '@tanstack/react-query';

import { notifyError, notifySuccess } from '../notifications';
import { useDependencies } from './useDependencies';

interface CallableOptions<Input, Output> {
  successMessage?: string | ((response: Output, request: Input) => string);
  onSuccess?: (response: Output, request: Input) => void;
  timeoutMs?: number;
  /** The caller shows the mutation's `error` in its form, so no notification is needed. */
  isErrorInline?: boolean;
}

/** Returns a mutation that calls a function and reports its result as a notification. */
export function useCallable<Contract extends CallableContract>(
  contract: Contract,
  options: CallableOptions<CallableInput<Contract>, CallableOutput<Contract>> = {},
) {
  const { functions } = useDependencies();
  const { successMessage, onSuccess, timeoutMs } = options;
  return useMutation({
    mutationFn: (request: CallableInput<Contract>) =>
      callFunction(functions, contract, request, timeoutMs),
    onSuccess: (response, request) => {
      const message =
        typeof successMessage === 'function' ? successMessage(response, request) : successMessage;
      if (message) notifySuccess(message);
      onSuccess?.(response, request);
    },
    onError: options.isErrorInline ? undefined : notifyError,
  });
}
