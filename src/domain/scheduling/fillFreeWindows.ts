import type { Interval } from '@/domain/dates/intervals';
import { MINUTE_MS } from '@/domain/dates/wallClock';

import { roundUpDuration } from './grid';

/**
 * The greedy fill: each of `items`, in order, takes the start of the earliest window that holds its duration
 * rounded up to the grid, or is omitted. `freeWindows` is a result of getFreeWindows.
 */
export function fillFreeWindows<Item extends { durationMinutes: number }>(
  items: readonly Item[],
  freeWindows: readonly Interval[],
): (Item & Interval)[] {
  const remainingWindows = freeWindows.map((window) => ({ ...window }));
  const placements: (Item & Interval)[] = [];
  for (const item of items) {
    const durationMs = roundUpDuration(item.durationMinutes) * MINUTE_MS;
    const window = remainingWindows.find(({ start, end }) => end - start >= durationMs);
    if (!window) continue;
    placements.push({ ...item, start: window.start, end: window.start + durationMs });
    window.start += durationMs;
  }
  return placements;
}
