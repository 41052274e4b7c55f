import { addMonths } from 'date-fns/addMonths';
import { formatISO } from 'date-fns/formatISO';

import type { LocalDate } from '@/contracts/records';

export const DAY_MS = 86_400_000;
export const DAYS_PER_WEEK = 7;

/** For date-fns arithmetic and formatting only: the result is not an instant in the user's time zone. */
export function parseLocalDate(date: LocalDate): Date {
  // Several times faster than `parseISO`, which matters when hundreds of series are expanded.
  return new Date(Number(date.slice(0, 4)), Number(date.slice(5, 7)) - 1, Number(date.slice(8)));
}

/** The days since 1970-01-01. Arithmetic on them needs no time zone, which a local Date looks up on each call. */
export function toEpochDay(date: LocalDate): number {
  return Date.UTC(Number(date.slice(0, 4)), Number(date.slice(5, 7)) - 1, Number(date.slice(8))) / DAY_MS;
}

export function fromEpochDay(epochDay: number): LocalDate {
  return new Date(epochDay * DAY_MS).toISOString().slice(0, 10);
}

export function addDaysToDate(date: LocalDate, dayCount: number): LocalDate {
  return fromEpochDay(toEpochDay(date) + dayCount);
}

export function countDaysBetween(from: LocalDate, to: LocalDate): number {
  return toEpochDay(to) - toEpochDay(from);
}

export function listDates(firstDate: LocalDate, dayCount: number): LocalDate[] {
  return Array.from({ length: dayCount }, (_, index) => addDaysToDate(firstDate, index));
}

/** 0 is Sunday. */
export function getWeekday(date: LocalDate): number {
  return new Date(toEpochDay(date) * DAY_MS).getUTCDay();
}

/** Weeks run from Monday to Sunday. */
export function getWeekStart(date: LocalDate): LocalDate {
  return addDaysToDate(date, -((getWeekday(date) + 6) % 7));
}

export function getDayOfMonth(date: LocalDate): number {
  return Number(date.slice(8));
}

export function getMonthStart(date: LocalDate): LocalDate {
  return `${date.slice(0, 7)}-01`;
}

export function addMonthsToDate(date: LocalDate, monthCount: number): LocalDate {
  return formatISO(addMonths(parseLocalDate(date), monthCount), { representation: 'date' });
}
