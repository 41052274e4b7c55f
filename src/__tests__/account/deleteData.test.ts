import { getReflection, saveReflectionDraft } from '@/repositories/reflections';
import { captureTextValue } from '@/repositories/captureText';
import { recordTimerProgress, startFocusSession, timerValue } from '@/repositories/timers';
import { createFakeClock, TEST_NOW, TEST_TODAY } from '@test/fakes/createFakeClock';
import {
  createAccountPhones,
  createGuestPhone,
  TEST_CREDENTIALS,
  deleteTask,
  disposePhones,
  isTextStored,
  listTaskTitles,
  syncPhones,
  updateTask,
} from '@test/support/phones';
import { seedTask } from '@test/support/seeds';

let clock, backend, uid, phones, phone, otherPhone, taskId;

beforeEach(async () => {
  ({ clock, backend, uid, phones } = await createAccountPhones(2));
  [phone, otherPhone] = phones;
  taskId = seedTask(phone, { title: 'Private' });
  await syncPhones(phones);
  clock.setNow(TEST_NOW + 1000);
});
afterEach(disposePhones);

describe('Delete data', () => {
  test('erases the records on the server and on every phone', async () => {
    await phone.manager.deleteData();
    await otherPhone.syncNow();

    expect(backend.listRecords(uid)).toEqual([]);
    expect(phones.map(listTaskTitles)).toEqual([[], []]);
    expect(phones.some((candidate) => isTextStored(candidate, 'Private'))).toBe(false);
  });

  test('keeps the entitlement', async () => {
    backend.setEntitlement(uid, { pro: true, productId: 'pro_monthly', expiresAt: null });
    await phone.syncNow();
    backend.failFunction('pullChanges');
    await phone.manager.deleteData();

    expect(phone.manager.entitlement.getState().pro).toBe(true);
  });

  test('works offline for a guest', async () => {
    const guest = await createGuestPhone();
    guest.connectivity.setOnline(false);
    seedTask(guest, { title: 'Private' });
    await guest.manager.deleteData();

    expect(listTaskTitles(guest)).toEqual([]);
    expect(isTextStored(guest, 'Private')).toBe(false);
  });

  test('fails offline for an account, and changes nothing', async () => {
    phone.connectivity.setOnline(false);

    await expect(phone.manager.deleteData()).rejects.toMatchObject({ code: 'unavailable' });
    expect(listTaskTitles(phone)).toEqual(['Private']);
  });

  test('can be retried after its response was lost', async () => {
    backend.dropNextResponse('deleteAccountData');
    await expect(phone.manager.deleteData()).rejects.toThrow();
    await phone.manager.deleteData();

    expect(isTextStored(phone, 'Private')).toBe(false);
  });

  test('from a phone with a stale epoch also erases what was added since', async () => {
    await phone.manager.deleteData();
    seedTask(phone, { title: 'Added since' });
    await phone.syncNow();
    await otherPhone.manager.deleteData();

    expect(backend.listRecords(uid)).toEqual([]);
  });

  test('cannot be reversed by an earlier undo', async () => {
    const undo = deleteTask(phone, taskId);
    await phone.manager.deleteData();
    undo();
    await phone.syncNow();

    expect(backend.listRecords(uid)).toEqual([]);
    expect(isTextStored(phone, 'Private')).toBe(false);
  });

  test('on another phone keeps only the unsynced records that were created afterwards', async () => {
    seedTask(otherPhone, { title: 'Created before' });
    await phone.manager.deleteData();
    clock.setNow(TEST_NOW + 2000);
    seedTask(otherPhone, { title: 'Created after' });
    updateTask(otherPhone, taskId, { title: 'Edited after' });
    await syncPhones(phones);

    expect(phones.map(listTaskTitles)).toEqual([['Created after'], ['Created after']]);
  });

  test('erases a synced record that a fast clock dated after the deletion', async () => {
    const fastPhone = await createGuestPhone({
      backend,
      clock: createFakeClock({ now: TEST_NOW + 3_600_000 }),
    });
    const id = seedTask(fastPhone, { title: 'From the future' });
    await fastPhone.manager.signIn(TEST_CREDENTIALS);
    await fastPhone.syncNow();
    await phone.manager.deleteData();
    updateTask(fastPhone, id, { status: 'done' });
    await fastPhone.syncNow();

    expect(backend.listRecords(uid)).toEqual([]);
  });
});

describe('the local values of another phone', () => {
  const FOCUS_OPTIONS = { title: 'Private', plan: { mode: 'single', minutes: 25 }, blockEnabled: false };

  async function deleteDataOnFirstPhone() {
    clock.setNow(TEST_NOW + 2000);
    await phone.manager.deleteData();
    clock.setNow(TEST_NOW + 3000);
  }

  test('a timer from before the deletion does not write its session again', async () => {
    startFocusSession(otherPhone, FOCUS_OPTIONS);
    await deleteDataOnFirstPhone();
    await otherPhone.syncNow();
    recordTimerProgress(otherPhone);
    await otherPhone.syncNow();

    expect(backend.listRecords(uid)).toEqual([]);
    expect(isTextStored(otherPhone, 'Private')).toBe(false);
  });

  test('a timer that started after the deletion keeps running', async () => {
    await deleteDataOnFirstPhone();
    startFocusSession(otherPhone, FOCUS_OPTIONS);
    await otherPhone.syncNow();

    expect(otherPhone.localValues.getValue(timerValue)).toMatchObject({ endedAt: null });
  });

  test('a reflection draft survives only for a day after the deletion', async () => {
    const dates = [TEST_TODAY, '2027-01-13'];
    dates.forEach((date) => saveReflectionDraft(otherPhone, date, { retroNote: 'Draft' }));
    await deleteDataOnFirstPhone();
    await otherPhone.syncNow();

    expect(dates.map((date) => getReflection(otherPhone, date).retroNote)).toEqual(['', 'Draft']);
  });

  test('unsent capture text is kept', async () => {
    await deleteDataOnFirstPhone();
    otherPhone.localValues.setValue(captureTextValue, 'Half a thought');
    await otherPhone.syncNow();

    expect(otherPhone.localValues.getValue(captureTextValue)).toBe('Half a thought');
  });
});

describe('Delete account', () => {
  test('reauthenticates, deletes the data, then the user', async () => {
    backend.calls.length = 0;
    await phone.manager.deleteAccount(TEST_CREDENTIALS.password);

    expect(backend.calls.map(({ name }) => name)).toEqual([
      'reauthenticate',
      'deleteAccountData',
      'deleteUser',
    ]);
  });

  test('signs out and erases the phone’s copy', async () => {
    await phone.manager.deleteAccount(TEST_CREDENTIALS.password);

    expect(phone.manager.state.getState()).toEqual({ status: 'signedOut' });
    expect(isTextStored(phone, 'Private')).toBe(false);
  });

  test('deletes nothing with a wrong password', async () => {
    await expect(phone.manager.deleteAccount('wrong')).rejects.toMatchObject({ code: 'invalidCredentials' });

    expect(backend.listRecords(uid)).toHaveLength(1);
  });

  test('keeps the user and the sync if the data cannot be deleted', async () => {
    backend.failFunction('deleteAccountData');
    await expect(phone.manager.deleteAccount(TEST_CREDENTIALS.password)).rejects.toMatchObject({
      code: 'internal',
    });
    seedTask(phone, { title: 'Still here' });
    await phone.syncNow();

    expect(backend.listRecords(uid)).toHaveLength(2);
  });
});
