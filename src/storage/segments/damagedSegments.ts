import type { KeyValueStorage } from '@/services/keyValueStorage/KeyValueStorage';

import type { SyncStateStore } from '../openSyncState';
import { serializeSegment } from './segmentFormat';
import { getSegmentKey, type SegmentId } from './segmentIds';

const DAMAGED_KEY_PREFIX = 'damaged/';

interface DamagedSegment {
  segmentId: SegmentId;
  text: string;
  /** Keeps the copy from overwriting an earlier one. */
  copyId: string;
}

/** The cursor is reset first: after a crash at any later step, the next pull still restores the records. */
export async function replaceDamagedSegment(
  storage: KeyValueStorage,
  syncState: SyncStateStore,
  { segmentId, text, copyId }: DamagedSegment,
): Promise<void> {
  await syncState.updateState({ cursor: 0 });
  await storage.setItem(`${DAMAGED_KEY_PREFIX}${segmentId}-${copyId}`, text);
  await storage.setItem(getSegmentKey(segmentId), serializeSegment([]));
  await syncState.updateState({ hasDamagedData: true });
}

export async function copyDamagedSegments(source: KeyValueStorage, target: KeyValueStorage): Promise<void> {
  const keys = await source.getAllKeys();
  for (const key of keys.filter((candidate) => candidate.startsWith(DAMAGED_KEY_PREFIX))) {
    await target.setItem(key, (await source.getItem(key)) ?? '');
  }
}
