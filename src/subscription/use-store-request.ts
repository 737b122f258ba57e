import { useCallback, useRef } from 'react';

export const STORE_TIMEOUT_MS = 10_000;

export type StoreFailure = 'timedOut' | 'unavailable';

export type RequestStatus<Result> = { type: 'waiting' } | { type: StoreFailure } | Result;

type SendRequest = <Result>(
  request: () => Promise<Result>,
  onStatusChange: (status: RequestStatus<Result>) => void,
) => Promise<void>;

/**
 * Returns a function that sends one store request at a time and ignores calls while it waits.
 * The store's own sheets can outlast STORE_TIMEOUT_MS, so a result is still reported after
 * `timedOut`, unless a newer request has been sent.
 */
export function useStoreRequest(): SendRequest {
  const latestAttemptRef = useRef({ isWaiting: false });

  return useCallback<SendRequest>(async (request, onStatusChange) => {
    if (latestAttemptRef.current.isWaiting) return;
    const attempt = { isWaiting: true };
    latestAttemptRef.current = attempt;

    const endWait: typeof onStatusChange = (status) => {
      attempt.isWaiting = false;
      if (latestAttemptRef.current === attempt) onStatusChange(status);
    };

    onStatusChange({ type: 'waiting' });
    const timeoutId = setTimeout(() => endWait({ type: 'timedOut' }), STORE_TIMEOUT_MS);
    const result = await request().catch(() => ({ type: 'unavailable' }) as const);
    clearTimeout(timeoutId);
    endWait(result);
  }, []);
}
