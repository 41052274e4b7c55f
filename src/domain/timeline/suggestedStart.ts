import type { Instant } from '@/contracts/records';
import type { Interval } from '@/domain/dates/intervals';
import { fillFreeWindows } from '@/domain/scheduling/fillFreeWindows';
import { ceilToGrid } from '@/domain/scheduling/grid';

import { isOnAxis, type TimeAxis } from './timeAxis';

/** The earliest free time that fits, else the next grid step on today, else the start of the working hours. */
export function getSuggestedStart(
  { axis, freeWindows }: { axis: TimeAxis; freeWindows: readonly Interval[] },
  durationMinutes: number,
  now: Instant,
): Instant {
  const [placement] = fillFreeWindows([{ durationMinutes }], freeWindows);
  if (placement) return placement.start;
  const nextStep = ceilToGrid(now);
  return isOnAxis(axis, nextStep) ? nextStep : ceilToGrid(axis.workingInterval.start);
}

/** A free interval for each of `items` that fits, by id. No two overlap, so they can be applied in any order. */
export function getSuggestedIntervals(
  items: readonly { id: string; durationMinutes: number }[],
  freeWindows: readonly Interval[],
): Record<string, Interval> {
  return Object.fromEntries(
    fillFreeWindows(items, freeWindows).map(({ id, start, end }) => [id, { start, end }]),
  );
}
