import { MAX_PRIORITY_COUNT } from '@/contracts/limits';
import type { LocalDate, Task } from '@/contracts/records';
import { getOrderUpdates } from '@/domain/tasks/order';
import { getPriorityTaskIds } from '@/domain/tasks/priorities';
import type { Undo } from '@/storage/records/RecordStore';

import { getTaskChange, listDayTasks } from './tasks';
import type { WriteContext } from './WriteContext';

/** Rewrites the whole day, which also clears the surplus stars that a sync left. */
export function setPriorities(
  { records }: WriteContext,
  date: LocalDate | null,
  priorityTaskIds: readonly string[],
): Undo {
  return records.write(
    records.listByDate('task', date).flatMap((task) => {
      const priority = priorityTaskIds.indexOf(task.id) + 1 || null;
      return priority === (task.priority ?? null) ? [] : getTaskChange(task.id, { priority });
    }),
  );
}

/** Returns null, and writes nothing, when the star would exceed MAX_PRIORITY_COUNT. */
export function toggleStar(context: WriteContext, task: Task): Undo | null {
  const taskIds = getPriorityTaskIds(context.records.listByDate('task', task.date));
  if (taskIds.includes(task.id)) {
    return setPriorities(
      context,
      task.date,
      taskIds.filter((id) => id !== task.id),
    );
  }
  return taskIds.length < MAX_PRIORITY_COUNT
    ? setPriorities(context, task.date, [...taskIds, task.id])
    : null;
}

/** Moves `task` to the index that `targetTask` has in their day's list. */
export function reorderTask({ records }: WriteContext, task: Task, targetTask: Task): Undo {
  const dayTasks = listDayTasks(records, task.date);
  const toIndex = dayTasks.findIndex(({ id }) => id === targetTask.id);
  const orders = getOrderUpdates(dayTasks, task, toIndex);
  return records.write([...orders].map(([id, order]) => getTaskChange(id, { order })));
}
