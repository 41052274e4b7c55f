import type { Instant, LocalDate, LocalTime } from '@/contracts/records';

import { DAY_MS, fromEpochDay, toEpochDay } from './calendarDates';
import type { Interval } from './intervals';
import { getUtcOffsetMs } from './utcOffset';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const MINUTES_PER_DAY = 1440;

export function getLocalDate(instant: Instant, timeZone: string): LocalDate {
  return fromEpochDay(Math.floor((instant + getUtcOffsetMs(instant, timeZone)) / DAY_MS));
}

export function getLocalTime(instant: Instant, timeZone: string): LocalTime {
  return toLocalTime(getMinuteOfDay(instant, timeZone));
}

export function toMinuteOfDay(time: LocalTime): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

/** `minuteOfDay` wraps at midnight. */
export function toLocalTime(minuteOfDay: number): LocalTime {
  const hours = Math.floor(minuteOfDay / 60) % 24;
  return `${String(hours).padStart(2, '0')}:${String(minuteOfDay % 60).padStart(2, '0')}`;
}

/** Wall-clock minutes, which differ from elapsed minutes on a 23 or 25-hour day. */
export function getMinuteOfDay(instant: Instant, timeZone: string): number {
  const wallMs = instant + getUtcOffsetMs(instant, timeZone);
  return Math.floor((wallMs - Math.floor(wallMs / DAY_MS) * DAY_MS) / MINUTE_MS);
}

/**
 * A `minuteOfDay` of 1440 or more is on a following day. A time that the clocks skip moves forward, and one that
 * they repeat is its first occurrence.
 */
export function getInstant(date: LocalDate, minuteOfDay: number, timeZone: string): Instant {
  const wallMs = toEpochDay(date) * DAY_MS + minuteOfDay * MINUTE_MS;
  const earlierOffsetMs = getUtcOffsetMs(wallMs - DAY_MS, timeZone);
  const laterOffsetMs = getUtcOffsetMs(wallMs + DAY_MS, timeZone);
  const offsetMs = [earlierOffsetMs, laterOffsetMs].find(
    (candidateMs) => getUtcOffsetMs(wallMs - candidateMs, timeZone) === candidateMs,
  );
  return wallMs - (offsetMs ?? earlierOffsetMs);
}

export function getDayInterval(date: LocalDate, timeZone: string): Interval {
  return { start: getInstant(date, 0, timeZone), end: getInstant(date, MINUTES_PER_DAY, timeZone) };
}
