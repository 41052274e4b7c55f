import { getFirestore, type DocumentData, type DocumentSnapshot } from 'firebase-admin/firestore';
import type { RecordType } from '@/contracts/records';
import { createSyncRecord, getRecordKey } from '@/contracts/syncRecord';
import {
  applyBatch,
  assertCurrentEpoch,
  PULL_QUERY_LIMIT,
  repairServerRecord,
  type AppliedBatch,
  type PushedBatch,
  type ServerRecord,
} from '@/contracts/syncServer';

import { getRecordsCollection, getUserDocument } from './references';
import { readSyncState } from './syncState';

/** Firestore rejects nested arrays and reserved keys, so the record is stored as one JSON string. */
function toDocumentData({ revision, record, repair }: ServerRecord): DocumentData {
  return { revision, payload: JSON.stringify(record), ...(repair && { repair }) };
}

/** Skips the documents that do not exist. */
function toServerRecords(snapshots: readonly DocumentSnapshot[]): ServerRecord[] {
  return snapshots.flatMap((snapshot) => {
    if (!snapshot.updateTime) return [];
    const { revision, payload, repair } = snapshot.data() ?? {};
    return repairServerRecord(
      { revision, record: JSON.parse(payload), repair },
      snapshot.updateTime.toMillis(),
    );
  });
}

/** Merges valid `records` into the account in one transaction. Throws StaleEpochError. */
export function mergeIntoAccount(
  uid: string,
  dataEpoch: number | null,
  { records, format1Cursor }: Omit<PushedBatch, 'serverTime'>,
): Promise<AppliedBatch> {
  return getFirestore().runTransaction(async (transaction) => {
    const state = await readSyncState(uid, transaction);
    assertCurrentEpoch(state, dataEpoch);
    const collection = getRecordsCollection(uid, state.dataEpoch);
    const documents = records.map((record) => collection.doc(getRecordKey(record)));
    const snapshots = documents.length > 0 ? await transaction.getAll(...documents) : [];

    const batch = applyBatch(
      state,
      { records, format1Cursor, serverTime: Date.now() },
      toServerRecords(snapshots),
    );
    for (const changedRecord of batch.changedRecords) {
      transaction.set(collection.doc(getRecordKey(changedRecord.record)), toDocumentData(changedRecord));
    }
    if (batch.changedRecords.length > 0) transaction.set(getUserDocument(uid), batch.state);
    return batch;
  });
}

/** Writes a record that only the server may write. Throws StaleEpochError if Delete data ended `dataEpoch`. */
export async function writeServerRecord(
  uid: string,
  dataEpoch: number,
  { type, id, fields }: { type: RecordType; id: string; fields: Record<string, unknown> },
): Promise<void> {
  await mergeIntoAccount(uid, dataEpoch, { records: [createSyncRecord(type, id, fields, Date.now())] });
}

export async function listRecordsAfter(
  uid: string,
  dataEpoch: number,
  revision: number,
): Promise<ServerRecord[]> {
  const { docs } = await getRecordsCollection(uid, dataEpoch)
    .where('revision', '>', revision)
    .orderBy('revision')
    .limit(PULL_QUERY_LIMIT)
    .get();
  return toServerRecords(docs);
}
