import { getAuth } from 'firebase-admin/auth';

import { LOOPBACK_HOST, TEST_PROJECT } from '../../dev/emulators/emulatorProjects';
import { createCredentials, createEmulatorClient } from './support/createEmulatorClient';
import { createTestUser } from './support/createTestUser';

test('signs in on a second device as the same user', async () => {
  const { uid, credentials } = await createTestUser();

  expect(await createEmulatorClient().auth.signIn(credentials)).toEqual({ uid, email: credentials.email });
});

test('reports a wrong password as invalidCredentials', async () => {
  const { auth, credentials } = await createTestUser();

  await expect(auth.signIn({ ...credentials, password: 'wrong' })).rejects.toMatchObject({
    code: 'invalidCredentials',
  });
});

test('reports an unknown email as invalidCredentials', async () => {
  await expect(createEmulatorClient().auth.signIn(createCredentials())).rejects.toMatchObject({
    code: 'invalidCredentials',
  });
});

test('reports a second sign-up as emailInUse', async () => {
  const { auth, credentials } = await createTestUser();

  await expect(auth.signUp(credentials)).rejects.toMatchObject({ code: 'emailInUse' });
});

test.each([
  ['weakPassword', { password: '123' }],
  ['invalidEmail', { email: 'no-at-sign' }],
])('reports %s at sign-up', async (code, overrides) => {
  await expect(
    createEmulatorClient().auth.signUp({ ...createCredentials(), ...overrides }),
  ).rejects.toMatchObject({ code });
});

test('reports a disabled user as userDisabled', async () => {
  const { uid, auth, credentials } = await createTestUser();
  await getAuth().updateUser(uid, { disabled: true });

  await expect(auth.signIn(credentials)).rejects.toMatchObject({ code: 'userDisabled' });
});

test('sends a password reset', async () => {
  const { auth, credentials } = await createTestUser();
  const { projectId, ports } = TEST_PROJECT;

  await auth.sendPasswordReset(credentials.email);

  const response = await fetch(
    `http://${LOOPBACK_HOST}:${ports.auth}/emulator/v1/projects/${projectId}/oobCodes`,
  );
  expect((await response.json()).oobCodes).toContainEqual(
    expect.objectContaining({ email: credentials.email, requestType: 'PASSWORD_RESET' }),
  );
});

test('resolves a password reset for an unknown email', async () => {
  await expect(
    createEmulatorClient().auth.sendPasswordReset(createCredentials().email),
  ).resolves.toBeUndefined();
});

test('a cancelled sign-in does not replace the signed-in user', async () => {
  const [user, lateUser] = await Promise.all([createTestUser(), createTestUser()]);

  const lateSignIn = user.auth.signIn(lateUser.credentials);
  user.auth.cancelSignIn();

  await expect(lateSignIn).rejects.toThrow();
  expect(await new Promise((resolve) => user.auth.subscribe(resolve))).toMatchObject({ uid: user.uid });
});

test('reports reauthentication of a user who was deleted as invalidCredentials', async () => {
  const { uid, auth, credentials } = await createTestUser();
  await getAuth().deleteUser(uid);

  await expect(auth.reauthenticate(credentials)).rejects.toMatchObject({ code: 'invalidCredentials' });
});

test('reports a sign-out to subscribers', async () => {
  const { auth } = await createTestUser();
  const signedOut = new Promise((resolve) => auth.subscribe((user) => user === null && resolve(user)));

  await auth.signOut();

  expect(await signedOut).toBeNull();
});

test('refuses to reauthenticate with a wrong password', async () => {
  const { auth, credentials } = await createTestUser();

  await expect(auth.reauthenticate({ ...credentials, password: 'wrong' })).rejects.toMatchObject({
    code: 'invalidCredentials',
  });
});

test('deletes a user who reauthenticates after the sign-in expired', async () => {
  const { uid, auth, credentials } = await createTestUser();
  await auth.signOut();

  await auth.reauthenticate(credentials);
  await auth.deleteUser();

  await expect(getAuth().getUser(uid)).rejects.toMatchObject({ code: 'auth/user-not-found' });
});
