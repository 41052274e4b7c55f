import type { Insight, LocalDate } from '@/contracts/records';
import { clamp } from '@/utils/clamp';

import { addDaysToDate, countDaysBetween, getWeekStart } from '../dates/calendarDates';
import { formatDate, formatLongDate, formatRelativeDate } from '../dates/formatting';
import { getDayRange, type DayRange } from '../statistics/dayRange';

export type PeriodUnit = Insight['period'];

export interface Period {
  unit: PeriodUnit;
  start: LocalDate;
}

const DAY_COUNTS: Record<PeriodUnit, number> = { day: 1, week: 7 };

/** The period of `unit` that contains `date`. */
export function getPeriod(unit: PeriodUnit, date: LocalDate): Period {
  return { unit, start: unit === 'week' ? getWeekStart(date) : date };
}

export function addPeriods({ unit, start }: Period, periodCount: number): Period {
  return { unit, start: addDaysToDate(start, periodCount * DAY_COUNTS[unit]) };
}

/** The elapsed days of `period`, and the same days of the one before, so that a week in progress compares fairly. */
export function getComparedRanges(
  period: Period,
  today: LocalDate,
  timeZone: string,
): { range: DayRange; previousRange: DayRange } {
  const dayCount = clamp(countDaysBetween(period.start, today) + 1, 1, DAY_COUNTS[period.unit]);
  return {
    range: getDayRange(period.start, dayCount, timeZone),
    previousRange: getDayRange(addPeriods(period, -1).start, dayCount, timeZone),
  };
}

/** "Tuesday, 12 January", "4 – 10 January" or "28 Dec – 3 Jan". */
export function formatPeriodDates({ unit, start }: Period): string {
  if (unit === 'day') return formatLongDate(start);
  const lastDate = addDaysToDate(start, 6);
  return formatDate(start, 'M') === formatDate(lastDate, 'M')
    ? `${formatDate(start, 'd')} – ${formatDate(lastDate, 'd MMMM')}`
    : `${formatDate(start, 'd MMM')} – ${formatDate(lastDate, 'd MMM')}`;
}

/** "Today", "Fri 8 Jan", "This week", "Last week" or "3 weeks ago". */
export function formatRelativePeriod({ unit, start }: Period, today: LocalDate): string {
  if (unit === 'day') return formatRelativeDate(start, today);
  const weekCount = Math.floor(countDaysBetween(start, today) / 7);
  if (weekCount === 0) return 'This week';
  return weekCount === 1 ? 'Last week' : `${weekCount} weeks ago`;
}
