import { DeletionError, type DeletionErrorCode } from '@/account/AccountManager';
import { getAuthErrorMessage } from '@/components/account/getAuthErrorMessage';
import { AuthError } from '@/services/auth/Auth';

const NOTHING_DELETED = 'Nothing was deleted.';

/** Says whether the deletion took effect, and what to do next. */
export function getDeletionErrorMessage(error: Error, subject: 'data' | 'account'): string {
  if (error instanceof AuthError) return `${NOTHING_DELETED} ${getAuthErrorMessage(error)}`;
  const messages: Record<DeletionErrorCode, string> = {
    serverUnreachable: `${NOTHING_DELETED} Can’t connect to the server. Check your connection and try again.`,
    signInRequired: `${NOTHING_DELETED} Sign in again first.`,
    storageFailed: `${NOTHING_DELETED} This phone couldn’t save the change. Free up some space and try again.`,
    unconfirmed: `The server didn’t answer, so your ${subject} is either deleted in full or untouched. If it was deleted, Tidebox tells you and clears this phone as soon as it connects.`,
    copyNotErased: `Your ${subject} has been deleted, but this phone couldn’t finish erasing its copy. Free up some space, then reopen Tidebox.`,
  };
  return messages[error instanceof DeletionError ? error.code : 'unconfirmed'];
}
