import { environmentManager, focusManager } from '@tanstack/react-query';

import { getRetryDelayMs } from '@/sync/syncSchedule';
import { createAccountPhones, disposePhones } from '@test/support/phones';
import { seedTask } from '@test/support/seeds';

let backend, uid, phone;

// React Query runs no intervals where it finds no `window`.
beforeAll(() => environmentManager.setIsServer(() => false));

beforeEach(async () => {
  jest.useFakeTimers();
  focusManager.setFocused(true);
  ({
    backend,
    uid,
    phones: [phone],
  } = await createAccountPhones());
  backend.calls.length = 0;
});
afterEach(() => {
  disposePhones();
  jest.restoreAllMocks();
});

const listCallNames = () => backend.calls.map(({ name }) => name);

test('writes are pushed together a second after the first', async () => {
  seedTask(phone, { title: 'First' });
  await jest.advanceTimersByTimeAsync(900);
  seedTask(phone, { title: 'Second' });
  await jest.advanceTimersByTimeAsync(100);

  expect(listCallNames()).toEqual(['pushChanges']);
  expect(backend.listRecords(uid)).toHaveLength(2);
});

test('a push also brings the changes of other phones', async () => {
  const fields = { title: 'Remote', date: null, order: 0, status: 'open', createdAt: 1 };
  backend.writeServerRecord(uid, 'task', 'remote', fields);
  seedTask(phone, { title: 'First' });
  await jest.advanceTimersByTimeAsync(1000);

  expect(listCallNames()).toEqual(['pushChanges']);
  expect(phone.records.getRecord('task', 'remote').title).toBe('Remote');
});

test('the phase is pending until the writes are pushed', async () => {
  seedTask(phone, { title: 'First' });
  seedTask(phone, { title: 'Second' });
  await jest.advanceTimersByTimeAsync(900);
  expect(phone.getStatus()).toMatchObject({ phase: 'pending', pendingCount: 2 });

  await jest.advanceTimersByTimeAsync(100);
  expect(phone.getStatus()).toMatchObject({ phase: 'synced', pendingCount: 0 });
});

test('an idle app syncs every minute', async () => {
  await jest.advanceTimersByTimeAsync(179_000);

  expect(listCallNames()).toEqual(['pullChanges', 'pullChanges']);
});

test('an idle app in the background does not sync', async () => {
  focusManager.setFocused(false);
  await jest.advanceTimersByTimeAsync(300_000);

  expect(listCallNames()).toEqual([]);
});

test('an app syncs when it returns to the foreground', async () => {
  focusManager.setFocused(false);
  focusManager.setFocused(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(listCallNames()).toEqual(['pullChanges']);
});

test('a pending write is pushed at once when the app leaves the foreground', async () => {
  seedTask(phone, { title: 'Last thought' });
  focusManager.setFocused(false);
  await jest.advanceTimersByTimeAsync(0);

  expect(backend.listRecords(uid)).toHaveLength(1);
});

test('a write in the background is pushed', async () => {
  focusManager.setFocused(false);
  seedTask(phone, { title: 'Last thought' });
  await jest.advanceTimersByTimeAsync(1000);

  expect(backend.listRecords(uid)).toHaveLength(1);
});

describe('an offline write', () => {
  beforeEach(async () => {
    phone.connectivity.setOnline(false);
    seedTask(phone, { title: 'Offline' });
    await jest.advanceTimersByTimeAsync(120_000);
    await phone.syncNow();
  });

  test('stays pending without a request', () => {
    expect(listCallNames()).toEqual([]);
    expect(phone.getStatus()).toMatchObject({ phase: 'offline', pendingCount: 1 });
  });

  test('is pushed on reconnect', async () => {
    phone.connectivity.setOnline(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(backend.listRecords(uid)).toHaveLength(1);
  });
});

test('failures back off exponentially', async () => {
  jest.spyOn(Math, 'random').mockReturnValue(1);
  backend.failFunction('pullChanges');
  await phone.syncNow();
  await jest.advanceTimersByTimeAsync(2000 + 4000 + 8000 + 15_999);

  expect(listCallNames()).toHaveLength(4);
  expect(phone.getStatus().phase).toBe('retrying');
});

test('the retry delay has jitter and stops growing at a minute', () => {
  expect([getRetryDelayMs(50, 0), getRetryDelayMs(50, 1)]).toEqual([30_000, 60_000]);
});

test('Sync now does not wait for the backoff', async () => {
  const pullChanges = backend.failFunction('pullChanges');
  await phone.syncNow();
  backend.registerFunction('pullChanges', pullChanges);
  await phone.syncNow();

  expect(phone.getStatus().phase).toBe('synced');
});

describe('a request without a response', () => {
  beforeEach(async () => {
    backend.registerFunction('pushChanges', () => new Promise(() => {}));
    seedTask(phone, { title: 'First' });
    await jest.advanceTimersByTimeAsync(1000);
  });

  test('blocks further requests', async () => {
    seedTask(phone, { title: 'Second' });
    void phone.syncNow();
    await jest.advanceTimersByTimeAsync(29_999);

    expect(listCallNames()).toEqual(['pushChanges']);
  });

  test('times out after 30 seconds', async () => {
    await jest.advanceTimersByTimeAsync(29_999);
    expect(phone.getStatus().phase).toBe('syncing');

    await jest.advanceTimersByTimeAsync(1);
    expect(phone.getStatus().phase).toBe('retrying');
  });
});

test('dispose leaves no timer running', async () => {
  backend.failFunction('pullChanges');
  await phone.syncNow();
  phone.dispose();

  expect(jest.getTimerCount()).toBe(0);
});
