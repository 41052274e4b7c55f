import type { RecordType } from '@/contracts/records';

const TYPE_NAMES: Record<string, string> = {
  task: 'Task',
  timebox: 'Timebox',
  focusSession: 'Focus session',
  routine: 'Routine',
  routineRun: 'Routine run',
  habit: 'Habit',
  habitCheck: 'Habit check',
  dayPlan: 'Day plan',
  settings: 'Settings',
  insight: 'Insight',
} satisfies Record<RecordType, string>;

/** Names a record by its title where it has one, and otherwise by its type. */
export function describeRecord(
  type: string,
  fields: Record<string, unknown>,
): { title: string; subtitle?: string } {
  const typeName = TYPE_NAMES[type] ?? 'Item';
  if (fields.deleted === true) return { title: `Deleted ${typeName.toLowerCase()}` };
  const title = fields.title ?? fields.name;
  return typeof title === 'string' ? { title, subtitle: typeName } : { title: typeName };
}
