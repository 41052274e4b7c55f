import { getFirestore } from 'firebase-admin/firestore';

import { StaleEpochError } from '@/contracts/syncServer';

import { writeEntitlement } from '../../firebase/functions/src/store/entitlements';
import { writeServerRecord } from '../../firebase/functions/src/store/records';
import {
  getPrivateDocument,
  getRecordsCollection,
  getUserDocument,
} from '../../firebase/functions/src/store/references';
import { createTestUser } from './support/createTestUser';
import { listFirestoreDocuments } from './support/listFirestoreDocuments';
import { createTaskRecord, createTaskRecords, PRO_ENTITLEMENT } from './support/syncRecords';
import { waitUntil } from './support/waitUntil';

const LARGE_RECORD_COUNT = 2000;

let user: Awaited<ReturnType<typeof createTestUser>>;

function deleteData(dataEpoch = 0) {
  return user.callFunction('deleteAccountData', { dataEpoch });
}

function waitForRecordErasure() {
  return waitUntil(async () =>
    (await listFirestoreDocuments(user.uid)).every(({ path }) => !path.startsWith('epochs/0')),
  );
}

beforeEach(async () => {
  user = await createTestUser();
  await user.pushRecords(createTaskRecords(3));
});

test('erases the records from Firestore in the background', async () => {
  expect(await listFirestoreDocuments(user.uid)).toHaveLength(3);

  expect(await deleteData()).toEqual({ dataEpoch: 1 });

  await waitForRecordErasure();
  expect(await listFirestoreDocuments(user.uid)).toEqual([]);
});

test('answers before a large account has been erased', async () => {
  const records = getRecordsCollection(user.uid, 0);
  const writer = getFirestore().bulkWriter({ throttling: false });
  for (let index = 0; index < LARGE_RECORD_COUNT; index += 1)
    void writer.set(records.doc(`task:large${index}`), {});
  await writer.close();
  const hasRecords = async () => !(await records.limit(1).get()).empty;

  await deleteData();

  expect(await hasRecords()).toBe(true);
  await waitUntil(async () => !(await hasRecords()));
});

test('keeps the entitlement and the AI usage count', async () => {
  await writeEntitlement(user.uid, PRO_ENTITLEMENT);
  await getPrivateDocument(user.uid, 'aiUsage').set({ count: 3 });

  await deleteData();
  await waitForRecordErasure();

  const documents = await listFirestoreDocuments(user.uid);
  expect(documents.map(({ path }) => path)).toEqual(['private/aiUsage', 'private/entitlement']);
});

test('keeps another user’s records', async () => {
  const otherUser = await createTestUser();
  await otherUser.pushRecords([createTaskRecord('a')]);

  await user.callFunction('deleteAccountData', { dataEpoch: 0, uid: otherUser.uid });

  expect((await otherUser.pullRecords()).records).toHaveLength(1);
});

test.each([
  ['pushChanges', { records: [createTaskRecord('a')] }],
  ['pullChanges', { sinceRevision: 0 }],
  ['deleteAccountData', {}],
] as const)('makes %s refuse the old epoch and report the new one', async (name, request) => {
  await deleteData();

  await expect(user.callFunction(name, { dataEpoch: 0, ...request })).rejects.toMatchObject({
    code: 'failed-precondition',
    details: { dataEpoch: 1, dataDeletedAt: expect.any(Number) },
  });
});

test('refuses a server record that was computed from the deleted data', async () => {
  await deleteData();

  const write = writeServerRecord(user.uid, 0, { type: 'insight', id: 'a', fields: { text: 'Stale' } });

  await expect(write).rejects.toBeInstanceOf(StaleEpochError);
});

test('does not erase the records of the new epoch', async () => {
  await deleteData();

  await user.pushRecords([createTaskRecord('new')], 1);
  await waitForRecordErasure();

  expect((await user.pullRecords()).records).toEqual([createTaskRecord('new')]);
});

describe('with the records of an earlier epoch left over', () => {
  beforeEach(() => getUserDocument(user.uid).update({ dataEpoch: 1, recordCount: 0 }));

  test('hides the old records', async () => {
    expect((await user.pullRecords()).records).toEqual([]);
  });

  test('erases them at the next deletion', async () => {
    await deleteData(1);
    await waitForRecordErasure();

    expect(await listFirestoreDocuments(user.uid)).not.toContainEqual(
      expect.objectContaining({ path: expect.stringContaining('records') }),
    );
  });
});

test('deleting the user erases the records and the entitlement', async () => {
  await writeEntitlement(user.uid, PRO_ENTITLEMENT);

  await user.auth.deleteUser();

  await waitUntil(async () => !(await getUserDocument(user.uid).get()).exists);
  expect(await listFirestoreDocuments(user.uid)).toEqual([]);
});
