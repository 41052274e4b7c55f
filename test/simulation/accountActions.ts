import { isFutureTimestamp } from '@/contracts/futureTimestamps';
import { isWritableRecordType } from '@/contracts/recordRules';
import { getRecordKey } from '@/contracts/syncRecord';
import { exportText, importText } from '@test/support/transfer';

import { findTexts } from './createTextOracle';

function isInjectedFailure(error) {
  if (error.cause) return isInjectedFailure(error.cause);
  return /Injected|offline|not signed in|revoked|"network"|dataEpoch is stale/.test(error.message);
}

/** The screens allow one account operation at a time. Only an injected fault may fail it. */
const createAccountAction = (runOperation) => async (simulation, device) => {
  const { appProcess } = device;
  if (appProcess.isBusy) return;
  appProcess.isBusy = true;
  try {
    await runOperation(simulation, device, appProcess);
  } catch (error) {
    // An operation that outlives a simulated crash would have ended with its process.
    if (appProcess.isAlive && !isInjectedFailure(error)) throw error;
  } finally {
    appProcess.isBusy = false;
    appProcess.isDeletingData = false;
  }
};

export function signInDevice({ backend }, device, { uid, credentials }) {
  device.signInEpoch = backend.getSyncState(uid).dataEpoch;
  return device.appProcess.manager.signIn(credentials);
}

/** Answers the question that follows Delete data on another device. */
export async function keepHeldRecords({ editLog, textOracle }, manager, shouldKeep = () => true) {
  const heldRecords = await manager.listHeldRecords();
  const keptRecords = heldRecords.filter(shouldKeep);
  const discardedRecords = heldRecords.filter((record) => !keptRecords.includes(record));
  editLog.allowRestore(keptRecords);
  // The new epoch stamps every future timestamp of a kept record again, those of format 1 included.
  keptRecords.forEach((record) => editLog.addEdits(record, Object.keys(record.fields), { isOrdered: true }));
  textOracle.releaseTexts(findTexts(discardedRecords));
  if (heldRecords.length > 0) await manager.resolveHeldChanges(discardedRecords.map(getRecordKey));
}

export const accountActions = {
  reviewHeldRecords: createAccountAction((simulation, _device, { manager }) =>
    keepHeldRecords(simulation, manager, () => simulation.random.getBoolean(0.7)),
  ),

  continueAsGuest: createAccountAction((_simulation, _device, { manager }) => manager.continueAsGuest()),

  signIn: createAccountAction((simulation, device) =>
    signInDevice(simulation, device, simulation.accounts[simulation.random.getBoolean(0.9) ? 0 : 1]),
  ),

  signOut: createAccountAction((_simulation, _device, { manager }) => manager.signOut()),

  deleteData: createAccountAction(({ textOracle }, device, appProcess) => {
    appProcess.isDeletingData = true;
    textOracle.releaseDeviceTexts(device, device.getState().user?.uid);
    device.guestEdits.length = 0;
    return appProcess.manager.deleteData();
  }),

  exportData: createAccountAction(async (simulation, device, { manager }) => {
    const { user } = device.getState();
    simulation.exportFiles.push({ uid: user?.uid, text: await exportText(manager) });
  }),

  importData: createAccountAction(
    async ({ backend, clock, exportFiles, editLog, random }, device, { manager }) => {
      const uid = device.getState().user?.uid;
      const file = random.pickItem(
        exportFiles.filter((candidate) => [uid, undefined].includes(candidate.uid)),
      );
      if (!file) return;
      const records = JSON.parse(file.text).records.filter(({ type }) => isWritableRecordType(type));
      const dataEpoch = uid ? backend.getSyncState(uid).dataEpoch : null;
      editLog.allowRestore(records);
      const edits = records.flatMap((record) =>
        editLog.addEdits(record, Object.keys(record.fields), {
          uid,
          dataEpoch,
          // Sign-in backdates a guest's settings, and an import backdates future timestamps.
          isOrdered:
            (uid !== undefined || record.type !== 'settings') &&
            !isFutureTimestamp(record.updatedAt, clock.getNow()),
        }),
      );
      if (!uid) device.guestEdits.push(...edits);
      await importText(manager, file.text);
      edits.forEach((edit) => Object.assign(edit, { isSaved: true }));
    },
  ),
};
