import type { ScheduleTask } from '@/contracts/aiSchedule';
import type { Interval } from '@/domain/dates/intervals';
import { MINUTE_MS } from '@/domain/dates/wallClock';
import { getFreeWindows } from '@/domain/scheduling/freeWindows';
import { roundUpDuration } from '@/domain/scheduling/grid';

import { arrangeTasksLocally, shiftPlacements, type Placement } from './placements';

export interface ArrangeTask extends ScheduleTask {
  /** The user's estimate. Set only where the usual duration in `durationMinutes` differs from it. */
  typedMinutes?: number;
}

/** Gives each of `placements` its task's duration, and omits those of other tasks. */
export function resizePlacements(
  placements: readonly Placement[],
  tasks: readonly ScheduleTask[],
): Placement[] {
  return placements.flatMap(({ taskId, start }) => {
    const task = tasks.find(({ id }) => id === taskId);
    return task ? [{ taskId, start, end: start + task.durationMinutes * MINUTE_MS }] : [];
  });
}

/** Adds each task that `initialPlacements` lack at its duration or, if only that fits, at its typed length. */
function fillRemainingTasks(
  tasks: readonly ArrangeTask[],
  initialPlacements: readonly Placement[],
  freeWindows: readonly Interval[],
): Placement[] {
  const placements = [...initialPlacements];
  const listRemainingWindows = (): Interval[] =>
    freeWindows.flatMap((window) => getFreeWindows(window, placements));
  let remainingWindows = listRemainingWindows();
  for (const { id, durationMinutes, typedMinutes = durationMinutes } of tasks) {
    if (placements.some(({ taskId }) => taskId === id)) continue;
    const [placement] = [durationMinutes, roundUpDuration(typedMinutes)].flatMap((minutes) =>
      arrangeTasksLocally([{ id, durationMinutes: minutes }], remainingWindows),
    );
    if (!placement) continue;
    placements.push(placement);
    remainingWindows = listRemainingWindows();
  }
  return placements.sort((first, second) => first.start - second.start);
}

/** Of the candidates that place the most important tasks, the first. `tasks` is in order of importance. */
function selectBestCandidate(candidates: Placement[][], tasks: readonly ArrangeTask[]): Placement[] {
  let bestCandidates = candidates;
  for (const { id } of tasks) {
    const candidatesWithTask = bestCandidates.filter((placements) =>
      placements.some(({ taskId }) => taskId === id),
    );
    if (candidatesWithTask.length > 0) bestCandidates = candidatesWithTask;
  }
  return bestCandidates[0] ?? [];
}

/**
 * Completes the sorted `modelPlacements` with the local fill. The model's times are discarded, first those of
 * ordinary tasks and then all, if that makes room for a more important task.
 */
export function arrangeTasks(
  tasks: readonly ArrangeTask[],
  modelPlacements: readonly Placement[],
  freeWindows: readonly Interval[],
): Placement[] {
  const priorityTasks = tasks.filter(({ priority }) => priority !== null);
  const candidates = [tasks, priorityTasks, []].map((modelTasks) => {
    const initialPlacements = shiftPlacements(resizePlacements(modelPlacements, modelTasks), freeWindows);
    return fillRemainingTasks(tasks, initialPlacements, freeWindows);
  });
  return selectBestCandidate(candidates, tasks);
}
