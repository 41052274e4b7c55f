import { RECORD_RULES } from '@/contracts/recordRules';
import type { Habit, LocalDate } from '@/contracts/records';
import { MAX_ARCHIVED_PERIOD_COUNT, type HabitDetails } from '@/contracts/records/habit';
import { isDateEditable } from '@/domain/habits/editableDays';
import type { DayReader, LaunchReader, Undo } from '@/storage/records/RecordStore';

import { getToday } from './today';
import type { WriteContext } from './WriteContext';

const getCheckId = RECORD_RULES.habitCheck.getId;

/** Oldest first, including the archived habits. */
export function listHabits(records: LaunchReader): Habit[] {
  return [...records.listUndated('habit')].sort(
    (first, second) => first.createdAt - second.createdAt || (first.id < second.id ? -1 : 1),
  );
}

export function listActiveHabits(records: LaunchReader): Habit[] {
  return listHabits(records).filter((habit) => !habit.archived);
}

export function isHabitChecked(records: DayReader, habitId: string, date: LocalDate): boolean {
  return records.getRecord('habitCheck', getCheckId(habitId, date))?.checked ?? false;
}

export function createHabit(context: WriteContext, details: HabitDetails): Undo {
  const { records, clock, createId } = context;
  const fields = { ...details, archived: false, createdDate: getToday(context), createdAt: clock.getNow() };
  return records.write([{ operation: 'upsert', type: 'habit', id: createId(), fields }]);
}

export function updateHabit({ records }: WriteContext, habitId: string, fields: Partial<HabitDetails>): Undo {
  return records.write([{ operation: 'update', type: 'habit', id: habitId, fields }]);
}

export function archiveHabit(context: WriteContext, habit: Habit): Undo {
  const period = { startDate: getToday(context), endDate: null };
  const archivedPeriods = [...(habit.archivedPeriods ?? []), period].slice(-MAX_ARCHIVED_PERIOD_COUNT);
  const fields = { archived: true, archivedPeriods };
  return context.records.write([{ operation: 'update', type: 'habit', id: habit.id, fields }]);
}

export function restoreHabit(context: WriteContext, habit: Habit): Undo {
  const today = getToday(context);
  const archivedPeriods = (habit.archivedPeriods ?? []).map(({ startDate, endDate }) => ({
    startDate,
    endDate: endDate ?? today,
  }));
  const fields = { archived: false, archivedPeriods };
  return context.records.write([{ operation: 'update', type: 'habit', id: habit.id, fields }]);
}

/** Unchecking keeps the record, so that a later check can win the merge. Skips a `date` that is not editable. */
export function setHabitChecked(
  context: WriteContext,
  habitId: string,
  date: LocalDate,
  checked: boolean,
): void {
  if (!isDateEditable(date, getToday(context))) return;
  const fields = { habitId, date, checked };
  context.records.write([{ operation: 'upsert', type: 'habitCheck', id: getCheckId(habitId, date), fields }]);
}
