import { MAX_BATCH_BYTES } from './limits';
import { countJsonBytes, type SyncRecord } from './syncRecord';

/** The longest prefix of `records` within `maxCount` and MAX_BATCH_BYTES, counted as a JSON array. */
export function takeBatch(records: readonly SyncRecord[], maxCount: number): SyncRecord[] {
  const batch: SyncRecord[] = [];
  let byteCount = '['.length;
  for (const record of records.slice(0, maxCount)) {
    byteCount += countJsonBytes(record) + ','.length;
    if (byteCount > MAX_BATCH_BYTES && batch.length > 0) break;
    batch.push(record);
  }
  return batch;
}
