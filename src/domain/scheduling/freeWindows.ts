import { getDurationMinutes, isOverlapping, type Interval } from '@/domain/dates/intervals';

import { ceilToGrid, floorToGrid } from './grid';

/** The parts of `range` that no busy interval covers, in order, shrunk to the 15-minute grid. */
export function getFreeWindows(range: Interval, busyIntervals: readonly Interval[]): Interval[] {
  const sortedIntervals = busyIntervals
    .filter((interval) => isOverlapping(interval, range))
    .sort((first, second) => first.start - second.start);
  const gaps: Interval[] = [];
  let cursor = range.start;
  for (const { start, end } of sortedIntervals) {
    gaps.push({ start: cursor, end: start });
    cursor = Math.max(cursor, end);
  }
  gaps.push({ start: cursor, end: range.end });
  return gaps
    .map(({ start, end }) => ({ start: ceilToGrid(start), end: floorToGrid(end) }))
    .filter(({ start, end }) => start < end);
}

export function sumDurationMinutes(intervals: readonly Interval[]): number {
  return intervals.reduce((totalMinutes, interval) => totalMinutes + getDurationMinutes(interval), 0);
}
