/** A timestamp from a fast clock would win every conflict until that time arrives, so the server stores none. */
import { getSourceVersion, SOURCE_VERSION_FIELD } from './generatedValues';
import type { Instant } from './records/primitives';
import type { SyncRecord } from './syncRecord';

/** Covers the error of a device's clock offset, which is at most the duration of a request. */
export const TIMESTAMP_TOLERANCE_MS = 60_000;

export type TimestampReplacement = [previous: Instant, next: Instant];

/** How the future timestamps that format 1 stored in one record were lowered. */
export interface TimestampRepair {
  /** Ascending. Devices that pulled the record in format 1 still hold them. */
  timestamps: Instant[];
  shiftMs: number;
}

export function isFutureTimestamp(timestamp: Instant, serverTime: Instant): boolean {
  return timestamp > serverTime + TIMESTAMP_TOLERANCE_MS;
}

/** Those of the fields, and the source version. Distinct and ascending. */
function listTimestamps(record: SyncRecord): Instant[] {
  const timestamps = new Set([...Object.values(record.fieldUpdatedAt), getSourceVersion(record)]);
  return [...timestamps].sort((a, b) => a - b);
}

/** Replaces by value, so that fields which shared a timestamp still do. */
export function replaceTimestamps(
  record: SyncRecord,
  replacements: readonly TimestampReplacement[],
): SyncRecord {
  const nextByPrevious = new Map(replacements);
  const fieldUpdatedAt = Object.fromEntries(
    Object.entries(record.fieldUpdatedAt).map(([field, time]) => [field, nextByPrevious.get(time) ?? time]),
  );
  const sourceVersion = nextByPrevious.get(getSourceVersion(record));
  const fields =
    sourceVersion === undefined ? record.fields : { ...record.fields, [SOURCE_VERSION_FIELD]: sourceVersion };
  return { ...record, updatedAt: Math.max(...Object.values(fieldUpdatedAt)), fields, fieldUpdatedAt };
}

function shiftTimestamps(timestamps: readonly Instant[], shiftMs: number): TimestampReplacement[] {
  return timestamps.map((timestamp) => [timestamp, Math.max(timestamp - shiftMs, 0)]);
}

/**
 * Shifts the future timestamps of `record` so that the latest equals `storedAt`, the time of its last write on
 * the server. Every read gets the same result. Returns null if it has none.
 */
export function repairTimestamps(
  record: SyncRecord,
  storedAt: Instant,
): { record: SyncRecord; repair: TimestampRepair } | null {
  if (!isFutureTimestamp(record.updatedAt, storedAt)) return null;
  const timestamps = listTimestamps(record).filter((timestamp) => isFutureTimestamp(timestamp, storedAt));
  const shiftMs = record.updatedAt - storedAt;
  return {
    record: replaceTimestamps(record, shiftTimestamps(timestamps, shiftMs)),
    repair: { timestamps, shiftMs },
  };
}

/**
 * Makes the future timestamps of `record` as early as their order allows. For an old copy, such as a backup,
 * whose values would otherwise be stamped again and replace every edit since.
 */
export function backdateFutureTimestamps(record: SyncRecord, serverTime: Instant): SyncRecord {
  if (!isFutureTimestamp(Math.max(record.updatedAt, getSourceVersion(record)), serverTime)) return record;
  const timestamps = listTimestamps(record);
  const futureTimestamps = timestamps.filter((timestamp) => isFutureTimestamp(timestamp, serverTime));
  const latestPastTimestamp = timestamps[timestamps.length - futureTimestamps.length - 1] ?? 0;
  return replaceTimestamps(
    record,
    futureTimestamps.map((timestamp, index) => [timestamp, latestPastTimestamp + 1 + index]),
  );
}

interface ReplacementOptions {
  serverTime: Instant;
  /** The `updatedAt` of the server's version, or 0. */
  storedUpdatedAt: Instant;
  /** Set only if the pushed record may predate the repair of the server's version. */
  repair: TimestampRepair | undefined;
}

/**
 * What a device must replace before the server accepts `record`. A timestamp of format 1 is shifted as the
 * server's was, so that it does not count as a new edit. Any other future timestamp becomes the present.
 */
export function listTimestampReplacements(
  record: SyncRecord,
  { serverTime, storedUpdatedAt, repair = { timestamps: [], shiftMs: 0 } }: ReplacementOptions,
): TimestampReplacement[] {
  const isFuture = (timestamp: Instant): boolean => isFutureTimestamp(timestamp, serverTime);
  // A device that missed the last format 1 writes holds earlier timestamps than the server's version.
  const isRepaired = (timestamp: Instant): boolean =>
    repair.timestamps.includes(timestamp) ||
    (isFuture(timestamp) && timestamp < (repair.timestamps.at(-1) ?? 0));

  const timestamps = listTimestamps(record);
  const editTimestamps = timestamps.filter((timestamp) => !isRepaired(timestamp));
  // The edit must stay later than every value that it may have replaced.
  const firstTimestamp = Math.max(
    serverTime,
    storedUpdatedAt + 1,
    ...editTimestamps.filter((timestamp) => !isFuture(timestamp)).map((timestamp) => timestamp + 1),
  );
  return [
    ...shiftTimestamps(timestamps.filter(isRepaired), repair.shiftMs),
    ...editTimestamps
      .filter(isFuture)
      .map((timestamp, index): TimestampReplacement => [timestamp, firstTimestamp + index]),
  ];
}
