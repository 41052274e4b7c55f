import { formatInTimeZone, fromZonedTime } from 'date-fns-tz';

import type { Instant, LocalDate, LocalTime } from '@/contracts/records';

import { addDaysToDate } from './calendarDates';
import type { Interval } from './intervals';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const MINUTES_PER_DAY = 1440;

export function getLocalDate(instant: Instant, timeZone: string): LocalDate {
  return formatInTimeZone(instant, timeZone, 'yyyy-MM-dd');
}

export function getLocalTime(instant: Instant, timeZone: string): LocalTime {
  return formatInTimeZone(instant, timeZone, 'HH:mm');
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
  return toMinuteOfDay(getLocalTime(instant, timeZone));
}

function computeInstant(date: LocalDate, minuteOfDay: number, timeZone: string): Instant {
  const targetDate = addDaysToDate(date, Math.floor(minuteOfDay / MINUTES_PER_DAY));
  const instant = fromZonedTime(`${targetDate}T${toLocalTime(minuteOfDay)}:00`, timeZone).getTime();
  // date-fns-tz resolves a skipped time backward, which can land on the previous day.
  const skippedMinutes =
    (minuteOfDay - getMinuteOfDay(instant, timeZone) + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  return instant + skippedMinutes * MINUTE_MS;
}

/** Selectors ask for the same few times on every write, and Intl is slow in Hermes. */
const instantCache = new Map<string, Instant>();

/** A `minuteOfDay` of 1440 or more is on a following day. A time that the clocks skip moves forward. */
export function getInstant(date: LocalDate, minuteOfDay: number, timeZone: string): Instant {
  const key = `${date} ${minuteOfDay} ${timeZone}`;
  const instant = instantCache.get(key) ?? computeInstant(date, minuteOfDay, timeZone);
  instantCache.set(key, instant);
  return instant;
}

export function getDayInterval(date: LocalDate, timeZone: string): Interval {
  return { start: getInstant(date, 0, timeZone), end: getInstant(date, MINUTES_PER_DAY, timeZone) };
}
