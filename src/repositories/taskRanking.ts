import { MAX_PRIORITY_COUNT } from '@/contracts/limits';
import type { LocalDate, Task } from '@/contracts/records';
import { getOrderUpdates } from '@/domain/tasks/order';
import { getPriorityTaskIds } from '@/domain/tasks/priorities';
import type { Undo } from '@/storage/records/RecordStore';

import { getSetPrioritiesChanges, writeTaskChanges, type TaskUndo } from './taskPriorities';
import { getTaskChange, listDayTasks } from './tasks';
import type { WriteContext } from './WriteContext';

export function setPriorities(
  { records }: WriteContext,
  date: LocalDate | null,
  priorityTaskIds: readonly string[],
): TaskUndo {
  const changes = getSetPrioritiesChanges(records, date, priorityTaskIds);
  return writeTaskChanges(records, records.listByDate('task', date), changes);
}

/** Returns null, and writes nothing, when the star would exceed MAX_PRIORITY_COUNT. */
export function toggleStar(context: WriteContext, task: Task): TaskUndo | null {
  const { records } = context;
  const taskIds = getPriorityTaskIds(records.listByDate('task', task.date));
  if (!taskIds.includes(task.id)) {
    const isListFull = taskIds.length >= MAX_PRIORITY_COUNT;
    return isListFull ? null : setPriorities(context, task.date, [...taskIds, task.id]);
  }
  const undo = writeTaskChanges(records, [task], [getTaskChange(task.id, { priority: null })]);
  // A separate write, so that the undo cannot star another task that has been unstarred since.
  const remainingTaskIds = taskIds.filter((id) => id !== task.id);
  setPriorities(context, task.date, remainingTaskIds);
  return undo;
}

/** Moves `task` to the index that `targetTask` has in their day's list. */
export function reorderTask({ records }: WriteContext, task: Task, targetTask: Task): Undo {
  const dayTasks = listDayTasks(records, task.date);
  const toIndex = dayTasks.findIndex(({ id }) => id === targetTask.id);
  const orders = getOrderUpdates(dayTasks, task, toIndex);
  return records.write([...orders].map(([id, order]) => getTaskChange(id, { order })));
}
