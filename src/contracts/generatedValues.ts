/** A generated value is one that a device derived from another record, such as an occurrence from its series. */
import type { Instant } from './records/primitives';
import type { SyncRecord } from './syncRecord';

/** Loses to every edit, and is never in the server's future, so no device stamps it again. */
export const GENERATED_TIMESTAMP = 0;

/** Holds the version of the source of a record's generated values. The dot keeps it out of the entity. */
export const SOURCE_VERSION_FIELD = 'generated.sourceVersion';

/** Also the version of a record that was not generated. */
export const LOWEST_SOURCE_VERSION = 0;

/** True if `record` holds more than generated values. */
export function isEditedRecord(record: SyncRecord): boolean {
  return record.updatedAt > GENERATED_TIMESTAMP;
}

export function isGeneratedField(record: SyncRecord, field: string): boolean {
  return record.fieldUpdatedAt[field] === GENERATED_TIMESTAMP;
}

/** A timestamp of the source, so a fast clock's is replaced like any other; see `futureTimestamps.ts`. */
export function getSourceVersion({ fields }: SyncRecord): Instant {
  const sourceVersion = fields[SOURCE_VERSION_FIELD];
  return typeof sourceVersion === 'number' ? sourceVersion : LOWEST_SOURCE_VERSION;
}

export function hasLaterSource(record: SyncRecord, other: SyncRecord): boolean {
  return getSourceVersion(record) > getSourceVersion(other);
}

/** Returns `record` with only its edits if `other` has a later source, so that a value which the source lost goes too. */
export function omitOutdatedValues(record: SyncRecord, other: SyncRecord): SyncRecord {
  if (!hasLaterSource(other, record)) return record;
  const pickEdits = <Value>(values: Record<string, Value>): Record<string, Value> =>
    Object.fromEntries(Object.entries(values).filter(([field]) => !isGeneratedField(record, field)));
  return { ...record, fields: pickEdits(record.fields), fieldUpdatedAt: pickEdits(record.fieldUpdatedAt) };
}
