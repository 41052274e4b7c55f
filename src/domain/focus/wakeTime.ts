import type { Instant, LocalTime } from '@/contracts/records';
import {
  getInstant,
  getLocalDate,
  getLocalTime,
  MINUTE_MS,
  MINUTES_PER_DAY,
  toMinuteOfDay,
} from '@/domain/dates/wallClock';

export const MAX_SLEEP_HOURS = 12;
const SUGGESTED_SLEEP_MS = 480 * MINUTE_MS;
const WAKE_TIME_STEP_MS = 15 * MINUTE_MS;

/** The next `wakeTime` after `now`; null when it is more than MAX_SLEEP_HOURS away. */
export function getWakeAt(wakeTime: LocalTime, now: Instant, timeZone: string): Instant | null {
  const today = getLocalDate(now, timeZone);
  const minuteOfDay = toMinuteOfDay(wakeTime);
  const wakeToday = getInstant(today, minuteOfDay, timeZone);
  const wakeAt = wakeToday > now ? wakeToday : getInstant(today, minuteOfDay + MINUTES_PER_DAY, timeZone);
  return wakeAt - now <= MAX_SLEEP_HOURS * 60 * MINUTE_MS ? wakeAt : null;
}

/** `lastWakeTime` if it is within MAX_SLEEP_HOURS, else the quarter hour after 8 hours from `now`. */
export function suggestWakeTime(lastWakeTime: LocalTime, now: Instant, timeZone: string): LocalTime {
  if (getWakeAt(lastWakeTime, now, timeZone) !== null) return lastWakeTime;
  return getLocalTime(
    Math.ceil((now + SUGGESTED_SLEEP_MS) / WAKE_TIME_STEP_MS) * WAKE_TIME_STEP_MS,
    timeZone,
  );
}
