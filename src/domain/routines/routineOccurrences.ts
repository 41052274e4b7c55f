import type { LocalDate, Routine } from '@/contracts/records';
import { getWeekday } from '@/domain/dates/calendarDates';
import type { Interval } from '@/domain/dates/intervals';
import { getInstant, MINUTE_MS, MINUTES_PER_DAY, toMinuteOfDay } from '@/domain/dates/wallClock';

export interface RoutineOccurrence extends Interval {
  routine: Routine;
  /** The date of `start`. */
  date: LocalDate;
}

export function sumStepMinutes(steps: readonly { minutes: number }[]): number {
  return steps.reduce((total, step) => total + step.minutes, 0);
}

/** The occurrences that start on `date`, earliest first. A routine has none before the day it was created. */
export function listRoutineOccurrences(
  routines: readonly Routine[],
  date: LocalDate,
  timeZone: string,
): RoutineOccurrence[] {
  const weekday = getWeekday(date);
  const dayEnd = getInstant(date, MINUTES_PER_DAY, timeZone);
  return routines
    .flatMap((routine) => {
      if (!routine.startTime || !routine.days.includes(weekday) || routine.createdAt >= dayEnd) return [];
      const start = getInstant(date, toMinuteOfDay(routine.startTime), timeZone);
      return { routine, date, start, end: start + sumStepMinutes(routine.steps) * MINUTE_MS };
    })
    .sort((first, second) => first.start - second.start);
}
