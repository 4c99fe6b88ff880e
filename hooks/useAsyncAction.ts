import { useCallback, useRef, useState } from 'react';

import type { ErrorCode } from '../domain/errors';
import { getErrorCode } from '../lib/api/errors';

interface AsyncAction {
  /** Runs `action` unless one is in progress, and records a rejection as `errorCode`. */
  runAction(action: () => Promise<unknown>): Promise<void>;
  isBusy: boolean;
  errorCode: ErrorCode | null;
  clearError(): void;
}

export function useAsyncAction(): AsyncAction {
  const [isBusy, setIsBusy] = useState(false);
  const [errorCode, setErrorCode] = useState<ErrorCode | null>(null);
  // A second press can arrive before the render that shows the busy state.
  const isRunningRef = useRef(false);

  const runAction = useCallback(async (action: () => Promise<unknown>) => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsBusy(true);
    setErrorCode(null);
    try {
      await action();
    } catch (error) {
      setErrorCode(getErrorCode(error));
    } finally {
      isRunningRef.current = false;
      setIsBusy(false);
    }
  }, []);
  const clearError = useCallback(() => setErrorCode(null), []);

  return { runAction, isBusy, errorCode, clearError };
}
