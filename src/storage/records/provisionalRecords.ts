/**
 * A provisional record is one that every device derives for itself, such as an occurrence of a repeating task. It
 * is stored but never pushed or exported, so generation can replace or discard it. An edit, a pulled version or
 * `commit` makes it an ordinary record.
 */
import { GENERATED_TIMESTAMP, SOURCE_VERSION_FIELD } from '@/contracts/generatedValues';
import { flattenFields, type Fields } from '@/contracts/nestedFields';
import type { Instant } from '@/contracts/records';
import { createSyncRecord, isDeleted, type SyncRecord } from '@/contracts/syncRecord';

import type { StoredRecord } from './StoredRecord';

export type ProvisionalChange = { type: string; id: string } & (
  { operation: 'generate'; fields: Fields; sourceVersion: Instant } | { operation: 'commit' | 'discard' }
);

export function isProvisionalChange(change: { operation: string }): change is ProvisionalChange {
  return ['generate', 'commit', 'discard'].includes(change.operation);
}

/** A discarded record counts as missing. Its row remains in memory, and the next save leaves it out. */
export function isDiscarded(stored: StoredRecord): boolean {
  return stored.isProvisional === true && isDeleted(stored.record);
}

function toProvisional(record: SyncRecord): StoredRecord {
  const metadata = { isDirty: false, lastPulledAt: null, rejectionReason: null, isInvalid: false };
  return { record, ...metadata, isProvisional: true };
}

/** Returns `stored` itself if `change` does not apply or changes nothing. */
export function applyProvisionalChange(
  stored: StoredRecord | undefined,
  change: ProvisionalChange,
): StoredRecord | undefined {
  if (stored && !stored.isProvisional) return stored;
  const { type, id } = change;
  if (change.operation === 'generate') {
    const entries = Object.entries(flattenFields(type, change.fields)).filter(([, value]) => value !== null);
    const fields = {
      ...Object.fromEntries(entries),
      deleted: false,
      [SOURCE_VERSION_FIELD]: change.sourceVersion,
    };
    if (JSON.stringify(fields) === JSON.stringify(stored?.record.fields)) return stored;
    return toProvisional(createSyncRecord(type, id, fields, GENERATED_TIMESTAMP));
  }
  if (!stored) return undefined;
  return change.operation === 'commit'
    ? { ...stored, isProvisional: false, isDirty: true }
    : toProvisional(createSyncRecord(type, id, { deleted: true }, GENERATED_TIMESTAMP));
}
