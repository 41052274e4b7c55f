import type { Instant, LocalDate } from '@/contracts/records';

import { addDaysToDate, listDates } from '../dates/calendarDates';
import type { Interval } from '../dates/intervals';
import { getInstant, HOUR_MS } from '../dates/wallClock';

export const HOURS_PER_DAY = 24;

/** Consecutive days with their time zone resolved, so that statistics make no `Intl` call for a record. */
export interface DayRange extends Interval {
  timeZone: string;
  days: (Interval & { date: LocalDate })[];
  /**
   * The start of each wall-clock hour, 24 a day; an hour that a clock change skips is empty. It covers one
   * more day on each side of `days`, for the sessions that count on a day but lie outside it.
   */
  hourStarts: Instant[];
}

function listHourStarts({ date, start, end }: DayRange['days'][number], timeZone: string): Instant[] {
  const hasClockChange = end - start !== HOURS_PER_DAY * HOUR_MS;
  return Array.from({ length: HOURS_PER_DAY }, (_, hour) =>
    hasClockChange ? getInstant(date, hour * 60, timeZone) : start + hour * HOUR_MS,
  );
}

export function getDayRange(firstDate: LocalDate, dayCount: number, timeZone: string): DayRange {
  const dates = listDates(addDaysToDate(firstDate, -1), dayCount + 3);
  const midnights = dates.map((date) => getInstant(date, 0, timeZone));
  const days = dates
    .slice(0, -1)
    .map((date, index) => ({ date, start: midnights[index]!, end: midnights[index + 1]! }));
  return {
    start: midnights[1]!,
    end: midnights[dayCount + 1]!,
    timeZone,
    days: days.slice(1, -1),
    hourStarts: days.flatMap((day) => listHourStarts(day, timeZone)),
  };
}
