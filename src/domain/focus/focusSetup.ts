import { MAX_FOCUS_MINUTES, MIN_FOCUS_MINUTES } from '@/contracts/limits';
import type { Instant } from '@/contracts/records';
import type { Interval } from '@/domain/dates/intervals';
import { MINUTE_MS } from '@/domain/dates/wallClock';

function clampFocusMinutes(minutes: number): number {
  return Math.min(Math.max(minutes, MIN_FOCUS_MINUTES), MAX_FOCUS_MINUTES);
}

/** The time that `timebox` has left, or its whole length when it is not running at `now`. */
export function getTimeboxFocusMinutes({ start, end }: Interval, now: Instant): number {
  const focusStart = start <= now && now < end ? now : start;
  return clampFocusMinutes(Math.ceil((end - focusStart) / MINUTE_MS));
}
