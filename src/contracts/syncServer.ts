import { z } from 'zod';

import { listTimestampReplacements, repairTimestamps, type TimestampRepair } from './futureTimestamps';
import {
  ACCOUNT_EDIT_RESERVE_BYTES,
  MAX_ACCOUNT_BYTES,
  MAX_ACCOUNT_RECORD_COUNT,
  MAX_PULL_RECORD_COUNT,
  MAX_RECORD_BYTES,
} from './limits';
import { mergeRecords } from './mergeRecords';
import { migrateRecord } from './migrateRecord';
import type { Instant } from './records';
import type { PullResponse, RejectedRecord, StaleEpochDetails, TimestampCorrection } from './syncProtocol';
import { countJsonBytes, getRecordKey, type SyncRecord } from './syncRecord';
import { takeBatch } from './takeBatch';
import { removeSeenText } from './textVersions';
import { validateRecord } from './validateRecord';

/** What the server stores per account, beside its records. */
export interface AccountSyncState {
  dataEpoch: number;
  dataDeletedAt: Instant;
  /** The revision of the last changed record. */
  revision: number;
  recordCount: number;
  /** The serialized size of the records. It omits what format 1 stored, which kept no count. */
  byteCount: number;
}

export interface ServerRecord {
  revision: number;
  record: SyncRecord;
  repair?: TimestampRepair;
}

export interface PushedBatch {
  records: readonly SyncRecord[];
  serverTime: Instant;
  format1Cursor?: number | null;
}

export interface ValidatedBatch {
  records: SyncRecord[];
  rejectedRecords: RejectedRecord[];
}

export interface AppliedBatch {
  state: AccountSyncState;
  changedRecords: ServerRecord[];
  rejectedRecords: RejectedRecord[];
  corrections: TimestampCorrection[];
}

export const INITIAL_ACCOUNT_SYNC_STATE: AccountSyncState = {
  dataEpoch: 0,
  dataDeletedAt: 0,
  revision: 0,
  recordCount: 0,
  byteCount: 0,
};

/** One more than a page, so that `createPullPage` can tell whether another page follows. */
export const PULL_QUERY_LIMIT = MAX_PULL_RECORD_COUNT + 1;

export class StaleEpochError extends Error {
  constructor(readonly details: StaleEpochDetails) {
    super(`dataEpoch is stale: the current dataEpoch is ${details.dataEpoch}`);
  }
}

const identifierSchema = z.string().max(100).catch('');
/** Identifies a rejected value in the response, however malformed the value is. */
const recordIdentitySchema = z
  .object({ type: identifierSchema, id: identifierSchema })
  .catch({ type: '', id: '' });

/** A null `requestEpoch` accepts the server's epoch. */
export function assertCurrentEpoch(state: AccountSyncState, requestEpoch: number | null): void {
  if (requestEpoch === null || requestEpoch === state.dataEpoch) return;
  throw new StaleEpochError({ dataEpoch: state.dataEpoch, dataDeletedAt: state.dataDeletedAt });
}

/** Validates each pushed value separately, and merges the duplicates. */
export function validateBatch(values: readonly unknown[]): ValidatedBatch {
  const recordsByKey = new Map<string, SyncRecord>();
  const rejectedRecords: RejectedRecord[] = [];
  for (const value of values) {
    const validation = validateRecord(value);
    if (validation.isValid) {
      const key = getRecordKey(validation.record);
      const duplicate = recordsByKey.get(key);
      recordsByKey.set(key, duplicate ? mergeRecords(duplicate, validation.record) : validation.record);
    } else {
      rejectedRecords.push({ ...recordIdentitySchema.parse(value), reason: validation.reason });
    }
  }
  return { records: [...recordsByKey.values()], rejectedRecords };
}

/** Every read of the store passes through this. `storedAt` is the server's time of the record's last write. */
export function repairServerRecord(serverRecord: ServerRecord, storedAt: Instant): ServerRecord {
  return { ...serverRecord, ...repairTimestamps(serverRecord.record, storedAt) };
}

function exceedsQuota(
  { recordCount, byteCount }: Pick<AccountSyncState, 'recordCount' | 'byteCount'>,
  { isNewRecord, addedBytes }: { isNewRecord: boolean; addedBytes: number },
): boolean {
  if (isNewRecord)
    return recordCount >= MAX_ACCOUNT_RECORD_COUNT || byteCount + addedBytes > MAX_ACCOUNT_BYTES;
  return addedBytes > 0 && byteCount + addedBytes > MAX_ACCOUNT_BYTES + ACCOUNT_EDIT_RESERVE_BYTES;
}

/** Merges `records` into `storedRecords`, their stored versions, and gives each change the next revision. */
export function applyBatch(
  state: AccountSyncState,
  { records, serverTime, format1Cursor = null }: PushedBatch,
  storedRecords: readonly ServerRecord[],
): AppliedBatch {
  const storedRecordsByKey = new Map(storedRecords.map((stored) => [getRecordKey(stored.record), stored]));
  const corrections: TimestampCorrection[] = [];
  const changedRecords: ServerRecord[] = [];
  const rejectedRecords: RejectedRecord[] = [];
  let { revision, recordCount, byteCount } = state;

  for (const record of records) {
    const stored = storedRecordsByKey.get(getRecordKey(record));
    const storedRecord = stored && migrateRecord(stored.record);
    const replacements = listTimestampReplacements(record, {
      serverTime,
      storedUpdatedAt: storedRecord?.updatedAt ?? 0,
      repair: format1Cursor === null ? undefined : stored?.repair,
    });
    if (replacements.length > 0) {
      corrections.push({ type: record.type, id: record.id, replacements });
      // The device must pull the record again, since its future timestamps beat the values that it pulled.
      if (stored) {
        revision += 1;
        changedRecords.push({ ...stored, revision });
      }
      continue;
    }

    const isSeenInFormat1 = stored && format1Cursor !== null && stored.revision <= format1Cursor;
    const mergedRecord = storedRecord
      ? mergeRecords(isSeenInFormat1 ? removeSeenText(storedRecord, record) : storedRecord, record)
      : record;
    if (mergedRecord === storedRecord) continue;

    const recordBytes = countJsonBytes(mergedRecord);
    const addedBytes = recordBytes - (stored ? countJsonBytes(stored.record) : 0);
    if (exceedsQuota({ recordCount, byteCount }, { isNewRecord: !stored, addedBytes })) {
      rejectedRecords.push({ type: record.type, id: record.id, reason: 'accountFull' });
    } else if (recordBytes > MAX_RECORD_BYTES) {
      rejectedRecords.push({ type: record.type, id: record.id, reason: 'tooLarge' });
    } else {
      revision += 1;
      if (!storedRecord) recordCount += 1;
      byteCount = Math.max(byteCount + addedBytes, 0);
      changedRecords.push({ ...stored, revision, record: mergedRecord });
    }
  }
  return {
    state: { ...state, revision, recordCount, byteCount },
    changedRecords,
    rejectedRecords,
    corrections,
  };
}

/** `candidates` are the first PULL_QUERY_LIMIT records after `sinceRevision`, in revision order. */
export function createPullPage(
  candidates: readonly ServerRecord[],
  sinceRevision: number,
): Pick<PullResponse, 'records' | 'cursor' | 'hasMore'> {
  const records = takeBatch(
    candidates.map(({ record }) => record),
    MAX_PULL_RECORD_COUNT,
  );
  return {
    records,
    cursor: candidates[records.length - 1]?.revision ?? sinceRevision,
    hasMore: records.length < candidates.length,
  };
}

/** The state after Delete data. The revision keeps counting. */
export function startNextEpoch(state: AccountSyncState, now: Instant): AccountSyncState {
  return { ...state, dataEpoch: state.dataEpoch + 1, dataDeletedAt: now, recordCount: 0, byteCount: 0 };
}
