export const STORAGE_RETRY_DELAY_MS = 3000;

export interface RetryingOperation {
  /** Rejects if this attempt fails. The retry is scheduled either way. */
  runOperation: () => Promise<void>;
  /** Like `runOperation`, but passes a failure to `onError`. */
  startOperation: () => void;
  hasFailed(): boolean;
  stopRetrying(): void;
}

interface RetryCallbacks {
  /** Receives the error of each attempt that has no caller to reject to, until `stopRetrying`. */
  onError: (error: unknown) => void;
  onFailureChange?: () => void;
}

export function createRetryingOperation(
  operation: () => Promise<void>,
  { onError, onFailureChange }: RetryCallbacks,
): RetryingOperation {
  let hasFailed = false;
  let isRetryEnabled = true;
  let retryTimeout: ReturnType<typeof setTimeout> | undefined;

  function handleAttemptResult(isFailure: boolean): void {
    clearTimeout(retryTimeout);
    retryTimeout =
      isFailure && isRetryEnabled ? setTimeout(startOperation, STORAGE_RETRY_DELAY_MS) : undefined;
    if (hasFailed === isFailure) return;
    hasFailed = isFailure;
    onFailureChange?.();
  }

  async function runOperation(): Promise<void> {
    try {
      await operation();
    } catch (error) {
      handleAttemptResult(true);
      throw error;
    }
    handleAttemptResult(false);
  }

  function startOperation(): void {
    runOperation().catch((error: unknown) => {
      if (isRetryEnabled) onError(error);
    });
  }

  return {
    runOperation,
    startOperation,
    hasFailed: () => hasFailed,
    stopRetrying() {
      isRetryEnabled = false;
      clearTimeout(retryTimeout);
    },
  };
}
