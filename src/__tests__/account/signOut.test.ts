import { z } from 'zod';

import {
  createAccountPhones,
  TEST_CREDENTIALS,
  disposePhones,
  isTextStored,
  listTaskTitles,
  OTHER_CREDENTIALS,
} from '@test/support/phones';
import { seedTask } from '@test/support/seeds';

let backend, uid, phone, otherPhone;

beforeEach(async () => {
  jest.useFakeTimers();
  ({
    backend,
    uid,
    phones: [phone, otherPhone],
  } = await createAccountPhones(2));
  seedTask(phone, { title: 'Synced' });
  await phone.syncNow();
});
afterEach(disposePhones);

test('sign-out removes a copy that is synced', async () => {
  expect(await phone.manager.signOut()).toEqual({ keptChangeCount: 0 });

  expect(phone.manager.state.getState()).toEqual({ status: 'signedOut' });
  expect(isTextStored(phone, 'Synced')).toBe(false);
});

test('sign-out keeps pending changes for the account’s next sign-in', async () => {
  seedTask(phone, { title: 'Pending' });
  expect(await phone.manager.signOut()).toEqual({ keptChangeCount: 1 });

  await phone.launch();
  await phone.manager.signIn(TEST_CREDENTIALS);
  await phone.syncNow();
  expect(backend.listRecords(uid)).toHaveLength(2);
});

test('sign-out clears the local values, also when changes are kept', async () => {
  const draftValue = { key: 'draft', schema: z.string(), defaultValue: '' };
  phone.localValues.setValue(draftValue, 'Private');
  seedTask(phone, { title: 'Pending' });
  await phone.manager.signOut();
  await phone.manager.signIn(TEST_CREDENTIALS);

  expect(phone.localValues.getValue(draftValue)).toBe('');
});

test('sign-out is refused while an edit exists only in memory', async () => {
  phone.storage.setWritesFailing((key) => key.includes('segment'));
  seedTask(phone, { title: 'Unsaved' });

  await expect(phone.manager.signOut()).rejects.toThrow('disk is full');
  expect(listTaskTitles(phone)).toContain('Unsaved');
});

describe('the records that a sign-out kept', () => {
  beforeEach(async () => {
    seedTask(phone, { title: 'Pending' });
    await phone.manager.signOut();
    await phone.manager.continueAsGuest();
  });

  test('are hidden from a guest', () => {
    expect(listTaskTitles(phone)).toEqual([]);
  });

  test('are hidden from another account', async () => {
    await phone.manager.signUp(OTHER_CREDENTIALS);
    await phone.syncNow();

    expect(listTaskTitles(phone)).toEqual([]);
  });
});

test('a response that arrives after an account change is discarded', async () => {
  seedTask(otherPhone, { title: 'In flight' });
  await otherPhone.syncNow();
  const pullChanges = backend.registerFunction('pullChanges', (...args) => {
    backend.registerFunction('pullChanges', pullChanges);
    return new Promise((resolve) => setTimeout(resolve, 5000, pullChanges(...args)));
  });
  void phone.syncNow();
  await jest.advanceTimersByTimeAsync(0);
  await phone.manager.signOut();
  await phone.manager.signUp(OTHER_CREDENTIALS);
  await jest.advanceTimersByTimeAsync(5000);

  expect(listTaskTitles(phone)).toEqual([]);
  expect(isTextStored(phone, 'In flight')).toBe(false);
});

test('a purchase that finishes after the sign-out does not unlock Pro for the guest', async () => {
  await phone.manager.signOut();
  await phone.manager.continueAsGuest();
  await phone.manager.setEntitlement(uid, { pro: true, productId: 'pro_monthly', expiresAt: null });

  expect(phone.manager.entitlement.getState()).toBeNull();
});

describe('a revoked sign-in', () => {
  beforeEach(async () => {
    backend.revokeUser(uid);
    seedTask(phone, { title: 'Pending' });
    await phone.syncNow();
  });

  test('keeps all data', () => {
    expect(listTaskTitles(phone)).toEqual(['Pending', 'Synced']);
  });

  test('asks to sign in again', () => {
    expect(phone.getStatus()).toMatchObject({ phase: 'signInRequired', pendingCount: 1 });
  });

  test('is renewed by signing in, which pushes the pending changes', async () => {
    await phone.manager.signIn(TEST_CREDENTIALS);
    await jest.advanceTimersByTimeAsync(0);

    expect(phone.getStatus().phase).toBe('synced');
    expect(backend.listRecords(uid)).toHaveLength(2);
  });

  test('followed by another user’s sign-in moves nothing between the accounts', async () => {
    expect(await phone.manager.signUp(OTHER_CREDENTIALS)).toEqual({ movedRecordCount: 0 });

    expect(listTaskTitles(phone)).toEqual([]);
    expect(isTextStored(phone, 'Pending')).toBe(true);
  });
});
