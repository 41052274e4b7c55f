import { getReflection, saveReflectionDraft } from '@/repositories/reflections';
import { blockRulesValue } from '@/repositories/blockList';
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
  relaunchPhone,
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

    await expect(phone.manager.deleteData()).rejects.toMatchObject({ code: 'serverUnreachable' });
    expect(listTaskTitles(phone)).toEqual(['Private']);
  });

  test('succeeds with one deletion when its response is lost', async () => {
    backend.dropNextResponse('deleteAccountData');
    await phone.manager.deleteData();

    expect(backend.getSyncState(uid).dataEpoch).toBe(1);
    expect(isTextStored(phone, 'Private')).toBe(false);
  });

  test('is unconfirmed when no request is answered', async () => {
    backend.failFunction('deleteAccountData');

    await expect(phone.manager.deleteData()).rejects.toMatchObject({ code: 'unconfirmed' });
  });

  test('asks for a sign-in that was revoked', async () => {
    backend.revokeUser(uid);

    await expect(phone.manager.deleteData()).rejects.toMatchObject({ code: 'signInRequired' });
  });

  test('reports that the server’s records are gone when the disk is full', async () => {
    phone.storage.setWritesFailing(true);

    await expect(phone.manager.deleteData()).rejects.toMatchObject({ code: 'copyNotErased' });
    expect(backend.listRecords(uid)).toEqual([]);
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
    await otherPhone.syncNow();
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

  test('a reflection draft from before the deletion is erased', async () => {
    saveReflectionDraft(otherPhone, TEST_TODAY, { retroNote: 'Old draft' });
    await otherPhone.syncNow();
    await deleteDataOnFirstPhone();
    await otherPhone.syncNow();

    expect(isTextStored(otherPhone, 'Old draft')).toBe(false);
  });

  test('a reflection draft from after the deletion is kept', async () => {
    await deleteDataOnFirstPhone();
    saveReflectionDraft(otherPhone, TEST_TODAY, { retroNote: 'Draft' });
    await otherPhone.syncNow();

    expect(getReflection(otherPhone, TEST_TODAY).retroNote).toBe('Draft');
  });

  test('unsent capture text from before the deletion is erased', async () => {
    otherPhone.localValues.setValue(captureTextValue, 'Old thought');
    await otherPhone.syncNow();
    await relaunchPhone(otherPhone);
    await deleteDataOnFirstPhone();
    await otherPhone.syncNow();

    expect(isTextStored(otherPhone, 'Old thought')).toBe(false);
  });

  test('the block list is kept', async () => {
    const rules = [{ packageName: 'com.example.video', label: 'Video' }];
    otherPhone.localValues.setValue(blockRulesValue, rules);
    await deleteDataOnFirstPhone();
    await otherPhone.syncNow();

    expect(otherPhone.localValues.getValue(blockRulesValue)).toEqual(rules);
  });

  test('unsent capture text from after the deletion is kept', async () => {
    await deleteDataOnFirstPhone();
    otherPhone.localValues.setValue(captureTextValue, 'Half a thought');
    await otherPhone.syncNow();

    expect(otherPhone.localValues.getValue(captureTextValue)).toBe('Half a thought');
  });
});
