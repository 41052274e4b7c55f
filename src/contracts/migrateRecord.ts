import { flattenObject, type Fields } from './nestedFields';
import { getRecordRules } from './recordRules';
import type { SyncRecord } from './syncRecord';

/** The version of the phone's storage, of the sync protocol and of export files. */
export const FORMAT_VERSION = 2;

/** Replaces `field` with `replacements`, which take its timestamp. */
function replaceField(record: SyncRecord, field: string, replacements: Fields): SyncRecord {
  const { [field]: _value, ...fields } = record.fields;
  const { [field]: timestamp = 0, ...fieldUpdatedAt } = record.fieldUpdatedAt;
  for (const name of Object.keys(replacements)) fieldUpdatedAt[name] = timestamp;
  return { ...record, fields: { ...fields, ...replacements }, fieldUpdatedAt };
}

function splitObjectField(record: SyncRecord, field: string): SyncRecord {
  const value = record.fields[field];
  return value && typeof value === 'object'
    ? replaceField(record, field, flattenObject(field, value))
    : record;
}

/**
 * Converts a record of format 1, and returns one of format 2 as it is. It reads no clock, time zone or other
 * record and adds no timestamp, so every device and the server get the same result and none counts as an edit.
 */
export function migrateRecord(record: SyncRecord): SyncRecord {
  if (record.type === 'timebox' && !Object.hasOwn(record.fields, 'date')) {
    return replaceField(record, 'start', { start: record.fields.start, date: null, startTime: null });
  }
  return (getRecordRules(record.type).objectFields ?? []).reduce(splitObjectField, record);
}
