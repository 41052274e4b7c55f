import { isDeleted, type SyncRecord } from '@/contracts/syncRecord';
import type { Namespace } from '@/storage/openNamespace';
import { saveInSlices } from '@/storage/records/saveInSlices';

/** Merges `records` by their own timestamps. Resolves to the number of live records added or changed. */
export async function importRecords(namespace: Namespace, records: readonly SyncRecord[]): Promise<number> {
  await namespace.loadHistory();
  let importedRecordCount = 0;
  await saveInSlices(namespace.records, records, (slice) => {
    const changedRecords = namespace.replica.mergeUnsyncedRecords(slice);
    importedRecordCount += changedRecords.filter((record) => !isDeleted(record)).length;
  });
  return importedRecordCount;
}
