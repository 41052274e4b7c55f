import { getAuth } from 'firebase-admin/auth';

import { createTestUser } from './support/createTestUser';

let user: Awaited<ReturnType<typeof createTestUser>>;
let receipt: string;

const getReceipt = async () => (await user.callFunction('getDeletionReceipt', {})).receipt;

function getAccountStatus(fields = {}) {
  const request = { uid: user.uid, receipt, ...fields };
  return user.functions.callFunction('getAccountStatus', request, { uid: null, timeoutMs: 50_000 });
}

beforeEach(async () => {
  user = await createTestUser();
  receipt = await getReceipt();
});

test('reports a deleted user to a device that still holds the token', async () => {
  await getAuth().deleteUser(user.uid);

  expect(await getAccountStatus()).toEqual({ isDeleted: true });
});

test('does not report a disabled user as deleted to a device without a token', async () => {
  await getAuth().updateUser(user.uid, { disabled: true });
  await user.auth.signOut();

  expect(await getAccountStatus()).toEqual({ isDeleted: false });
});

test('answers a wrong receipt alike for an existing and a missing uid', async () => {
  const existingStatus = await getAccountStatus({ receipt: 'wrong' });

  expect(existingStatus).toEqual(await getAccountStatus({ uid: 'missing', receipt: 'wrong' }));
});

test('keeps a receipt valid after a second request for one, and after Delete data', async () => {
  await getReceipt();
  await user.callFunction('deleteAccountData', { dataEpoch: 0 });

  expect(await getAccountStatus()).toEqual({ isDeleted: false });
});

test.each([{ uid: 1 }, { uid: 'a/b' }, { receipt: null }])('refuses a request with %j', async (fields) => {
  await expect(getAccountStatus(fields)).rejects.toMatchObject({ code: 'invalid-argument' });
});
