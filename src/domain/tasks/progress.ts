import type { DayPlan, LocalDate, Task } from '@/contracts/records';
import { clamp } from '@/utils/clamp';

import { getSittingMinutes } from './taskLength';

export interface Progress {
  /** Excludes the dropped tasks. */
  plannedCount: number;
  doneCount: number;
  droppedCount: number;
}

export const NO_PROGRESS: Progress = { plannedCount: 0, doneCount: 0, droppedCount: 0 };

/** A dropped task is no longer part of the plan. */
export function listPlannedTasks(dayTasks: readonly Task[]): Task[] {
  return dayTasks.filter((task) => task.status !== 'dropped');
}

/** `tasks` are on `dates` or were carried from them. A task that was finished on another date is not done in them. */
export function countProgress(tasks: readonly Task[], dates: readonly LocalDate[]): Progress {
  const plannedCount = listPlannedTasks(tasks).length;
  const doneTasks = tasks.filter(({ status, date }) => status === 'done' && date && dates.includes(date));
  return { plannedCount, doneCount: doneTasks.length, droppedCount: tasks.length - plannedCount };
}

/** The part of the counts that storage format 1 froze in `plan` for which `dayProgress` has no task. */
export function getFrozenSurplus(plan: DayPlan | undefined, dayProgress: Progress): Progress {
  const plannedCount = Math.max(0, (plan?.plannedCount ?? 0) - dayProgress.plannedCount);
  const doneCount = clamp((plan?.doneCount ?? 0) - dayProgress.doneCount, 0, plannedCount);
  return { plannedCount, doneCount, droppedCount: 0 };
}

export function addProgress(first: Progress, second: Progress): Progress {
  return {
    plannedCount: first.plannedCount + second.plannedCount,
    doneCount: first.doneCount + second.doneCount,
    droppedCount: first.droppedCount + second.droppedCount,
  };
}

/** "2 of 5 done", "2 of 5 done, 1 dropped", "1 done, 4 dropped" or "4 dropped". Null without any task. */
export function formatProgress({ plannedCount, doneCount, droppedCount }: Progress): string | null {
  const doneText = `${doneCount} of ${plannedCount} done`;
  if (droppedCount === 0) return plannedCount === 0 ? null : doneText;
  const droppedText = `${droppedCount} dropped`;
  if (plannedCount === 0) return droppedText;
  // "1 of 1 done" would read as a complete plan.
  return `${doneCount === plannedCount ? `${doneCount} done` : doneText}, ${droppedText}`;
}

/** The time that `tasks` take on one day, where a long task counts one sitting. */
export function sumEstimateMinutes(tasks: readonly Task[]): number {
  return tasks.reduce((totalMinutes, task) => totalMinutes + getSittingMinutes(task), 0);
}
