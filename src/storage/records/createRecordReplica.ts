import { replaceTimestamps } from '@/contracts/futureTimestamps';
import { hasLaterSource } from '@/contracts/generatedValues';
import { mergeRecords } from '@/contracts/mergeRecords';
import type { Instant } from '@/contracts/records';
import type { RejectedRecord, TimestampCorrection } from '@/contracts/syncProtocol';
import { getRecordKey, isDeleted, type SyncRecord } from '@/contracts/syncRecord';
import { detachForeignSlots } from '@/contracts/textVersions';
import { findFieldError } from '@/contracts/validateRecord';

import type { RecordTable } from './createRecordTable';
import type { StoredRecord } from './StoredRecord';

/** The records as sync and the account see them, with tombstones and without provisional ones. Load the history before using it. */
export interface RecordReplica {
  getStoredRecord(type: string, id: string): StoredRecord | undefined;
  listStoredRecords(): StoredRecord[];
  countPendingRecords(): number;
  /** The pending records that the user edited. Every figure on screen uses this. */
  countPendingEdits(): number;
  /** Oldest first. */
  listPendingRecords(): SyncRecord[];
  listRejectedRecords(): RejectedRecord[];
  /** Keeps each dirty flag as it is. A provisional record with a later source is merged, and becomes dirty. */
  mergePulledRecords(records: readonly SyncRecord[], pulledAt: Instant): void;
  /** Merges records that the server may lack, and returns those that changed, which are now dirty. */
  mergeUnsyncedRecords(records: readonly SyncRecord[]): SyncRecord[];
  markRecordsPushed(sentRecords: readonly SyncRecord[], rejectedRecords: readonly RejectedRecord[]): void;
  markRecordsDirty(records: readonly SyncRecord[]): void;
  correctTimestamps(corrections: readonly TimestampCorrection[]): void;
  retryRejectedRecord(type: string, id: string): void;
}

export function createRecordReplica(
  table: RecordTable,
  deviceId: string,
  commitRecords: (storedRecords: readonly StoredRecord[]) => void,
): RecordReplica {
  function getStoredRecord(type: string, id: string): StoredRecord | undefined {
    const stored = table.getRow(type, id)?.stored;
    return stored?.isProvisional ? undefined : stored;
  }

  /** The provisional version of `incoming`, committed, if it has a later source. Any other is replaced. */
  function findLaterProvisional(incoming: SyncRecord): StoredRecord | undefined {
    const stored = table.getRow(incoming.type, incoming.id)?.stored;
    const isLater = stored?.isProvisional && !isDeleted(incoming) && hasLaterSource(stored.record, incoming);
    return isLater ? { ...stored, isProvisional: false, isDirty: true } : undefined;
  }

  function mergeIntoTable(records: readonly SyncRecord[], metadata: Partial<StoredRecord>): SyncRecord[] {
    const mergedRecords = new Map<string, StoredRecord>();
    for (const incoming of records) {
      const key = getRecordKey(incoming);
      const current =
        mergedRecords.get(key) ??
        getStoredRecord(incoming.type, incoming.id) ??
        findLaterProvisional(incoming);
      const record = current ? mergeRecords(current.record, incoming) : incoming;
      const isFirstPull = metadata.lastPulledAt !== undefined && current?.lastPulledAt === null;
      if (record === current?.record && !isFirstPull) continue;
      mergedRecords.set(key, {
        record,
        isDirty: current?.isDirty ?? false,
        lastPulledAt: current?.lastPulledAt ?? null,
        rejectionReason: null,
        isInvalid: findFieldError(record) !== null,
        ...metadata,
      });
    }
    commitRecords([...mergedRecords.values()]);
    return Array.from(mergedRecords.values(), ({ record }) => record);
  }

  return {
    getStoredRecord,
    listStoredRecords: table.listCommittedRecords,
    countPendingRecords: () => table.pendingRows.size,
    countPendingEdits: () => table.pendingEditRows.size,
    listPendingRecords: () =>
      Array.from(table.pendingRows, (row) => row.stored.record).sort((a, b) => a.updatedAt - b.updatedAt),
    listRejectedRecords: () =>
      [...table.rejectedRows].flatMap(({ stored: { record, rejectionReason } }) =>
        rejectionReason === null ? [] : { type: record.type, id: record.id, reason: rejectionReason },
      ),
    mergePulledRecords: (records, pulledAt) => mergeIntoTable(records, { lastPulledAt: pulledAt }),
    mergeUnsyncedRecords: (records) => mergeIntoTable(records, { isDirty: true }),

    markRecordsPushed(sentRecords, rejectedRecords) {
      const reasonsByKey = new Map(
        rejectedRecords.map((rejected) => [getRecordKey(rejected), rejected.reason]),
      );
      commitRecords(
        sentRecords.flatMap((sent) => {
          const stored = table.getRow(sent.type, sent.id)?.stored;
          // A record that changed during the request stays dirty.
          if (stored?.record !== sent) return [];
          const rejectionReason = reasonsByKey.get(getRecordKey(sent)) ?? null;
          return { ...stored, isDirty: rejectionReason !== null, rejectionReason };
        }),
      );
    },

    markRecordsDirty(records) {
      commitRecords(
        records.flatMap(({ type, id }) => {
          const stored = table.getRow(type, id)?.stored;
          return stored ? { ...stored, isDirty: true } : [];
        }),
      );
    },

    correctTimestamps(corrections) {
      commitRecords(
        corrections.flatMap(({ type, id, replacements }) => {
          const stored = table.getRow(type, id)?.stored;
          if (!stored) return [];
          const record = detachForeignSlots(
            stored.record,
            deviceId,
            replacements.map(([previous]) => previous),
          );
          return { ...stored, record: replaceTimestamps(record, replacements) };
        }),
      );
    },

    retryRejectedRecord(type, id) {
      const stored = table.getRow(type, id)?.stored;
      if (stored) commitRecords([{ ...stored, rejectionReason: null }]);
    },
  };
}
