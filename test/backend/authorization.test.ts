import { getAuth } from 'firebase-admin/auth';
import { setTimeout } from 'node:timers/promises';

import { getFunctionUrl, TEST_PROJECT } from '../../dev/emulators/emulatorProjects';
import { createTestUser } from './support/createTestUser';
import { createTaskRecord } from './support/syncRecords';

const FUNCTION_NAMES = [
  'pushChanges',
  'pullChanges',
  'deleteAccountData',
  'aiSchedule',
  'generateInsight',
] as const;

/** Calls without the SDK, which would refresh the token. Resolves with the error's status name. */
async function callWithToken(functionName: string, token?: string) {
  const response = await fetch(getFunctionUrl(TEST_PROJECT, functionName), {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...(token && { Authorization: `Bearer ${token}` }) },
    body: JSON.stringify({ data: {} }),
  });
  return (await response.json()).error.status;
}

/** The emulator's tokens are unsigned, so a test can move their expiry into the past. */
function expireToken(token: string) {
  const [header, payload] = token.split('.');
  const claims = JSON.parse(Buffer.from(payload, 'base64url').toString());
  const expiredClaims = { ...claims, exp: claims.iat - 1 };
  return `${header}.${Buffer.from(JSON.stringify(expiredClaims)).toString('base64url')}.`;
}

async function createUserWithToken() {
  const { uid, firebaseAuth } = await createTestUser();
  return { uid, token: await firebaseAuth.currentUser.getIdToken() };
}

describe.each(FUNCTION_NAMES)('%s', (functionName) => {
  test('refuses a call without a token', async () => {
    expect(await callWithToken(functionName)).toBe('UNAUTHENTICATED');
  });

  test('refuses a malformed token', async () => {
    expect(await callWithToken(functionName, 'not-a-token')).toBe('UNAUTHENTICATED');
  });

  test('refuses an expired token', async () => {
    const { token } = await createUserWithToken();

    expect(await callWithToken(functionName, expireToken(token))).toBe('UNAUTHENTICATED');
  });

  test('refuses a deleted user’s token', async () => {
    const { uid, token } = await createUserWithToken();
    await getAuth().deleteUser(uid);

    expect(await callWithToken(functionName, token)).toBe('UNAUTHENTICATED');
  });

  test('refuses a valid token’s malformed request', async () => {
    const { token } = await createUserWithToken();

    expect(await callWithToken(functionName, token)).toBe('INVALID_ARGUMENT');
  });
});

test('getDeletionReceipt refuses a call without a token', async () => {
  expect(await callWithToken('getDeletionReceipt')).toBe('UNAUTHENTICATED');
});

test('a disabled user’s token is refused', async () => {
  const { uid, token } = await createUserWithToken();
  await getAuth().updateUser(uid, { disabled: true });

  expect(await callWithToken('pullChanges', token)).toBe('UNAUTHENTICATED');
});

test('a revoked token is refused', async () => {
  const { uid, token } = await createUserWithToken();
  // Revocation has a resolution of one second.
  await setTimeout(1100);
  await getAuth().revokeRefreshTokens(uid);

  expect(await callWithToken('pullChanges', token)).toBe('UNAUTHENTICATED');
});

test('a pull that names another user returns none of their records', async () => {
  const [owner, caller] = [await createTestUser(), await createTestUser()];
  await owner.pushRecords([createTaskRecord('a')]);

  const page = await caller.callFunction('pullChanges', {
    dataEpoch: null,
    sinceRevision: 0,
    uid: owner.uid,
  });

  expect(page.records).toEqual([]);
});

test('a push that names another user leaves their record unchanged', async () => {
  const [owner, caller] = [await createTestUser(), await createTestUser()];
  await owner.pushRecords([createTaskRecord('a')]);

  const records = [createTaskRecord('a', { title: 'Changed' }, 2000)];
  await caller.callFunction('pushChanges', { dataEpoch: null, records, uid: owner.uid });

  expect((await owner.pullRecords()).records).toEqual([createTaskRecord('a')]);
});
