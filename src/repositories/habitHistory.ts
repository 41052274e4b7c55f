import type { Habit, LocalDate } from '@/contracts/records';
import { getDayState, isDateTracked, type DayState } from '@/domain/habits/monthBoard';
import { countStreak } from '@/domain/habits/streaks';
import type { DayReader, RecordIndex, RecordReader } from '@/storage/records/RecordStore';

import { isHabitChecked, listHabits } from './habits';

export const checksByHabitMonth: RecordIndex<'habitCheck'> = {
  type: 'habitCheck',
  getKey: ({ habitId, date, checked }) => (checked ? `${habitId}_${date.slice(0, 7)}` : null),
};

export function getHabitStreak(records: RecordReader, habitId: string, today: LocalDate): number {
  return countStreak((month) => records.listByIndex(checksByHabitMonth, `${habitId}_${month}`), today);
}

export function listDayStates(
  records: DayReader,
  habit: Habit,
  dates: readonly LocalDate[],
  today: LocalDate,
): DayState[] {
  return dates.map((date) => getDayState(habit, date, isHabitChecked(records, habit.id, date), today));
}

/** The habits that were tracked or checked on one of `dates`, also if they have been archived since. */
export function listBoardHabits(records: DayReader, dates: readonly LocalDate[]): Habit[] {
  return listHabits(records).filter((habit) =>
    dates.some((date) => isDateTracked(habit, date) || isHabitChecked(records, habit.id, date)),
  );
}

export function hasHabitChecks(records: DayReader, dates: readonly LocalDate[]): boolean {
  return dates.some((date) => records.listByDate('habitCheck', date).some(({ checked }) => checked));
}
