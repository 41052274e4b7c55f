import { MAX_PRIORITY_COUNT } from '@/contracts/limits';
import type { Task } from '@/contracts/records';

import { compareByCreation, sortTasksByOrder } from './order';

export const PRIORITY_LIMIT_MESSAGE = `Up to ${MAX_PRIORITY_COUNT} priorities`;

const PRIORITY_VALUES = Array.from({ length: MAX_PRIORITY_COUNT }, (_, index) => index + 1);

/** Later hides its done tasks, so the user could not unstar them. */
export function canHoldPriority({ status, date }: Task): boolean {
  return date === null ? status === 'open' : status !== 'dropped';
}

/** Two offline devices can star more than three tasks; every device then selects the same three. */
export function listPriorityTasks(dayTasks: readonly Task[]): Task[] {
  return dayTasks
    .filter((task) => task.priority && canHoldPriority(task))
    .sort(
      (first, second) => (first.priority ?? 0) - (second.priority ?? 0) || compareByCreation(first, second),
    )
    .slice(0, MAX_PRIORITY_COUNT);
}

export function getPriorityTaskIds(dayTasks: readonly Task[]): string[] {
  return listPriorityTasks(dayTasks).map((task) => task.id);
}

/** The priorities first, then the other tasks in list order. */
export function sortTasksByPriority(dayTasks: readonly Task[]): Task[] {
  const priorityTasks = listPriorityTasks(dayTasks);
  return [...priorityTasks, ...sortTasksByOrder(dayTasks).filter((task) => !priorityTasks.includes(task))];
}

/** The `priority` values that tasks added to the day can take, in ascending order. */
export function listFreePriorities(dayTasks: readonly Task[]): number[] {
  const usedValues = listPriorityTasks(dayTasks).map((task) => task.priority);
  return PRIORITY_VALUES.filter((value) => !usedValues.includes(value)).slice(
    0,
    MAX_PRIORITY_COUNT - usedValues.length,
  );
}
