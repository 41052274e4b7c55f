import { omitDeletedText } from '@/contracts/deletedText';
import { FORMAT_VERSION } from '@/contracts/migrateRecord';
import { isRecordType } from '@/contracts/recordRules';
import type { Instant } from '@/contracts/records';
import type { SyncRecord } from '@/contracts/syncRecord';
import { blockRulesValue } from '@/repositories/blockList';
import { readHeldRecords } from '@/storage/heldRecords';
import type { Namespace } from '@/storage/openNamespace';
import type { StoredRecord } from '@/storage/records/StoredRecord';
import { forEachSlice } from '@/utils/forEachSlice';

import { EXPORT_FORMAT, throwIfAborted, type ProgressOptions } from './DataTransfer';

/** False for a record that only a newer version can read. */
export function isExportable({ record, isInvalid }: StoredRecord): boolean {
  return !isInvalid && isRecordType(record.type);
}

/** Writes one JSON object with a record on each line, as the records were at the call, and then the held records. */
export async function writeExportFile(
  { replica, localValues, storage }: Namespace,
  exportedAt: Instant,
  appendText: (text: string) => void,
  { onProgress, signal }: ProgressOptions,
): Promise<void> {
  const header = JSON.stringify({
    format: EXPORT_FORMAT,
    version: FORMAT_VERSION,
    exportedAt: new Date(exportedAt).toISOString(),
    blockRules: localValues.getValue(blockRulesValue),
  });
  appendText(`${header.slice(0, -1)},"records":[`);
  let separator = '\n';

  function appendRecords(records: readonly SyncRecord[]): void {
    throwIfAborted(signal);
    if (records.length === 0) return;
    appendText(separator + records.map((record) => JSON.stringify(omitDeletedText(record))).join(',\n'));
    separator = ',\n';
  }

  await forEachSlice(replica.listStoredRecords(), (slice, completedFraction) => {
    appendRecords(slice.filter(isExportable).map(({ record }) => record));
    onProgress?.(completedFraction);
  });
  // An import merges a held record with the stored one of the same key.
  await forEachSlice(await readHeldRecords(storage), appendRecords);
  appendText('\n]}\n');
}
