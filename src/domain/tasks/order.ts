import type { Task } from '@/contracts/records';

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
export function getReorderedValues(
  sortedTasks: readonly Task[],
  task: Task,
  toIndex: number,
): Map<string, number> {
  const otherTasks = sortedTasks.filter(({ id }) => id !== task.id);
  const nextOrder = otherTasks[toIndex]?.order ?? getNextOrder(otherTasks) + ORDER_STEP;
  const previousOrder = otherTasks[toIndex - 1]?.order ?? nextOrder - 2 * ORDER_STEP;
  if (nextOrder - previousOrder >= 2) {
    return new Map([[task.id, Math.floor((previousOrder + nextOrder) / 2)]]);
  }
  const reorderedTasks = [...otherTasks.slice(0, toIndex), task, ...otherTasks.slice(toIndex)];
  return new Map(reorderedTasks.map(({ id }, index) => [id, (index + 1) * ORDER_STEP]));
}
