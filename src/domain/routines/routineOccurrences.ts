import type { Instant, LocalDate, Routine } from '@/contracts/records';
import { addDaysToDate, getWeekday, listDates } from '@/domain/dates/calendarDates';
import type { Interval } from '@/domain/dates/intervals';
import { getCalendarDate, getPlanningDate } from '@/domain/dates/planningDate';
import {
  getInstant,
  getLocalDate,
  HOUR_MS,
  MINUTE_MS,
  MINUTES_PER_DAY,
  toMinuteOfDay,
} from '@/domain/dates/wallClock';
import type { WorkingHours } from '@/domain/dates/workingHours';

/** A run that starts this close to an occurrence belongs to it, also across midnight. */
const MAX_RUN_DISTANCE_MS = 3 * HOUR_MS;

export interface RoutineOccurrence extends Interval {
  routine: Routine;
  /** The calendar date of `start`. */
  date: LocalDate;
}

export function sumStepMinutes(steps: readonly { minutes: number }[]): number {
  return steps.reduce((total, step) => total + step.minutes, 0);
}

export function getOccurrenceId(routineId: string, date: LocalDate): string {
  return `${routineId}-${date}`;
}

/** The time that `routine` takes on `date`, whatever its days. Null without a start time. */
export function getScheduledInterval(routine: Routine, date: LocalDate, timeZone: string): Interval | null {
  if (!routine.startTime) return null;
  const start = getInstant(date, toMinuteOfDay(routine.startTime), timeZone);
  return { start, end: start + sumStepMinutes(routine.steps) * MINUTE_MS };
}

/**
 * The occurrences that start on `date`, earliest first. A routine has none before the day it was created, or
 * while a merge has left it without steps.
 */
export function listRoutineOccurrences(
  routines: readonly Routine[],
  date: LocalDate,
  timeZone: string,
): RoutineOccurrence[] {
  const weekday = getWeekday(date);
  const dayEnd = getInstant(date, MINUTES_PER_DAY, timeZone);
  return routines
    .filter(({ days, steps, createdAt }) => days.includes(weekday) && steps.length > 0 && createdAt < dayEnd)
    .flatMap((routine) => {
      const interval = getScheduledInterval(routine, date, timeZone);
      return interval ? { routine, date, ...interval } : [];
    })
    .sort((first, second) => first.start - second.start);
}

/** The `date` that a run of `routine` has during `planningDate`: the next one if it starts after midnight. */
export function getRunDate(
  { startTime }: Routine,
  planningDate: LocalDate,
  workingHours: WorkingHours,
): LocalDate {
  return startTime ? getCalendarDate(planningDate, startTime, workingHours) : planningDate;
}

function getDistanceMs({ start, end }: Interval, instant: Instant): number {
  return Math.max(start - instant, instant - end, 0);
}

export function isOccurrenceNear(occurrence: Interval, now: Instant): boolean {
  return getDistanceMs(occurrence, now) <= MAX_RUN_DISTANCE_MS;
}

/** The run date for a start at `now`: that of the nearest occurrence within three hours, else today's. */
export function chooseRunDate(
  routine: Routine,
  now: Instant,
  workingHours: WorkingHours,
  timeZone: string,
): LocalDate {
  const [nearestOccurrence] = listDates(addDaysToDate(getLocalDate(now, timeZone), -1), 3)
    .flatMap((date) => listRoutineOccurrences([routine], date, timeZone))
    .filter((occurrence) => isOccurrenceNear(occurrence, now))
    .sort((first, second) => getDistanceMs(first, now) - getDistanceMs(second, now));
  return (
    nearestOccurrence?.date ?? getRunDate(routine, getPlanningDate(now, workingHours, timeZone), workingHours)
  );
}
