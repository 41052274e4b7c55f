import type { Instant } from '@/contracts/records';

import { floorToGrid } from './grid';

/**
 * The earliest instant that has the same schedule as `now`. Without a write, a schedule changes only just after a
 * grid step, when the free time shrinks, and at one of `endInstants`, when a timebox or a session ends.
 */
export function getScheduleTime(now: Instant, endInstants: readonly Instant[]): Instant {
  const stepStart = floorToGrid(now - 1);
  return Math.max(stepStart + 1, ...endInstants.filter((instant) => instant <= now));
}
