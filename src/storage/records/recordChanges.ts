import { isWritableRecordType, listMergeUnitFields, listTextFields } from '@/contracts/recordRules';
import type { Instant, WritableRecordType } from '@/contracts/records';
import { DEFAULT_SETTINGS } from '@/contracts/records/settings';
import { createSyncRecord, isDeleted, type SyncRecord } from '@/contracts/syncRecord';

type Fields = Record<string, unknown>;

/** A RecordChange, or the `restore` that undoes a delete. */
export type Change = { type: WritableRecordType; id: string } & (
  { operation: 'upsert' | 'update' | 'restore'; fields: Fields } | { operation: 'delete' }
);

/** Every device creates these with the same id, so an unset field or a tombstone would erase another's data. */
function isSharedRecordType(type: string): boolean {
  return type === 'dayPlan' || type === 'settings';
}

function isSameValue(first: unknown, second: unknown): boolean {
  return JSON.stringify(first ?? null) === JSON.stringify(second ?? null);
}

function listStoredTextFields({ type, fields }: SyncRecord): string[] {
  return isWritableRecordType(type) ? listTextFields(type).filter((field) => field in fields) : [];
}

/** Sets the fields that differ, and gives only those a new timestamp. Returns `record` itself if none does. */
export function setFields(record: SyncRecord, fields: Fields, now: Instant): SyncRecord {
  const changedFields = Object.keys(fields).filter(
    (field) => fields[field] !== undefined && !isSameValue(fields[field], record.fields[field]),
  );
  if (changedFields.length === 0) return record;

  const stampedFields = changedFields.flatMap((field) => listMergeUnitFields(record.type, field));
  // The text shares the timestamp of `deleted`, so that no merge yields a live record without its text.
  if (changedFields.includes('deleted')) stampedFields.push(...listStoredTextFields(record));

  const updatedAt = Math.max(now, record.updatedAt + 1);
  const nextFields = { ...record.fields };
  const fieldUpdatedAt = { ...record.fieldUpdatedAt };
  for (const field of changedFields) nextFields[field] = fields[field];
  for (const field of stampedFields) fieldUpdatedAt[field] = updatedAt;
  return { ...record, updatedAt, fields: nextFields, fieldUpdatedAt };
}

function createRecord(type: string, id: string, fields: Fields, now: Instant): SyncRecord {
  const setEntries = Object.entries(fields).filter(
    ([, value]) => value !== undefined && !(value === null && isSharedRecordType(type)),
  );
  return createSyncRecord(type, id, { ...Object.fromEntries(setEntries), deleted: false }, now);
}

function deleteRecord(record: SyncRecord, now: Instant): SyncRecord {
  const clearedText = Object.fromEntries(listStoredTextFields(record).map((field) => [field, null]));
  return setFields(record, { ...clearedText, deleted: true }, now);
}

/** Returns `record` itself if `change` does not apply or changes nothing. */
export function applyChange(
  record: SyncRecord | undefined,
  change: Change,
  now: Instant,
): SyncRecord | undefined {
  if (!record) {
    return change.operation === 'upsert'
      ? createRecord(change.type, change.id, change.fields, now)
      : undefined;
  }
  if (isDeleted(record)) {
    const isRestored = change.operation === 'upsert' || change.operation === 'restore';
    return isRestored ? setFields(record, { ...change.fields, deleted: false }, now) : record;
  }
  if (change.operation === 'restore') return record;
  return change.operation === 'delete' ? deleteRecord(record, now) : setFields(record, change.fields, now);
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
  if (isCreation && !isSharedRecordType(type)) return { operation: 'delete', type, id };

  const previousFields = before?.fields ?? { date: after.fields.date };
  const revertedEntries = Object.keys(after.fields)
    .filter((field) => field !== 'deleted' && after.fieldUpdatedAt[field] === after.updatedAt)
    .map((field) => [field, previousFields[field] ?? getUnsetValue(type, field)]);
  const operation = isDeleted(after) ? 'restore' : 'update';
  return { operation, type, id, fields: Object.fromEntries(revertedEntries) };
}
