import { mergeRecords } from '@/contracts/mergeRecords';
import type { KeyValueStorage } from '@/services/keyValueStorage/KeyValueStorage';

import { createPartitionIndex } from './createPartitionIndex';
import type { RecordTable, Row } from '../records/createRecordTable';
import { listPartitions, LATER_PARTITION, UNDATED_PARTITION, type Partition } from '../records/partitions';
import { writeFields } from '../records/writeFields';
import { parseSegment, serializeSegment } from './segmentFormat';
import {
  getLastSegmentId,
  getSegmentId,
  getSegmentKey,
  getSeries,
  listSegmentIds,
  MANIFEST_KEY,
  readManifest,
  SERIES,
  type SegmentId,
} from './segmentIds';
import type { StoredRecord } from '../records/StoredRecord';

const SEGMENT_SIZE = 32;
/** Each slice is one storage read, after which the JavaScript thread is free again. */
const HISTORY_SLICE_SEGMENT_COUNT = 8;
const REPAIR_SLICE_PARTITION_COUNT = 200;
/** Bounds the launch, however long the Later list is. The history loads the rest. */
const LAUNCH_LATER_SEGMENT_COUNT = 3;

interface SegmentStoreOptions {
  storage: KeyValueStorage;
  table: RecordTable;
  deviceId: string;
  /** Converts each record as it is loaded. */
  migrateStoredRecord: (stored: StoredRecord) => StoredRecord;
  /** Must replace the segment's value with an empty segment. */
  replaceDamagedSegment: (segmentId: SegmentId, text: string) => Promise<void>;
}

/** Moves records between the table and storage. Run its asynchronous methods one at a time. */
export interface SegmentStore {
  loadLaunchSegments(dayPartitions: readonly Partition[]): Promise<void>;
  loadPartitions(partitions: readonly Partition[]): Promise<void>;
  /** Loads some segments, newest first, or repairs some indexes. Resolves to true when nothing remains. */
  loadHistorySlice(): Promise<boolean>;
  markRowUnsaved(row: Row): void;
  saveSegments(): Promise<void>;
}

/** Combines a loaded record with the row that memory already has for its id. */
function reconcileRecord(loaded: StoredRecord, row: Row, deviceId: string): StoredRecord {
  if (loaded.isProvisional) return row.stored;
  if (row.stored.isProvisional) return loaded;
  const { record } = row.stored;
  // A row without a segment is a write to a deterministic id that came before the load, so it is the later one,
  // and its author saw none of the stored text.
  const combined =
    row.segmentId === null
      ? writeFields(
          loaded.record,
          record.fields,
          { now: record.updatedAt, deviceId },
          Object.keys(record.fields),
        )
      : mergeRecords(record, loaded.record);
  return { ...loaded, record: combined, isDirty: loaded.isDirty || row.stored.isDirty };
}

export async function openSegmentStore({
  storage,
  table,
  deviceId,
  migrateStoredRecord,
  replaceDamagedSegment,
}: SegmentStoreOptions): Promise<SegmentStore> {
  const manifest = await readManifest(storage);
  const index = createPartitionIndex(storage, () => listSegmentIds(manifest));
  const loadedSegments = new Map<SegmentId, Row[]>();
  const loadedPartitions = new Set<Partition>();
  const historySegmentIds = listSegmentIds(manifest);
  let unrepairedPartitions: Partition[] | undefined;

  const unsavedRows = new Set<Row>();
  const unsavedSegmentIds = new Set<SegmentId>();
  let isManifestUnsaved = false;

  function addLoadedRecord(loaded: StoredRecord, segmentId: SegmentId): Row {
    const existingRow = table.getRow(loaded.record.type, loaded.record.id);
    const row = table.setRecord(existingRow ? reconcileRecord(loaded, existingRow, deviceId) : loaded);
    row.segmentId ??= segmentId;
    for (const partition of listPartitions(row)) index.addLoadedSegment(partition, segmentId);
    return row;
  }

  async function loadSegments(segmentIds: readonly SegmentId[]): Promise<void> {
    const unloadedIds = [...new Set(segmentIds)].filter((segmentId) => !loadedSegments.has(segmentId));
    if (unloadedIds.length === 0) return;
    const textsByKey = new Map(await storage.multiGet(unloadedIds.map(getSegmentKey)));
    for (const segmentId of unloadedIds) {
      // A crash between the manifest and the segment leaves no value.
      const text = textsByKey.get(getSegmentKey(segmentId)) ?? serializeSegment([]);
      const storedRecords = parseSegment(text)?.map(migrateStoredRecord);
      if (!storedRecords) await replaceDamagedSegment(segmentId, text);
      loadedSegments.set(segmentId, storedRecords?.map((stored) => addLoadedRecord(stored, segmentId)) ?? []);
    }
  }

  async function loadPartitions(partitions: readonly Partition[]): Promise<void> {
    await loadSegments(await index.readSegmentIds(partitions));
    partitions.forEach((partition) => loadedPartitions.add(partition));
  }

  async function loadLaunchSegments(dayPartitions: readonly Partition[]): Promise<void> {
    const partitions = [UNDATED_PARTITION, ...dayPartitions];
    const [laterSegmentIds, partitionSegmentIds] = await Promise.all([
      index.readSegmentIds([LATER_PARTITION]),
      index.readSegmentIds(partitions),
    ]);
    const lastSegmentIds = SERIES.flatMap((series) => getLastSegmentId(manifest, series) ?? []);
    await loadSegments([
      ...laterSegmentIds.slice(-LAUNCH_LATER_SEGMENT_COUNT),
      ...lastSegmentIds,
      ...partitionSegmentIds,
    ]);
    partitions.forEach((partition) => loadedPartitions.add(partition));
  }

  async function loadHistorySlice(): Promise<boolean> {
    if (historySegmentIds.length > 0) {
      await loadSegments(historySegmentIds.slice(-HISTORY_SLICE_SEGMENT_COUNT));
      historySegmentIds.splice(-HISTORY_SLICE_SEGMENT_COUNT);
      return false;
    }
    unrepairedPartitions ??= index.listPartitions();
    await index.repairLists(unrepairedPartitions.slice(-REPAIR_SLICE_PARTITION_COUNT));
    unrepairedPartitions.splice(-REPAIR_SLICE_PARTITION_COUNT);
    return unrepairedPartitions.length === 0;
  }

  function listUnloadedPartitions(): Partition[] {
    const partitions = new Set([...unsavedRows].flatMap(listPartitions));
    return [...partitions].filter((partition) => !loadedPartitions.has(partition));
  }

  function appendToSeries(row: Row, partition: Partition | null): SegmentId {
    const series = getSeries(partition);
    const lastSegmentId = getLastSegmentId(manifest, series);
    const lastSegment = lastSegmentId === null ? undefined : loadedSegments.get(lastSegmentId);
    if (lastSegmentId !== null && lastSegment && lastSegment.length < SEGMENT_SIZE) {
      lastSegment.push(row);
      return lastSegmentId;
    }
    const segmentId = getSegmentId(series, manifest[series]);
    manifest[series] += 1;
    isManifestUnsaved = true;
    loadedSegments.set(segmentId, [row]);
    return segmentId;
  }

  function serializeUnsavedSegments(): [string, string][] {
    for (const row of unsavedRows) {
      const partitions = listPartitions(row);
      row.segmentId ??= appendToSeries(row, partitions[0] ?? null);
      unsavedSegmentIds.add(row.segmentId);
      for (const partition of partitions) index.addSavedSegment(partition, row.segmentId);
    }
    unsavedRows.clear();
    return Array.from(unsavedSegmentIds, (segmentId) => [
      getSegmentKey(segmentId),
      serializeSegment(loadedSegments.get(segmentId)?.map((row) => row.stored) ?? []),
    ]);
  }

  async function saveSegments(): Promise<void> {
    // Loading a record's partition finds a stored record with the same id. More writes can arrive meanwhile.
    let unloadedPartitions = listUnloadedPartitions();
    while (unloadedPartitions.length > 0) {
      await loadPartitions(unloadedPartitions);
      unloadedPartitions = listUnloadedPartitions();
    }
    const segmentEntries = serializeUnsavedSegments();

    // The manifest and the indexes are written first, so that a crash never leaves a record unreachable.
    if (isManifestUnsaved) await storage.setItem(MANIFEST_KEY, JSON.stringify(manifest));
    isManifestUnsaved = false;
    await index.saveLists();
    if (segmentEntries.length > 0) await storage.multiSet(segmentEntries);
    unsavedSegmentIds.clear();
  }

  return {
    loadLaunchSegments,
    loadPartitions,
    loadHistorySlice,
    markRowUnsaved: (row) => unsavedRows.add(row),
    saveSegments,
  };
}
