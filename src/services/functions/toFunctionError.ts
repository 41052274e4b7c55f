import { FirebaseError } from 'firebase/app';
import { FunctionsError } from 'firebase/functions';

import { FunctionError, type FunctionErrorCode } from './FunctionsClient';

const ERROR_CODES: Record<string, FunctionErrorCode> = {
  'functions/unauthenticated': 'unauthenticated',
  'functions/permission-denied': 'permission-denied',
  'functions/invalid-argument': 'invalid-argument',
  'functions/failed-precondition': 'failed-precondition',
  'functions/resource-exhausted': 'resource-exhausted',
  'functions/deadline-exceeded': 'deadline-exceeded',
  'functions/unavailable': 'unavailable',
  // The rest come from the token refresh.
  'auth/network-request-failed': 'unavailable',
  'auth/user-token-expired': 'unauthenticated',
  'auth/invalid-user-token': 'unauthenticated',
  'auth/invalid-refresh-token': 'unauthenticated',
  'auth/user-disabled': 'unauthenticated',
};

/** The SDK reports a request without a response as `internal` with HTTP status 0. */
const NETWORK_FAILURE_MESSAGE = 'internal [0]';

export function toFunctionError(error: unknown): FunctionError {
  if (error instanceof FunctionError) return error;
  if (!(error instanceof FirebaseError)) {
    return new FunctionError('internal', String(error), undefined, { cause: error });
  }
  if (error.message === NETWORK_FAILURE_MESSAGE) {
    return new FunctionError('unavailable', 'The request received no response');
  }
  const details = error instanceof FunctionsError ? error.details : undefined;
  return new FunctionError(ERROR_CODES[error.code] ?? 'internal', error.message, details);
}
