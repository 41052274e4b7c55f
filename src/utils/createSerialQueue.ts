export interface SerialQueue {
  /** Runs `operation` after every earlier operation has settled. */
  enqueue: <Result>(operation: () => Promise<Result>) => Promise<Result>;
  /** Rejects every operation that has not started. */
  close(): void;
}

export function createSerialQueue(): SerialQueue {
  let lastOperation: Promise<unknown> = Promise.resolve();
  let isClosed = false;
  return {
    enqueue(operation) {
      const result = lastOperation.then(() =>
        isClosed ? Promise.reject(new Error('The queue is closed')) : operation(),
      );
      // The caller handles the rejection; the next operation only waits for it.
      lastOperation = result.catch(() => {});
      return result;
    },
    close() {
      isClosed = true;
    },
  };
}
