import { useEffect } from 'react';

import type { AccountDeletionOutcome } from '@/account/AccountManager';
import { useAccountManager } from '@/context/AccountContext';
import { useShowToast } from '@/context/ToastContext';

const OUTCOME_MESSAGES: Record<AccountDeletionOutcome, string> = {
  deleted: 'Your account has been deleted.',
  notDeleted: 'Your account wasn’t deleted. Everything is still there.',
};

/** The outcome can arrive long after the sheet has closed, and signs the user out, so it runs above navigation. */
export function useAccountDeletionEffect(): void {
  const accountManager = useAccountManager();
  const showToast = useShowToast();
  useEffect(
    () =>
      accountManager.subscribeToAccountDeletion((outcome) =>
        showToast({ message: OUTCOME_MESSAGES[outcome] }),
      ),
    [accountManager, showToast],
  );
}
