import type { Instant, LocalDate, RecordType } from '@/contracts/records';
import type { Fields } from '@/contracts/nestedFields';
import { getRecordRules, isRecordType } from '@/contracts/recordRules';
import { DAY_MS, fromEpochDay } from '@/domain/dates/calendarDates';
import type { Interval } from '@/domain/dates/intervals';
import { getDayInterval } from '@/domain/dates/wallClock';

import type { Row } from './createRecordTable';

/** The records that load together: a date, LATER_PARTITION or UNDATED_PARTITION. */
export type Partition = string;

export const LATER_PARTITION = 'later';
export const UNDATED_PARTITION = 'undated';

/** Formatting a Date is slow, and the load asks for the date of each timebox and session twice. */
const datesByEpochDay = new Map<number, LocalDate>();

function getUtcDate(instant: Instant): LocalDate {
  const epochDay = Math.floor(instant / DAY_MS);
  const date = datesByEpochDay.get(epochDay) ?? fromEpochDay(epochDay);
  datesByEpochDay.set(epochDay, date);
  return date;
}

/** An instant belongs to its UTC date, which does not depend on the time zone. */
export function getFieldsPartition(type: RecordType, fields: Readonly<Fields>): Partition {
  const { partitionField } = getRecordRules(type);
  if (!partitionField) return UNDATED_PARTITION;
  const position = fields[partitionField];
  if (typeof position === 'number') return getUtcDate(position);
  return typeof position === 'string' ? position : LATER_PARTITION;
}

/**
 * The record's own partition, then its secondary ones. Empty for a record that only the history loads.
 * A dated tombstone keeps its partition, because a write to a deterministic id has to find it.
 */
export function listPartitions({ stored: { record, isInvalid }, entity }: Row): Partition[] {
  if (!isRecordType(record.type) || isInvalid) return [];
  const partition = getFieldsPartition(record.type, entity ?? record.fields);
  if (!entity) return isDatePartition(partition) ? [partition] : [];
  const { secondaryPartitionField } = getRecordRules(record.type);
  const secondaryDates = secondaryPartitionField && (entity as Fields)[secondaryPartitionField];
  return [partition, ...Object.keys(secondaryDates ?? {})];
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

/** Includes the 24 hours before and after `date`, because timeboxes and working hours can cross midnight. */
export function listDayPartitions(date: LocalDate, timeZone: string): Partition[] {
  const { start, end } = getDayInterval(date, timeZone);
  return listIntervalPartitions({ start: start - DAY_MS, end: end + DAY_MS });
}
