import { useStore } from 'zustand';

import type { AccountManager } from '@/account/AccountManager';
import { useAccountManager } from '@/context/AccountContext';
import type { SyncStatus } from '@/sync/SyncStatus';

type SyncActions = Pick<
  AccountManager,
  'syncNow' | 'retryRejectedRecord' | 'dismissDamagedDataNotice' | 'listPendingRecords'
>;

export function useSyncStatus(): SyncStatus {
  return useStore(useAccountManager().syncStatus);
}

/** Unlike `useSyncStatus`, it does not re-render its caller on every write. */
export function useStorageFailure(): SyncStatus['storageFailure'] {
  return useStore(useAccountManager().syncStatus, (status) => status.storageFailure);
}

/** True for an account until its first pull has ended. Until then, a missing record may still arrive. */
export function useIsFirstSyncPending(): boolean {
  return useStore(
    useAccountManager().syncStatus,
    ({ phase, lastSyncedAt }) => phase !== 'localOnly' && lastSyncedAt === null,
  );
}

/** The object and its functions are stable. */
export function useSyncActions(): SyncActions {
  return useAccountManager();
}
