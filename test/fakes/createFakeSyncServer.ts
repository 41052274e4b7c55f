import { deleteDataRequestSchema, pullRequestSchema, pushRequestSchema } from '@/contracts/syncProtocol';
import { createSyncRecord, getRecordKey } from '@/contracts/syncRecord';
import {
  applyBatch,
  assertCurrentEpoch,
  createPullPage,
  INITIAL_ACCOUNT_SYNC_STATE,
  PULL_QUERY_LIMIT,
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

  function storeRecords(account, records) {
    const storedRecords = records.flatMap(
      (record) => account.recordsByKey.get(getRecordKey(record))?.record ?? [],
    );
    const { state, changedRecords, rejectedRecords } = applyBatch(account.state, records, storedRecords);
    account.state = state;
    for (const changed of changedRecords) {
      const key = getRecordKey(changed.record);
      account.recordsByRevision.delete(account.recordsByKey.get(key)?.revision);
      account.recordsByRevision.set(changed.revision, changed);
      account.recordsByKey.set(key, changed);
    }
    return rejectedRecords;
  }

  function listChangesSince({ state, recordsByRevision }, sinceRevision) {
    const changes = [];
    for (let revision = sinceRevision + 1; revision <= state.revision; revision += 1) {
      if (recordsByRevision.has(revision)) changes.push(recordsByRevision.get(revision));
      if (changes.length === PULL_QUERY_LIMIT) break;
    }
    return changes;
  }

  const handlers = {
    pushChanges(uid, data) {
      const request = pushRequestSchema.parse(data);
      const account = getAccount(uid);
      assertCurrentEpoch(account.state, request.dataEpoch);
      const batch = validateBatch(request.records);
      const rejectedRecords = [...batch.rejectedRecords, ...storeRecords(account, batch.records)];
      return { dataEpoch: account.state.dataEpoch, serverTime: clock.getNow(), rejectedRecords };
    },
    pullChanges(uid, data) {
      const { dataEpoch, sinceRevision } = pullRequestSchema.parse(data);
      const account = getAccount(uid);
      assertCurrentEpoch(account.state, dataEpoch);
      return {
        ...createPullPage(listChangesSince(account, sinceRevision), sinceRevision),
        dataEpoch: account.state.dataEpoch,
        serverTime: clock.getNow(),
        entitlement: account.entitlement,
      };
    },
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
    listRecords: (uid) => Array.from(getAccount(uid).recordsByKey.values(), ({ record }) => record),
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
