import type { Instant } from '@/contracts/records';
import { recordIdSchema } from '@/contracts/records/primitives';
import { getRecordKey } from '@/contracts/syncRecord';
import { findFieldError } from '@/contracts/validateRecord';

import type { RecordTable } from './createRecordTable';
import {
  applyProvisionalChange,
  isDiscarded,
  isProvisionalChange,
  type ProvisionalChange,
} from './provisionalRecords';
import { applyChange, getInverseChange, type Change } from './recordChanges';
import type { Undo } from './RecordStore';
import type { StoredRecord } from './StoredRecord';

interface RecordWriterOptions {
  table: RecordTable;
  /** The device's time, corrected by the server's. */
  getNow: () => Instant;
  deviceId: string;
  commitRecords: (storedRecords: readonly StoredRecord[]) => void;
}

/** The returned function throws, and applies none of `changes`, if one would leave an invalid record. */
export function createRecordWriter({
  table,
  getNow,
  deviceId,
  commitRecords,
}: RecordWriterOptions): (changes: readonly (Change | ProvisionalChange)[]) => Undo {
  function isEffective(change: Change): boolean {
    const record = table.getRow(change.type, change.id)?.stored.record;
    return applyChange(record, change, { now: getNow(), deviceId }) !== record;
  }

  return function writeChanges(changes) {
    const origin = { now: getNow(), deviceId };
    const stagedRecords = new Map<string, StoredRecord>();
    const inverseChanges: Change[] = [];

    for (const change of changes) {
      const key = getRecordKey(change);
      const stored = stagedRecords.get(key) ?? table.getRow(change.type, change.id)?.stored;
      const before = stored && isDiscarded(stored) ? undefined : stored;
      if (isProvisionalChange(change)) {
        const after = applyProvisionalChange(before, change);
        if (after && after !== before) stagedRecords.set(key, after);
        continue;
      }
      const record = applyChange(before?.record, change, origin);
      if (!record || record === before?.record) continue;

      const error = recordIdSchema.safeParse(record.id).success ? findFieldError(record) : 'id is malformed';
      if (error !== null && !before?.isInvalid) throw new Error(`Cannot write record ${key}: ${error}`);
      stagedRecords.set(key, {
        record,
        isDirty: true,
        lastPulledAt: before?.lastPulledAt ?? null,
        rejectionReason: null,
        isInvalid: error !== null,
      });
      inverseChanges.push(getInverseChange(change, before?.record, record));
    }

    commitRecords([...stagedRecords.values()]);
    inverseChanges.reverse();
    return Object.assign(() => void writeChanges(inverseChanges), {
      isAvailable: () => inverseChanges.some(isEffective),
    });
  };
}
