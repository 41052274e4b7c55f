import { getAuth } from 'firebase-admin/auth';

import { createTestUser } from './support/createTestUser';

let user: Awaited<ReturnType<typeof createTestUser>>;

function getAccountStatus(uid: unknown = user.uid) {
  return user.functions.callFunction('getAccountStatus', { uid }, { uid: null, timeoutMs: 50_000 });
}

beforeEach(async () => {
  user = await createTestUser();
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

test('refuses a uid that is not a string', async () => {
  await expect(getAccountStatus(1)).rejects.toMatchObject({ code: 'invalid-argument' });
});
