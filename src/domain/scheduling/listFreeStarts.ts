import type { Instant } from '@/contracts/records';
import type { Interval } from '@/domain/dates/intervals';
import { MINUTE_MS } from '@/domain/dates/wallClock';

const MIN_SLOT_MINUTES = 30;

/** The starts of the consecutive slots of `durationMinutes` that `freeWindows` hold, in order. */
export function listFreeStarts(freeWindows: readonly Interval[], durationMinutes: number): Instant[] {
  const stepMs = Math.max(durationMinutes, MIN_SLOT_MINUTES) * MINUTE_MS;
  return freeWindows.flatMap(({ start, end }) => {
    const slotCount = Math.floor((end - durationMinutes * MINUTE_MS - start) / stepMs) + 1;
    return Array.from({ length: Math.max(slotCount, 0) }, (_, index) => start + index * stepMs);
  });
}
