import { FirebaseError } from 'firebase/app';

import { AuthError, type AuthErrorCode } from './Auth';

const ERROR_CODES: Record<string, AuthErrorCode> = {
  'auth/invalid-credential': 'invalidCredentials',
  // A project without email enumeration protection returns the next two.
  'auth/user-not-found': 'invalidCredentials',
  'auth/wrong-password': 'invalidCredentials',
  'auth/missing-password': 'invalidCredentials',
  'auth/user-mismatch': 'invalidCredentials',
  'auth/invalid-email': 'invalidEmail',
  'auth/missing-email': 'invalidEmail',
  'auth/email-already-in-use': 'emailInUse',
  'auth/weak-password': 'weakPassword',
  'auth/password-does-not-meet-requirements': 'weakPassword',
  'auth/user-disabled': 'userDisabled',
  'auth/too-many-requests': 'tooManyRequests',
  'auth/network-request-failed': 'network',
  'auth/timeout': 'timeout',
};

export function toAuthError(error: unknown): AuthError {
  const code = error instanceof FirebaseError ? ERROR_CODES[error.code] : undefined;
  return new AuthError(code ?? 'unknown', { cause: error });
}
