import type { RecordType } from '@/contracts/records';
import type { RecordReader } from '@/storage/records/RecordStore';

const TYPE_NAMES: Record<string, string> = {
  task: 'Task',
  taskSeries: 'Repeating task',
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

/** The title of the task, habit or routine that the record refers to. */
function findParentTitle(
  records: RecordReader,
  { taskId, habitId, routineId }: Record<string, unknown>,
): string | undefined {
  if (typeof taskId === 'string') return records.getRecord('task', taskId)?.title;
  if (typeof habitId === 'string') return records.getRecord('habit', habitId)?.name;
  return typeof routineId === 'string' ? records.getRecord('routine', routineId)?.name : undefined;
}

/** Names a record by its own or its parent's title, and otherwise by its type. */
export function describeRecord(
  records: RecordReader,
  type: string,
  fields: Record<string, unknown>,
): { title: string; subtitle?: string } {
  const typeName = TYPE_NAMES[type] ?? 'Item';
  if (fields.deleted === true) return { title: `Deleted ${typeName.toLowerCase()}` };
  const title = fields.title ?? fields.name ?? findParentTitle(records, fields);
  return typeof title === 'string' ? { title, subtitle: typeName } : { title: typeName };
}
