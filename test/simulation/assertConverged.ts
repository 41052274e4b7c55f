import assert from 'node:assert/strict';

import { omitDeletedText } from '@/contracts/deletedText';
import { migrateRecord } from '@/contracts/migrateRecord';
import { getRecordKey, isDeleted } from '@/contracts/syncRecord';
import { validateRecord } from '@/contracts/validateRecord';
import { exportText } from '@test/support/transfer';

import { TEST_TODAY } from '../fakes/createFakeClock';

const indexRecordsByKey = (records) =>
  Object.fromEntries(records.map((record) => [getRecordKey(record), record]));
const listSortedIds = (records) => records.map(({ id }) => id).sort();

function assertNoDuplicates({ name, storage }) {
  const locations = [...storage.values]
    .filter(([key]) => key.includes('/segment/'))
    .flatMap(([key, text]) =>
      JSON.parse(text).map(([type, id]) => `${key.split('/segment/')[0]}/${type}:${id}`),
    );
  assert.equal(new Set(locations).size, locations.length, `${name} stores a record twice`);
}

/** Relaunches offline, so that only what the device has stored counts. */
async function assertDeviceMatches(device, serverRecords) {
  await device.getState().workspace.records.flush();
  device.connectivity.setOnline(false);
  device.clockSkewMs = 0;
  await device.launch();

  const { manager } = device.appProcess;
  const store = device.getState().workspace.records;
  const firstScreenTasks = store
    .listByDate('task', TEST_TODAY)
    .filter(({ id }) => !store.isProvisional('task', id));
  const expectedTasks = serverRecords.filter(
    (record) => record.type === 'task' && record.fields.date === TEST_TODAY && !isDeleted(record),
  );
  const { records } = JSON.parse(await exportText(manager));
  // Comparing JSON copies keeps Jest's realms out of the comparison.
  const expectedRecords = JSON.parse(JSON.stringify(serverRecords.map(omitDeletedText)));
  assert.deepEqual(
    indexRecordsByKey(records),
    indexRecordsByKey(expectedRecords),
    `${device.name} differs from the server`,
  );
  assert.deepEqual(
    listSortedIds(firstScreenTasks),
    listSortedIds(expectedTasks),
    `${device.name} has a wrong first screen`,
  );
  assert.equal(manager.syncStatus.getState().pendingCount, 0, `${device.name} has pending records`);
  assertNoDuplicates(device);
  device.connectivity.setOnline(true);
}

export async function assertConverged({ accounts, backend, devices, editLog }, uid) {
  const serverRecords = backend.listRecords(uid).map(migrateRecord);
  const otherUids = accounts.map((account) => account.uid).filter((otherUid) => otherUid !== uid);
  for (const record of serverRecords) {
    assert(validateRecord(record).isValid, `A merge made an invalid record: ${JSON.stringify(record)}`);
    assert(!otherUids.some((otherUid) => record.id.startsWith(otherUid)), `${record.id} crossed accounts`);
  }
  editLog.assertAccount(uid, backend.getSyncState(uid).dataEpoch, serverRecords);
  for (const device of devices) await assertDeviceMatches(device, serverRecords);
}
