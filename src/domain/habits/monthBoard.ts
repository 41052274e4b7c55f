import { getDaysInMonth } from 'date-fns/getDaysInMonth';

import type { Habit, LocalDate } from '@/contracts/records';

import { listDates, parseLocalDate } from '../dates/calendarDates';

/**
 * Only an `unchecked` day is a miss. A `pending` day is today before its check, and an `untracked` day is before
 * the habit was created or while it was archived.
 */
export type DayState = 'checked' | 'unchecked' | 'pending' | 'untracked' | 'future';

export interface MonthSummary {
  checkedCount: number;
  /** The checked and unchecked days. */
  trackedCount: number;
  longestStreak: number;
}

type HabitLifetime = Pick<Habit, 'createdDate' | 'archivedPeriods'>;

export function listMonthDates(monthStart: LocalDate): LocalDate[] {
  return listDates(monthStart, getDaysInMonth(parseLocalDate(monthStart)));
}

export function isDateTracked({ createdDate, archivedPeriods }: HabitLifetime, date: LocalDate): boolean {
  const isArchived = archivedPeriods?.some(
    ({ startDate, endDate }) => startDate <= date && (endDate === null || date < endDate),
  );
  return createdDate <= date && !isArchived;
}

/** A check is always drawn, also on a day before the habit was created. */
export function getDayState(
  habit: HabitLifetime,
  date: LocalDate,
  isChecked: boolean,
  today: LocalDate,
): DayState {
  if (isChecked) return 'checked';
  if (date > today) return 'future';
  if (!isDateTracked(habit, date)) return 'untracked';
  return date === today ? 'pending' : 'unchecked';
}

export function summarizeMonth(dayStates: readonly DayState[]): MonthSummary {
  const summary = { checkedCount: 0, trackedCount: 0, longestStreak: 0 };
  let streak = 0;
  for (const state of dayStates) {
    streak = state === 'checked' ? streak + 1 : 0;
    summary.longestStreak = Math.max(summary.longestStreak, streak);
    if (state === 'checked') summary.checkedCount += 1;
    if (state === 'checked' || state === 'unchecked') summary.trackedCount += 1;
  }
  return summary;
}

export function getCheckedFraction({ checkedCount, trackedCount }: MonthSummary): number {
  return trackedCount === 0 ? 0 : checkedCount / trackedCount;
}
