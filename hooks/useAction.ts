import { useRef, useState } from 'react';
import { getErrorMessage } from '@/domain/errorMessage';
import { getRefusalReason, type RefusalReason } from '@/domain/refusal';

export interface ActionFailure {
  message: string;
  /** Null if the request failed without an answer from the server. */
  reason: RefusalReason | null;
}

export interface ActionState {
  isPending: boolean;
  failure: ActionFailure | null;
}

export interface Action<Arguments extends unknown[]> extends ActionState {
  /** Does nothing while an earlier run is pending. */
  run: (...parameters: Arguments) => void;
  clearFailure: () => void;
}

/** Tracks the progress and the failure of a request that the user starts. */
export function useAction<Arguments extends unknown[]>(
  perform: (...parameters: Arguments) => Promise<unknown>,
): Action<Arguments> {
  const [isPending, setIsPending] = useState(false);
  const [failure, setFailure] = useState<ActionFailure | null>(null);
  // A second press can arrive before `isPending` has been rendered.
  const isRunning = useRef(false);

  function run(...parameters: Arguments): void {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsPending(true);
    setFailure(null);
    perform(...parameters)
      .catch((error: unknown) =>
        setFailure({ message: getErrorMessage(error), reason: getRefusalReason(error) }),
      )
      .finally(() => {
        isRunning.current = false;
        setIsPending(false);
      });
  }

  return { run, isPending, failure, clearFailure: () => setFailure(null) };
}
