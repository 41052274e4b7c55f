const SLICE_ITEM_COUNT = 256;

/** Lets the pending touches and renders run. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Yields between the slices. `completedFraction` includes `slice`. */
export async function forEachSlice<Item>(
  items: readonly Item[],
  processSlice: (slice: readonly Item[], completedFraction: number) => void,
): Promise<void> {
  for (let start = 0; start < items.length; start += SLICE_ITEM_COUNT) {
    if (start > 0) await yieldToEventLoop();
    const slice = items.slice(start, start + SLICE_ITEM_COUNT);
    processSlice(slice, (start + slice.length) / items.length);
  }
}
