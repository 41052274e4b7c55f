import { setImmediate as waitForNextTurn } from 'node:timers/promises';

/** Holds each storage and network operation until the simulation picks it, so the seed decides their order. */
export function createScheduler(random) {
  const pendingOperations: (() => void)[] = [];
  let isFaultInjectionOn = true;

  return {
    waitForTurn: () =>
      isFaultInjectionOn
        ? new Promise<void>((resolve) => pendingOperations.push(resolve))
        : Promise.resolve(),
    shouldInjectFault: (probability: number) => isFaultInjectionOn && random.getBoolean(probability),
    hasPendingOperations: () => pendingOperations.length > 0,
    resumeRandomOperation() {
      const [resume] = pendingOperations.splice(random.getInteger(0, pendingOperations.length - 1), 1);
      resume();
    },
    /** From here on every operation succeeds at once. */
    async stopFaultInjection() {
      isFaultInjectionOn = false;
      pendingOperations.splice(0).forEach((resume) => resume());
      await waitForNextTurn();
    },
  };
}
