import { z } from 'zod';

import { migrateRecord } from '@/contracts/migrateRecord';
import type { Instant } from '@/contracts/records';
import { getCreationTime } from '@/contracts/syncRecord';
import { findFieldError } from '@/contracts/validateRecord';
import { parseJson } from '@/utils/parseJson';

import { isDiscarded } from '../records/provisionalRecords';
import type { StoredRecord } from '../records/StoredRecord';

/** Defaults are omitted. */
type EncodedMetadata = Partial<Omit<StoredRecord, 'record'>>;

/** Most fields keep the creation time, so only the later timestamps are listed. This halves a segment. */
type EncodedRecord = [
  type: string,
  id: string,
  fields: Record<string, unknown>,
  createdAt: Instant,
  laterTimestamps: Record<string, Instant>,
  metadata: EncodedMetadata,
];

function encodeRecord(stored: StoredRecord): EncodedRecord {
  const { record } = stored;
  const createdAt = getCreationTime(record);
  const laterTimestamps = Object.entries(record.fieldUpdatedAt).filter(([, time]) => time > createdAt);
  const metadata = {
    isDirty: stored.isDirty || undefined,
    lastPulledAt: stored.lastPulledAt ?? undefined,
    rejectionReason: stored.rejectionReason ?? undefined,
    isInvalid: stored.isInvalid || undefined,
    isProvisional: stored.isProvisional || undefined,
  };
  return [record.type, record.id, record.fields, createdAt, Object.fromEntries(laterTimestamps), metadata];
}

function decodeRecord([type, id, fields, createdAt, laterTimestamps, metadata]: EncodedRecord): StoredRecord {
  const fieldUpdatedAt: Record<string, Instant> = {};
  for (const field of Object.keys(fields)) fieldUpdatedAt[field] = createdAt;
  Object.assign(fieldUpdatedAt, laterTimestamps);
  const updatedAt = Math.max(createdAt, ...Object.values(laterTimestamps));
  // A segment of format 1 is converted on each load, until an edit rewrites it, so no migration can be interrupted.
  const record = migrateRecord({ type, id, updatedAt, fields, fieldUpdatedAt });
  return {
    record,
    isDirty: metadata.isDirty ?? false,
    lastPulledAt: metadata.lastPulledAt ?? null,
    rejectionReason: metadata.rejectionReason ?? null,
    isInvalid: metadata.isInvalid === true && findFieldError(record) !== null,
    isProvisional: metadata.isProvisional,
  };
}

function isObject(value: unknown): boolean {
  return typeof value === 'object' && value !== null;
}

/** Checks the shape only: the fields were validated before they were stored, and their schemas are slow. */
function isEncodedRecord(value: unknown): value is EncodedRecord {
  if (!Array.isArray(value)) return false;
  const [type, id, fields, createdAt, laterTimestamps, metadata]: unknown[] = value;
  return (
    typeof type === 'string' &&
    typeof id === 'string' &&
    typeof createdAt === 'number' &&
    [fields, laterTimestamps, metadata].every(isObject)
  );
}

const segmentSchema = z.array(z.custom<EncodedRecord>(isEncodedRecord));

export function serializeSegment(storedRecords: readonly StoredRecord[]): string {
  return JSON.stringify(storedRecords.filter((stored) => !isDiscarded(stored)).map(encodeRecord));
}

/** Returns undefined if `text` is not a segment. */
export function parseSegment(text: string): StoredRecord[] | undefined {
  return parseJson(text, segmentSchema)?.map(decodeRecord);
}
