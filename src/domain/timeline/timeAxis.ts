import { MAX_TIMEBOX_MINUTES, MIN_TIMEBOX_MINUTES } from '@/contracts/limits';
import type { Instant, LocalDate, LocalTime } from '@/contracts/records';
import { addDaysToDate, countDaysBetween } from '@/domain/dates/calendarDates';
import { getDurationMinutes, type Interval } from '@/domain/dates/intervals';
import { getPlanningDateBounds } from '@/domain/dates/planningDate';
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

const NOON_MINUTE = 12 * 60;
export const EVENING_START_MINUTE = 18 * 60;
export const NIGHT_END_MINUTE = 5 * 60;

/** Wall-clock minutes from the midnight that begins the axis. They can be negative or exceed 1440. */
export interface MinuteRange {
  startMinute: number;
  endMinute: number;
  /** The elapsed length. Set only when the clocks go back and leave `endMinute` no later than `startMinute`. */
  setBackDurationMinutes?: number;
}

/** One day's timeline: 00:00 to 24:00, or to the end of working hours that cross midnight. */
export interface TimeAxis extends Interval {
  date: LocalDate;
  timeZone: string;
  endMinute: number;
  workingInterval: Interval;
  /** When `date` becomes the planning date: later than `start` if the previous working hours cross midnight. */
  planningStart: Instant;
}

function getWallClockMinute(date: LocalDate, instant: Instant, timeZone: string): number {
  const dayCount = countDaysBetween(date, getLocalDate(instant, timeZone));
  return dayCount * MINUTES_PER_DAY + getMinuteOfDay(instant, timeZone);
}

/** `minEnd` extends the axis, for a timebox of `date` that starts after midnight. */
export function createTimeAxis(
  date: LocalDate,
  workingHours: WorkingHours,
  timeZone: string,
  minEnd: Instant = 0,
): TimeAxis {
  const { start, end } = getPlanningInterval(date, workingHours, timeZone);
  const interval = { start, end: Math.max(end, minEnd) };
  return {
    ...interval,
    date,
    timeZone,
    endMinute: getWallClockMinute(date, interval.end, timeZone),
    planningStart: getPlanningDateBounds(date, workingHours, timeZone).start,
    workingInterval: getWorkingInterval(date, workingHours, timeZone),
  };
}

export function isOnAxis(axis: TimeAxis, instant: Instant): boolean {
  return instant >= axis.start && instant < axis.end;
}

export function containsMinute({ startMinute, endMinute }: MinuteRange, minute: number | null): boolean {
  return minute !== null && minute >= startMinute && minute < endMinute;
}

export function getAxisMinute(axis: TimeAxis, instant: Instant): number {
  // Time zone lookups are slow on Hermes, and only a day with a clock change needs them.
  const isLinear =
    getDurationMinutes(axis) === axis.endMinute && instant >= axis.start && instant <= axis.end;
  return isLinear
    ? Math.floor((instant - axis.start) / MINUTE_MS)
    : getWallClockMinute(axis.date, instant, axis.timeZone);
}

export function getMinuteRange(axis: TimeAxis, interval: Interval): MinuteRange {
  const range = {
    startMinute: getAxisMinute(axis, interval.start),
    endMinute: getAxisMinute(axis, interval.end),
  };
  const durationMinutes = getDurationMinutes(interval);
  const isSetBack = range.endMinute <= range.startMinute && durationMinutes > 1;
  return isSetBack ? { ...range, setBackDurationMinutes: durationMinutes } : range;
}

export function getAxisTime(minute: number): LocalTime {
  return toLocalTime(((minute % MINUTES_PER_DAY) + MINUTES_PER_DAY) % MINUTES_PER_DAY);
}

export function getAxisInstant({ date, timeZone }: TimeAxis, minute: number): Instant {
  const targetDate = addDaysToDate(date, Math.floor(minute / MINUTES_PER_DAY));
  return getInstant(targetDate, toMinuteOfDay(getAxisTime(minute)), timeZone);
}

/** A range that starts in the minute of `now` starts at `now`, which can be the second pass of a repeated hour. */
export function getElapsedMinutes(
  axis: TimeAxis,
  { startMinute, endMinute }: MinuteRange,
  now: Instant,
): number {
  const end = getAxisInstant(axis, endMinute);
  const startsNow = now < end && getAxisMinute(axis, now) === startMinute;
  const start = startsNow ? now - (now % MINUTE_MS) : getAxisInstant(axis, startMinute);
  return getDurationMinutes({ start, end });
}

/**
 * The axis minute of a `time` that is picked for a timebox at `initialMinute`. A night time means the coming night
 * if it is in the working hours or picked from the afternoon. An evening time stays in the previous evening for a
 * timebox that `isFromPreviousDate`.
 */
export function getPickedMinute(
  axis: TimeAxis,
  time: LocalTime,
  initialMinute: number,
  isFromPreviousDate = false,
): number {
  const minute = toMinuteOfDay(time);
  if (isFromPreviousDate) return minute >= EVENING_START_MINUTE ? minute - MINUTES_PER_DAY : minute;
  const workingStartMinute = getAxisMinute(axis, axis.workingInterval.start);
  const isOvernightWork = minute + MINUTES_PER_DAY < axis.endMinute;
  const isComingNight =
    minute < Math.min(NIGHT_END_MINUTE, workingStartMinute) && initialMinute >= NOON_MINUTE;
  return isOvernightWork || isComingNight ? minute + MINUTES_PER_DAY : minute;
}

/** `durationMinutes` is elapsed time, limited to the lengths that a timebox can have. */
export function getTimeboxInterval(start: Instant, durationMinutes: number): Interval {
  const validDurationMinutes = clamp(durationMinutes, MIN_TIMEBOX_MINUTES, MAX_TIMEBOX_MINUTES);
  return { start, end: start + validDurationMinutes * MINUTE_MS };
}
