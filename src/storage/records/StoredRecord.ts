import type { Instant } from '@/contracts/records';
import type { RejectionReason } from '@/contracts/syncProtocol';
import type { SyncRecord } from '@/contracts/syncRecord';

/** A record with its sync metadata. They are stored in one write. */
export interface StoredRecord {
  readonly record: SyncRecord;
  readonly isDirty: boolean;
  /** Null until a pull has delivered the record. */
  readonly lastPulledAt: Instant | null;
  /** A rejected record is dirty, but is not pushed until it is edited or retried. */
  readonly rejectionReason: RejectionReason | null;
  /** The fields fail this version's schema, so reads hide the record. A newer version may accept them. */
  readonly isInvalid: boolean;
  /** Generated on this device, and never pushed or exported; see `provisionalRecords.ts`. */
  readonly isProvisional?: boolean;
}
