import { SAVE_FAILED_MESSAGE } from '@/components/sync/storageMessages';
import { AuthError, type AuthErrorCode } from '@/services/auth/Auth';

const AUTH_ERROR_MESSAGES: Record<AuthErrorCode, string> = {
  invalidCredentials: 'That email and password don’t match.',
  invalidEmail: 'That doesn’t look like an email address.',
  emailInUse: 'This email already has an account. Sign in instead.',
  weakPassword: 'Choose a longer or less common password.',
  userDisabled: 'This account has been switched off.',
  tooManyRequests: 'Too many tries. Wait a few minutes, then try again.',
  network: 'Can’t connect to the server. Check your connection and try again.',
  timeout: 'This is taking too long. Check your connection and try again.',
  storageFailed: SAVE_FAILED_MESSAGE,
  unknown: 'That didn’t work. Please try again.',
};

export function getAuthErrorMessage(error: Error): string {
  return AUTH_ERROR_MESSAGES[error instanceof AuthError ? error.code : 'unknown'];
}
