import { addDays, addMonths, differenceInCalendarDays, formatISO, getDay, startOfISOWeek } from 'date-fns';

import type { LocalDate } from '@/contracts/records';

/** For date-fns arithmetic and formatting only: the result is not an instant in the user's time zone. */
export function parseLocalDate(date: LocalDate): Date {
  // Several times faster than `parseISO`, which matters when hundreds of series are expanded.
  return new Date(Number(date.slice(0, 4)), Number(date.slice(5, 7)) - 1, Number(date.slice(8)));
}

function toLocalDate(date: Date): LocalDate {
  return formatISO(date, { representation: 'date' });
}

export function addDaysToDate(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(parseLocalDate(date), dayCount));
}

export function countDaysBetween(from: LocalDate, to: LocalDate): number {
  return differenceInCalendarDays(parseLocalDate(to), parseLocalDate(from));
}

export function listDates(firstDate: LocalDate, dayCount: number): LocalDate[] {
  return Array.from({ length: dayCount }, (_, index) => addDaysToDate(firstDate, index));
}

/** 0 is Sunday. */
export function getWeekday(date: LocalDate): number {
  return getDay(parseLocalDate(date));
}

/** Weeks run from Monday to Sunday. */
export function getWeekStart(date: LocalDate): LocalDate {
  return toLocalDate(startOfISOWeek(parseLocalDate(date)));
}

export function getMonthStart(date: LocalDate): LocalDate {
  return `${date.slice(0, 7)}-01`;
}

export function addMonthsToDate(date: LocalDate, monthCount: number): LocalDate {
  return toLocalDate(addMonths(parseLocalDate(date), monthCount));
}
