import type { SyncRecord } from '@/contracts/syncRecord';
import type { Namespace } from '@/storage/openNamespace';
import { saveInSlices } from '@/storage/saveInSlices';
import type { StoredRecord } from '@/storage/StoredRecord';

interface MoveOptions {
  source: Namespace;
  target: Namespace;
  /** Returns the record to merge into `target`, or null to leave it behind. */
  selectRecord: (stored: StoredRecord) => SyncRecord | null;
  /** The registry write that switches from `source` to `target`. */
  commit: () => Promise<void>;
}

/**
 * Copies records and local values, commits, and closes `source`. Until the commit `source` is whole and in
 * use, so a failure or a crash loses nothing. Resolves to the copied records.
 */
export async function moveNamespace({
  source,
  target,
  selectRecord,
  commit,
}: MoveOptions): Promise<SyncRecord[]> {
  const copiedRecords = new Set<StoredRecord>();

  function takeUncopiedRecords(): SyncRecord[] {
    const storedRecords = source.replica.listStoredRecords().filter((stored) => !copiedRecords.has(stored));
    storedRecords.forEach((stored) => copiedRecords.add(stored));
    return storedRecords.flatMap((stored) => selectRecord(stored) ?? []);
  }

  await source.loadHistory();
  await target.loadHistory();
  // No edit is reported as saved in `source` between the copy and the commit.
  return source.runExclusive(async () => {
    const values = source.localValues.listEntries();
    const records = takeUncopiedRecords();
    await saveInSlices(target.records, records, target.replica.mergeUnsyncedRecords);
    target.localValues.replaceEntries(values);
    await target.records.flush();
    await commit();

    // The screens kept writing to `source` in memory during the copy.
    target.replica.mergeUnsyncedRecords(takeUncopiedRecords());
    target.localValues.replaceEntries(source.localValues.listEntries());
    source.close();
    return records;
  });
}
