import type { Fields } from '@/contracts/nestedFields';
import { listMergeUnitFields } from '@/contracts/recordRules';
import type { Instant } from '@/contracts/records';
import type { SyncRecord } from '@/contracts/syncRecord';
import {
  addBaseSlot,
  addVersion,
  isSlot,
  listVersionedFields,
  removeVersion,
} from '@/contracts/textVersions';

export interface WriteOrigin {
  now: Instant;
  /** Names this device's slots in `textVersions.ts`. */
  deviceId: string;
}

function isSameValue(first: unknown, second: unknown): boolean {
  return JSON.stringify(first ?? null) === JSON.stringify(second ?? null);
}

export function getNextTimestamp(record: SyncRecord, now: Instant): Instant {
  return Math.max(now, record.updatedAt + 1);
}

/**
 * Sets the fields that differ, and gives only those a new timestamp. Returns `record` itself if none does. The
 * text that it replaces in `unseenFields` stays as an other version.
 */
export function writeFields(
  record: SyncRecord,
  fields: Fields,
  { now, deviceId }: WriteOrigin,
  unseenFields: readonly string[] = [],
): SyncRecord {
  const changedEntries = Object.entries(fields).filter(
    ([field, value]) => value !== undefined && !isSlot(field) && !isSameValue(value, record.fields[field]),
  );
  if (changedEntries.length === 0) return record;
  const changedFields = Object.fromEntries(changedEntries);
  const updatedAt = getNextTimestamp(record, now);

  let result = record;
  for (const field of listVersionedFields(record.type, changedFields)) {
    const [replacedText, text] = [record.fields[field], changedFields[field]];
    if (Array.isArray(replacedText)) continue;
    result = addBaseSlot(result, field);
    if (typeof replacedText === 'string' && !unseenFields.includes(field)) {
      result = removeVersion(result, { field, text: replacedText });
    }
    if (typeof text === 'string') result = addVersion(result, { field, text }, deviceId, updatedAt);
  }

  const fieldUpdatedAt = { ...result.fieldUpdatedAt };
  for (const [field] of changedEntries) {
    for (const unitField of listMergeUnitFields(record.type, field)) fieldUpdatedAt[unitField] = updatedAt;
  }
  return { ...result, updatedAt, fields: { ...result.fields, ...changedFields }, fieldUpdatedAt };
}
