import { z } from 'zod';

import { MAX_RECORD_BYTES } from './limits';
import { migrateRecord } from './migrateRecord';
import { nestFields } from './nestedFields';
import {
  getRecordRules,
  isRecordType,
  isWritableRecordType,
  listMergeUnitFields,
  RECORD_RULES,
} from './recordRules';
import type { RejectionReason } from './syncProtocol';
import { countJsonBytes, isDeleted, syncRecordSchema, type SyncRecord } from './syncRecord';

export type RecordValidation =
  { isValid: true; record: SyncRecord } | { isValid: false; reason: RejectionReason };

function hasConsistentTimestamps({ type, updatedAt, fields, fieldUpdatedAt }: SyncRecord): boolean {
  const fieldNames = Object.keys(fields);
  const timestamps = Object.values(fieldUpdatedAt);
  return (
    fieldNames.length === timestamps.length &&
    updatedAt === timestamps.reduce((latest, timestamp) => Math.max(latest, timestamp), -1) &&
    fieldNames.every(
      (field) =>
        Object.hasOwn(fieldUpdatedAt, field) &&
        listMergeUnitFields(type, field).every((other) => fieldUpdatedAt[other] === fieldUpdatedAt[field]),
    )
  );
}

/** Returns `value` in the current format, or null unless it is a well-formed record of any type. Its fields are not checked. */
export function parseEnvelope(value: unknown): SyncRecord | null {
  const { data } = syncRecordSchema.safeParse(value);
  const record = data && migrateRecord(data);
  return record && hasConsistentTimestamps(record) ? record : null;
}

function isClearedText(record: SyncRecord, { path: [field] }: z.core.$ZodIssue): boolean {
  const { textFields = [] } = getRecordRules(record.type);
  return (
    isDeleted(record) &&
    textFields.some((textField) => textField === field && (record.fields[field] ?? null) === null)
  );
}

/** Describes what is wrong with the fields, or returns null. Unknown fields and unknown types pass. */
export function findFieldError(record: SyncRecord): string | null {
  if (!isRecordType(record.type)) return null;
  if (typeof (record.fields.deleted ?? false) !== 'boolean') return 'deleted must be a boolean';
  const { error } = RECORD_RULES[record.type].getSchema().safeParse(nestFields(record.type, record.fields));
  const issues = error?.issues.filter((issue) => !isClearedText(record, issue)) ?? [];
  return issues.length > 0 ? z.prettifyError({ issues }) : null;
}

/** Decides whether the server accepts `value` from a client. */
export function validateRecord(value: unknown): RecordValidation {
  const record = parseEnvelope(value);
  if (record === null || !isRecordType(record.type)) return { isValid: false, reason: 'invalid' };
  if (!isWritableRecordType(record.type)) return { isValid: false, reason: 'readOnlyType' };
  if (countJsonBytes(record) > MAX_RECORD_BYTES) return { isValid: false, reason: 'tooLarge' };
  if (findFieldError(record) !== null) return { isValid: false, reason: 'invalid' };
  return { isValid: true, record };
}
