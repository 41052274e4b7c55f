import { useEffect, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { useAccountManager, useWorkspace } from '@/context/AccountContext';
import { useServices } from '@/context/ServicesContext';
import { useShowToast } from '@/context/ToastContext';
import { listUnsentTextKeys } from '@/repositories/unsentText';

/**
 * Delete data on another phone would look like data loss, so it is announced. While there is unsynced work,
 * HeldChangesBanner does that instead.
 */
export function useDataDeletedEffect(): void {
  const accountManager = useAccountManager();
  const { localValues } = useWorkspace();
  const { reportError } = useServices();
  const showToast = useShowToast();
  const notice = useStore(accountManager.syncStatus, (status) => status.deletionNotice);
  const hasUnsentText = useSyncExternalStore(
    localValues.subscribe,
    () =>
      notice !== null && listUnsentTextKeys(localValues).some((key) => notice.unsentTextKeys.includes(key)),
  );
  const isSettled = notice?.heldRecordCount === 0 && !hasUnsentText;
  const hadNothingToAsk = notice?.unsentTextKeys.length === 0;

  useEffect(() => {
    if (!isSettled) return;
    if (hadNothingToAsk)
      showToast({ message: 'Your account’s data was deleted. Anything added or imported since then stays.' });
    accountManager.resolveHeldChanges([]).catch((error: unknown) => reportError(error, 'resolveHeldChanges'));
  }, [isSettled, hadNothingToAsk, accountManager, reportError, showToast]);
}
