import type { ScheduleTask } from '@/contracts/aiSchedule';
import { MAX_TIMEBOX_MINUTES, MIN_TIMEBOX_MINUTES } from '@/contracts/limits';
import { getRemainingInterval } from '@/domain/dates/workingHours';

import { getDurationMinutes, isOverlapping, type Interval } from '../dates/intervals';
import { MINUTE_MS } from '../dates/wallClock';
import { fillFreeWindows } from '../scheduling/fillFreeWindows';
import { ceilToGrid } from '../scheduling/grid';

export interface Placement extends Interval {
  taskId: string;
}

function hasValidDuration({ start, end }: Interval): boolean {
  return end - start >= MIN_TIMEBOX_MINUTES * MINUTE_MS && end - start <= MAX_TIMEBOX_MINUTES * MINUTE_MS;
}

/** A timebox is stored on the grid, so the interval that must be free is the one that it will cover. */
function snapToGrid({ taskId, start, end }: Placement): Placement {
  const gridStart = ceilToGrid(start);
  return { taskId, start: gridStart, end: gridStart + ceilToGrid(end - start) };
}

function isInsideWindow(placement: Placement, freeWindows: readonly Interval[]): boolean {
  return freeWindows.some(({ start, end }) => start <= placement.start && placement.end <= end);
}

/** Drops each of `placements` that is invalid or conflicts with an earlier valid one, and sorts the rest. */
export function selectValidPlacements(
  placements: readonly Placement[],
  taskIds: readonly string[],
  freeWindows: readonly Interval[],
): Placement[] {
  const remainingTaskIds = new Set(taskIds);
  const validPlacements: Placement[] = [];
  for (const proposed of placements) {
    const placement = snapToGrid(proposed);
    const isValid =
      remainingTaskIds.has(placement.taskId) &&
      hasValidDuration(proposed) &&
      isInsideWindow(proposed, freeWindows) &&
      isInsideWindow(placement, freeWindows) &&
      !validPlacements.some((other) => isOverlapping(other, placement));
    if (isValid) {
      validPlacements.push(placement);
      remainingTaskIds.delete(placement.taskId);
    }
  }
  return validPlacements.sort((first, second) => first.start - second.start);
}

/**
 * Moves each of the sorted `placements` that is no longer free to the next time that holds it, and keeps their
 * order. One that fits nowhere is omitted.
 */
export function shiftPlacements(
  placements: readonly Placement[],
  freeWindows: readonly Interval[],
): Placement[] {
  const shiftedPlacements: Placement[] = [];
  for (const placement of placements) {
    const earliestStart = Math.max(placement.start, shiftedPlacements.at(-1)?.end ?? 0);
    const task = { id: placement.taskId, durationMinutes: getDurationMinutes(placement) };
    const laterWindows = freeWindows.map((window) => getRemainingInterval(window, earliestStart));
    shiftedPlacements.push(...arrangeTasksLocally([task], laterWindows));
  }
  return shiftedPlacements;
}

export function arrangeTasksLocally(
  tasks: readonly Pick<ScheduleTask, 'id' | 'durationMinutes'>[],
  freeWindows: readonly Interval[],
): Placement[] {
  return fillFreeWindows(tasks, freeWindows).map(({ id, start, end }) => ({
    taskId: id,
    start,
    end,
  }));
}
