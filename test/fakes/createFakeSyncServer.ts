import { deleteDataRequestSchema, pullRequestSchema, pushRequestSchema } from '@/contracts/syncProtocol';
import { createSyncRecord, getRecordKey } from '@/contracts/syncRecord';
import {
  applyBatch,
  assertCurrentEpoch,
  createPullPage,
  INITIAL_ACCOUNT_SYNC_STATE,
  PULL_QUERY_LIMIT,
  repairServerRecord,
  startNextEpoch,
  validateBatch,
} from '@/contracts/syncServer';

/** The sync functions over in-memory accounts. The rules are the real server's. */
export function createFakeSyncServer(clock) {
  const accounts = new Map();

  function getAccount(uid) {
    if (!accounts.has(uid)) {
      const state = INITIAL_ACCOUNT_SYNC_STATE;
      accounts.set(uid, { state, entitlement: null, recordsByKey: new Map(), recordsByRevision: new Map() });
    }
    return accounts.get(uid);
  }

  const readRecord = ({ storedAt, ...serverRecord }) => repairServerRecord(serverRecord, storedAt);

  function storeBatch(account, batch, readStoredRecord = readRecord) {
    const storedRecords = batch.records.flatMap(
      (record) => account.recordsByKey.get(getRecordKey(record)) ?? [],
    );
    const appliedBatch = applyBatch(account.state, batch, storedRecords.map(readStoredRecord));
    account.state = appliedBatch.state;
    for (const changed of appliedBatch.changedRecords) {
      const key = getRecordKey(changed.record);
      const stored = { ...changed, storedAt: clock.getNow() };
      account.recordsByRevision.delete(account.recordsByKey.get(key)?.revision);
      account.recordsByRevision.set(changed.revision, stored);
      account.recordsByKey.set(key, stored);
    }
    return appliedBatch;
  }

  /** Neither refuses nor repairs a timestamp, as the server of format 1 did not. */
  const storeRecords = (account, records) =>
    storeBatch(account, { records, serverTime: Infinity }, (stored) => stored).rejectedRecords;

  function listChangesSince({ state, recordsByRevision }, sinceRevision) {
    const changes = [];
    for (let revision = sinceRevision + 1; revision <= state.revision; revision += 1) {
      if (recordsByRevision.has(revision)) changes.push(readRecord(recordsByRevision.get(revision)));
      if (changes.length === PULL_QUERY_LIMIT) break;
    }
    return changes;
  }

  function readPullPage(account, { dataEpoch, sinceRevision }) {
    assertCurrentEpoch(account.state, dataEpoch);
    return {
      ...createPullPage(listChangesSince(account, sinceRevision), sinceRevision),
      dataEpoch: account.state.dataEpoch,
      serverTime: clock.getNow(),
      entitlement: account.entitlement,
    };
  }

  const handlers = {
    pushChanges(uid, data) {
      const request = pushRequestSchema.parse(data);
      const account = getAccount(uid);
      assertCurrentEpoch(account.state, request.dataEpoch);
      const batch = validateBatch(request.records);
      const serverTime = clock.getNow();
      const { rejectedRecords, corrections } = storeBatch(account, { ...request, ...batch, serverTime });
      return {
        dataEpoch: account.state.dataEpoch,
        serverTime,
        rejectedRecords: [...batch.rejectedRecords, ...rejectedRecords],
        corrections,
        ...(request.sinceRevision !== undefined && { page: readPullPage(account, request) }),
      };
    },
    pullChanges: (uid, data) => readPullPage(getAccount(uid), pullRequestSchema.parse(data)),
    deleteAccountData(uid, data) {
      const account = getAccount(uid);
      assertCurrentEpoch(account.state, deleteDataRequestSchema.parse(data).dataEpoch);
      account.state = startNextEpoch(account.state, clock.getNow());
      account.recordsByKey.clear();
      account.recordsByRevision.clear();
      return { dataEpoch: account.state.dataEpoch };
    },
  };

  return {
    handlers,
    getSyncState: (uid) => getAccount(uid).state,
    setEntitlement(uid, entitlement) {
      getAccount(uid).entitlement = entitlement;
    },
    /** At MAX_ACCOUNT_RECORD_COUNT every new record is rejected as `accountFull`. */
    setRecordCount(uid, recordCount) {
      const account = getAccount(uid);
      account.state = { ...account.state, recordCount };
    },
    /** Tombstones included. */
    listRecords: (uid) =>
      Array.from(getAccount(uid).recordsByKey.values(), (stored) => readRecord(stored).record),
    /** Stores `records` as they are, as an earlier version of the server did. */
    storeRecords: (uid, records) => storeRecords(getAccount(uid), records),
    /** Skips validation, so it also stands in for a newer version of the app. */
    writeServerRecord(uid, type, id, fields) {
      const account = getAccount(uid);
      const storedAt = account.recordsByKey.get(getRecordKey({ type, id }))?.record.updatedAt ?? 0;
      storeRecords(account, [createSyncRecord(type, id, fields, Math.max(clock.getNow(), storedAt + 1))]);
    },
  };
}
