import { SETTINGS_ID } from '@/contracts/defaultSettings';
import { STORAGE_RETRY_DELAY_MS } from '@/utils/createRetryingOperation';
import {
  createAccountPhones,
  createGuestPhone,
  TEST_CREDENTIALS,
  disposePhones,
  findStorageKeys,
  listTaskTitles,
  relaunchPhone,
  waitForHistory,
} from '@test/support/phones';
import { seedRecord, seedTask } from '@test/support/seeds';
import { seedTasks } from '@test/support/seedTasks';

const DAMAGED_TEXT = '[["task","id",{"title":"Half writ';

beforeEach(() => jest.useFakeTimers());
afterEach(disposePhones);

describe('a full disk', () => {
  let phone;

  beforeEach(async () => {
    phone = await createGuestPhone();
    phone.storage.setWritesFailing(true);
    seedTask(phone, { title: 'Write report' });
    await jest.advanceTimersByTimeAsync(0);
  });

  test('is reported', () => {
    expect(phone.getStatus().storageFailure).toBe('write');
  });

  test('rejects a flush, so that nothing reports the edit as saved', async () => {
    await expect(phone.records.flush()).rejects.toThrow('disk is full');
  });

  test('keeps the edit in memory', () => {
    expect(listTaskTitles(phone)).toEqual(['Write report']);
  });

  test('is retried until the edit is stored', async () => {
    await jest.advanceTimersByTimeAsync(3 * STORAGE_RETRY_DELAY_MS);
    phone.storage.setWritesFailing(false);
    await jest.advanceTimersByTimeAsync(STORAGE_RETRY_DELAY_MS);
    expect(phone.getStatus().storageFailure).toBeNull();

    await phone.launch();
    expect(listTaskTitles(phone)).toEqual(['Write report']);
  });

  test('leaves no timer running after dispose', () => {
    phone.dispose();

    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('a failed read', () => {
  test.each(['registry', 'manifest', 'index', 'segment', 'sync', 'values'])(
    'of the %s at launch fails the launch and overwrites nothing',
    async (keyPart) => {
      const phone = await createGuestPhone();
      seedTask(phone, { title: 'Write report' });
      await phone.records.flush();
      const storedValues = new Map(phone.storage.values);
      phone.storage.setReadsFailing((key) => key.includes(keyPart));
      await phone.launch();

      expect(phone.manager.state.getState()).toEqual({ status: 'loadFailed', reason: 'readFailed' });
      expect(phone.storage.values).toEqual(storedValues);
    },
  );

  test('at launch can be retried', async () => {
    const phone = await createGuestPhone();
    seedTask(phone, { title: 'Write report' });
    await phone.records.flush();
    phone.storage.setReadsFailing(true);
    await phone.launch();
    phone.storage.setReadsFailing(false);
    await phone.manager.launch();

    expect(listTaskTitles(phone)).toEqual(['Write report']);
  });
});

describe('a failed read of the history', () => {
  const OLD_DATE = '2026-06-01';
  let phone, dayLoad;

  beforeEach(async () => {
    phone = await createGuestPhone();
    seedTasks(phone, 40, { date: OLD_DATE });
    await phone.records.flush();
    phone.storage.setReadsFailing((key) => key.endsWith('dated-0'));
    await phone.launch();
    dayLoad = phone.records.loadDay(OLD_DATE);
    await jest.advanceTimersByTimeAsync(0);
  });

  test('is reported', () => {
    expect(phone.getStatus().storageFailure).toBe('read');
  });

  test('leaves the day unloaded', () => {
    expect(phone.records.isDayLoaded(OLD_DATE)).toBe(false);
  });

  test('is retried until the day loads', async () => {
    phone.storage.setReadsFailing(false);
    await jest.advanceTimersByTimeAsync(STORAGE_RETRY_DELAY_MS);
    await dayLoad;

    expect(phone.records.listByDate('task', OLD_DATE)).toHaveLength(40);
  });
});

describe('an unparsable segment', () => {
  let phone, segmentKey;

  beforeEach(async () => {
    [phone] = (await createAccountPhones()).phones;
    seedTask(phone, { title: 'Write report' });
    await phone.syncNow();
    [segmentKey] = findStorageKeys(phone, /segment/);
    await phone.storage.setItem(segmentKey, DAMAGED_TEXT);
  });

  test.each([DAMAGED_TEXT, '', '{}', '[null]', '[["task"]]'])(
    'with the text %p is restored from the server',
    async (text) => {
      await phone.storage.setItem(segmentKey, text);
      await phone.launch();
      await phone.syncNow();

      expect(listTaskTitles(phone)).toEqual(['Write report']);
    },
  );

  test('is backed up', async () => {
    await phone.launch();

    expect(findStorageKeys(phone, /damaged/).map((key) => phone.storage.values.get(key))).toEqual([
      DAMAGED_TEXT,
    ]);
  });

  test.each(['/sync', '/damaged/'])('is not replaced while a write to %s fails', async (keyPart) => {
    phone.storage.setWritesFailing((key) => key.includes(keyPart));
    await phone.launch();

    expect(phone.storage.values.get(segmentKey)).toBe(DAMAGED_TEXT);
  });

  test('is reported until the user dismisses the notice', async () => {
    await phone.launch();
    await relaunchPhone(phone);
    expect(phone.getStatus().hasDamagedData).toBe(true);

    phone.manager.dismissDamagedDataNotice();
    await jest.advanceTimersByTimeAsync(0);
    expect(phone.getStatus().hasDamagedData).toBe(false);
  });
});

test('an unparsable registry signs out and keeps the data', async () => {
  const phone = await createGuestPhone();
  seedTask(phone, { title: 'Write report' });
  await phone.records.flush();
  await phone.storage.setItem('tidebox-registry', '{"formatVer');
  await phone.launch();
  await phone.manager.continueAsGuest();
  await waitForHistory(phone);

  expect(listTaskTitles(phone)).toEqual(['Write report']);
});

test('with every stored value unparsable, a sign-in restores the account and overwrites nothing', async () => {
  const { backend, uid, phones } = await createAccountPhones();
  const [phone] = phones;
  seedTask(phone, { title: 'Write report' });
  seedRecord(phone, 'settings', { id: SETTINGS_ID, defaultFocusMin: 50 });
  await phone.syncNow();
  const serverRecords = backend.listRecords(uid);
  for (const key of phone.storage.values.keys()) phone.storage.values.set(key, DAMAGED_TEXT);

  await phone.launch();
  await phone.manager.signIn(TEST_CREDENTIALS);
  await phone.syncNow();

  expect(listTaskTitles(phone)).toEqual(['Write report']);
  expect(phone.records.getRecord('settings', SETTINGS_ID).defaultFocusMin).toBe(50);
  expect(backend.listRecords(uid)).toEqual(serverRecords);
});

test('storage from a newer version is refused', async () => {
  const phone = await createGuestPhone();
  await phone.storage.setItem('tidebox-registry', '{"formatVersion":3}');
  await phone.launch();

  expect(phone.manager.state.getState()).toEqual({ status: 'loadFailed', reason: 'newerFormat' });
});
