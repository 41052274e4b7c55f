import { MAX_ACCOUNT_RECORD_COUNT, MAX_BATCH_BYTES, MAX_RECORD_BYTES } from '@/contracts/limits';
import { countJsonBytes } from '@/contracts/syncRecord';
import { parseSegment } from '@/storage/segments/segmentFormat';
import { TEST_NOW } from '@test/fakes/createFakeClock';
import {
  createAccountPhones,
  createPhone,
  TEST_CREDENTIALS,
  disposePhones,
  findStorageKeys,
  isTextStored,
  listTaskTitles,
  relaunchPhone,
  updateTask,
} from '@test/support/phones';
import { seedTask } from '@test/support/seeds';
import { seedTasks } from '@test/support/seedTasks';

let clock, backend, uid, phone, otherPhone;

beforeEach(async () => {
  ({
    clock,
    backend,
    uid,
    phones: [phone, otherPhone],
  } = await createAccountPhones(2));
  backend.calls.length = 0;
});
afterEach(disposePhones);

const listPushedBatches = () =>
  backend.calls.filter(({ name }) => name === 'pushChanges').map(({ request }) => request.records);

test('a pass sends no request before the history is loaded', async () => {
  seedTasks(phone, 40, { date: '2026-06-01' });
  await phone.records.flush();
  phone.storage.setReadsFailing((key) => key.endsWith('dated-0'));
  await phone.launch();
  await phone.syncNow();

  expect(backend.calls.filter(({ name }) => name !== 'subscribe')).toEqual([]);
});

test('a new phone sends no record before it has stored the epoch', async () => {
  const newPhone = createPhone({ clock, backend });
  await newPhone.launch();
  newPhone.storage.setWritesFailing((key) => key.endsWith('/sync'));
  await newPhone.manager.signIn(TEST_CREDENTIALS);
  seedTask(newPhone, { title: 'Write report' });
  await newPhone.syncNow();

  expect(backend.listRecords(uid)).toEqual([]);
});

describe('push', () => {
  test('sends 1,000 tasks in four requests', async () => {
    seedTasks(phone, 1000);
    await phone.syncNow();

    expect(listPushedBatches().map((records) => records.length)).toEqual([250, 250, 250, 250]);
  });

  test('bounds a batch in bytes', async () => {
    seedTasks(phone, 100, { notes: '画'.repeat(4000) });
    await phone.syncNow();

    expect(Math.max(...listPushedBatches().map(countJsonBytes))).toBeLessThanOrEqual(MAX_BATCH_BYTES);
    expect(backend.listRecords(uid)).toHaveLength(100);
  });

  test('sends the oldest change first', async () => {
    const firstId = seedTask(phone, { title: 'Created first' });
    const secondId = seedTask(phone, { title: 'Created second' });
    updateTask(phone, firstId, { status: 'done' });
    await phone.syncNow();

    expect(listPushedBatches()).toMatchObject([[{ id: secondId }, { id: firstId }]]);
  });

  test('whose response is lost is repeated without a duplicate', async () => {
    backend.dropNextResponse('pushChanges');
    seedTask(phone, { title: 'Write report' });
    await phone.syncNow();
    await phone.syncNow();

    expect(backend.getSyncState(uid)).toMatchObject({ recordCount: 1, revision: 1 });
    expect(phone.getStatus()).toMatchObject({ phase: 'synced', pendingCount: 0 });
  });

  test('is sent although the disk is full', async () => {
    phone.storage.setWritesFailing(true);
    seedTask(phone, { title: 'Write report' });
    await phone.syncNow();

    expect(backend.listRecords(uid)).toHaveLength(1);
  });
});

describe('pull', () => {
  test('is the only request of an idle sync', async () => {
    seedTask(phone, { title: 'Write report' });
    await phone.syncNow();
    backend.calls.length = 0;
    await phone.syncNow();

    expect(backend.calls).toMatchObject([{ name: 'pullChanges' }]);
  });

  test('of an idle sync writes no segment', async () => {
    seedTask(phone, { title: 'Write report' });
    await phone.syncNow();
    phone.storage.setWritesFailing((key) => key.includes('segment'));
    await phone.syncNow();

    expect(phone.getStatus()).toMatchObject({ phase: 'synced', storageFailure: null });
  });

  test('stores lastPulledAt in the segment of the record', async () => {
    seedTask(otherPhone, { title: 'Write report' });
    await otherPhone.syncNow();
    clock.setNow(TEST_NOW + 5000);
    await phone.syncNow();

    const [segmentKey] = findStorageKeys(phone, /segment/);
    expect(parseSegment(phone.storage.values.get(segmentKey))).toMatchObject([
      { isDirty: false, lastPulledAt: TEST_NOW + 5000 },
    ]);
  });

  test('marks nothing as dirty', async () => {
    const id = seedTask(otherPhone, { title: 'Write report' });
    await otherPhone.syncNow();
    await phone.syncNow();

    expect(phone.records.getRecord('task', id)).toBeDefined();
    expect(phone.records.isDirty('task', id)).toBe(false);
  });

  test('repeats a page that could not be stored', async () => {
    seedTask(otherPhone, { title: 'Write report' });
    await otherPhone.syncNow();
    phone.storage.setWritesFailing((key) => key.includes('segment'));
    await phone.syncNow();
    phone.dispose();
    phone.storage.setWritesFailing(false);
    await phone.launch();
    await phone.syncNow();

    expect(listTaskTitles(phone)).toEqual(['Write report']);
  });

  test('reports its progress over several pages', async () => {
    seedTasks(otherPhone, 1100);
    await otherPhone.syncNow();
    const progressValues = new Set();
    phone.manager.syncStatus.subscribe((status) => progressValues.add(status.pulledRecordCount));
    await phone.syncNow();

    expect([...progressValues]).toEqual([null, 500, 1000]);
    expect(phone.records.listAll('task')).toHaveLength(1100);
  });

  test('stores the entitlement and the time of the sync for an offline launch', async () => {
    const entitlement = { pro: true, productId: 'pro_monthly', expiresAt: null };
    backend.setEntitlement(uid, entitlement);
    clock.setNow(TEST_NOW + 5000);
    await phone.syncNow();
    phone.connectivity.setOnline(false);
    await relaunchPhone(phone);

    expect(phone.manager.entitlement.getState()).toEqual(entitlement);
    expect(phone.getStatus().lastSyncedAt).toBe(TEST_NOW + 5000);
  });
});

describe('data from a newer version', () => {
  async function pullNewerFields(fields) {
    const id = seedTask(phone, { title: 'Write report' });
    await phone.syncNow();
    backend.writeServerRecord(uid, 'task', id, fields);
    await phone.syncNow();
    await relaunchPhone(phone);
    return id;
  }

  test('an unknown field survives an edit', async () => {
    const id = await pullNewerFields({ labels: ['work'] });
    updateTask(phone, id, { status: 'done' });
    await phone.syncNow();

    expect(listPushedBatches().at(-1)[0].fields).toMatchObject({ labels: ['work'], status: 'done' });
  });

  test('a record with an unknown value is stored and hidden', async () => {
    await pullNewerFields({ status: 'delegated' });

    expect(listTaskTitles(phone)).toEqual([]);
    expect(isTextStored(phone, 'delegated')).toBe(true);
  });

  test('an unknown type survives a rewrite of its segment', async () => {
    backend.writeServerRecord(uid, 'project', 'garden', { name: 'Allotment' });
    await phone.syncNow();
    await relaunchPhone(phone);
    seedTask(phone, { title: 'Shares the segment' });
    await phone.records.flush();

    expect(isTextStored(phone, 'Allotment')).toBe(true);
  });
});

describe('a rejected record', () => {
  let rejectedId;

  beforeEach(async () => {
    rejectedId = seedTask(phone, { title: 'Too large', attachment: 'x'.repeat(MAX_RECORD_BYTES) });
    seedTask(phone, { title: 'Fine' });
    await phone.syncNow();
  });

  test('does not block the later records', () => {
    expect(backend.listRecords(uid)).toMatchObject([{ fields: { title: 'Fine' } }]);
  });

  test('stays on the device with its reason', async () => {
    await relaunchPhone(phone);

    expect(listTaskTitles(phone)).toContain('Too large');
    expect(phone.getStatus().rejectedRecords).toEqual([{ type: 'task', id: rejectedId, reason: 'tooLarge' }]);
  });

  test('is not sent again', async () => {
    await relaunchPhone(phone);
    await phone.syncNow();

    expect(listPushedBatches()).toHaveLength(1);
  });

  test('syncs once it is edited', async () => {
    updateTask(phone, rejectedId, { attachment: null });
    await phone.syncNow();

    expect(backend.listRecords(uid)).toHaveLength(2);
    expect(phone.getStatus().rejectedRecords).toEqual([]);
  });

  test('can be retried as it is', async () => {
    backend.setRecordCount(uid, MAX_ACCOUNT_RECORD_COUNT);
    const id = seedTask(phone, { title: 'One too many' });
    await phone.syncNow();
    backend.setRecordCount(uid, 1);
    phone.manager.retryRejectedRecord('task', id);
    await phone.syncNow();

    expect(backend.listRecords(uid).map((record) => record.id)).toContain(id);
  });
});
