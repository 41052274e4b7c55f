import { FunctionError } from '@/services/functions/FunctionsClient';

const READ_FAILURE_PROBABILITY = 0.02;
const WRITE_FAILURE_PROBABILITY = 0.03;
const CRASH_PROBABILITY = 0.02;
/** Applies to the request and again to the response. */
const MESSAGE_LOSS_PROBABILITY = 0.08;

const SLOW_REQUEST_PROBABILITY = 0.2;
const SLOW_REQUEST_TURN_COUNT = 10;

const waitForever = () => new Promise<never>(() => {});

/** A process that has crashed never sees an operation finish. */
async function waitForTurnUnlessCrashed(scheduler, appProcess) {
  await scheduler.waitForTurn();
  if (!appProcess.isAlive) await waitForever();
}

export function createFaultyStorage({ scheduler, random }, storage, appProcess) {
  const createRead = (read) => async (keys) => {
    await waitForTurnUnlessCrashed(scheduler, appProcess);
    if (scheduler.shouldInjectFault(READ_FAILURE_PROBABILITY)) throw new Error('Injected read failure');
    return read(keys);
  };

  const createWrite = (write) => async (items) => {
    await waitForTurnUnlessCrashed(scheduler, appProcess);
    if (scheduler.shouldInjectFault(CRASH_PROBABILITY)) {
      await write(items.filter(() => random.getBoolean()));
      appProcess.crash();
      await waitForever();
    }
    if (scheduler.shouldInjectFault(WRITE_FAILURE_PROBABILITY)) {
      await write(items.slice(1).filter(() => random.getBoolean()));
      throw new Error('Injected write failure');
    }
    await write(items);
  };

  const multiSet = createWrite(storage.multiSet);
  return {
    getItem: createRead(storage.getItem),
    multiGet: createRead(storage.multiGet),
    getAllKeys: createRead(storage.getAllKeys),
    setItem: (key, value) => multiSet([[key, value]]),
    multiSet,
    multiRemove: createWrite(storage.multiRemove),
  };
}

export function createFaultyFunctions({ scheduler }, functions, appProcess) {
  function injectMessageLoss() {
    if (scheduler.shouldInjectFault(MESSAGE_LOSS_PROBABILITY))
      throw new FunctionError('unavailable', 'Injected loss');
  }

  return {
    async callFunction(name, request, options) {
      // A request that is in flight reaches the server even if its sender crashes.
      const turnCount = scheduler.shouldInjectFault(SLOW_REQUEST_PROBABILITY) ? SLOW_REQUEST_TURN_COUNT : 1;
      for (let turn = 0; turn < turnCount; turn += 1) await scheduler.waitForTurn();
      injectMessageLoss();
      const response = functions.callFunction(name, request, options);
      await Promise.allSettled([response]);
      await waitForTurnUnlessCrashed(scheduler, appProcess);
      injectMessageLoss();
      return response;
    },
  };
}
