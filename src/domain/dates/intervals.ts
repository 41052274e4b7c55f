import type { Instant } from '@/contracts/records';

/** Half-open: `end` is excluded. */
export interface Interval {
  start: Instant;
  end: Instant;
}

export function isOverlapping(first: Interval, second: Interval): boolean {
  return first.start < second.end && second.start < first.end;
}

export function getDurationMinutes({ start, end }: Interval): number {
  return Math.round((end - start) / 60_000);
}
