import { setImmediate as waitForNextTurn } from 'node:timers/promises';

import { createFakeBackend } from '../fakes/createFakeBackend';
import { createFakeClock } from '../fakes/createFakeClock';
import { CREDENTIALS, OTHER_CREDENTIALS } from '../support/phones';
import { accountActions, signInDevice } from './accountActions';
import { assertConverged } from './assertConverged';
import { createDevice } from './createDevice';
import { createLedger } from './createLedger';
import { createRandom } from './createRandom';
import { createScheduler } from './createScheduler';
import { editActions } from './editActions';

const STEP_COUNT = 600;
/** The share of steps that let a waiting storage or network operation finish. */
const RESUME_PROBABILITY = 0.85;

const actions = {
  ...editActions,
  ...accountActions,
  sync: (_world, device) => device.appProcess.manager.syncNow(),
  relaunch: (_world, device) => device.launch(),
  setConnectivity: ({ random }, device) => device.connectivity.setOnline(random.getBoolean(0.7)),
  revokeSignIn: ({ backend }, device) => backend.revokeUser(device.getState().user.uid),
};

const repeatByWeight = (weights) =>
  Object.entries(weights).flatMap(([name, weight]) => Array(weight).fill(name));

const EDIT_WEIGHTS = {
  addTask: 20,
  pasteTasks: 4,
  editTask: 60,
  deleteRecord: 14,
  editTimebox: 20,
  editDeterministicRecord: 20,
  editConcurrently: 12,
  undo: 14,
};
const SHARED_WEIGHTS = {
  ...EDIT_WEIGHTS,
  setConnectivity: 12,
  relaunch: 3,
  exportData: 4,
  importData: 4,
  deleteData: 2,
};
const SIGNED_OUT_ACTIONS = repeatByWeight({ continueAsGuest: 3, signIn: 3, setConnectivity: 1 });
const GUEST_ACTIONS = repeatByWeight({ ...SHARED_WEIGHTS, signIn: 30 });
const ACCOUNT_ACTIONS = repeatByWeight({
  ...SHARED_WEIGHTS,
  sync: 100,
  signOut: 4,
  signIn: 4,
  revokeSignIn: 1,
});

function listAvailableActions(device) {
  const { status, user } = device.getState();
  if (!device.appProcess.isAlive || status === 'loadFailed') return ['relaunch'];
  if (status === 'loading') return [];
  if (status === 'signedOut') return SIGNED_OUT_ACTIONS;
  if (!user) return GUEST_ACTIONS;
  const isSignInRequired = device.appProcess.manager.syncStatus.getState().phase === 'signInRequired';
  return isSignInRequired ? ['signIn', 'editTask', 'setConnectivity'] : ACCOUNT_ACTIONS;
}

function createWorld(seed) {
  const random = createRandom(seed);
  const clock = createFakeClock();
  const backend = createFakeBackend({ clock });
  const ledger = createLedger();
  const accounts = [CREDENTIALS, OTHER_CREDENTIALS].map((credentials) => ({
    credentials,
    uid: backend.createUser(credentials).uid,
  }));
  const deleteAccountData = backend.registerFunction('deleteAccountData', (uid, request) => {
    const records = backend.listRecords(uid);
    const response = deleteAccountData(uid, request);
    ledger.addDeletion(uid, records, clock.getNow());
    return response;
  });
  let idCount = 0;
  const createId = () => `id${(idCount += 1)}`;
  return {
    random,
    clock,
    backend,
    ledger,
    accounts,
    createId,
    devices: [],
    exportFiles: [],
    scheduler: createScheduler(random),
  };
}

async function runSteps(world) {
  const { devices, random, clock, scheduler } = world;
  const errors = [];
  for (let step = 0; step < STEP_COUNT && errors.length === 0; step += 1) {
    // A clock that often stands still produces equal timestamps.
    clock.setNow(clock.getNow() + random.pickItem([0, 0, 1, 50, 5000]));
    if (scheduler.hasWaitingOperations() && random.getBoolean(RESUME_PROBABILITY)) {
      scheduler.resumeRandomOperation();
    } else {
      const device = random.pickItem(devices);
      const action = actions[random.pickItem(listAvailableActions(device))];
      Promise.resolve(action?.(world, device)).catch((error) => errors.push(error));
    }
    await waitForNextTurn();
  }
  await scheduler.stopFaults();
  if (errors.length > 0) throw errors[0];
}

async function syncAllDevices(world, account) {
  const { devices } = world;
  for (const device of devices) {
    device.connectivity.setOnline(true);
    await device.launch();
    await signInDevice(world, device, account);
  }
  for (const device of [...devices, ...devices]) await device.appProcess.manager.syncNow();
}

/** Runs three devices under faults, lets them sync without faults, and throws if an invariant is broken. */
export async function runSimulation(seed: number): Promise<void> {
  const world = createWorld(seed);
  const { devices } = world;
  devices.push(...['Device A', 'Device B', 'Device C'].map((name) => createDevice(world, name)));
  try {
    devices.forEach((device) => void device.launch());
    await runSteps(world);
    for (const account of world.accounts) {
      await syncAllDevices(world, account);
      await assertConverged(world, account.uid);
    }
  } catch (error) {
    throw new Error(`Seed ${seed}: ${error.message}`, { cause: error });
  } finally {
    devices.forEach((device) => device.appProcess.crash());
  }
}
