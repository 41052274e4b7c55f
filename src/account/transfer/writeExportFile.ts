import { omitDeletedText } from '@/contracts/deletedText';
import { FORMAT_VERSION } from '@/contracts/migrateRecord';
import { isRecordType } from '@/contracts/recordRules';
import type { Instant } from '@/contracts/records';
import { blockRulesValue } from '@/repositories/blockList';
import type { Namespace } from '@/storage/openNamespace';
import type { StoredRecord } from '@/storage/records/StoredRecord';
import { forEachSlice } from '@/utils/forEachSlice';

import { EXPORT_FORMAT, throwIfAborted, type ProgressOptions } from './DataTransfer';

/** False for a record that only a newer version can read. */
export function isExportable({ record, isInvalid }: StoredRecord): boolean {
  return !isInvalid && isRecordType(record.type);
}

/** Writes one JSON object with a record on each line, as the records were at the call. */
export async function writeExportFile(
  { replica, localValues }: Namespace,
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
  await forEachSlice(replica.listStoredRecords(), (slice, completedFraction) => {
    throwIfAborted(signal);
    const lines = slice.filter(isExportable).map(({ record }) => JSON.stringify(omitDeletedText(record)));
    if (lines.length > 0) {
      appendText(separator + lines.join(',\n'));
      separator = ',\n';
    }
    onProgress?.(completedFraction);
  });
  appendText('\n]}\n');
}
