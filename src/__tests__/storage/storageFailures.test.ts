import { STORAGE_RETRY_DELAY_MS } from '@/storage/createRetryingTask';

import {
  createAccountPhones,
  createGuestPhone,
  disposePhones,
  findStorageKeys,
  listTaskTitles,
  relaunchPhone,
  waitForHistory,
} from '../../../test/support/phones';
import { seedTask } from '../../../test/support/seeds';
import { seedTasks } from '../../../test/support/seedTasks';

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

  test('is reported, and nothing claims that the edit is saved', async () => {
    expect(phone.getStatus().storageFailure).toBe('write');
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

  test('of the history is reported and retried, and the day waits for it', async () => {
    const phone = await createGuestPhone();
    seedTasks(phone, 40, { date: '2026-06-01' });
    await phone.records.flush();
    phone.storage.setReadsFailing((key) => key.endsWith('dated-0'));
    await phone.launch();
    const dayLoad = phone.records.loadDay('2026-06-01');
    await jest.advanceTimersByTimeAsync(0);
    expect(phone.getStatus().storageFailure).toBe('read');
    expect(phone.records.isDayLoaded('2026-06-01')).toBe(false);

    phone.storage.setReadsFailing(false);
    await jest.advanceTimersByTimeAsync(STORAGE_RETRY_DELAY_MS);
    await dayLoad;
    expect(phone.records.listByDate('task', '2026-06-01')).toHaveLength(40);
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

  test('is copied aside', async () => {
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

test('storage from a newer version is refused', async () => {
  const phone = await createGuestPhone();
  await phone.storage.setItem('tidebox-registry', '{"formatVersion":2}');
  await phone.launch();

  expect(phone.manager.state.getState()).toEqual({ status: 'loadFailed', reason: 'newerFormat' });
});
