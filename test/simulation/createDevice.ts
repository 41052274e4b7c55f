import { QueryClient } from '@tanstack/react-query';

import { createAccountManager } from '@/account/createAccountManager';

import { createFakeConnectivity } from '../fakes/createFakeConnectivity';
import { createFakeStorage } from '../fakes/createFakeStorage';
import { createFaultyFunctions, createFaultyStorage } from './faultyServices';

const HOUR_MS = 3_600_000;
const YEAR_MS = 365 * 24 * HOUR_MS;

export const pickClockSkewMs = (random) =>
  random.pickItem([0, 0, -YEAR_MS, YEAR_MS]) + random.getInteger(-HOUR_MS, HOUR_MS);

/** A phone with a skewed clock that runs the real account manager, and that can crash and relaunch. */
export function createDevice(simulation, name: string) {
  const storage = createFakeStorage();
  const connectivity = createFakeConnectivity();
  const { auth, functions } = simulation.backend.createClient({ connectivity });
  const clock = { ...simulation.clock, getNow: () => simulation.clock.getNow() + device.clockSkewMs };

  const device = {
    name,
    storage,
    connectivity,
    auth,
    clock,
    clockSkewMs: pickClockSkewMs(simulation.random),
    /** Set until the device upgrades to the real app. */
    format1Phone: null,
    /** From the upgrade to the first pull, an edit's timestamp can be lowered with those of format 1. */
    hasFormat1Timestamps: false,
    appProcess: undefined,
    /** The entries of the edit log and the text oracle that move into an account with the guest's records. */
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
      /** The server has reported Delete data, and the workspace is not replaced yet. */
      hasStaleEpoch: false,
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
      installationId: name,
      // Every injected fault is reported, and the edit log checks its outcome.
      reportError() {},
      storage: createFaultyStorage(simulation, storage, appProcess),
      functions: {
        callFunction(functionName, request, options) {
          if (request.sinceRevision !== undefined) appProcess.pulledEpoch = request.dataEpoch;
          if (functionName === 'pullChanges' || request.format1Cursor === null) {
            device.hasFormat1Timestamps = false;
          }
          return faultyFunctions.callFunction(functionName, request, options).catch((error) => {
            if (error.code === 'failed-precondition') appProcess.hasStaleEpoch = true;
            throw error;
          });
        },
      },
    };
    appProcess.manager = createAccountManager(services, new QueryClient());
    appProcess.manager.state.subscribe(({ user }) => {
      Object.assign(appProcess, { pulledEpoch: null, hasStaleEpoch: false, undoStack: [] });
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
