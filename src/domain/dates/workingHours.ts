import type { Instant, LocalDate, LocalTime } from '@/contracts/records';
import type { Settings } from '@/contracts/records/settings';
import { clamp } from '@/utils/clamp';

import type { Interval } from './intervals';
import { getDayInterval, getInstant, MINUTES_PER_DAY, toMinuteOfDay } from './wallClock';

export type WorkingHours = Settings['workingHours'];

export function isCrossingMidnight({ start, end }: WorkingHours): boolean {
  return end <= start;
}

/** True for a time after midnight that still belongs to the previous date's working hours. */
export function isOvernightTime(time: LocalTime, workingHours: WorkingHours): boolean {
  return isCrossingMidnight(workingHours) && time < workingHours.end;
}

/** The working hours that begin on `date`. They end on the next day when they cross midnight. */
export function getWorkingInterval(date: LocalDate, workingHours: WorkingHours, timeZone: string): Interval {
  const startMinute = toMinuteOfDay(workingHours.start);
  const endMinute =
    toMinuteOfDay(workingHours.end) + (isCrossingMidnight(workingHours) ? MINUTES_PER_DAY : 0);
  return {
    start: getInstant(date, startMinute, timeZone),
    end: getInstant(date, endMinute, timeZone),
  };
}

/** The calendar day, extended to the end of working hours that cross midnight. */
export function getPlanningInterval(date: LocalDate, workingHours: WorkingHours, timeZone: string): Interval {
  const day = getDayInterval(date, timeZone);
  return { start: day.start, end: Math.max(day.end, getWorkingInterval(date, workingHours, timeZone).end) };
}

/** Empty once `interval` has ended. */
export function getRemainingInterval({ start, end }: Interval, now: Instant): Interval {
  return { start: clamp(now, start, end), end };
}
