import { addDaysToDate, DAYS_PER_WEEK } from '../dates/calendarDates';
import { formatDate } from '../dates/formatting';
import { getPeakIndex } from '../statistics/chartValues';
import type { MonthRecap } from './MonthRecap';
import { sumRecapTotals } from './recapTotals';

export interface RecapFigure {
  value: string;
  label: string;
}

/** The weekday with the most checks in the first `dayCount` days, such as "Fri". Null for a tie. */
function getBestWeekday({ monthStart, habits }: MonthRecap, dayCount: number): string | null {
  const checkedDayIndexes = habits.flatMap(({ dayStates }) =>
    dayStates.slice(0, dayCount).flatMap((state, index) => (state === 'checked' ? index : [])),
  );
  // An offset of 0 is the weekday of `monthStart`.
  const checkCounts = Array.from(
    { length: DAYS_PER_WEEK },
    (_, offset) => checkedDayIndexes.filter((index) => index % DAYS_PER_WEEK === offset).length,
  );
  const bestOffset = getPeakIndex(checkCounts);
  return bestOffset === null ? null : formatDate(addDaysToDate(monthStart, bestOffset), 'EEE');
}

/** The best weekday, or the days since the month began if no weekday leads. The whole month decides which. */
function getCalendarFigure(recap: MonthRecap, dayCount: number): RecapFigure {
  if (getBestWeekday(recap, recap.elapsedDayCount) === null) {
    return { value: String(dayCount), label: dayCount === 1 ? 'day in all' : 'days in all' };
  }
  return { value: getBestWeekday(recap, dayCount) ?? '–', label: 'best day' };
}

/**
 * The three figures of the first `dayCount` days. A calendar figure replaces perfect days where those would
 * repeat a single habit's ticks or show a zero.
 */
export function listRecapFigures(recap: MonthRecap, dayCount: number): RecapFigure[] {
  const { habits, elapsedDayCount } = recap;
  const { checkedCount, longestStreak, perfectDayCount } = sumRecapTotals(habits, dayCount);
  const hasPerfectDays = habits.length > 1 && sumRecapTotals(habits, elapsedDayCount).perfectDayCount > 0;
  return [
    { value: String(checkedCount), label: checkedCount === 1 ? 'tick' : 'ticks' },
    { value: String(longestStreak), label: longestStreak === 1 ? 'day in a row' : 'days in a row' },
    hasPerfectDays
      ? { value: String(perfectDayCount), label: perfectDayCount === 1 ? 'perfect day' : 'perfect days' }
      : getCalendarFigure(recap, dayCount),
  ];
}
