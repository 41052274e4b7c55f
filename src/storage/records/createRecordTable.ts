import { hasDeletedText } from '@/contracts/deletedText';
import { isEditedRecord } from '@/contracts/generatedValues';
import { nestFields } from '@/contracts/nestedFields';
import type { Entity, RecordType } from '@/contracts/records';
import { resolveDoneDate, type TaskFields } from '@/contracts/records/task';
import { isDeleted } from '@/contracts/syncRecord';

import type { RecordIndex } from './RecordStore';
import type { StoredRecord } from './StoredRecord';

type AnyEntity = Entity<RecordType>;
type AnyIndex = RecordIndex<RecordType>;

/** One record in memory. The object lives as long as the table, so sets and segments refer to it. */
export interface Row {
  stored: StoredRecord;
  /** Undefined for a deleted or invalid record. */
  entity: AnyEntity | undefined;
  /** Null until the first save. */
  segmentId: string | null;
  /** The number of rows that the table had before this one. */
  readonly index: number;
}

interface Bucket {
  entities: Set<AnyEntity>;
  cachedList: AnyEntity[] | null;
}

interface TypeTable {
  rowsById: Map<string, Row>;
  bucketsByIndex: Map<AnyIndex, Map<string, Bucket>>;
}

export interface RecordTable {
  getRow(type: string, id: string): Row | undefined;
  /** Inserts or replaces a record, and updates the indexes. */
  setRecord(stored: StoredRecord): Row;
  /** The number of `setRecord` calls so far. */
  getRevision(): number;
  /** A snapshot of the records that are not provisional, in the order of their rows. */
  listCommittedRecords(): StoredRecord[];
  listByIndex<Type extends RecordType>(index: RecordIndex<Type>, key: string): readonly Entity<Type>[];
  /** Dirty and not rejected. */
  readonly pendingRows: ReadonlySet<Row>;
  /** Pending, and holding more than generated values. */
  readonly pendingEditRows: ReadonlySet<Row>;
  readonly rejectedRows: ReadonlySet<Row>;
  /** Deleted, and still holding text. */
  readonly restorableRows: ReadonlySet<Row>;
  /** Live and provisional. */
  readonly provisionalRows: ReadonlySet<Row>;
}

const EMPTY_LIST: readonly never[] = [];

function toEntity({ record, isInvalid }: StoredRecord): AnyEntity | undefined {
  if (isInvalid || isDeleted(record)) return undefined;
  // `nestFields` returns a copy. Each further copy would be made for every record of the history.
  const entity = nestFields(record.type, record.fields);
  delete entity.deleted;
  entity.id = record.id;
  return (record.type === 'task' ? resolveDoneDate(entity as TaskFields) : entity) as AnyEntity;
}

function setMembership<Member>(set: Set<Member>, member: Member, isMember: boolean): void {
  if (isMember) set.add(member);
  else set.delete(member);
}

function updateIndexEntry(
  index: AnyIndex,
  buckets: Map<string, Bucket>,
  entity: AnyEntity | undefined,
  isIndexed: boolean,
): void {
  if (!entity) return;
  const keys = index.getKey(entity) ?? EMPTY_LIST;
  for (const key of typeof keys === 'string' ? [keys] : keys) {
    const bucket = buckets.get(key) ?? { entities: new Set(), cachedList: null };
    setMembership(bucket.entities, entity, isIndexed);
    bucket.cachedList = null;
    if (bucket.entities.size > 0) buckets.set(key, bucket);
    else buckets.delete(key);
  }
}

/** `eagerIndexes` are maintained from the start; any other index is built on its first use. */
export function createRecordTable(eagerIndexes: readonly AnyIndex[]): RecordTable {
  const tablesByType = new Map<string, TypeTable>();
  // Null for a provisional record. A snapshot then reads no row, which would block the thread on a long history.
  const committedRecordsByRowIndex: (StoredRecord | null)[] = [];
  const pendingRows = new Set<Row>();
  const pendingEditRows = new Set<Row>();
  const rejectedRows = new Set<Row>();
  const restorableRows = new Set<Row>();
  const provisionalRows = new Set<Row>();
  let revision = 0;

  function getTypeTable(type: string): TypeTable {
    let table = tablesByType.get(type);
    if (!table) {
      table = { rowsById: new Map(), bucketsByIndex: new Map() };
      tablesByType.set(type, table);
    }
    return table;
  }

  function getBuckets(index: AnyIndex): Map<string, Bucket> {
    const { rowsById, bucketsByIndex } = getTypeTable(index.type);
    let buckets = bucketsByIndex.get(index);
    if (!buckets) {
      buckets = new Map();
      for (const { entity } of rowsById.values()) updateIndexEntry(index, buckets, entity, true);
      bucketsByIndex.set(index, buckets);
    }
    return buckets;
  }

  function setRecord(stored: StoredRecord): Row {
    const { rowsById, bucketsByIndex } = getTypeTable(stored.record.type);
    const existingRow = rowsById.get(stored.record.id);
    const row = existingRow ?? {
      stored,
      entity: undefined,
      segmentId: null,
      index: committedRecordsByRowIndex.length,
    };
    if (!existingRow) rowsById.set(stored.record.id, row);

    // A change of metadata keeps the entity, so that nothing renders again.
    if (existingRow?.stored.record !== stored.record) {
      const entity = toEntity(stored);
      bucketsByIndex.forEach((buckets, index) => {
        updateIndexEntry(index, buckets, row.entity, false);
        updateIndexEntry(index, buckets, entity, true);
      });
      row.entity = entity;
      setMembership(restorableRows, row, !entity && !stored.isInvalid && hasDeletedText(stored.record));
    }
    row.stored = stored;
    committedRecordsByRowIndex[row.index] = stored.isProvisional ? null : stored;
    revision += 1;
    const isPending = stored.isDirty && stored.rejectionReason === null;
    setMembership(pendingRows, row, isPending);
    setMembership(pendingEditRows, row, isPending && isEditedRecord(stored.record));
    setMembership(rejectedRows, row, stored.rejectionReason !== null);
    setMembership(provisionalRows, row, stored.isProvisional === true && row.entity !== undefined);
    return row;
  }

  function listByIndex<Type extends RecordType>(
    index: RecordIndex<Type>,
    key: string,
  ): readonly Entity<Type>[] {
    // An index only ever receives the entities of its own type.
    const bucket = getBuckets(index as unknown as AnyIndex).get(key);
    if (!bucket) return EMPTY_LIST;
    bucket.cachedList ??= [...bucket.entities];
    return bucket.cachedList as Entity<Type>[];
  }

  eagerIndexes.forEach(getBuckets);
  return {
    getRow: (type, id) => tablesByType.get(type)?.rowsById.get(id),
    listCommittedRecords: () => committedRecordsByRowIndex.filter((stored) => stored !== null),
    setRecord,
    getRevision: () => revision,
    listByIndex,
    pendingRows,
    pendingEditRows,
    rejectedRows,
    restorableRows,
    provisionalRows,
  };
}
