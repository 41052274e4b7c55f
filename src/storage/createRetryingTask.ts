export const STORAGE_RETRY_DELAY_MS = 3000;

export interface RetryingTask {
  /** Rejects if this attempt fails. The retry is scheduled either way. */
  runTask: () => Promise<void>;
  /** Like `runTask`, but reports a failure only through `hasFailed`. */
  startTask: () => void;
  hasFailed(): boolean;
  stopRetrying(): void;
}

export function createRetryingTask(task: () => Promise<void>, onFailureChange?: () => void): RetryingTask {
  let hasFailed = false;
  let isRetryEnabled = true;
  let retryTimeout: ReturnType<typeof setTimeout> | undefined;

  function handleAttemptResult(isFailure: boolean): void {
    clearTimeout(retryTimeout);
    retryTimeout = isFailure && isRetryEnabled ? setTimeout(startTask, STORAGE_RETRY_DELAY_MS) : undefined;
    if (hasFailed === isFailure) return;
    hasFailed = isFailure;
    onFailureChange?.();
  }

  async function runTask(): Promise<void> {
    try {
      await task();
    } catch (error) {
      handleAttemptResult(true);
      throw error;
    }
    handleAttemptResult(false);
  }

  function startTask(): void {
    runTask().catch(() => {});
  }

  return {
    runTask,
    startTask,
    hasFailed: () => hasFailed,
    stopRetrying() {
      isRetryEnabled = false;
      clearTimeout(retryTimeout);
    },
  };
}
