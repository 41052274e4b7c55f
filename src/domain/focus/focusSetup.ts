import { MAX_FOCUS_MIN, MIN_FOCUS_MIN } from '@/contracts/limits';
import type { Instant } from '@/contracts/records';
import type { Interval } from '@/domain/dates/intervals';
import { MINUTE_MS } from '@/domain/dates/wallClock';

function clampFocusMinutes(minutes: number): number {
  return Math.min(Math.max(minutes, MIN_FOCUS_MIN), MAX_FOCUS_MIN);
}

/** The time that `timebox` has left, or its whole length when it is not running at `now`. */
export function getTimeboxFocusMinutes({ start, end }: Interval, now: Instant): number {
  const focusStart = start <= now && now < end ? now : start;
  return clampFocusMinutes(Math.ceil((end - focusStart) / MINUTE_MS));
}
