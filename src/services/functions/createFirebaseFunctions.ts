import { httpsCallable } from 'firebase/functions';

import { withTimeout } from '@/utils/withTimeout';

import type { FirebaseClients } from '../firebase/FirebaseClients';
import { FunctionError, type CallOptions, type FunctionName, type FunctionsClient } from './FunctionsClient';
import { toFunctionError } from './toFunctionError';

async function assertSignedIn(auth: FirebaseClients['auth'], uid: string): Promise<void> {
  await auth.authStateReady();
  // httpsCallable hides a failed token refresh, so a network failure would read as an expired sign-in.
  await auth.currentUser?.getIdToken();
  if (auth.currentUser?.uid !== uid)
    throw new FunctionError('unauthenticated', `User "${uid}" is not signed in`);
}

export function createFirebaseFunctions(getClients: () => FirebaseClients): FunctionsClient {
  async function sendRequest<Response>(
    name: FunctionName,
    request: unknown,
    { uid, timeoutMs }: CallOptions,
  ): Promise<Response> {
    try {
      const { auth, functions } = getClients();
      if (uid !== null) await assertSignedIn(auth, uid);
      const response = await httpsCallable<unknown, Response>(functions, name, { timeout: timeoutMs })(
        request,
      );
      return response.data;
    } catch (error) {
      throw toFunctionError(error);
    }
  }

  return {
    // The SDK's own timeout excludes the token refresh, which can take 60 s.
    callFunction: (name, request, options) =>
      withTimeout(
        sendRequest(name, request, options),
        options.timeoutMs,
        () => new FunctionError('deadline-exceeded', `${name} timed out after ${options.timeoutMs} ms`),
      ),
  };
}
