import { MAX_TIMEBOX_MINUTES, MIN_TIMEBOX_MINUTES } from '@/contracts/limits';
import type { Instant, LocalDate, LocalTime } from '@/contracts/records';
import { addDaysToDate, countDaysBetween } from '@/domain/dates/calendarDates';
import { getDurationMinutes, type Interval } from '@/domain/dates/intervals';
import {
  getInstant,
  getLocalDate,
  getMinuteOfDay,
  MINUTE_MS,
  MINUTES_PER_DAY,
  toLocalTime,
  toMinuteOfDay,
} from '@/domain/dates/wallClock';
import { getPlanningInterval, getWorkingInterval, type WorkingHours } from '@/domain/dates/workingHours';
import { clamp } from '@/utils/clamp';

/** Wall-clock minutes from the midnight that begins the axis. They can be negative or exceed 1440. */
export interface MinuteRange {
  startMinute: number;
  endMinute: number;
}

/** One day's timeline: 00:00 to 24:00, or to the end of working hours that cross midnight. */
export interface TimeAxis extends Interval {
  date: LocalDate;
  timeZone: string;
  endMinute: number;
  workingInterval: Interval;
}

function getWallClockMinute(date: LocalDate, instant: Instant, timeZone: string): number {
  const dayCount = countDaysBetween(date, getLocalDate(instant, timeZone));
  return dayCount * MINUTES_PER_DAY + getMinuteOfDay(instant, timeZone);
}

export function createTimeAxis(date: LocalDate, workingHours: WorkingHours, timeZone: string): TimeAxis {
  const interval = getPlanningInterval(date, workingHours, timeZone);
  return {
    ...interval,
    date,
    timeZone,
    endMinute: getWallClockMinute(date, interval.end, timeZone),
    workingInterval: getWorkingInterval(date, workingHours, timeZone),
  };
}

export function isOnAxis(axis: TimeAxis, instant: Instant): boolean {
  return instant >= axis.start && instant < axis.end;
}

export function getAxisMinute(axis: TimeAxis, instant: Instant): number {
  // Time zone lookups are slow on Hermes, and only a day with a clock change needs them.
  const isLinear =
    getDurationMinutes(axis) === axis.endMinute && instant >= axis.start && instant <= axis.end;
  return isLinear
    ? Math.floor((instant - axis.start) / MINUTE_MS)
    : getWallClockMinute(axis.date, instant, axis.timeZone);
}

export function getMinuteRange(axis: TimeAxis, { start, end }: Interval): MinuteRange {
  return { startMinute: getAxisMinute(axis, start), endMinute: getAxisMinute(axis, end) };
}

export function getAxisTime(minute: number): LocalTime {
  return toLocalTime(((minute % MINUTES_PER_DAY) + MINUTES_PER_DAY) % MINUTES_PER_DAY);
}

export function getAxisInstant({ date, timeZone }: TimeAxis, minute: number): Instant {
  const targetDate = addDaysToDate(date, Math.floor(minute / MINUTES_PER_DAY));
  return getInstant(targetDate, toMinuteOfDay(getAxisTime(minute)), timeZone);
}

/** An axis that passes midnight has the early times twice: this selects the one nearer `referenceMinute`. */
export function getNearestMinute(axis: TimeAxis, time: LocalTime, referenceMinute: number): number {
  const minute = toMinuteOfDay(time);
  const hasNextDayMinute = minute + MINUTES_PER_DAY < axis.endMinute;
  return hasNextDayMinute && referenceMinute - minute > MINUTES_PER_DAY / 2
    ? minute + MINUTES_PER_DAY
    : minute;
}

/** `durationMinutes` is elapsed time, limited to the lengths that a timebox can have. */
export function getTimeboxInterval(start: Instant, durationMinutes: number): Interval {
  const validDurationMinutes = clamp(durationMinutes, MIN_TIMEBOX_MINUTES, MAX_TIMEBOX_MINUTES);
  return { start, end: start + validDurationMinutes * MINUTE_MS };
}
