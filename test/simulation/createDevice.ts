import { QueryClient } from '@tanstack/react-query';

import { createAccountManager } from '@/account/createAccountManager';

import { createFakeConnectivity } from '../fakes/createFakeConnectivity';
import { createFakeStorage } from '../fakes/createFakeStorage';
import { createFaultyFunctions, createFaultyStorage } from './faultyServices';

const MAX_CLOCK_SKEW_MS = 3_600_000;

/** A phone with a skewed clock that runs the real account manager, and that can crash and relaunch. */
export function createDevice(simulation, name: string) {
  const storage = createFakeStorage();
  const connectivity = createFakeConnectivity();
  const { auth, functions } = simulation.backend.createClient({ connectivity });
  const clockSkewMs = simulation.random.getInteger(-MAX_CLOCK_SKEW_MS, MAX_CLOCK_SKEW_MS);
  const clock = { ...simulation.clock, getNow: () => simulation.clock.getNow() + clockSkewMs };

  const device = {
    name,
    storage,
    connectivity,
    appProcess: undefined,
    /** The edit log entries that move into an account with the guest's records. */
    guestEdits: [],
    /** The account's epoch when the last sign-in started. */
    signInEpoch: 0,
    getState: () => device.appProcess.manager.state.getState(),
    launch,
  };

  function launch() {
    device.appProcess?.crash();
    const appProcess = {
      isAlive: true,
      isBusy: false,
      isDeletingData: false,
      /** The epoch of the open workspace, once a pull has shown it. */
      pulledEpoch: null,
      undoStack: [],
      manager: undefined,
      crash() {
        appProcess.isAlive = false;
        appProcess.manager.dispose();
      },
    };
    const faultyFunctions = createFaultyFunctions(simulation, functions, appProcess);
    const services = {
      auth,
      clock,
      connectivity,
      createId: simulation.createId,
      // Every injected fault is reported, and the edit log checks its outcome.
      reportError() {},
      storage: createFaultyStorage(simulation, storage, appProcess),
      functions: {
        callFunction(functionName, request, options) {
          if (functionName === 'pullChanges') appProcess.pulledEpoch = request.dataEpoch;
          return faultyFunctions.callFunction(functionName, request, options);
        },
      },
    };
    appProcess.manager = createAccountManager(services, new QueryClient());
    appProcess.manager.state.subscribe(({ user }) => {
      appProcess.pulledEpoch = null;
      if (!user) return;
      for (const edit of device.guestEdits.splice(0)) {
        Object.assign(edit, { uid: user.uid, dataEpoch: device.signInEpoch });
      }
    });
    device.appProcess = appProcess;
    return appProcess.manager.launch();
  }

  return device;
}
