import type { IconName } from '@/components/ui';
import { formatCount } from '@/domain/text/formatCount';
import type { DeletionNotice } from '@/storage/openSyncState';
import type { SyncStatus } from '@/sync/SyncStatus';

export interface SyncDescription {
  icon: IconName;
  message: string;
  /** `info` appears only in Settings, `warning` also on the tabs, and `error` requires a user action. */
  severity: 'info' | 'warning' | 'error';
}

function describePhase({ phase, pendingCount, pulledRecordCount }: SyncStatus): SyncDescription {
  const changes = formatCount(pendingCount, 'change');
  switch (phase) {
    case 'localOnly':
      return { icon: 'phone-portrait-outline', message: 'Saved on this phone', severity: 'info' };
    case 'synced':
      return { icon: 'cloud-done-outline', message: 'Everything is synced', severity: 'info' };
    case 'pending':
      // Only generated records are pending if `pendingCount` is 0.
      return {
        icon: 'cloud-upload-outline',
        message: pendingCount === 0 ? 'Syncing…' : `${changes} waiting`,
        severity: 'info',
      };
    case 'syncing':
      return pulledRecordCount === null
        ? { icon: 'sync-outline', message: 'Syncing…', severity: 'info' }
        : {
            icon: 'cloud-download-outline',
            message: `Syncing · ${formatCount(pulledRecordCount, 'item')} so far`,
            severity: 'warning',
          };
    case 'offline':
      return pendingCount === 0
        ? { icon: 'cloud-offline-outline', message: 'Offline · no changes waiting', severity: 'info' }
        : {
            icon: 'cloud-offline-outline',
            message: `Offline · ${changes} saved on this phone`,
            severity: 'warning',
          };
    case 'retrying':
      return {
        icon: 'refresh-outline',
        message: pendingCount === 0 ? 'Can’t sync yet · trying again' : `${changes} waiting · trying again`,
        severity: 'warning',
      };
    case 'signInRequired':
      return { icon: 'key-outline', message: 'Sign in again to keep syncing', severity: 'error' };
  }
}

/** True while the user has to decide about the work that had not synced before Delete data. */
export function hasHeldChanges(
  status: SyncStatus,
): status is SyncStatus & { deletionNotice: DeletionNotice } {
  const notice = status.deletionNotice;
  return notice !== null && notice.heldRecordCount + notice.unsentTextKeys.length > 0;
}

function describeError(message: string): SyncDescription {
  return { icon: 'alert-circle-outline', message, severity: 'error' };
}

/** Reports the most severe state, so that nothing claims "saved" while a write is failing. */
export function describeSyncStatus(status: SyncStatus): SyncDescription {
  if (status.storageFailure === 'write')
    return describeError('Couldn’t save on this phone. Free up some space');
  if (status.storageFailure === 'read') return describeError('Couldn’t load your history · trying again');
  if (status.hasDamagedData) return describeError('Some saved items couldn’t be read');
  if (status.rejectedRecords.length > 0 && status.phase !== 'signInRequired') {
    return describeError(`${formatCount(status.rejectedRecords.length, 'item')} couldn’t sync`);
  }
  if (status.phase === 'synced' && hasHeldChanges(status)) {
    return { icon: 'help-circle-outline', message: 'Synced, apart from changes to review', severity: 'info' };
  }
  return describePhase(status);
}
