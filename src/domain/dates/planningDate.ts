import type { Instant, LocalDate, LocalTime, Timebox } from '@/contracts/records';

import { addDaysToDate } from './calendarDates';
import type { Interval } from './intervals';
import { getDayInterval, getInstant, getLocalDate, HOUR_MS, toMinuteOfDay } from './wallClock';
import { getPlanningInterval, isCrossingMidnight, isOvernightTime, type WorkingHours } from './workingHours';

/** A timebox that starts this close to a date, such as at 00:30 on the next night, can be planned for it. */
const DATE_MARGIN_MS = 6 * HOUR_MS;

/** The calendar date of `instant`, except that working hours which cross midnight extend a day to their end. */
export function getPlanningDate(instant: Instant, workingHours: WorkingHours, timeZone: string): LocalDate {
  const date = getLocalDate(instant, timeZone);
  if (!isCrossingMidnight(workingHours)) return date;
  const previousDate = addDaysToDate(date, -1);
  return instant < getPlanningInterval(previousDate, workingHours, timeZone).end ? previousDate : date;
}

/** The instants whose planning date is `date`. */
export function getPlanningDateBounds(
  date: LocalDate,
  workingHours: WorkingHours,
  timeZone: string,
): Interval {
  return {
    start: getPlanningInterval(addDaysToDate(date, -1), workingHours, timeZone).end,
    end: getPlanningInterval(date, workingHours, timeZone).end,
  };
}

/** The calendar date on which `time` occurs during `planningDate`. */
export function getCalendarDate(
  planningDate: LocalDate,
  time: LocalTime,
  workingHours: WorkingHours,
): LocalDate {
  return isOvernightTime(time, workingHours) ? addDaysToDate(planningDate, 1) : planningDate;
}

/** The instant at which `time` occurs during `planningDate`. */
export function getPlanningInstant(
  planningDate: LocalDate,
  time: LocalTime,
  workingHours: WorkingHours,
  timeZone: string,
): Instant {
  return getInstant(getCalendarDate(planningDate, time, workingHours), toMinuteOfDay(time), timeZone);
}

/** The date that `timebox` was planned for. Format 1 stored none, so its start decides. */
export function getTimeboxDate(
  { date, start }: Pick<Timebox, 'date' | 'start'>,
  workingHours: WorkingHours,
  timeZone: string,
): LocalDate {
  return date ?? getPlanningDate(start, workingHours, timeZone);
}

/** The date to store for a timebox at `start`: `preferredDate` if `start` is near it, else the planning date. */
export function chooseTimeboxDate(
  start: Instant,
  preferredDate: LocalDate | null | undefined,
  workingHours: WorkingHours,
  timeZone: string,
): LocalDate {
  if (preferredDate) {
    const day = getDayInterval(preferredDate, timeZone);
    if (start >= day.start - DATE_MARGIN_MS && start < day.end + DATE_MARGIN_MS) return preferredDate;
  }
  return getPlanningDate(start, workingHours, timeZone);
}
