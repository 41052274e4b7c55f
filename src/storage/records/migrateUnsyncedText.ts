import { getRecordRules } from '@/contracts/recordRules';
import type { Instant } from '@/contracts/records';
import { addFormat1Versions, detachBaseSlots } from '@/contracts/textVersions';

import type { StoredRecord } from './StoredRecord';

/**
 * Format 1 filled no slots, so a merge would keep only the later of two unsynced texts. `syncedAt` is the server's
 * time of the last sync in format 1.
 */
export function migrateUnsyncedText(stored: StoredRecord, deviceId: string, syncedAt: Instant): StoredRecord {
  const { record, isDirty, lastPulledAt } = stored;
  if (!isDirty) return stored;
  const hasSeparateHistory = lastPulledAt === null && getRecordRules(record.type).isShared;
  return {
    ...stored,
    record: hasSeparateHistory ? detachBaseSlots(record) : addFormat1Versions(record, deviceId, syncedAt),
  };
}
