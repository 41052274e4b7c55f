import { z } from 'zod';

import { getRecordRules } from './recordRules';
import { instantSchema, recordIdSchema, type Instant } from './records/primitives';

/** The envelope only. `type` is open, so that the types of newer versions are preserved. */
export const syncRecordSchema = z.object({
  type: z.string().regex(/^[a-zA-Z]{1,40}$/),
  id: recordIdSchema,
  /** The maximum of `fieldUpdatedAt`. */
  updatedAt: instantSchema,
  // Faster than `z.record`, which also parses each key.
  fields: z.looseObject({}),
  fieldUpdatedAt: z.object({}).catchall(instantSchema),
});

export type SyncRecord = z.infer<typeof syncRecordSchema>;

/** Unique within an account, and valid as a Firestore document id. */
export function getRecordKey({ type, id }: Pick<SyncRecord, 'type' | 'id'>): string {
  return `${type}:${id}`;
}

/** True once a later write has cleared the title, even if another device restored the record meanwhile. */
export function isErased(record: SyncRecord): boolean {
  const { titleField } = getRecordRules(record.type);
  if (!titleField || record.fields[titleField] !== null) return false;
  return record.fieldUpdatedAt[titleField] !== getCreationTime(record);
}

export function isDeleted(record: SyncRecord): boolean {
  return record.fields.deleted === true || isErased(record);
}

/** The earliest field timestamp. */
export function getCreationTime(record: SyncRecord): Instant {
  return Math.min(record.updatedAt, ...Object.values(record.fieldUpdatedAt));
}

const textEncoder = new TextEncoder();

/** The UTF-8 length of the JSON of `value`. */
export function countJsonBytes(value: unknown): number {
  return textEncoder.encode(JSON.stringify(value)).length;
}

/** A record whose `fields` all have the timestamp `updatedAt`. */
export function createSyncRecord(
  type: string,
  id: string,
  fields: Record<string, unknown>,
  updatedAt: Instant,
): SyncRecord {
  const fieldUpdatedAt = Object.fromEntries(Object.keys(fields).map((field) => [field, updatedAt]));
  return { type, id, updatedAt, fields, fieldUpdatedAt };
}
