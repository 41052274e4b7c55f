import type { LocalDate } from '@/contracts/records';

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
 * Counts the consecutive checked days that end today, or yesterday while today is unchecked. A fully checked
 * month is recognized by its count, so a five-year streak takes 60 lookups.
 */
export function countStreak(listMonthChecks: ListMonthChecks, today: LocalDate): number {
  let year = Number(today.slice(0, 4));
  let month = Number(today.slice(5, 7));
  const currentChecks = listMonthChecks(today.slice(0, 7));
  const lastDay = Number(today.slice(8)) - (currentChecks.some(({ date }) => date === today) ? 0 : 1);
  let streak = countTrailingChecks(currentChecks, lastDay);
  if (streak < lastDay) return streak;

  // Months are stepped as numbers, because this runs for every habit on each write and date parsing is slow.
  while (true) {
    [year, month] = month === 1 ? [year - 1, 12] : [year, month - 1];
    const dayCount = new Date(Date.UTC(year, month, 0)).getUTCDate();
    const checks = listMonthChecks(`${year}-${String(month).padStart(2, '0')}`);
    if (checks.length < dayCount) return streak + countTrailingChecks(checks, dayCount);
    streak += dayCount;
  }
}
