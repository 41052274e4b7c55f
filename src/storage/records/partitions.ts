import type { Instant, LocalDate, RecordType } from '@/contracts/records';
import { isDeleted } from '@/contracts/syncRecord';
import { isRecordType } from '@/contracts/recordRules';
import type { Interval } from '@/domain/dates/intervals';
import { getDayInterval } from '@/domain/dates/wallClock';

import type { StoredRecord } from './StoredRecord';

/** The records that load together: a date, LATER_PARTITION or UNDATED_PARTITION. */
export type Partition = string;

export const LATER_PARTITION = 'later';
export const UNDATED_PARTITION = 'undated';
export const DAY_MS = 86_400_000;

/** The field that positions each type in time. */
export const POSITION_FIELDS = {
  task: 'date',
  timebox: 'start',
  focusSession: 'startedAt',
  routine: null,
  routineRun: 'date',
  habit: null,
  habitCheck: 'date',
  dayPlan: 'date',
  settings: null,
  insight: 'periodStart',
} as const satisfies Record<RecordType, string | null>;

function getUtcDate(instant: Instant): string {
  return new Date(instant).toISOString().slice(0, 10);
}

/** An instant belongs to its UTC date, which does not depend on the time zone. */
export function getFieldsPartition(type: RecordType, fields: Readonly<Record<string, unknown>>): Partition {
  const positionField = POSITION_FIELDS[type];
  if (positionField === null) return UNDATED_PARTITION;
  const position = fields[positionField];
  if (typeof position === 'number') return getUtcDate(position);
  return typeof position === 'string' ? position : LATER_PARTITION;
}

/**
 * Null for a record that only the history loads. A dated tombstone keeps its partition, because a write
 * to a deterministic id has to find it.
 */
export function getPartition({ record, isInvalid }: StoredRecord): Partition | null {
  if (!isRecordType(record.type) || isInvalid) return null;
  const partition = getFieldsPartition(record.type, record.fields);
  return isDeleted(record) && !isDatePartition(partition) ? null : partition;
}

function isDatePartition(partition: Partition): boolean {
  return partition !== LATER_PARTITION && partition !== UNDATED_PARTITION;
}

export function listIntervalPartitions({ start, end }: Interval): Partition[] {
  const partitions: Partition[] = [];
  for (let dayStart = Math.floor(start / DAY_MS) * DAY_MS; dayStart < end; dayStart += DAY_MS) {
    partitions.push(getUtcDate(dayStart));
  }
  return partitions;
}

/** Includes the 24 hours before `date`, where a timebox that crosses midnight starts. */
export function listDayPartitions(date: LocalDate, timeZone: string): Partition[] {
  const { start, end } = getDayInterval(date, timeZone);
  return listIntervalPartitions({ start: start - DAY_MS, end });
}
