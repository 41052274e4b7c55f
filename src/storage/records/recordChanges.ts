import { flattenFields, listTextFields, type Fields } from '@/contracts/nestedFields';
import { getRecordRules, listMergeUnitFields } from '@/contracts/recordRules';
import type { Instant, WritableRecordType } from '@/contracts/records';
import { DEFAULT_SETTINGS } from '@/contracts/records/settings';
import { createSyncRecord, isDeleted, type SyncRecord } from '@/contracts/syncRecord';

/** A RecordChange, or an undo: `revert` for an update and `restore` for a delete, with fields in stored form. */
export type Change = { type: WritableRecordType; id: string } & (
  { operation: 'upsert' | 'update' | 'revert' | 'restore'; fields: Fields } | { operation: 'delete' }
);

function isSameValue(first: unknown, second: unknown): boolean {
  return JSON.stringify(first ?? null) === JSON.stringify(second ?? null);
}

/** Sets the fields that differ, and gives only those a new timestamp. Returns `record` itself if none does. */
export function setFields(record: SyncRecord, fields: Fields, now: Instant): SyncRecord {
  const changedFields = Object.keys(fields).filter(
    (field) => fields[field] !== undefined && !isSameValue(fields[field], record.fields[field]),
  );
  if (changedFields.length === 0) return record;

  const stampedFields = changedFields.flatMap((field) => listMergeUnitFields(record.type, field));
  // The text shares the timestamp of `deleted`, so that no merge yields a live record without its text.
  if (changedFields.includes('deleted')) stampedFields.push(...listTextFields(record.type, record.fields));

  const updatedAt = Math.max(now, record.updatedAt + 1);
  const nextFields = { ...record.fields };
  const fieldUpdatedAt = { ...record.fieldUpdatedAt };
  for (const field of changedFields) nextFields[field] = fields[field];
  for (const field of stampedFields) fieldUpdatedAt[field] = updatedAt;
  return { ...record, updatedAt, fields: nextFields, fieldUpdatedAt };
}

function createRecord(type: string, id: string, fields: Fields, now: Instant): SyncRecord {
  const { isShared, mergeUnits = [] } = getRecordRules(type);
  // A null in a shared record would erase what another device wrote.
  const setEntries = Object.entries(fields).filter(
    ([, value]) => value !== undefined && !(value === null && isShared),
  );
  const unitEntries = mergeUnits.flat().map((field) => [field, null]);
  return createSyncRecord(
    type,
    id,
    { ...Object.fromEntries([...unitEntries, ...setEntries]), deleted: false },
    now,
  );
}

function deleteRecord(record: SyncRecord, now: Instant): SyncRecord {
  const clearedText = Object.fromEntries(
    listTextFields(record.type, record.fields).map((field) => [field, null]),
  );
  return setFields(record, { ...clearedText, deleted: true }, now);
}

/** Returns `record` itself if `change` does not apply or changes nothing. */
export function applyChange(
  record: SyncRecord | undefined,
  change: Change,
  now: Instant,
): SyncRecord | undefined {
  if (change.operation === 'delete') return record && !isDeleted(record) ? deleteRecord(record, now) : record;
  const { operation, type, id } = change;
  const isUndo = operation === 'revert' || operation === 'restore';
  const fields = isUndo ? change.fields : flattenFields(type, change.fields, record?.fields);

  if (!record) return operation === 'upsert' ? createRecord(type, id, fields, now) : undefined;
  if (!isDeleted(record)) return operation === 'restore' ? record : setFields(record, fields, now);
  const isRestored = operation === 'upsert' || operation === 'restore';
  return isRestored ? setFields(record, { ...fields, deleted: false }, now) : record;
}

function getUnsetValue(type: WritableRecordType, field: string): unknown {
  const defaults: Fields = type === 'settings' ? DEFAULT_SETTINGS : {};
  return defaults[field] ?? null;
}

/** The change that reverts the step from `before` to `after`. */
export function getInverseChange(
  { type, id }: Change,
  before: SyncRecord | undefined,
  after: SyncRecord,
): Change {
  const isCreation = !before || isDeleted(before);
  if (isCreation && !getRecordRules(type).isShared) return { operation: 'delete', type, id };

  const previousFields = before?.fields ?? { date: after.fields.date };
  const revertedEntries = Object.keys(after.fields)
    .filter((field) => field !== 'deleted' && after.fieldUpdatedAt[field] === after.updatedAt)
    .map((field) => [field, previousFields[field] ?? getUnsetValue(type, field)]);
  const operation = isDeleted(after) ? 'restore' : 'revert';
  return { operation, type, id, fields: Object.fromEntries(revertedEntries) };
}
