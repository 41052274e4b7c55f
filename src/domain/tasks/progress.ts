import type { Task } from '@/contracts/records';

export interface Progress {
  plannedCount: number;
  doneCount: number;
}

export const NO_PROGRESS: Progress = { plannedCount: 0, doneCount: 0 };

/** A dropped task is no longer part of the plan. */
export function listPlannedTasks(dayTasks: readonly Task[]): Task[] {
  return dayTasks.filter((task) => task.status !== 'dropped');
}

export function countProgress(dayTasks: readonly Task[]): Progress {
  return {
    plannedCount: listPlannedTasks(dayTasks).length,
    doneCount: dayTasks.filter((task) => task.status === 'done').length,
  };
}

export function sumEstimateMinutes(tasks: readonly Task[]): number {
  return tasks.reduce((totalMinutes, task) => totalMinutes + task.estimateMin, 0);
}
