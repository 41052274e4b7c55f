import { FirebaseAuthError, getAuth } from 'firebase-admin/auth';
import {
  HttpsError,
  onCall,
  type CallableFunction,
  type CallableOptions,
  type CallableRequest,
} from 'firebase-functions/https';
import { z } from 'zod';
import { MAX_BATCH_BYTES } from '@/contracts/limits';
import { StaleEpochError } from '@/contracts/syncServer';

import { MAX_CALLABLE_INSTANCES } from './instanceLimits';

/** The largest request is a full push batch and its envelope. */
const MAX_REQUEST_BYTES = MAX_BATCH_BYTES + 1000;

const INVALID_TOKEN_CODES = [
  'auth/argument-error',
  'auth/id-token-expired',
  'auth/id-token-revoked',
  'auth/user-disabled',
  'auth/user-not-found',
];

async function verifyCaller({ auth }: CallableRequest): Promise<string> {
  if (!auth) throw new HttpsError('unauthenticated', 'The Authorization header must hold an ID token');
  try {
    // onCall omits the revocation check, so it accepts a deleted user's token for up to an hour.
    const { uid } = await getAuth().verifyIdToken(auth.rawToken, true);
    return uid;
  } catch (error) {
    if (error instanceof FirebaseAuthError && INVALID_TOKEN_CODES.includes(error.code)) {
      throw new HttpsError('unauthenticated', `The ID token was refused with code "${error.code}"`);
    }
    throw error;
  }
}

export function parseRequest<Request>(
  schema: z.ZodType<Request>,
  { data, rawRequest }: CallableRequest,
): Request {
  const byteCount = rawRequest.rawBody.length;
  if (byteCount > MAX_REQUEST_BYTES) {
    throw new HttpsError(
      'invalid-argument',
      `The request has ${byteCount} bytes; the limit is ${MAX_REQUEST_BYTES}`,
    );
  }
  const result = schema.safeParse(data);
  if (!result.success) throw new HttpsError('invalid-argument', z.prettifyError(result.error));
  return result.data;
}

/** Declares a callable function. `handleRequest` gets the uid of a verified token and a validated request. */
export function createCallable<Request, Response>(
  requestSchema: z.ZodType<Request>,
  handleRequest: (uid: string, request: Request) => Promise<Response>,
  options: CallableOptions = {},
): CallableFunction<unknown, Promise<Response>> {
  return onCall({ maxInstances: MAX_CALLABLE_INSTANCES, ...options }, async (call) => {
    const uid = await verifyCaller(call);
    const request = parseRequest(requestSchema, call);
    try {
      return await handleRequest(uid, request);
    } catch (error) {
      if (error instanceof StaleEpochError)
        throw new HttpsError('failed-precondition', error.message, error.details);
      throw error;
    }
  });
}
