import { z } from 'zod';

import type { KeyValueStorage } from '@/services/keyValueStorage/KeyValueStorage';
import { parseJson } from '@/utils/parseJson';

import type { Partition } from '../records/partitions';
import type { SegmentId } from './segmentIds';

const INDEX_KEY_PREFIX = 'index/';
const segmentIdsSchema = z.array(z.string());

/** Lists the segments that hold each partition. A stored list may name too many, but never too few. */
export interface PartitionIndex {
  /** Returns the stored lists of `partitions`, joined. */
  readSegmentIds(partitions: readonly Partition[]): Promise<SegmentId[]>;
  /** Registers that a loaded segment holds a record of `partition`. */
  addLoadedSegment(partition: Partition, segmentId: SegmentId): void;
  /** Registers that a save puts a record of `partition` in the segment. Read the partition's list first. */
  addSavedSegment(partition: Partition, segmentId: SegmentId): void;
  listPartitions(): Partition[];
  /** Replaces each list with what the segments hold. Every segment must be loaded. */
  repairLists(partitions: readonly Partition[]): Promise<void>;
  saveLists(): Promise<void>;
}

/** `listAllSegmentIds` replaces an unparsable list. */
export function createPartitionIndex(
  storage: KeyValueStorage,
  listAllSegmentIds: () => SegmentId[],
): PartitionIndex {
  const storedLists = new Map<Partition, SegmentId[]>();
  const observedSets = new Map<Partition, Set<SegmentId>>();
  const unsavedPartitions = new Set<Partition>();

  async function readSegmentIds(partitions: readonly Partition[]): Promise<SegmentId[]> {
    const unreadKeys = partitions
      .filter((partition) => !storedLists.has(partition))
      .map((partition) => INDEX_KEY_PREFIX + partition);
    const entries = unreadKeys.length > 0 ? await storage.multiGet(unreadKeys) : [];
    for (const [key, text] of entries) {
      const segmentIds = text === null ? [] : (parseJson(text, segmentIdsSchema) ?? listAllSegmentIds());
      storedLists.set(key.slice(INDEX_KEY_PREFIX.length), segmentIds);
    }
    return partitions.flatMap((partition) => storedLists.get(partition) ?? []);
  }

  function addLoadedSegment(partition: Partition, segmentId: SegmentId): void {
    observedSets.set(partition, (observedSets.get(partition) ?? new Set<SegmentId>()).add(segmentId));
  }

  function setList(partition: Partition, segmentIds: SegmentId[]): void {
    storedLists.set(partition, segmentIds);
    unsavedPartitions.add(partition);
  }

  return {
    readSegmentIds,
    addLoadedSegment,
    listPartitions: () => [...new Set([...observedSets.keys(), ...storedLists.keys()])],

    addSavedSegment(partition, segmentId) {
      addLoadedSegment(partition, segmentId);
      const segmentIds = storedLists.get(partition) ?? [];
      if (!segmentIds.includes(segmentId)) setList(partition, [...segmentIds, segmentId]);
    },

    async repairLists(partitions) {
      await readSegmentIds(partitions);
      for (const partition of partitions) {
        const storedIds = storedLists.get(partition) ?? [];
        const observedIds = observedSets.get(partition) ?? new Set();
        const retainedIds = storedIds.filter((segmentId) => observedIds.has(segmentId));
        const isExact = retainedIds.length === observedIds.size && retainedIds.length === storedIds.length;
        if (!isExact) setList(partition, [...new Set([...retainedIds, ...observedIds])]);
      }
    },

    async saveLists() {
      if (unsavedPartitions.size === 0) return;
      await storage.multiSet(
        Array.from(unsavedPartitions, (partition) => [
          INDEX_KEY_PREFIX + partition,
          JSON.stringify(storedLists.get(partition)),
        ]),
      );
      unsavedPartitions.clear();
    },
  };
}
