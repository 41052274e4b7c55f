import type { AccountManager } from '@/account/AccountManager';
import { useAccountManager } from '@/context/AccountContext';
import { useScreenSnapshot } from '@/context/ScreenActivityContext';
import type { SyncStatus } from '@/sync/SyncStatus';

type SyncActions = Pick<
  AccountManager,
  'syncNow' | 'retryRejectedRecord' | 'dismissDamagedDataNotice' | 'listPendingRecords'
>;

/** The status changes with each write, so select only what the caller shows. */
export function useSyncStatusValue<Value>(select: (status: SyncStatus) => Value): Value {
  const { syncStatus } = useAccountManager();
  return useScreenSnapshot(syncStatus.subscribe, () => select(syncStatus.getState()));
}

export function useSyncStatus(): SyncStatus {
  return useSyncStatusValue((status) => status);
}

export function useStorageFailure(): SyncStatus['storageFailure'] {
  return useSyncStatusValue((status) => status.storageFailure);
}

/** True for an account until its first pull has ended. Until then, a missing record may still arrive. */
export function useIsFirstSyncPending(): boolean {
  return useSyncStatusValue(({ phase, lastSyncedAt }) => phase !== 'localOnly' && lastSyncedAt === null);
}

/** The object and its functions are stable. */
export function useSyncActions(): SyncActions {
  return useAccountManager();
}
