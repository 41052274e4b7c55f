/** Rejects with `createError()` after `timeoutMs`. The operation itself is not cancelled. */
export function withTimeout<Value>(
  operation: Promise<Value>,
  timeoutMs: number,
  createError: () => Error,
): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timeout = setTimeout(() => reject(createError()), timeoutMs);
    void operation.then(resolve, reject).finally(() => clearTimeout(timeout));
  });
}
