import {
  MAX_ACCOUNT_BYTES,
  MAX_ACCOUNT_RECORD_COUNT,
  MAX_PUSH_RECORD_COUNT,
  MAX_RECORD_BYTES,
} from '@/contracts/limits';
import { createSyncRecord } from '@/contracts/syncRecord';
import { addFormat1Versions, listOtherVersions } from '@/contracts/textVersions';

import { getRecordsCollection, getUserDocument } from '../../firebase/functions/src/store/references';
import { createTestUser } from './support/createTestUser';
import { listFirestoreDocuments } from './support/listFirestoreDocuments';
import { createTaskRecord, createTaskRecords, editRecord } from './support/syncRecords';

let user: Awaited<ReturnType<typeof createTestUser>>;

beforeEach(async () => {
  user = await createTestUser();
});

test('stores a record with its timestamps unchanged', async () => {
  const task = createTaskRecord('a', { title: '<b>שלום</b> 🌊 "quoted"' });

  await user.pushRecords([task]);

  expect((await user.pullRecords()).records).toEqual([task]);
});

test('stores a record in a document with only a revision and a JSON payload', async () => {
  const task = createTaskRecord('a');

  await user.pushRecords([task]);

  const document = (await getRecordsCollection(user.uid, 0).doc('task:a').get()).data();
  expect({ ...document, payload: JSON.parse(document.payload) }).toEqual({ revision: 1, payload: task });
});

test('answers an empty push with the epoch', async () => {
  expect(await user.pushRecords([])).toEqual({
    dataEpoch: 0,
    serverTime: expect.any(Number),
    rejectedRecords: [],
    corrections: [],
  });
});

describe('a timestamp that is a year ahead', () => {
  const futureTime = Date.now() + 365 * 86_400_000;
  const futureTask = createSyncRecord('task', 'a', createTaskRecord('a').fields, futureTime);

  test('is answered with a correction, and not stored', async () => {
    const { corrections } = await user.pushRecords([futureTask]);

    expect(corrections).toEqual([
      { type: 'task', id: 'a', replacements: [[futureTime, expect.any(Number)]] },
    ]);
    expect((await user.pullRecords()).records).toEqual([]);
  });

  test('that format 1 stored loses to a later edit', async () => {
    await user.pushRecords([createTaskRecord('a')]);
    await getRecordsCollection(user.uid, 0)
      .doc('task:a')
      .update({ payload: JSON.stringify(futureTask) });
    const [pulledTask] = (await user.pullRecords()).records;

    await user.pushRecords([editRecord(pulledTask, { title: 'Later' }, Date.now() + 1)]);

    expect((await user.pullRecords()).records).toMatchObject([{ fields: { title: 'Later' } }]);
  });
});

test.each([
  ['keeps the text that it had not pulled', 1, [{ field: 'title', text: 'Synced' }]],
  ['replaces the text that it had pulled', 2, []],
])('a format 1 edit %s', async (_description, format1Cursor, expectedVersions) => {
  const task = createTaskRecord('a');
  const syncedAt = task.updatedAt + 2;
  await user.pushRecords([task]);
  await user.pushRecords([editRecord(task, { title: 'Synced' }, syncedAt - 1)]);
  const record = addFormat1Versions(editRecord(task, { title: 'Unsynced' }, syncedAt + 1), 'phone', syncedAt);

  await user.callFunction('pushChanges', { dataEpoch: 0, records: [record], format1Cursor });

  expect((await user.pullRecords()).records.flatMap(listOtherVersions)).toEqual(expectedVersions);
});

test('writes nothing for an empty push', async () => {
  await user.pushRecords([]);

  expect((await getUserDocument(user.uid).get()).exists).toBe(false);
});

test('merges edits of different fields', async () => {
  const task = createTaskRecord('a');

  await user.pushRecords([editRecord(task, { status: 'done' }, 3000)]);
  await user.pushRecords([editRecord(task, { title: 'Renamed' }, 2000)]);

  expect((await user.pullRecords()).records[0].fields).toMatchObject({ title: 'Renamed', status: 'done' });
});

test('merges duplicates within a batch', async () => {
  const task = createTaskRecord('a');

  await user.pushRecords([editRecord(task, { title: 'Renamed' }, 2000), task]);

  expect((await user.pullRecords()).records).toEqual([editRecord(task, { title: 'Renamed' }, 2000)]);
});

test('gives a repeated push no new revision', async () => {
  await user.pushRecords([createTaskRecord('a')]);
  const { cursor } = await user.pullRecords();

  await user.pushRecords([createTaskRecord('a')]);

  expect(await user.pullRecords(cursor)).toMatchObject({ records: [], cursor });
});

test('keeps a tombstone when an older version arrives', async () => {
  const task = createTaskRecord('a');
  const tombstone = editRecord(task, { deleted: true, title: null }, 2000);

  await user.pushRecords([tombstone]);
  await user.pushRecords([task]);

  expect((await user.pullRecords()).records).toEqual([tombstone]);
});

test('preserves unknown fields that Firestore could not store as a map', async () => {
  const task = createTaskRecord('a', { grid: [[1, 2], [3]], __name__: 'reserved' });

  await user.pushRecords([task]);

  expect((await user.pullRecords()).records).toEqual([task]);
});

test.each([
  ['invalid', createTaskRecord('b', { title: '' })],
  ['invalid', createTaskRecord('../b')],
  ['tooLarge', createTaskRecord('b', { attachment: 'x'.repeat(MAX_RECORD_BYTES) })],
])('rejects a record as %s and stores the rest of its batch (%#)', async (reason, record) => {
  const { rejectedRecords } = await user.pushRecords([record, createTaskRecord('a')]);

  expect(rejectedRecords).toEqual([{ type: 'task', id: record.id, reason }]);
  expect((await user.pullRecords()).records).toEqual([createTaskRecord('a')]);
});

test.each([
  [
    'insight',
    'readOnlyType',
    { period: 'day', periodStart: '2027-01-12', text: 'Great day', createdAt: 1000 },
  ],
  ['entitlement', 'invalid', { pro: true, productId: 'pro_yearly', expiresAt: null }],
  ['role', 'invalid', { admin: true }],
])('refuses a client’s %s record', async (type, reason, fields) => {
  const { rejectedRecords } = await user.pushRecords([createSyncRecord(type, type, fields, 1000)]);

  expect(rejectedRecords).toEqual([{ type, id: type, reason }]);
  expect(await listFirestoreDocuments(user.uid)).toEqual([]);
});

test('ignores an entitlement in the request or in a record’s fields', async () => {
  const entitlement = { pro: true, productId: 'pro_yearly', expiresAt: null };
  const records = [createSyncRecord('settings', 'settings', { entitlement }, 1000)];

  await user.callFunction('pushChanges', { dataEpoch: null, records, entitlement });

  expect((await user.pullRecords()).entitlement).toBeNull();
});

test('returns a pull page for a sinceRevision', async () => {
  await user.pushRecords([createTaskRecord('a')]);
  const request = { dataEpoch: 0, records: [createTaskRecord('b')], sinceRevision: 0 };

  const { page } = await user.callFunction('pushChanges', request);

  expect(page).toMatchObject({ records: [{ id: 'a' }, { id: 'b' }], cursor: 2, hasMore: false });
});

test('starts the byte count of an account that format 1 stored', async () => {
  await getUserDocument(user.uid).set({ dataEpoch: 0, dataDeletedAt: 0, revision: 0, recordCount: 0 });

  await user.pushRecords([createTaskRecord('a')]);

  expect((await getUserDocument(user.uid).get()).get('byteCount')).toBeGreaterThan(0);
});

test.each([{ recordCount: MAX_ACCOUNT_RECORD_COUNT }, { byteCount: MAX_ACCOUNT_BYTES }])(
  'refuses new records at %j, and accepts edits',
  async (usage) => {
    const task = createTaskRecord('a');
    await user.pushRecords([task]);
    await getUserDocument(user.uid).update(usage);

    const { rejectedRecords } = await user.pushRecords([
      editRecord(task, { status: 'done' }, 2000),
      createTaskRecord('b'),
    ]);

    expect(rejectedRecords).toEqual([{ type: 'task', id: 'b', reason: 'accountFull' }]);
  },
);

test('refuses a batch over the record limit, and names the limit', async () => {
  await expect(user.pushRecords(createTaskRecords(MAX_PUSH_RECORD_COUNT + 1))).rejects.toMatchObject({
    code: 'invalid-argument',
    message: expect.stringContaining(String(MAX_PUSH_RECORD_COUNT)),
  });
});

test('refuses a request over the byte limit, and names the limit', async () => {
  const records = createTaskRecords(MAX_PUSH_RECORD_COUNT, 0, { notes: 'x'.repeat(4000) });

  await expect(user.pushRecords(records)).rejects.toMatchObject({
    code: 'invalid-argument',
    message: expect.stringMatching(/bytes; the limit is \d+/),
  });
});

test('refuses an app that speaks format 1', async () => {
  const request = { formatVersion: undefined, dataEpoch: null, records: [createTaskRecord('a')] };

  await expect(user.callFunction('pushChanges', request)).rejects.toMatchObject({
    code: 'invalid-argument',
    message: expect.stringContaining('formatVersion'),
  });
});
