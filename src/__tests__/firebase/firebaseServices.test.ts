import { inMemoryPersistence } from 'firebase/auth';
import { randomUUID } from 'node:crypto';

import { createFirebaseServices } from '@/services/firebase/createFirebaseServices';
import { initializeFirebase } from '@/services/firebase/initializeFirebase';

// The Auth SDK keeps the `fetch` that it finds on import.
jest.mock('firebase/auth', () => {
  global.fetch = jest.fn();
  return jest.requireActual('firebase/auth');
});

const fetchMock = jest.mocked(fetch);
const SETTINGS = { apiKey: 'key', projectId: 'demo-unit', appId: 'app' };
const TEST_CREDENTIALS = { email: 'planner@example.com', password: 'secret' };
const TOKEN_LIFETIME_SECONDS = 3600;
const CALL_OPTIONS = { uid: 'planner', timeoutMs: 10_000 };

function createServices() {
  return createFirebaseServices(() => initializeFirebase(SETTINGS, inMemoryPersistence, randomUUID()));
}

async function createSignedInServices({ isTokenExpired = false } = {}) {
  fetchMock
    .mockResolvedValueOnce(
      Response.json({
        localId: 'planner',
        idToken: 'id',
        refreshToken: 'refresh',
        expiresIn: TOKEN_LIFETIME_SECONDS,
      }),
    )
    .mockResolvedValueOnce(Response.json({ users: [{ localId: 'planner', email: TEST_CREDENTIALS.email }] }));
  const services = createServices();
  await services.auth.signIn(TEST_CREDENTIALS);
  if (isTokenExpired) jest.setSystemTime(Date.now() + TOKEN_LIFETIME_SECONDS * 1000);
  return services;
}

beforeEach(() => {
  jest.useFakeTimers();
  fetchMock.mockReset().mockRejectedValue(new TypeError('Network request failed'));
});

afterEach(() => jest.useRealTimers());

test('initializes Firebase on first use, and only once', async () => {
  const initializeClients = jest.fn(() => initializeFirebase(SETTINGS, inMemoryPersistence, randomUUID()));
  const { auth } = createFirebaseServices(initializeClients);
  expect(initializeClients).not.toHaveBeenCalled();

  await auth.signOut();
  await auth.signOut();

  expect(initializeClients).toHaveBeenCalledTimes(1);
});

test('reports an offline sign-in as network', async () => {
  await expect(createServices().auth.signIn(TEST_CREDENTIALS)).rejects.toMatchObject({ code: 'network' });
});

test('reports an offline call as unavailable', async () => {
  const { functions } = await createSignedInServices();

  await expect(functions.callFunction('pullChanges', {}, CALL_OPTIONS)).rejects.toMatchObject({
    code: 'unavailable',
  });
});

test('reports a server failure as internal', async () => {
  const { functions } = await createSignedInServices();
  fetchMock.mockResolvedValue(Response.json({ error: { status: 'INTERNAL' } }, { status: 500 }));

  await expect(functions.callFunction('pullChanges', {}, CALL_OPTIONS)).rejects.toMatchObject({
    code: 'internal',
  });
});

test('reports a token refresh that fails offline as unavailable', async () => {
  const { functions } = await createSignedInServices({ isTokenExpired: true });

  await expect(functions.callFunction('pullChanges', {}, CALL_OPTIONS)).rejects.toMatchObject({
    code: 'unavailable',
  });
});

test('reports a refused token refresh as unauthenticated', async () => {
  const { functions } = await createSignedInServices({ isTokenExpired: true });
  fetchMock.mockResolvedValue(Response.json({ error: { message: 'TOKEN_EXPIRED' } }, { status: 400 }));

  await expect(functions.callFunction('pullChanges', {}, CALL_OPTIONS)).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});

test('counts a stalled token refresh towards the timeout', async () => {
  const { functions } = await createSignedInServices({ isTokenExpired: true });
  fetchMock.mockReturnValue(new Promise(() => {}));

  const call = functions.callFunction('aiSchedule', {}, CALL_OPTIONS).catch((error) => error);
  await jest.advanceTimersByTimeAsync(CALL_OPTIONS.timeoutMs);

  expect(await call).toMatchObject({ code: 'deadline-exceeded' });
});

test('sends nothing for an account other than the signed-in one', async () => {
  const { functions } = await createSignedInServices();
  fetchMock.mockClear();

  const call = functions.callFunction('pushChanges', {}, { ...CALL_OPTIONS, uid: 'previous' });

  await expect(call).rejects.toMatchObject({ code: 'unauthenticated' });
  expect(fetchMock).not.toHaveBeenCalled();
});
