import type { Task } from '@/contracts/records';
import { moveItem } from '@/utils/moveItem';

/** The gap between consecutive `order` values, so that most reorders write one task. */
export const ORDER_STEP = 1024;

/** Breaks ties identically on every device. */
export function compareByCreation(first: Task, second: Task): number {
  return first.createdAt - second.createdAt || (first.id < second.id ? -1 : 1);
}

export function sortTasksByOrder(tasks: readonly Task[]): Task[] {
  return [...tasks].sort((first, second) => first.order - second.order || compareByCreation(first, second));
}

export function getNextOrder(tasks: readonly Task[]): number {
  return tasks.reduce((maxOrder, task) => Math.max(maxOrder, task.order), 0) + ORDER_STEP;
}

/** Returns the new `order` values, by task id, that move `task` to `toIndex` of `sortedTasks`. */
export function getOrderUpdates(
  sortedTasks: readonly Task[],
  task: Task,
  toIndex: number,
): Map<string, number> {
  const reorderedTasks = moveItem(
    sortedTasks,
    sortedTasks.findIndex(({ id }) => id === task.id),
    toIndex,
  );
  const nextOrder = reorderedTasks[toIndex + 1]?.order ?? getNextOrder(sortedTasks) + ORDER_STEP;
  const previousOrder = reorderedTasks[toIndex - 1]?.order ?? nextOrder - 2 * ORDER_STEP;
  if (nextOrder - previousOrder >= 2) {
    return new Map([[task.id, Math.floor((previousOrder + nextOrder) / 2)]]);
  }
  return new Map(reorderedTasks.map(({ id }, index) => [id, (index + 1) * ORDER_STEP]));
}

/** The latest day first, and each day in list order. */
export function sortTasksByLatestDay(tasks: readonly Task[]): Task[] {
  return sortTasksByOrder(tasks).sort((first, second) => {
    if (first.date === second.date) return 0;
    return (first.date ?? '') < (second.date ?? '') ? 1 : -1;
  });
}
