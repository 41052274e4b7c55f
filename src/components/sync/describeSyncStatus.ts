import type { IconName } from '@/components/ui';
import { formatCount } from '@/domain/text/formatCount';
import type { SyncStatus } from '@/sync/SyncStatus';

export interface SyncDescription {
  icon: IconName;
  message: string;
  /** `quiet` appears only in Settings, `notice` also on the tabs, and `attention` needs the user. */
  severity: 'quiet' | 'notice' | 'attention';
}

function describePhase({ phase, pendingCount, pulledRecordCount }: SyncStatus): SyncDescription {
  const changes = formatCount(pendingCount, 'change');
  switch (phase) {
    case 'localOnly':
      return { icon: 'phone-portrait-outline', message: 'Saved on this phone', severity: 'quiet' };
    case 'synced':
      return { icon: 'cloud-done-outline', message: 'Everything is synced', severity: 'quiet' };
    case 'pending':
      return { icon: 'cloud-upload-outline', message: `${changes} waiting`, severity: 'quiet' };
    case 'syncing':
      return pulledRecordCount === null
        ? { icon: 'sync-outline', message: 'Syncing…', severity: 'quiet' }
        : {
            icon: 'cloud-download-outline',
            message: `Syncing · ${formatCount(pulledRecordCount, 'item')} so far`,
            severity: 'notice',
          };
    case 'offline':
      return pendingCount === 0
        ? { icon: 'cloud-offline-outline', message: 'Offline · no changes waiting', severity: 'quiet' }
        : {
            icon: 'cloud-offline-outline',
            message: `Offline · ${changes} saved on this phone`,
            severity: 'notice',
          };
    case 'retrying':
      return {
        icon: 'refresh-outline',
        message: pendingCount === 0 ? 'Can’t sync yet · trying again' : `${changes} waiting · trying again`,
        severity: 'notice',
      };
    case 'signInRequired':
      return { icon: 'key-outline', message: 'Sign in again to keep syncing', severity: 'attention' };
  }
}

/** Reports the most serious state, so that nothing claims "saved" while a write is failing. */
export function describeSyncStatus(status: SyncStatus): SyncDescription {
  const describeProblem = (message: string): SyncDescription => ({
    icon: 'alert-circle-outline',
    message,
    severity: 'attention',
  });
  if (status.storageFailure === 'write')
    return describeProblem('Couldn’t save on this phone. Free up some space');
  if (status.storageFailure === 'read') return describeProblem('Couldn’t load your history · trying again');
  if (status.hasDamagedData) return describeProblem('Some saved items couldn’t be read');
  if (status.rejectedRecords.length > 0 && status.phase !== 'signInRequired') {
    return describeProblem(`${formatCount(status.rejectedRecords.length, 'item')} couldn’t sync`);
  }
  return describePhase(status);
}
