import { MAX_BATCH_BYTES, MAX_PULL_RECORD_COUNT, MAX_PUSH_RECORD_COUNT } from '@/contracts/limits';
import { countJsonBytes } from '@/contracts/syncRecord';

import { writeEntitlement } from '../../firebase/functions/src/store/entitlements';
import { writeServerRecord } from '../../firebase/functions/src/store/records';
import { createTestUser } from './support/createTestUser';
import { createTaskRecord, createTaskRecords, PRO_ENTITLEMENT } from './support/syncRecords';

let user: Awaited<ReturnType<typeof createTestUser>>;

beforeEach(async () => {
  user = await createTestUser();
});

test('returns an empty page for a new account', async () => {
  expect(await user.pullRecords()).toEqual({
    dataEpoch: 0,
    serverTime: expect.any(Number),
    records: [],
    cursor: 0,
    hasMore: false,
    entitlement: null,
  });
});

test('returns a record pushed after the cursor, however old its timestamp', async () => {
  await user.pushRecords([createTaskRecord('a', {}, 5000)]);
  const { cursor } = await user.pullRecords();
  const offlineTask = createTaskRecord('b', {}, 1000);

  await user.pushRecords([offlineTask]);

  expect((await user.pullRecords(cursor)).records).toEqual([offlineTask]);
});

test('pages by record count, in push order', async () => {
  const tasks = createTaskRecords(MAX_PULL_RECORD_COUNT + 1);
  for (let index = 0; index < tasks.length; index += MAX_PUSH_RECORD_COUNT) {
    await user.pushRecords(tasks.slice(index, index + MAX_PUSH_RECORD_COUNT));
  }

  const firstPage = await user.pullRecords();
  const secondPage = await user.pullRecords(firstPage.cursor);

  expect(firstPage).toMatchObject({ records: tasks.slice(0, -1), hasMore: true });
  expect(secondPage).toMatchObject({ records: tasks.slice(-1), hasMore: false });
});

test('pages by size', async () => {
  const fields = { notes: '語'.repeat(4000) };
  await user.pushRecords(createTaskRecords(50, 0, fields));
  await user.pushRecords(createTaskRecords(50, 50, fields));

  const firstPage = await user.pullRecords();
  const secondPage = await user.pullRecords(firstPage.cursor);

  expect(countJsonBytes(firstPage.records)).toBeLessThanOrEqual(MAX_BATCH_BYTES);
  expect(firstPage.records.length + secondPage.records.length).toBe(100);
});

test('returns the entitlement that the server wrote', async () => {
  await writeEntitlement(user.uid, PRO_ENTITLEMENT);

  expect((await user.pullRecords()).entitlement).toEqual(PRO_ENTITLEMENT);
});

test('ignores a malformed entitlement instead of failing', async () => {
  await writeEntitlement(user.uid, { pro: 'yes' });

  expect((await user.pullRecords()).entitlement).toBeNull();
});

test('returns a record that the server wrote', async () => {
  const insight = { type: 'insight', id: 'day_2027-01-12', fields: { text: 'A steady morning.' } } as const;

  await writeServerRecord(user.uid, 0, insight);

  expect((await user.pullRecords()).records).toMatchObject([insight]);
});
