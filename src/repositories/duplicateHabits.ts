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
  const fields = { ...getArchiveFields(habit, duplicate), mergedFrom };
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
 * Merges habits of one name, such as a guest's and the account's, into the oldest, which every device selects
 * alike. It also moves the checks that an offline device has since added to a duplicate. Load the history first.
 */
export function mergeDuplicateHabits(records: RecordStore): void {
  const idsByName = new Map<string, string>();
  for (const habit of listHabits(records)) {
    const name = normalizeHabitName(habit.name);
    const oldestHabit = records.getRecord('habit', idsByName.get(name) ?? '');
    if (oldestHabit) records.write(getMergeChanges(oldestHabit, habit));
    else idsByName.set(name, habit.id);
  }
  records.write(listHabits(records).flatMap((habit) => getMoveCheckChanges(records, habit)));
}
