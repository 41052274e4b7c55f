import {
  addDays,
  addMonths,
  differenceInCalendarDays,
  getDay,
  lightFormat,
  parseISO,
  startOfISOWeek,
} from 'date-fns';

import type { LocalDate } from '@/contracts/records';

/** For date-fns arithmetic and formatting only: the result is not an instant in the user's time zone. */
export function parseLocalDate(date: LocalDate): Date {
  return parseISO(date);
}

function toLocalDate(date: Date): LocalDate {
  return lightFormat(date, 'yyyy-MM-dd');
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
