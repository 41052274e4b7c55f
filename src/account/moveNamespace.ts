import type { SyncRecord } from '@/contracts/syncRecord';
import type { LocalValueEntries } from '@/storage/values/createLocalValueStore';
import type { Namespace } from '@/storage/openNamespace';
import { saveInSlices } from '@/storage/records/saveInSlices';
import type { StoredRecord } from '@/storage/records/StoredRecord';
import { retryOperation } from '@/utils/retryOperation';

/** A move makes hundreds of writes, so without retries an occasional failure would fail every large one. */
export const MAX_WRITE_ATTEMPT_COUNT = 10;

interface MoveOptions {
  source: Namespace;
  target: Namespace;
  /** Returns the record to merge into `target`, or null to skip it. */
  selectRecord: (stored: StoredRecord) => SyncRecord | null;
  /** Returns the local values for `target`. */
  listValues: () => LocalValueEntries;
  /** The registry write that switches from `source` to `target`. */
  commitSwitch: () => Promise<void>;
}

/**
 * Copies records and local values, commits, and closes `source`. Until the commit `source` is intact and in
 * use, so a failure or a crash loses nothing. Resolves to the copied records.
 */
export async function moveNamespace({
  source,
  target,
  selectRecord,
  listValues,
  commitSwitch,
}: MoveOptions): Promise<SyncRecord[]> {
  const copiedRecords = new Set<StoredRecord>();

  function takeUncopiedRecords(): SyncRecord[] {
    const storedRecords = source.replica.listStoredRecords().filter((stored) => !copiedRecords.has(stored));
    storedRecords.forEach((stored) => copiedRecords.add(stored));
    return storedRecords.flatMap((stored) => selectRecord(stored) ?? []);
  }

  const flush = (): Promise<void> => retryOperation(() => target.records.flush(), MAX_WRITE_ATTEMPT_COUNT);

  await source.loadHistory();
  await target.loadHistory();
  // No edit is reported as saved in `source` between the copy and the commit.
  return source.runExclusive(async () => {
    const values = listValues();
    const records = takeUncopiedRecords();
    await saveInSlices({ flush }, records, target.replica.mergeUnsyncedRecords);
    target.localValues.replaceEntries(values);
    await flush();
    await retryOperation(commitSwitch, MAX_WRITE_ATTEMPT_COUNT);

    // The screens kept writing to `source` in memory during the copy.
    target.replica.mergeUnsyncedRecords(takeUncopiedRecords());
    target.localValues.replaceEntries(listValues());
    source.close();
    return records;
  });
}
