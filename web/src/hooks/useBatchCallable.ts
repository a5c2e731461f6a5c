import { callFunction } from '@shelfroute/client/callFunction';
import type {
  CallableContract,
  CallableInput,
  CallableOutput,
} from '@shelfroute/core/callables/contract';
import { MINUTE_MS } from '@shelfroute/core/days';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';

import { useDependencies } from './useDependencies';

const BATCH_TIMEOUT_MS = MINUTE_MS;

/**
 * Returns a mutation that sends requests one after another and stops at the first failure.
 * `completedCount` is the number of requests that have succeeded in the present attempt.
 * After `stopSending`, the mutation succeeds with the responses up to that of the request in flight.
 */
export function useBatchCallable<Contract extends CallableContract>(contract: Contract) {
  const { functions } = useDependencies();
  const [completedCount, setCompletedCount] = useState(0);
  const isStoppedRef = useRef(false);
  const mutation = useMutation({
    mutationFn: async (requests: CallableInput<Contract>[]) => {
      const responses: CallableOutput<Contract>[] = [];
      setCompletedCount(0);
      isStoppedRef.current = false;
      for (const request of requests) {
        responses.push(await callFunction(functions, contract, request, BATCH_TIMEOUT_MS));
        setCompletedCount(responses.length);
        if (isStoppedRef.current) break;
      }
      return responses;
    },
  });
  function stopSending() {
    isStoppedRef.current = true;
  }

  return { ...mutation, completedCount, stopSending };
}
