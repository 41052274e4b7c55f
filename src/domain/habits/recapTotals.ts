import { summarizeMonth, type MonthSummary } from './monthBoard';
import type { RecapHabit } from './MonthRecap';

export interface RecapTotals extends MonthSummary {
  /** The days on which every tracked habit was checked. */
  perfectDayCount: number;
}

/** Sums the first `dayCount` days of the month. */
export function sumRecapTotals(habits: readonly RecapHabit[], dayCount: number): RecapTotals {
  const summaries = habits.map(({ dayStates }) => summarizeMonth(dayStates.slice(0, dayCount)));
  const days = Array.from({ length: dayCount }, (_, index) =>
    habits.map(({ dayStates }) => dayStates[index]),
  );
  return {
    checkedCount: summaries.reduce((total, { checkedCount }) => total + checkedCount, 0),
    trackedCount: summaries.reduce((total, { trackedCount }) => total + trackedCount, 0),
    longestStreak: Math.max(0, ...summaries.map(({ longestStreak }) => longestStreak)),
    perfectDayCount: days.filter(
      (day) => day.includes('checked') && !day.includes('unchecked') && !day.includes('pending'),
    ).length,
  };
}
