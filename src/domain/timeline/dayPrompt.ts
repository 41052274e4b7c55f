import type { Instant } from '@/contracts/records';
import { HOUR_MS } from '@/domain/dates/wallClock';
import type { Progress } from '@/domain/tasks/progress';

import { EVENING_START_MINUTE, getAxisMinute, type TimeAxis } from './timeAxis';

export type DayPrompt = 'shift' | 'unplaced' | 'unfinished' | 'reflect' | 'planTomorrow';

export interface DayState extends Progress {
  axis: TimeAxis;
  now: Instant;
  isClosed: boolean;
  /** True when shifting the day would move at least one timebox. */
  canShift: boolean;
  hasPendingTimeboxes: boolean;
  unplacedCount: number;
  /** The open tasks of earlier days. */
  unfinishedCount: number;
}

/** The single prompt that Today shows under its top card. */
export function getDayPrompt(state: DayState): DayPrompt | null {
  const { axis, now, isClosed, canShift, hasPendingTimeboxes, unplacedCount, plannedCount, doneCount } =
    state;
  if (now < axis.planningStart) return unplacedCount > 0 ? 'unplaced' : null;
  if (now >= axis.end) return !isClosed && plannedCount > 0 ? 'reflect' : null;
  if (isClosed) return 'planTomorrow';

  const { workingInterval } = axis;
  const hasLastWorkingHourBegun = now >= workingInterval.end - HOUR_MS;
  if (hasLastWorkingHourBegun) return 'reflect';
  if (canShift) return 'shift';
  const isEvening = now >= workingInterval.start && getAxisMinute(axis, now) >= EVENING_START_MINUTE;
  const isEverythingDone = plannedCount > 0 && doneCount === plannedCount;
  if (isEverythingDone || (isEvening && !hasPendingTimeboxes)) return 'reflect';
  if (unplacedCount > 0) return 'unplaced';
  if (isEvening) return 'reflect';
  return state.unfinishedCount > 0 ? 'unfinished' : null;
}
