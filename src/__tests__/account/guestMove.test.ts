import {
  createGuestPhone,
  disposePhones,
  findStorageKeys,
  isTextStored,
  listTaskTitles,
  relaunchPhone,
  TEST_CREDENTIALS,
} from '@test/support/phones';
import { seedTask } from '@test/support/seeds';

const TASK_COUNT = 1200;
const ACCOUNT_SEGMENT_PATTERN = /user-.*\/segment\//;

let guest;

function failEveryFifthWrite() {
  let writeCount = 0;
  for (const method of ['setItem', 'multiSet']) {
    const write = guest.storage[method];
    guest.storage[method] = (...args) => {
      writeCount += 1;
      return writeCount % 5 === 0 ? Promise.reject(new Error('Injected write failure')) : write(...args);
    };
  }
}

beforeEach(async () => {
  jest.useFakeTimers();
  guest = await createGuestPhone();
  guest.backend.createUser(TEST_CREDENTIALS);
  for (let index = 0; index < TASK_COUNT; index += 1)
    seedTask(guest, { title: `Task ${index}`, order: index });
  await guest.records.flush();
});
afterEach(disposePhones);

test('a guest with 1,200 tasks signs in although one write in five fails', async () => {
  failEveryFifthWrite();

  expect(await guest.manager.signIn(TEST_CREDENTIALS)).toEqual({ movedRecordCount: TASK_COUNT });
});

describe('after the disk filled up during the move', () => {
  let copiedKeys;

  beforeEach(async () => {
    guest.storage.setWritesFailing((key) => /user-.*\/segment\/\w+-20$/.test(key));
    await expect(guest.manager.signIn(TEST_CREDENTIALS)).rejects.toMatchObject({ code: 'storageFailed' });
    guest.storage.setWritesFailing(false);
    await relaunchPhone(guest);
    copiedKeys = findStorageKeys(guest, ACCOUNT_SEGMENT_PATTERN);
  });

  test('the next sign-in writes only the segments that are missing', async () => {
    const writtenKeys = [];
    guest.storage.setWriteListener((key) => writtenKeys.push(key));
    guest.backend.failFunction('pushChanges');
    await guest.manager.signIn(TEST_CREDENTIALS);

    expect(copiedKeys).toHaveLength(20);
    expect(writtenKeys.filter((key) => copiedKeys.includes(key))).toEqual([]);
    expect(listTaskTitles(guest)).toHaveLength(TASK_COUNT);
  });

  test('the guest’s Delete data also erases the partial copy', async () => {
    await guest.manager.deleteData();

    expect(isTextStored(guest, 'Task 1')).toBe(false);
  });
});
