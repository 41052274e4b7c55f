import assert from 'node:assert/strict';
import { setImmediate as waitForNextTurn } from 'node:timers/promises';

import { isFutureTimestamp } from '@/contracts/futureTimestamps';
import { getSourceVersion } from '@/contracts/generatedValues';

import { createFakeBackend } from '../fakes/createFakeBackend';
import { createFakeClock } from '../fakes/createFakeClock';
import { TEST_CREDENTIALS, OTHER_CREDENTIALS } from '../support/phones';
import { accountActions, keepHeldRecords, signInDevice } from './accountActions';
import { assertConverged } from './assertConverged';
import { createDevice, pickClockSkewMs } from './createDevice';
import { createEditLog } from './createEditLog';
import { createFormat1Phone } from './createFormat1Phone';
import { createRandom } from './createRandom';
import { createScheduler } from './createScheduler';
import { createTextOracle, findTexts, listReachableTexts } from './createTextOracle';
import { editActions } from './editActions';
import { assertOccurrencesConverge, seriesActions } from './seriesActions';

const STEP_COUNT = 600;
/** The share of steps that let a pending storage or network operation finish. */
const RESUME_PROBABILITY = 0.85;

const actions = {
  ...editActions,
  ...seriesActions,
  ...accountActions,
  sync: (_simulation, device) => device.appProcess.manager.syncNow(),
  relaunch: (_simulation, device) => device.launch(),
  setConnectivity: ({ random }, device) => device.connectivity.setOnline(random.getBoolean(0.7)),
  jumpClock({ random }, device) {
    // The sign-in deadline reads the clock, and the simulation does not control its timer.
    if (!device.appProcess.isBusy) device.clockSkewMs = pickClockSkewMs(random);
  },
  editInFormat1: (_simulation, device) => device.format1Phone.editRecord(),
  upgradeFromFormat1: (_simulation, device) => device.format1Phone.upgrade(),
  revokeSignIn: ({ backend }, device) => backend.revokeUser(device.getState().user.uid),
};

const repeatByWeight = (weights) =>
  Object.entries(weights).flatMap(([name, weight]) => Array(weight).fill(name));

const EDIT_WEIGHTS = {
  addTask: 20,
  pasteTasks: 4,
  editTask: 60,
  editSteps: 24,
  editSettings: 8,
  discardOtherVersion: 4,
  editRecentlyDeleted: 6,
  deleteRecord: 14,
  editTimebox: 20,
  editDeterministicRecord: 20,
  editConcurrently: 12,
  editSeries: 24,
  generateOccurrences: 12,
  undo: 14,
};
const SHARED_WEIGHTS = {
  ...EDIT_WEIGHTS,
  setConnectivity: 12,
  jumpClock: 10,
  relaunch: 3,
  exportData: 4,
  importData: 4,
  deleteData: 2,
};
const FORMAT_1_ACTIONS = repeatByWeight({ editInFormat1: 7, upgradeFromFormat1: 1 });
const SIGNED_OUT_ACTIONS = repeatByWeight({ continueAsGuest: 3, signIn: 3, setConnectivity: 1 });
const GUEST_ACTIONS = repeatByWeight({ ...SHARED_WEIGHTS, signIn: 30 });
const ACCOUNT_ACTIONS = repeatByWeight({
  ...SHARED_WEIGHTS,
  sync: 120,
  reviewHeldRecords: 20,
  signOut: 4,
  signIn: 4,
  revokeSignIn: 1,
});

function listAvailableActions(device) {
  if (device.format1Phone) return FORMAT_1_ACTIONS;
  const { status, user } = device.getState();
  if (!device.appProcess.isAlive || status === 'loadFailed') return ['relaunch'];
  if (status === 'loading') return [];
  if (status === 'signedOut') return SIGNED_OUT_ACTIONS;
  if (!user) return GUEST_ACTIONS;
  const isSignInRequired = device.appProcess.manager.syncStatus.getState().phase === 'signInRequired';
  return isSignInRequired ? ['signIn', 'editTask', 'setConnectivity'] : ACCOUNT_ACTIONS;
}

function createSimulation(seed) {
  const random = createRandom(seed);
  const clock = createFakeClock();
  const backend = createFakeBackend({ clock });
  const editLog = createEditLog(clock);
  const textOracle = createTextOracle();
  const accounts = [TEST_CREDENTIALS, OTHER_CREDENTIALS].map((credentials) => ({
    credentials,
    uid: backend.createUser(credentials).uid,
  }));
  const deleteAccountData = backend.registerFunction('deleteAccountData', (uid, request) => {
    const records = backend.listRecords(uid);
    const response = deleteAccountData(uid, request);
    editLog.addDeletion(uid, records);
    textOracle.releaseTexts(findTexts(records));
    return response;
  });
  const errors = [];
  const pushChanges = backend.registerFunction('pushChanges', (uid, request) => {
    const response = pushChanges(uid, request);
    for (const record of request.records) {
      const { id, updatedAt } = record;
      const isStored = !response.corrections.some((correction) => correction.id === id);
      if (isStored && isFutureTimestamp(Math.max(updatedAt, getSourceVersion(record)), clock.getNow()))
        errors.push(new Error(`${id} was stored with a future timestamp`));
    }
    return response;
  });
  let idCount = 0;
  const createId = () => `id${(idCount += 1)}`;
  return {
    random,
    clock,
    backend,
    editLog,
    textOracle,
    errors,
    accounts,
    createId,
    devices: [],
    exportFiles: [],
    scheduler: createScheduler(random),
  };
}

async function runSteps(simulation) {
  const { devices, errors, random, clock, scheduler } = simulation;
  for (let step = 0; step < STEP_COUNT && errors.length === 0; step += 1) {
    // A step of 0 ms produces equal timestamps.
    clock.setNow(clock.getNow() + random.pickItem([0, 0, 1, 50, 5000]));
    if (scheduler.hasPendingOperations() && random.getBoolean(RESUME_PROBABILITY)) {
      scheduler.resumeRandomOperation();
    } else {
      const device = random.pickItem(devices);
      const action = actions[random.pickItem(listAvailableActions(device))];
      Promise.resolve(action?.(simulation, device)).catch((error) => errors.push(error));
    }
    await waitForNextTurn();
  }
  await scheduler.stopFaultInjection();
  if (errors.length > 0) throw errors[0];
}

async function syncAllDevices(simulation, account) {
  const { devices } = simulation;
  for (const device of devices) {
    device.connectivity.setOnline(true);
    await (device.format1Phone?.upgrade() ?? device.launch());
    await signInDevice(simulation, device, account);
    await device.appProcess.manager.syncNow();
    await keepHeldRecords(simulation, device.appProcess.manager);
  }
  for (const device of [...devices, ...devices]) await device.appProcess.manager.syncNow();
}

/** Runs three devices under faults, lets them sync without faults, and throws if an invariant is broken. */
export async function runSimulation(seed: number): Promise<void> {
  const simulation = createSimulation(seed);
  const { backend, devices, random, textOracle } = simulation;
  devices.push(...['Device A', 'Device B', 'Device C'].map((name) => createDevice(simulation, name)));
  try {
    const [firstDevice, ...otherDevices] = devices;
    if (random.getBoolean()) firstDevice.format1Phone = createFormat1Phone(simulation, firstDevice);
    else void firstDevice.launch();
    otherDevices.forEach((device) => void device.launch());
    await runSteps(simulation);

    const reachableTexts = new Set();
    for (const account of simulation.accounts) {
      await syncAllDevices(simulation, account);
      await assertOccurrencesConverge(simulation);
      listReachableTexts(firstDevice.getState().workspace.records).forEach((text) =>
        reachableTexts.add(text),
      );
      await assertConverged(simulation, account.uid);
    }
    textOracle.assertTextsReachable(reachableTexts, (uid) => backend.getSyncState(uid).dataEpoch > 0);
    assert.ifError(simulation.errors[0]);
  } catch (error) {
    throw new Error(`Seed ${seed}: ${error.message}`, { cause: error });
  } finally {
    devices.forEach((device) => device.appProcess?.crash());
  }
}
