import { setImmediate as waitForNextTurn } from 'node:timers/promises';

/** Holds each storage and network operation until the simulation picks it, so the seed decides their order. */
export function createScheduler(random) {
  const waitingOperations: (() => void)[] = [];
  let isFaultInjectionOn = true;

  return {
    waitForTurn: () =>
      isFaultInjectionOn
        ? new Promise<void>((resolve) => waitingOperations.push(resolve))
        : Promise.resolve(),
    shouldInjectFault: (probability: number) => isFaultInjectionOn && random.getBoolean(probability),
    hasWaitingOperations: () => waitingOperations.length > 0,
    resumeRandomOperation() {
      const [resume] = waitingOperations.splice(random.getInteger(0, waitingOperations.length - 1), 1);
      resume();
    },
    /** From here on every operation succeeds at once. */
    async stopFaults() {
      isFaultInjectionOn = false;
      waitingOperations.splice(0).forEach((resume) => resume());
      await waitForNextTurn();
    },
  };
}
