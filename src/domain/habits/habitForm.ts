import type { Habit } from '@/contracts/records';
import { habitDetailsSchema } from '@/contracts/records/habit';

const TAKEN_MESSAGE = 'You already have a habit with this name';
const ARCHIVED_MESSAGE =
  'An archived habit has this name. Restore it from Archived habits, or pick another name';

/** Keeps accents, which distinguish words. Upper case also equates "ß" with "ss". */
export function normalizeHabitName(name: string): string {
  return name.normalize('NFKC').toUpperCase().trim().replace(/\s+/g, ' ');
}

/**
 * Refuses a name that one of `habits` has, unless the habit with `editedHabitId` has it already. The record's
 * schema cannot require unique names, because two offline devices can each add the same one.
 */
export function createHabitFormSchema(
  habits: readonly Habit[],
  editedHabitId?: string,
): typeof habitDetailsSchema {
  return habitDetailsSchema.superRefine(({ name }, context) => {
    const matches = habits.filter((habit) => normalizeHabitName(habit.name) === normalizeHabitName(name));
    if (matches.length === 0 || matches.some(({ id }) => id === editedHabitId)) return;
    const message = matches.every(({ archived }) => archived) ? ARCHIVED_MESSAGE : TAKEN_MESSAGE;
    context.addIssue({ code: 'custom', path: ['name'], message });
  });
}
