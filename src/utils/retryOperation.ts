/** Runs `operation` until it resolves, without a delay. Rejects with the error of attempt `maxAttemptCount`. */
export async function retryOperation<Result>(
  operation: () => Promise<Result>,
  maxAttemptCount: number,
): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    if (maxAttemptCount <= 1) throw error;
    return retryOperation(operation, maxAttemptCount - 1);
  }
}
