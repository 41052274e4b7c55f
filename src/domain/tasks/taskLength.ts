import { DEFAULT_ESTIMATE_MINUTES } from '@/contracts/limits';
import type { Task } from '@/contracts/records';
import { formatDuration } from '@/domain/dates/formatting';

const LONG_TASK_THRESHOLD_MINUTES = 180;
export const MAX_SITTING_MINUTES = 120;

type EstimatedTask = Pick<Task, 'estimateMin' | 'isEstimateTyped'>;

/** The length that the user gave, or null. Format 1 stored the default on every task that had none. */
export function getTypedEstimateMinutes({ estimateMin, isEstimateTyped }: EstimatedTask): number | null {
  return estimateMin === DEFAULT_ESTIMATE_MINUTES && !isEstimateTyped ? null : (estimateMin ?? null);
}

/** The estimate to schedule with. */
export function getEstimateMinutes({ estimateMin }: EstimatedTask): number {
  return estimateMin ?? DEFAULT_ESTIMATE_MINUTES;
}

export function isLongTask(task: EstimatedTask): boolean {
  return getEstimateMinutes(task) > LONG_TASK_THRESHOLD_MINUTES;
}

/** The work that one timebox holds: all of a short task, or one sitting of what `focusedMinutes` leave of a long one. */
export function getSittingMinutes(task: EstimatedTask, focusedMinutes = 0): number {
  const estimateMinutes = getEstimateMinutes(task);
  if (!isLongTask(task)) return estimateMinutes;
  const remainingMinutes = estimateMinutes - focusedMinutes;
  return remainingMinutes > 0 ? Math.min(remainingMinutes, MAX_SITTING_MINUTES) : MAX_SITTING_MINUTES;
}

/** "45 min", or "2h of 10h" once a long task has focused minutes. Null without an estimate. */
export function formatLengthProgress(task: EstimatedTask, focusedMinutes: number): string | null {
  const typedMinutes = getTypedEstimateMinutes(task);
  if (!typedMinutes) return null;
  const estimate = formatDuration(typedMinutes);
  return isLongTask(task) && focusedMinutes > 0
    ? `${formatDuration(focusedMinutes)} of ${estimate}`
    : estimate;
}
