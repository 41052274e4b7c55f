import { getDate } from 'date-fns/getDate';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { lightFormat } from 'date-fns/lightFormat';
import { subMonths } from 'date-fns/subMonths';

import type { LocalDate } from '@/contracts/records';

import { parseLocalDate } from '../dates/calendarDates';

/** Lists one habit's checked days in `month`, given as `YYYY-MM`, in any order. */
export type ListMonthChecks = (month: string) => readonly { date: LocalDate }[];

/** Counts the consecutive checked days of one month, backwards from `lastDay`. */
function countTrailingChecks(checks: readonly { date: LocalDate }[], lastDay: number): number {
  const checkedDays = new Set(checks.map(({ date }) => Number(date.slice(8))));
  let checkCount = 0;
  while (checkedDays.has(lastDay - checkCount)) checkCount += 1;
  return checkCount;
}

/**
 * Counts the consecutive checked days that end on the last day of `month`. A fully checked month is recognized
 * by its count, so a five-year streak takes 60 lookups.
 */
function countStreakAtMonthEnd(listMonthChecks: ListMonthChecks, month: Date): number {
  const checks = listMonthChecks(lightFormat(month, 'yyyy-MM'));
  const dayCount = getDaysInMonth(month);
  if (checks.length < dayCount) return countTrailingChecks(checks, dayCount);
  return dayCount + countStreakAtMonthEnd(listMonthChecks, subMonths(month, 1));
}

/** Counts the consecutive checked days that end today, or yesterday while today is unchecked. */
export function countStreak(listMonthChecks: ListMonthChecks, today: LocalDate): number {
  const currentDate = parseLocalDate(today);
  const checks = listMonthChecks(lightFormat(currentDate, 'yyyy-MM'));
  const isTodayChecked = checks.some(({ date }) => date === today);
  const lastDay = isTodayChecked ? getDate(currentDate) : getDate(currentDate) - 1;
  const currentMonthStreak = countTrailingChecks(checks, lastDay);
  if (currentMonthStreak < lastDay) return currentMonthStreak;
  return currentMonthStreak + countStreakAtMonthEnd(listMonthChecks, subMonths(currentDate, 1));
}
