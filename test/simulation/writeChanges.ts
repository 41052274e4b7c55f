import { getRecordKey } from '@/contracts/syncRecord';

import { hasDeterministicId } from './createEditLog';
import { findTexts } from './createTextOracle';

/** The epoch in which an edit must survive, or null if Delete data may erase or hold it. */
function getGuaranteedEpoch({ backend }, appProcess, user) {
  if (!user || appProcess.isDeletingData) return null;
  const { dataEpoch } = backend.getSyncState(user.uid);
  return dataEpoch === 0 || appProcess.pulledEpoch === dataEpoch ? dataEpoch : null;
}

/** Runs `write`, and adds each field that it timestamped to the edit log, and each new text to the text oracle. */
async function logWrite(simulation, device, write) {
  const { editLog, textOracle } = simulation;
  const { appProcess } = device;
  const { user, workspace } = device.getState();
  const { listPendingRecords } = appProcess.manager;
  const recordsBefore = new Set(listPendingRecords());
  write();

  const changedRecords = listPendingRecords().filter((record) => !recordsBefore.has(record));
  if (appProcess.hasStaleEpoch) editLog.allowRestore(changedRecords);
  // Committing a generated record is not an edit.
  const editedRecords = changedRecords.filter(({ type, id }) => workspace.records.isEdited(type, id));
  const entries = editedRecords.flatMap((record) => {
    const key = getRecordKey(record);
    if (record.fields.deleted) textOracle.addDeletedKey(key);
    const fields = Object.keys(record.fields).filter(
      (field) => record.fieldUpdatedAt[field] === record.updatedAt,
    );
    const isTimestampReplaced =
      (device.hasFormat1Timestamps && record.id.startsWith('format1')) ||
      (hasDeterministicId(record) && !workspace.records.isHistoryLoaded()) ||
      (record.type === 'settings' && !user);
    const dataEpoch = getGuaranteedEpoch(simulation, appProcess, user);
    const textEntries = textOracle.addTexts(findTexts(record.fields), { device, uid: user?.uid, key });
    if (appProcess.isDeletingData) textOracle.releaseTexts(textEntries.map(({ text }) => text));
    return [
      ...textEntries,
      ...editLog.addEdits(record, fields, { uid: user?.uid, dataEpoch, isOrdered: !isTimestampReplaced }),
    ];
  });
  if (!user && !appProcess.isDeletingData) device.guestEdits.push(...entries);

  const isSaved = await workspace.records.flush().then(
    () => true,
    () => false,
  );
  entries.forEach((entry) => Object.assign(entry, { isSaved }));
}

/** The texts that the user sees and removes with `change`, and those that it adds. */
function diffTexts(records, { operation, type, id, fields, version }) {
  if (operation === 'discardVersion') return { removedTexts: [version.text], addedTexts: [] };
  if (operation === 'generate' || operation === 'regenerate') return { removedTexts: [], addedTexts: [] };
  if (operation === 'erase') {
    const record = records.listRestorableRecords().find((candidate) => candidate.id === id);
    return { removedTexts: findTexts(record), addedTexts: [] };
  }
  const entity = records.getRecord(type, id);
  const textsBefore = findTexts(Object.keys(fields ?? {}).map((field) => entity?.[field]));
  const textsAfter = findTexts(fields);
  return {
    removedTexts: textsBefore.filter((text) => !textsAfter.includes(text)),
    addedTexts: textsAfter.filter((text) => !textsBefore.includes(text)),
  };
}

export function writeChanges(simulation, device, changes, { isUndoable = true } = {}) {
  const { records } = device.getState().workspace;
  const diffs = changes.map((change) => diffTexts(records, change));
  simulation.textOracle.releaseTexts(diffs.flatMap(({ removedTexts }) => removedTexts));
  return logWrite(simulation, device, () => {
    const undo = records.write(changes);
    if (!isUndoable) return;
    device.appProcess.undoStack.push({ undo, addedTexts: diffs.flatMap(({ addedTexts }) => addedTexts) });
  });
}

/** An undo removes only the texts of its own write, not those that were pulled since. */
export function undoWrite(simulation, device) {
  const lastWrite = device.appProcess.undoStack.pop();
  if (!lastWrite) return;
  simulation.textOracle.releaseTexts(lastWrite.addedTexts);
  return logWrite(simulation, device, lastWrite.undo);
}
