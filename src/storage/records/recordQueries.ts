import { isEditedRecord } from '@/contracts/generatedValues';
import { RECORD_RULES, RECORD_TYPES } from '@/contracts/recordRules';
import type { Entity, Instant, RecordType } from '@/contracts/records';
import { isErased, type SyncRecord } from '@/contracts/syncRecord';
import { listOtherVersions } from '@/contracts/textVersions';
import { DAY_MS } from '@/domain/dates/calendarDates';

import type { RecordTable } from './createRecordTable';
import { getFieldsPartition, LATER_PARTITION, listIntervalPartitions } from './partitions';
import type { RecordIndex, RecordReader, TimedRecordType } from './RecordStore';

type IndexByType = { [Type in RecordType]: RecordIndex<Type> };

/** A longer interval filters the whole type, since it may be unbounded. */
const MAX_PARTITIONED_INTERVAL_MS = 400 * DAY_MS;
const SINGLE_BUCKET_KEY = 'all';

function createIndexes(getKey: (type: RecordType, entity: Entity<RecordType>) => string): IndexByType {
  return Object.fromEntries(
    RECORD_TYPES.map((type) => [
      type,
      { type, getKey: (entity: Entity<RecordType>) => getKey(type, entity) },
    ]),
  ) as IndexByType;
}

const partitionIndexes = createIndexes(getFieldsPartition);
const singleBucketIndexes = createIndexes(() => SINGLE_BUCKET_KEY);

export const PARTITION_INDEXES = Object.values(partitionIndexes) as RecordIndex<RecordType>[];

function getStart(type: TimedRecordType, fields: Readonly<Record<string, unknown>>): Instant {
  return Number(fields[RECORD_RULES[type].partitionField]);
}

/** Every mounted task row asks on every write. */
const hasOtherVersionsByRecord = new WeakMap<SyncRecord, boolean>();

function hasOtherVersions(record: SyncRecord): boolean {
  const result = hasOtherVersionsByRecord.get(record) ?? listOtherVersions(record).length > 0;
  hasOtherVersionsByRecord.set(record, result);
  return result;
}

export function createRecordQueries(table: RecordTable): RecordReader {
  function listAll<Type extends RecordType>(type: Type): readonly Entity<Type>[] {
    return table.listByIndex<Type>(singleBucketIndexes[type], SINGLE_BUCKET_KEY);
  }

  function listByPartition<Type extends RecordType>(type: Type, partition: string): readonly Entity<Type>[] {
    return table.listByIndex<Type>(partitionIndexes[type], partition);
  }

  return {
    getRecord: <Type extends RecordType>(type: Type, id: string) =>
      table.getRow(type, id)?.entity as Entity<Type> | undefined,
    isDirty: (type, id) => table.getRow(type, id)?.stored.isDirty ?? false,
    isProvisional(type, id) {
      const row = table.getRow(type, id);
      return row !== undefined && table.provisionalRows.has(row);
    },
    isStored(type, id) {
      const row = table.getRow(type, id);
      return row !== undefined && !row.stored.isProvisional;
    },
    isErased(type, id) {
      const row = table.getRow(type, id);
      return row !== undefined && isErased(row.stored.record);
    },
    isEdited(type, id) {
      const row = table.getRow(type, id);
      return row !== undefined && isEditedRecord(row.stored.record);
    },
    getFieldsUpdatedAt(type, id, fieldNames) {
      const timestamps = Object.entries(table.getRow(type, id)?.stored.record.fieldUpdatedAt ?? {})
        .filter(([field]) => fieldNames.includes(field.split('.')[0]!))
        .map(([, timestamp]) => timestamp);
      return Math.max(0, ...timestamps);
    },
    listProvisional: <Type extends RecordType>(type: Type) =>
      [...table.provisionalRows]
        .filter((row) => row.stored.record.type === type)
        .map((row) => row.entity as Entity<Type>),
    listOtherVersions(type, id) {
      const row = table.getRow(type, id);
      return row?.entity ? listOtherVersions(row.stored.record) : [];
    },
    hasOtherVersions(type, id) {
      const row = table.getRow(type, id);
      return row?.entity !== undefined && hasOtherVersions(row.stored.record);
    },
    listRestorableRecords: () => Array.from(table.restorableRows, (row) => row.stored.record),
    listAll,
    listUndated: listAll,
    listByParent: table.listByIndex,
    listByIndex: table.listByIndex,
    listByDate: (type, date) => listByPartition(type, date ?? LATER_PARTITION),
    listByStart(type, interval) {
      const candidates =
        interval.end - interval.start > MAX_PARTITIONED_INTERVAL_MS
          ? listAll(type)
          : listIntervalPartitions(interval).flatMap((partition) => listByPartition(type, partition));
      return candidates.filter((entity) => {
        const start = getStart(type, entity);
        return start >= interval.start && start < interval.end;
      });
    },
  };
}
