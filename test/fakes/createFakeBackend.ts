import { z } from 'zod';

import { FORMAT_VERSION } from '@/contracts/migrateRecord';
import { StaleEpochError } from '@/contracts/syncServer';
import { withTimeout } from '@/utils/withTimeout';
import { AuthError } from '@/services/auth/Auth';
import { FunctionError } from '@/services/functions/FunctionsClient';

import { createFakeSyncServer } from './createFakeSyncServer';

const MIN_PASSWORD_LENGTH = 6;

const copyThroughJson = (value) => JSON.parse(JSON.stringify(value ?? null));

function toFunctionError(error) {
  if (error instanceof FunctionError) return error;
  if (error instanceof StaleEpochError)
    return new FunctionError('failed-precondition', error.message, error.details);
  return new FunctionError(error instanceof z.ZodError ? 'invalid-argument' : 'internal', error.message);
}

/** Firebase Auth and the callable functions in memory. Each phone gets its own client. */
export function createFakeBackend({ clock }) {
  const { handlers: syncHandlers, ...syncServer } = createFakeSyncServer(clock);
  const handlers = new Map(Object.entries(syncHandlers));
  const accountsByEmail = new Map();
  /** `{ name, request }` for every auth and function call, also one that fails. */
  const calls = [];
  /** By name, the wrapper that runs the next auth request of that name. */
  const authInterceptors = new Map();
  let createdUserCount = 0;

  const findAccount = (uid) => [...accountsByEmail.values()].find(({ user }) => user.uid === uid);
  handlers.set('getDeletionReceipt', (uid) => ({ receipt: `receipt-${uid}` }));
  handlers.set('getAccountStatus', (_callerUid, { uid, receipt }) => ({
    isDeleted: receipt !== `receipt-${uid}` || !findAccount(uid),
  }));

  function createUser({ email, password }) {
    if (!z.email().safeParse(email).success) throw new AuthError('invalidEmail');
    if (accountsByEmail.has(email)) throw new AuthError('emailInUse');
    if (password.length < MIN_PASSWORD_LENGTH) throw new AuthError('weakPassword');
    createdUserCount += 1;
    const user = { uid: `uid${createdUserCount}`, email };
    accountsByEmail.set(email, { user, password, tokenVersion: 0 });
    return user;
  }

  function eraseDeletedUser(uid) {
    const { dataEpoch } = syncServer.getSyncState(uid);
    syncHandlers.deleteAccountData(uid, { formatVersion: FORMAT_VERSION, dataEpoch });
  }

  function createToken({ email, password }) {
    const account = accountsByEmail.get(email);
    if (!account || account.password !== password) throw new AuthError('invalidCredentials');
    return { user: account.user, version: account.tokenVersion };
  }

  /** Adds or replaces a function, and returns the handler that it replaces. */
  function registerFunction(name, handler) {
    const previousHandler = handlers.get(name);
    handlers.set(name, handler);
    return previousHandler;
  }

  function createClient({ connectivity }) {
    const listeners = new Set();
    let token = null;
    let expectedEmail = null;

    const isTokenValid = () => token !== null && findAccount(token.user.uid)?.tokenVersion === token.version;

    function setToken(nextToken) {
      token = nextToken;
      listeners.forEach((listener) => listener(token?.user ?? null));
      return token?.user;
    }

    const createAuthRequest = (name, handleRequest) => async (request) => {
      calls.push({ name, request });
      if (!connectivity.isOnline()) throw new AuthError('network');
      const intercept = authInterceptors.get(name) ?? ((runRequest) => runRequest());
      authInterceptors.delete(name);
      return intercept(() => handleRequest(request));
    };

    function createSignInRequest(name, getToken) {
      const sendRequest = createAuthRequest(name, getToken);
      return async (credentials) => {
        expectedEmail = credentials.email;
        const nextToken = await sendRequest(credentials);
        if (credentials.email !== expectedEmail) throw new AuthError('unknown');
        return setToken(nextToken);
      };
    }

    const auth = {
      signIn: createSignInRequest('signIn', createToken),
      signUp: createSignInRequest('signUp', (credentials) => {
        createUser(credentials);
        return createToken(credentials);
      }),
      cancelSignIn() {
        expectedEmail = null;
      },
      sendPasswordReset: createAuthRequest('sendPasswordReset', () => {}),
      reauthenticate: createAuthRequest(
        'reauthenticate',
        (credentials) => void setToken(createToken(credentials)),
      ),
      async deleteUser() {
        await createAuthRequest('deleteUser', () => {
          if (!isTokenValid()) throw new AuthError('invalidCredentials');
          accountsByEmail.delete(token.user.email);
          eraseDeletedUser(token.user.uid);
        })();
        setToken(null);
      },
      async signOut() {
        calls.push({ name: 'signOut' });
        setToken(null);
      },
      subscribe(listener) {
        calls.push({ name: 'subscribe' });
        listeners.add(listener);
        listener(token?.user ?? null);
        return () => listeners.delete(listener);
      },
    };

    const functions = {
      async callFunction(name, request, { uid, timeoutMs }) {
        calls.push({ name, request });
        if (uid !== null && token?.user.uid !== uid)
          throw new FunctionError('unauthenticated', `User ${uid} is not signed in`);
        if (!connectivity.isOnline()) throw new FunctionError('unavailable', 'The network is offline');
        if (uid !== null && !isTokenValid())
          throw new FunctionError('unauthenticated', 'The token was revoked');
        if (!handlers.has(name))
          throw new FunctionError('unavailable', `Function "${name}" is not registered`);
        try {
          const response = Promise.resolve(handlers.get(name)(uid, copyThroughJson(request)));
          const createTimeoutError = () =>
            new FunctionError('deadline-exceeded', `No response in ${timeoutMs} ms`);
          return copyThroughJson(await withTimeout(response, timeoutMs, createTimeoutError));
        } catch (error) {
          throw toFunctionError(error);
        }
      },
    };

    return { auth, functions };
  }

  return {
    ...syncServer,
    calls,
    createClient,
    createUser,
    hasUser: (uid) => findAccount(uid) !== undefined,
    /** Invalidates the user's tokens. Signing in again works. */
    revokeUser(uid) {
      findAccount(uid).tokenVersion += 1;
    },
    /** `intercept` receives a function that runs the next auth request `name` on the server, and returns its response. */
    interceptNextAuthRequest: (name, intercept) => authInterceptors.set(name, intercept),
    registerFunction,
    /** Makes every call of the function fail as `internal`, and returns the handler that it replaces. */
    failFunction: (name) =>
      registerFunction(name, () => Promise.reject(new Error(`Injected failure of ${name}`))),
    /** The next call of the function takes effect on the server, and fails for the caller. */
    dropNextResponse(name) {
      const handler = registerFunction(name, async (...args) => {
        registerFunction(name, handler);
        await handler(...args);
        throw new FunctionError('unavailable', `The response of ${name} was dropped`);
      });
    },
  };
}
