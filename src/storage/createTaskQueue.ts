export interface TaskQueue {
  /** Runs `task` after every earlier task has settled. */
  enqueue: <Result>(task: () => Promise<Result>) => Promise<Result>;
  /** Rejects every task that has not started. */
  close(): void;
}

export function createTaskQueue(): TaskQueue {
  let lastTask: Promise<unknown> = Promise.resolve();
  let isClosed = false;
  return {
    enqueue(task) {
      const result = lastTask.then(() =>
        isClosed ? Promise.reject(new Error('The queue is closed')) : task(),
      );
      // The caller handles the rejection; the next task only waits for it.
      lastTask = result.catch(() => {});
      return result;
    },
    close() {
      isClosed = true;
    },
  };
}
