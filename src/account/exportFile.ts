import { z } from 'zod';

import { omitDeletedText } from '@/contracts/deletedText';
import { MAX_ACCOUNT_RECORD_COUNT, MAX_IMPORT_LENGTH, MAX_RECORD_BYTES } from '@/contracts/limits';
import { FORMAT_VERSION } from '@/contracts/migrateRecord';
import { isRecordType, isWritableRecordType } from '@/contracts/recordRules';
import type { Instant } from '@/contracts/records';
import { countJsonBytes, type SyncRecord } from '@/contracts/syncRecord';
import { findFieldError, parseEnvelope } from '@/contracts/validateRecord';
import { parseJson } from '@/utils/parseJson';
import type { StoredRecord } from '@/storage/records/StoredRecord';

import { ImportError } from './AccountManager';

const FILE_FORMAT = 'tidebox-export';
/** An export includes a record that the server rejected as too large. */
const MAX_IMPORTED_RECORD_BYTES = 2 * MAX_RECORD_BYTES;

const headerSchema = z.looseObject({ format: z.literal(FILE_FORMAT) });
const versionSchema = z.object({ version: z.int().min(1) });
const contentSchema = z.object({ records: z.array(z.unknown()) });

/** Leaves out the records that only a newer version can read. The server keeps those. */
export function serializeExportFile(storedRecords: readonly StoredRecord[], exportedAt: Instant): string {
  const records = storedRecords.flatMap(({ record, isInvalid }) =>
    isRecordType(record.type) && !isInvalid ? omitDeletedText(record) : [],
  );
  return JSON.stringify({
    format: FILE_FORMAT,
    version: FORMAT_VERSION,
    exportedAt: new Date(exportedAt).toISOString(),
    records,
  });
}

function parseRecord(value: unknown, index: number): SyncRecord {
  const record = parseEnvelope(value);
  if (record === null) throw new ImportError('damaged', `records[${index}] is not a well-formed record`);
  const fieldError = isRecordType(record.type) ? findFieldError(record) : `unknown type "${record.type}"`;
  if (fieldError !== null) throw new ImportError('damaged', `records[${index}] is invalid: ${fieldError}`);
  if (countJsonBytes(record) > MAX_IMPORTED_RECORD_BYTES) {
    throw new ImportError('damaged', `records[${index}] exceeds ${MAX_IMPORTED_RECORD_BYTES} bytes`);
  }
  return record;
}

/** Returns the records apart from the insights, which only the server writes, or throws ImportError. */
export function parseExportFile(fileText: string): SyncRecord[] {
  if (fileText.length > MAX_IMPORT_LENGTH) {
    throw new ImportError('tooLarge', `fileText exceeds ${MAX_IMPORT_LENGTH} characters`);
  }
  // `trim` also removes a byte order mark.
  const json = parseJson(fileText.trim(), z.unknown());
  if (json === undefined && fileText.includes(`"${FILE_FORMAT}"`)) {
    throw new ImportError('damaged', 'fileText is not valid JSON');
  }
  if (!headerSchema.safeParse(json).success) {
    throw new ImportError('notTideboxFile', `format is not "${FILE_FORMAT}"`);
  }

  const version = versionSchema.safeParse(json).data?.version;
  if (version === undefined) throw new ImportError('damaged', 'version is not a positive integer');
  if (version > FORMAT_VERSION)
    throw new ImportError('newerVersion', `version ${version} is above ${FORMAT_VERSION}`);

  const records = contentSchema.safeParse(json).data?.records;
  if (!records) throw new ImportError('damaged', 'records is not an array');
  if (records.length > MAX_ACCOUNT_RECORD_COUNT) {
    throw new ImportError('tooLarge', `records has more than ${MAX_ACCOUNT_RECORD_COUNT} entries`);
  }
  return records.map(parseRecord).filter((record) => isWritableRecordType(record.type));
}
