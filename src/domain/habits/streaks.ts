import type { LocalDate } from '@/contracts/records';

import { addDaysToDate, getDayOfMonth, getMonthStart } from '../dates/calendarDates';

/** Lists one habit's checked days in `month`, given as `YYYY-MM`, in any order. */
export type ListMonthChecks = (month: string) => readonly { date: LocalDate }[];

/** Counts the consecutive checked days of one month, backwards from `lastDay`. */
function countTrailingChecks(checks: readonly { date: LocalDate }[], lastDay: number): number {
  const checkedDays = new Set(checks.map(({ date }) => getDayOfMonth(date)));
  let checkCount = 0;
  while (checkedDays.has(lastDay - checkCount)) checkCount += 1;
  return checkCount;
}

/**
 * Counts the consecutive checked days that end just before `monthStart`. A fully checked month is recognized by its
 * count, so a five-year streak takes 60 lookups.
 */
function countStreakBefore(listMonthChecks: ListMonthChecks, monthStart: LocalDate): number {
  const lastDate = addDaysToDate(monthStart, -1);
  const checks = listMonthChecks(lastDate.slice(0, 7));
  const dayCount = getDayOfMonth(lastDate);
  if (checks.length < dayCount) return countTrailingChecks(checks, dayCount);
  return dayCount + countStreakBefore(listMonthChecks, getMonthStart(lastDate));
}

/** Counts the consecutive checked days that end today, or yesterday while today is unchecked. */
export function countStreak(listMonthChecks: ListMonthChecks, today: LocalDate): number {
  const checks = listMonthChecks(today.slice(0, 7));
  const isTodayChecked = checks.some(({ date }) => date === today);
  const lastDay = isTodayChecked ? getDayOfMonth(today) : getDayOfMonth(today) - 1;
  const currentMonthStreak = countTrailingChecks(checks, lastDay);
  if (currentMonthStreak < lastDay) return currentMonthStreak;
  return currentMonthStreak + countStreakBefore(listMonthChecks, getMonthStart(today));
}
