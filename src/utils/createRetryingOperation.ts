export const STORAGE_RETRY_DELAY_MS = 3000;

export interface RetryingOperation {
  /** Rejects if this attempt fails. The retry is scheduled either way. */
  runOperation: () => Promise<void>;
  /** Like `runOperation`, but reports a failure only through `hasFailed`. */
  startOperation: () => void;
  hasFailed(): boolean;
  stopRetrying(): void;
}

export function createRetryingOperation(
  operation: () => Promise<void>,
  onFailureChange?: () => void,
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
    runOperation().catch(() => {});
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
