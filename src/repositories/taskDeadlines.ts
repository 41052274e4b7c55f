import type { LocalDate, Task } from '@/contracts/records';
import { addDaysToDate } from '@/domain/dates/calendarDates';
import { compareByDeadline, isDeadlineNear } from '@/domain/tasks/deadlines';
import { compareByCreation } from '@/domain/tasks/order';
import type { RecordIndex, RecordReader, Undo } from '@/storage/records/RecordStore';

import { isDayClosed } from './reflections';
import { getTaskFocusedMinutes } from './taskProgress';
import { getTaskChange } from './tasks';
import type { WriteContext } from './WriteContext';

export const openDeadlinesIndex: RecordIndex<'task'> = {
  type: 'task',
  getKey: ({ status, dueDate }) => (status === 'open' && dueDate ? 'open' : null),
};

export const openTasksByDueDate: RecordIndex<'task'> = {
  type: 'task',
  getKey: ({ status, dueDate }) => (status === 'open' && dueDate) || null,
};

export function listTasksDueOn(records: RecordReader, date: LocalDate): readonly Task[] {
  return records.listByIndex(openTasksByDueDate, date);
}

export function setTaskDeadline({ records }: WriteContext, taskId: string, dueDate: LocalDate | null): Undo {
  return records.write([getTaskChange(taskId, { dueDate })]);
}

/**
 * The tasks to offer while `date` is planned, nearest deadline first. It leaves out a task that is still planned for
 * `date` or an earlier day, and one that a move to `date` would make late.
 */
export function listDueTasks(records: RecordReader, date: LocalDate, today: LocalDate): Task[] {
  if (date < today) return [];
  const firstOpenDate = isDayClosed(records, today) ? addDaysToDate(today, 1) : today;
  const isBeforePlanDate = (otherDate?: LocalDate | null): boolean =>
    Boolean(otherDate && otherDate >= firstOpenDate && otherDate < date);
  return records
    .listByIndex(openDeadlinesIndex, 'open')
    .filter((task) => task.date !== date && !isBeforePlanDate(task.date) && !isBeforePlanDate(task.dueDate))
    .filter((task) => isDeadlineNear(task, getTaskFocusedMinutes(records, task.id), date))
    .sort((first, second) => compareByDeadline(first, second) || compareByCreation(first, second));
}
