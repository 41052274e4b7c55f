import { getDaysInMonth } from 'date-fns/getDaysInMonth';

import type { LocalDate } from '@/contracts/records';
import type { Recurrence } from '@/contracts/records/recurrence';
import {
  addDaysToDate,
  addMonthsToDate,
  countDaysBetween,
  DAYS_PER_WEEK,
  getDayOfMonth,
  getMonthStart,
  getWeekday,
  getWeekStart,
  parseLocalDate,
} from '@/domain/dates/calendarDates';

const MONTHS_PER_YEAR = 12;

/** 1 is January. */
export function getMonth(date: LocalDate): number {
  return Number(date.slice(5, 7));
}

function getYear(date: LocalDate): number {
  return Number(date.slice(0, 4));
}

/** Adds `count` days, weeks, months or years. */
export function addPeriods(date: LocalDate, frequency: Recurrence['frequency'], count: number): LocalDate {
  if (frequency === 'daily') return addDaysToDate(date, count);
  if (frequency === 'weekly') return addDaysToDate(date, count * DAYS_PER_WEEK);
  return addMonthsToDate(date, frequency === 'monthly' ? count : count * MONTHS_PER_YEAR);
}

/** The number of calendar days, weeks, months or years from that of `from` to that of `to`. */
function countPeriodsBetween(from: LocalDate, to: LocalDate, frequency: Recurrence['frequency']): number {
  if (frequency === 'daily') return countDaysBetween(from, to);
  if (frequency === 'weekly') return countDaysBetween(getWeekStart(from), getWeekStart(to)) / DAYS_PER_WEEK;
  const yearCount = getYear(to) - getYear(from);
  return frequency === 'yearly' ? yearCount : yearCount * MONTHS_PER_YEAR + getMonth(to) - getMonth(from);
}

function getDateInMonth(monthStart: LocalDate, recurrence: Recurrence, startDate: LocalDate): LocalDate {
  const { nthWeekday, dayOfMonth = getDayOfMonth(startDate) } = recurrence;
  const dayCount = getDaysInMonth(parseLocalDate(monthStart));
  if (!nthWeekday) return addDaysToDate(monthStart, Math.min(dayOfMonth, dayCount) - 1);
  const firstOffset = (nthWeekday.weekday - getWeekday(monthStart) + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const lastWeekIndex = Math.floor((dayCount - 1 - firstOffset) / DAYS_PER_WEEK);
  const weekIndex = nthWeekday.ordinal === -1 ? lastWeekIndex : nthWeekday.ordinal - 1;
  return addDaysToDate(monthStart, firstOffset + weekIndex * DAYS_PER_WEEK);
}

/** The ascending dates of one cycle, which is `interval` periods long. Cycle 0 contains `startDate`. */
function listCycleDates(recurrence: Recurrence, startDate: LocalDate, cycleIndex: number): LocalDate[] {
  const { frequency, interval, weekdays = [getWeekday(startDate)], month = getMonth(startDate) } = recurrence;
  const date = addPeriods(startDate, frequency, cycleIndex * interval);
  if (frequency === 'daily') return [date];
  if (frequency === 'weekly') {
    const monday = getWeekStart(date);
    return [...new Set(weekdays)]
      .map((weekday) => addDaysToDate(monday, (weekday + 6) % DAYS_PER_WEEK))
      .sort();
  }
  const monthOffset = frequency === 'yearly' ? month - getMonth(date) : 0;
  return [getDateInMonth(addMonthsToDate(getMonthStart(date), monthOffset), recurrence, startDate)];
}

/** The dates from the cycle before that of `date` to `laterCycleCount` cycles after it. */
function listDatesAround(
  recurrence: Recurrence,
  startDate: LocalDate,
  date: LocalDate,
  laterCycleCount: number,
): LocalDate[] {
  const { frequency, interval, endDate } = recurrence;
  const cycleIndex = Math.max(0, Math.floor(countPeriodsBetween(startDate, date, frequency) / interval));
  return Array.from({ length: laterCycleCount + 2 }, (_, offset) => cycleIndex - 1 + offset)
    .flatMap((index) => listCycleDates(recurrence, startDate, index))
    .filter((candidate) => candidate >= startDate && (endDate === undefined || candidate <= endDate));
}

/** The first `count` dates from `fromDate` on, of a series that begins on `startDate`. Fewer if it ends. */
export function listNextDates(
  recurrence: Recurrence,
  startDate: LocalDate,
  fromDate: LocalDate,
  count: number,
): LocalDate[] {
  return listDatesAround(recurrence, startDate, fromDate, count)
    .filter((date) => date >= fromDate)
    .slice(0, count);
}

/** The dates from `fromDate` to `toDate`, of a series that begins on `startDate`. */
export function listDatesBetween(
  recurrence: Recurrence,
  startDate: LocalDate,
  fromDate: LocalDate,
  toDate: LocalDate,
): LocalDate[] {
  const { frequency, interval, endDate = toDate } = recurrence;
  const periodCount = countPeriodsBetween(fromDate, endDate < toDate ? endDate : toDate, frequency);
  return listDatesAround(recurrence, startDate, fromDate, Math.ceil(periodCount / interval)).filter(
    (date) => date >= fromDate && date <= toDate,
  );
}

/** The last date up to `toDate`, of a series that begins on `startDate`. */
export function findLatestDate(
  recurrence: Recurrence,
  startDate: LocalDate,
  toDate: LocalDate,
): LocalDate | undefined {
  const { endDate = toDate } = recurrence;
  return listDatesAround(recurrence, startDate, endDate < toDate ? endDate : toDate, 0)
    .filter((date) => date <= toDate)
    .at(-1);
}

/** The date on which a series begins that is created for `fromDate`: the first one that fits. It ignores `endDate`. */
export function getFirstDate(recurrence: Recurrence, fromDate: LocalDate): LocalDate {
  if (recurrence.isAfterDone) return fromDate;
  return listNextDates({ ...recurrence, interval: 1, endDate: undefined }, fromDate, fromDate, 1)[0]!;
}
