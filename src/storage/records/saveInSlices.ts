import type { RecordStore } from './RecordStore';

const SLICE_RECORD_COUNT = 64;

/** Waiting for each slice to be stored frees the JavaScript thread and bounds the size of a write. */
export async function saveInSlices<Item>(
  records: Pick<RecordStore, 'flush'>,
  items: readonly Item[],
  applySlice: (slice: readonly Item[]) => void,
): Promise<void> {
  for (let start = 0; start < items.length; start += SLICE_RECORD_COUNT) {
    applySlice(items.slice(start, start + SLICE_RECORD_COUNT));
    await records.flush();
  }
}
