import { z } from 'zod';

import { MAX_RECORD_BYTES } from '@/contracts/limits';
import { mergeRecords } from '@/contracts/mergeRecords';
import { FORMAT_VERSION } from '@/contracts/migrateRecord';
import { isRecordType, isWritableRecordType } from '@/contracts/recordRules';
import { countJsonBytes, getRecordKey, isDeleted, type SyncRecord } from '@/contracts/syncRecord';
import { findFieldError, parseEnvelope } from '@/contracts/validateRecord';
import { blockRuleSchema } from '@/domain/blocking/blockList';
import type { PickedFile } from '@/services/files/Files';

import { EXPORT_FORMAT, ImportError, type ExportContent, type ProgressOptions } from './DataTransfer';
import { streamExportFile } from './streamExportFile';

/** An export includes a record that the server rejected as too large. */
const MAX_IMPORTED_RECORD_BYTES = 2 * MAX_RECORD_BYTES;

const versionSchema = z.int().min(1);
/** Version 1 has no block list. */
const blockRulesSchema = z.array(blockRuleSchema).default([]);
const damagedRecordSchema = z
  .object({ type: z.string().catch(''), fields: z.record(z.string(), z.unknown()).catch({}) })
  .catch({ type: '', fields: {} });

function findRecordError(record: SyncRecord | null): string | null {
  if (record === null) return 'malformed envelope';
  if (!isRecordType(record.type)) return `unknown type "${record.type}"`;
  if (countJsonBytes(record) > MAX_IMPORTED_RECORD_BYTES) return `over ${MAX_IMPORTED_RECORD_BYTES} bytes`;
  return findFieldError(record);
}

/** Validates the whole file and changes nothing. Rejects with ImportError unless it is a valid export. */
export async function readExportFile(
  file: PickedFile,
  options: ProgressOptions = {},
): Promise<ExportContent> {
  const recordsByKey = new Map<string, SyncRecord>();
  let insightCount = 0;
  // It is thrown last, because the format and the version may follow the records.
  let recordError = null as ImportError | null;

  function addRecord(value: unknown, index: number): void {
    if (recordError) return;
    const record = parseEnvelope(value);
    const error = findRecordError(record);
    if (record === null || error !== null) {
      const damagedRecord = { index, ...damagedRecordSchema.parse(value) };
      recordError = new ImportError('damaged', `records[${index}] is invalid: ${error}`, damagedRecord);
    } else if (isWritableRecordType(record.type)) {
      const key = getRecordKey(record);
      const duplicate = recordsByKey.get(key);
      recordsByKey.set(key, duplicate ? mergeRecords(duplicate, record) : record);
    } else if (!isDeleted(record)) {
      insightCount += 1;
    }
  }

  const { header, hasRecordsArray, syntaxError } = await streamExportFile(file, addRecord, options);
  if (header.format !== EXPORT_FORMAT) {
    throw new ImportError('notTideboxFile', `format is not "${EXPORT_FORMAT}"`);
  }
  const version = versionSchema.safeParse(header.version).data;
  if (version !== undefined && version > FORMAT_VERSION) {
    throw new ImportError('newerVersion', `version ${version} is above ${FORMAT_VERSION}`);
  }
  if (syntaxError) throw new ImportError('damaged', `file is not valid JSON: ${syntaxError.message}`);
  if (version === undefined) throw new ImportError('damaged', 'version is not a positive integer');
  if (!hasRecordsArray) throw new ImportError('damaged', 'records is not an array');
  if (recordError) throw recordError;
  const blockRules = blockRulesSchema.safeParse(header.blockRules).data;
  if (!blockRules) throw new ImportError('damaged', 'blockRules is not an array of block rules');
  return { records: [...recordsByKey.values()], insightCount, blockRules };
}
