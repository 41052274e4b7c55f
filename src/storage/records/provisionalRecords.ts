/**
 * A provisional record is one that every device derives for itself, such as an occurrence of a repeating task. It
 * is stored but never pushed or exported, so generation can replace or discard it. An edit, a pulled version or
 * `commit` makes it an ordinary record.
 */
import {
  GENERATED_TIMESTAMP,
  getSourceVersion,
  isGeneratedField,
  SOURCE_VERSION_FIELD,
} from '@/contracts/generatedValues';
import { mergeRecords } from '@/contracts/mergeRecords';
import { flattenFields, type Fields } from '@/contracts/nestedFields';
import type { Instant } from '@/contracts/records';
import { createSyncRecord, isDeleted, type SyncRecord } from '@/contracts/syncRecord';

import type { StoredRecord } from './StoredRecord';

interface GenerationChange {
  operation: 'generate' | 'regenerate';
  type: string;
  id: string;
  fields: Fields;
  sourceVersion: Instant;
}

export type ProvisionalChange =
  GenerationChange | { operation: 'commit' | 'discard'; type: string; id: string };

export function isProvisionalChange(change: { operation: string }): change is ProvisionalChange {
  return ['generate', 'regenerate', 'commit', 'discard'].includes(change.operation);
}

/** A discarded record counts as missing. Its row remains in memory, and the next save leaves it out. */
export function isDiscarded(stored: StoredRecord): boolean {
  return stored.isProvisional === true && isDeleted(stored.record);
}

function toProvisional(record: SyncRecord): StoredRecord {
  const metadata = { isDirty: false, lastPulledAt: null, rejectionReason: null, isInvalid: false };
  return { record, ...metadata, isProvisional: true };
}

function getStoredValues({ type, fields }: GenerationChange): Fields {
  return Object.fromEntries(
    Object.entries(flattenFields(type, fields)).filter(([, value]) => value !== null),
  );
}

function createGeneratedRecord(change: GenerationChange): SyncRecord {
  const fields = { ...getStoredValues(change), deleted: false, [SOURCE_VERSION_FIELD]: change.sourceVersion };
  return createSyncRecord(change.type, change.id, fields, GENERATED_TIMESTAMP);
}

/**
 * Replaces the generated values of `change.fields`. Two devices that changed different values of a source can have
 * the same version with other values, so the result always gets a later one. Returns `record` itself if its version
 * is later or no value changes.
 */
function regenerateRecord(record: SyncRecord, change: GenerationChange): SyncRecord {
  const storedVersion = getSourceVersion(record);
  if (change.sourceVersion < storedVersion) return record;
  const keptEntries = Object.entries(record.fields).filter(
    ([field]) => isGeneratedField(record, field) && !(field.split('.')[0]! in change.fields),
  );
  const fields = {
    ...Object.fromEntries(keptEntries),
    ...getStoredValues(change),
    [SOURCE_VERSION_FIELD]: Math.max(change.sourceVersion, storedVersion + 1),
  };
  const result = mergeRecords(record, createSyncRecord(record.type, record.id, fields, GENERATED_TIMESTAMP));
  const hasChanged = Object.keys({ ...record.fields, ...result.fields }).some(
    (field) => field !== SOURCE_VERSION_FIELD && result.fields[field] !== record.fields[field],
  );
  return hasChanged ? result : record;
}

/** Returns `stored` itself if `change` does not apply or changes nothing. */
export function applyProvisionalChange(
  stored: StoredRecord | undefined,
  change: ProvisionalChange,
): StoredRecord | undefined {
  if (stored && !stored.isProvisional) {
    if (change.operation !== 'regenerate') return stored;
    const record = regenerateRecord(stored.record, change);
    return record === stored.record ? stored : { ...stored, record, isDirty: true };
  }
  if (change.operation === 'regenerate') return stored;
  if (change.operation === 'generate') {
    const record = createGeneratedRecord(change);
    const isUnchanged = JSON.stringify(record.fields) === JSON.stringify(stored?.record.fields);
    return isUnchanged ? stored : toProvisional(record);
  }
  if (!stored) return undefined;
  return change.operation === 'commit'
    ? { ...stored, isProvisional: false, isDirty: true }
    : toProvisional(createSyncRecord(change.type, change.id, { deleted: true }, GENERATED_TIMESTAMP));
}
