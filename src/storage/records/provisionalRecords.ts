/**
 * A provisional record is one that every device derives for itself, such as an occurrence of a repeating task. It
 * is stored but never pushed or exported, so generation can replace or discard it. An edit, a pulled version or
 * `commit` makes it an ordinary record.
 */
import { GENERATED_TIMESTAMP, getSourceVersion, SOURCE_VERSION_FIELD } from '@/contracts/generatedValues';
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

function createGeneratedRecord({ type, id, fields, sourceVersion }: GenerationChange): SyncRecord {
  const entries = Object.entries(flattenFields(type, fields)).filter(([, value]) => value !== null);
  const storedFields = {
    ...Object.fromEntries(entries),
    deleted: false,
    [SOURCE_VERSION_FIELD]: sourceVersion,
  };
  return createSyncRecord(type, id, storedFields, GENERATED_TIMESTAMP);
}

/** Returns `stored` itself if `change` does not apply or changes nothing. */
export function applyProvisionalChange(
  stored: StoredRecord | undefined,
  change: ProvisionalChange,
): StoredRecord | undefined {
  if (stored && !stored.isProvisional) {
    if (change.operation !== 'regenerate' || change.sourceVersion <= getSourceVersion(stored.record))
      return stored;
    return { ...stored, record: mergeRecords(stored.record, createGeneratedRecord(change)), isDirty: true };
  }
  if (change.operation === 'generate' || change.operation === 'regenerate') {
    const record = createGeneratedRecord(change);
    const isUnchanged = JSON.stringify(record.fields) === JSON.stringify(stored?.record.fields);
    return isUnchanged ? stored : toProvisional(record);
  }
  if (!stored) return undefined;
  return change.operation === 'commit'
    ? { ...stored, isProvisional: false, isDirty: true }
    : toProvisional(createSyncRecord(change.type, change.id, { deleted: true }, GENERATED_TIMESTAMP));
}
