import { omitOutdatedValues } from './generatedValues';
import { listMergeUnitFields } from './recordRules';
import type { SyncRecord } from './syncRecord';
import { alignSlots } from './textVersions';

function serializeUnit(record: SyncRecord, unitFields: readonly string[]): string {
  return JSON.stringify(unitFields.map((field) => record.fields[field]));
}

function isFieldNewer(candidate: SyncRecord, current: SyncRecord, field: string): boolean {
  if (!Object.hasOwn(current.fields, field)) return true;
  const timestampDifference = (candidate.fieldUpdatedAt[field] ?? 0) - (current.fieldUpdatedAt[field] ?? 0);
  if (timestampDifference !== 0) return timestampDifference > 0;
  const unitFields = listMergeUnitFields(current.type, field);
  return serializeUnit(candidate, unitFields) > serializeUnit(current, unitFields);
}

function mergeFields(current: SyncRecord, incoming: SyncRecord): SyncRecord {
  const newerFields = Object.keys(incoming.fields).filter((field) => isFieldNewer(incoming, current, field));
  if (newerFields.length === 0) return current;

  const fields = { ...current.fields };
  const fieldUpdatedAt = { ...current.fieldUpdatedAt };
  for (const field of newerFields) {
    fields[field] = incoming.fields[field];
    fieldUpdatedAt[field] = incoming.fieldUpdatedAt[field] ?? 0;
  }
  return { ...current, updatedAt: Math.max(current.updatedAt, incoming.updatedAt), fields, fieldUpdatedAt };
}

/**
 * Merges two versions of one record: the last write wins per field, and the serialized values break a tie, in
 * which null beats text. Generated values yield to those of a later source. Commutative, associative and
 * idempotent. Returns `current` itself if `incoming` has nothing newer.
 */
export function mergeRecords(current: SyncRecord, incoming: SyncRecord): SyncRecord {
  const first = omitOutdatedValues(current, incoming);
  const second = omitOutdatedValues(incoming, current);
  return mergeFields(alignSlots(first, second), alignSlots(second, first));
}
