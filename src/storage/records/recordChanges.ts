import { flattenFields, listTextFields, nestFields, type Fields } from '@/contracts/nestedFields';
import { getRecordRules } from '@/contracts/recordRules';
import type { WritableRecordType } from '@/contracts/records';
import { DEFAULT_SETTINGS } from '@/contracts/defaultSettings';
import { createSyncRecord, isDeleted, type SyncRecord } from '@/contracts/syncRecord';
import {
  addVersion,
  isSlot,
  isWrittenByDevice,
  listOtherVersions,
  listVersionedFields,
  removeVersion,
  type OtherVersion,
} from '@/contracts/textVersions';

import { getNextTimestamp, writeFields, type WriteOrigin } from './writeFields';

interface FieldsChange {
  operation: 'upsert' | 'update' | 'restore' | 'revert';
  fields?: Fields;
  seenFields?: Fields;
}

/** A RecordChange, or an undo: `revert` for an update, with `fields` in stored form, and `addVersion` for `discardVersion`. */
export type Change = { type: WritableRecordType; id: string } & (
  | FieldsChange
  | { operation: 'delete' | 'erase' }
  | { operation: 'discardVersion' | 'addVersion'; version: OtherVersion }
);

function createRecord(type: string, id: string, fields: Fields, { now, deviceId }: WriteOrigin): SyncRecord {
  const { isShared, mergeUnits = [] } = getRecordRules(type);
  // A null in a shared record would erase what another device wrote.
  const setEntries = Object.entries(fields).filter(
    ([, value]) => value !== undefined && !(value === null && isShared),
  );
  const unitEntries = mergeUnits.flat().map((field) => [field, null]);
  const record = createSyncRecord(
    type,
    id,
    { ...Object.fromEntries([...unitEntries, ...setEntries]), deleted: false },
    now,
  );
  if (!isShared) return record;
  // Another device can create the same record with other text.
  return listVersionedFields(type, record.fields).reduce(
    (result, field) => addVersion(result, { field, text: String(record.fields[field]) }, deviceId, now),
    record,
  );
}

function eraseRecord(record: SyncRecord, origin: WriteOrigin): SyncRecord {
  const clearedText = Object.fromEntries(
    listTextFields(record.type, record.fields).map((field) => [field, null]),
  );
  // The step array of format 1 keeps its timestamp, so that an unseen later array survives.
  const clearedArrays = Object.keys(clearedText)
    .filter((field) => Array.isArray(record.fields[field]))
    .map((field) => [field, null]);
  const recordWithoutArrays =
    clearedArrays.length > 0
      ? { ...record, fields: { ...record.fields, ...Object.fromEntries(clearedArrays) } }
      : record;
  const clearedRecord = writeFields(recordWithoutArrays, { ...clearedText, deleted: true }, origin);
  return listOtherVersions(clearedRecord).reduce(removeVersion, clearedRecord);
}

/** The text fields that another device has changed since the author of the change read `seenFields`. */
function listUnseenFields(record: SyncRecord, seenFields: Fields, deviceId: string): string[] {
  return listVersionedFields(record.type, seenFields).filter(
    (field) => record.fields[field] !== seenFields[field] && !isWrittenByDevice(record, field, deviceId),
  );
}

function applyFieldsChange(
  record: SyncRecord,
  { operation, fields = {}, seenFields = {} }: FieldsChange,
  origin: WriteOrigin,
): SyncRecord {
  const isStoredForm = operation === 'revert';
  const storedFields = isStoredForm ? fields : flattenFields(record.type, fields, record.fields);
  if (!isDeleted(record)) {
    if (operation === 'restore') return record;
    const storedSeenFields = isStoredForm ? seenFields : flattenFields(record.type, seenFields);
    return writeFields(
      record,
      storedFields,
      origin,
      listUnseenFields(record, storedSeenFields, origin.deviceId),
    );
  }
  if (operation === 'update' || operation === 'revert') return record;
  // A restore overwrites no edit, so its fields only fill those that an erase cleared.
  const entries = Object.entries(storedFields).filter(
    ([field]) => operation === 'upsert' || (record.fields[field] ?? null) === null,
  );
  const restoredRecord = writeFields(record, { ...Object.fromEntries(entries), deleted: false }, origin);
  // An erased record stays deleted unless `fields` gives it a title.
  return isDeleted(restoredRecord) ? record : restoredRecord;
}

/** Returns `record` itself if `change` does not apply or changes nothing. */
export function applyChange(
  record: SyncRecord | undefined,
  change: Change,
  origin: WriteOrigin,
): SyncRecord | undefined {
  if (!record) {
    if (change.operation !== 'upsert') return undefined;
    return createRecord(change.type, change.id, flattenFields(change.type, change.fields ?? {}), origin);
  }
  switch (change.operation) {
    case 'delete':
      return isDeleted(record) ? record : writeFields(record, { deleted: true }, origin);
    case 'erase':
      return eraseRecord(record, origin);
    case 'discardVersion':
      return removeVersion(record, change.version);
    case 'addVersion':
      if (isDeleted(record)) return record;
      return addVersion(record, change.version, origin.deviceId, getNextTimestamp(record, origin.now));
    default:
      return applyFieldsChange(record, change, origin);
  }
}

function getUnsetValue(type: WritableRecordType, field: string): unknown {
  const defaults: Fields = type === 'settings' ? DEFAULT_SETTINGS : {};
  return defaults[field] ?? null;
}

/** True for a property, other than the title, of a list item that `previousFields` lacks. */
function isAddedItemProperty(type: string, previousFields: Fields, field: string): boolean {
  const [root = '', itemId, property] = field.split('.');
  if (property === undefined || property === 'title' || !getRecordRules(type).listFields?.includes(root))
    return false;
  const previousItems = (nestFields(type, previousFields)[root] ?? []) as { id: string }[];
  return !previousItems.some(({ id }) => id === itemId);
}

/** The change that reverts the step from `before` to `after`. An erased record cannot be restored. */
export function getInverseChange(change: Change, before: SyncRecord | undefined, after: SyncRecord): Change {
  const { type, id } = change;
  if ('version' in change) {
    return { ...change, operation: change.operation === 'addVersion' ? 'discardVersion' : 'addVersion' };
  }
  if (isDeleted(after)) return { operation: 'restore', type, id };
  const isCreation = !before || isDeleted(before);
  if (isCreation && !getRecordRules(type).isShared) return { operation: 'delete', type, id };

  const previousFields = before?.fields ?? { date: after.fields.date };
  const revertedEntries = Object.keys(after.fields)
    .filter(
      (field) => field !== 'deleted' && !isSlot(field) && after.fieldUpdatedAt[field] === after.updatedAt,
    )
    // An added item is removed by its title alone, so that a rename on another device restores it whole.
    .filter((field) => !isAddedItemProperty(type, previousFields, field))
    .map((field) => [field, previousFields[field] ?? getUnsetValue(type, field)]);
  return {
    operation: 'revert',
    type,
    id,
    fields: Object.fromEntries(revertedEntries),
    seenFields: after.fields,
  };
}
