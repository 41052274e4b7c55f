import type { Interval } from '@/domain/dates/intervals';
import { MINUTE_MS } from '@/domain/dates/wallClock';

import { roundUpDuration } from './grid';

export interface FillResult<Item> {
  placements: (Item & Interval)[];
  unplacedItems: Item[];
}

/**
 * The greedy fill: each of `items`, in order, takes the start of the earliest window that holds its duration
 * rounded up to the grid. `freeWindows` is a result of getFreeWindows.
 */
export function fillFreeWindows<Item extends { durationMin: number }>(
  items: readonly Item[],
  freeWindows: readonly Interval[],
): FillResult<Item> {
  const remainingWindows = freeWindows.map((window) => ({ ...window }));
  const result: FillResult<Item> = { placements: [], unplacedItems: [] };
  for (const item of items) {
    const durationMs = roundUpDuration(item.durationMin) * MINUTE_MS;
    const window = remainingWindows.find(({ start, end }) => end - start >= durationMs);
    if (window) {
      result.placements.push({ ...item, start: window.start, end: window.start + durationMs });
      window.start += durationMs;
    } else {
      result.unplacedItems.push(item);
    }
  }
  return result;
}
