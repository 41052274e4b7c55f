import { getAuthErrorMessage } from '@/components/account/getAuthErrorMessage';
import { AuthError, type AuthErrorCode } from '@/services/auth/Auth';

import type { SignInMode } from './credentialsSchemas';

/** The account can exist although the sign-up has failed. */
const SIGN_UP_ERROR_MESSAGES: Partial<Record<AuthErrorCode, string>> = {
  storageFailed:
    'Your account was created, but this phone couldn’t save the sign-in. Free up some space, then sign in.',
  timeout:
    'This is taking too long, and your account may have been created. Check your connection, then try signing in.',
};

export function getSubmissionErrorMessage(error: Error, mode: SignInMode): string {
  const signUpMessage =
    mode === 'signUp' && error instanceof AuthError ? SIGN_UP_ERROR_MESSAGES[error.code] : undefined;
  return signUpMessage ?? getAuthErrorMessage(error);
}
