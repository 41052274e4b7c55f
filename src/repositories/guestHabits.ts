import { RECORD_RULES } from '@/contracts/recordRules';
import type { Habit } from '@/contracts/records';
import { normalizeHabitName } from '@/domain/habits/habitForm';
import type { RecordChange, RecordIndex, RecordReader, RecordStore } from '@/storage/records/RecordStore';

import { listHabits } from './habits';

const checksByHabit: RecordIndex<'habitCheck'> = {
  type: 'habitCheck',
  getKey: ({ habitId, checked }) => (checked ? habitId : null),
};

/** The merged habit is active if either is. An archived period then ends when `duplicate` began. */
function getArchiveFields(habit: Habit, duplicate: Habit): Partial<Habit> {
  if (!habit.archived || duplicate.archived) return {};
  const archivedPeriods = habit.archivedPeriods?.map(({ startDate, endDate }) => ({
    startDate,
    endDate: endDate ?? (duplicate.createdDate > startDate ? duplicate.createdDate : startDate),
  }));
  return { archived: false, archivedPeriods };
}

function getMergeChanges(habit: Habit, duplicate: Habit): RecordChange[] {
  const mergedFrom = { ...duplicate.mergedFrom, [duplicate.id]: true as const };
  const createdDate = duplicate.createdDate < habit.createdDate ? duplicate.createdDate : habit.createdDate;
  const fields = { ...getArchiveFields(habit, duplicate), createdDate, mergedFrom };
  return [
    { operation: 'update', type: 'habit', id: habit.id, fields },
    { operation: 'delete', type: 'habit', id: duplicate.id },
  ];
}

function getMoveCheckChanges(records: RecordReader, habit: Habit): RecordChange[] {
  return Object.keys(habit.mergedFrom ?? {})
    .flatMap((duplicateId) => records.listByIndex(checksByHabit, duplicateId))
    .flatMap(({ id, date }): RecordChange[] => [
      {
        operation: 'upsert',
        type: 'habitCheck',
        id: RECORD_RULES.habitCheck.getId(habit.id, date),
        fields: { habitId: habit.id, date, checked: true },
      },
      { operation: 'delete', type: 'habitCheck', id },
    ]);
}

/**
 * Merges each habit that a guest brought into the account's habit of that name. Other habits may share a name on
 * purpose. It also moves the checks that arrive after a merge. Call it only once the account's habits are pulled.
 */
export function mergeGuestHabits(records: RecordStore): void {
  const habits = listHabits(records);
  const unmatchedHabits = new Set(habits.filter((habit) => !habit.isFromGuest));
  for (const guestHabit of habits.filter((habit) => habit.isFromGuest)) {
    const name = normalizeHabitName(guestHabit.name);
    const match = [...unmatchedHabits].find((habit) => normalizeHabitName(habit.name) === name);
    if (match) unmatchedHabits.delete(match);
    records.write([
      { operation: 'update', type: 'habit', id: guestHabit.id, fields: { isFromGuest: null } },
      ...(match ? getMergeChanges(match, guestHabit) : []),
    ]);
  }
  records.write(listHabits(records).flatMap((habit) => getMoveCheckChanges(records, habit)));
}
