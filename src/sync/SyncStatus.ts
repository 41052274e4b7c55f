import type { Instant } from '@/contracts/records';
import type { RejectedRecord } from '@/contracts/syncProtocol';
import type { DeletionNotice } from '@/storage/openSyncState';

export type SyncPhase =
  | 'localOnly'
  | 'synced'
  /** Online, with changes that the next pass will push. */
  | 'pending'
  | 'syncing'
  | 'offline'
  | 'retrying'
  | 'signInRequired';

export interface SyncStatus {
  phase: SyncPhase;
  /** Dirty records that the user edited, the rejected ones excluded. */
  pendingCount: number;
  rejectedRecords: readonly RejectedRecord[];
  lastSyncedAt: Instant | null;
  /** The records received so far by a pull of several pages; otherwise null. */
  pulledRecordCount: number | null;
  /** A failed write keeps the edits in memory and a failed read keeps the history unloaded; both are retried. */
  storageFailure: 'write' | 'read' | null;
  /** An unparsable segment was replaced, and the user has not dismissed the notice. */
  hasDamagedData: boolean;
  deletionNotice: DeletionNotice | null;
}
