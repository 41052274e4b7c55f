import type { Instant } from '@/contracts/records';
import { HOUR_MS } from '@/domain/dates/wallClock';
import type { Progress } from '@/domain/tasks/progress';

import { EVENING_START_MINUTE, getAxisInstant, type TimeAxis } from './timeAxis';

/** Working hours that end late postpone the evening. */
const MAX_EVENING_DURATION_MS = 4 * HOUR_MS;

export type DayPrompt = 'timebox' | 'shift' | 'closeDay' | 'planTomorrow' | 'task' | 'focus';

export interface DayState extends Progress {
  axis: TimeAxis;
  now: Instant;
  isClosed: boolean;
  /** True when shifting the day would move a timebox that has ended. */
  isBehind: boolean;
  /** The start of the current or next timebox. Null without one. */
  timeboxStart: Instant | null;
  hasAnytimeTask: boolean;
  focusedMinutes: number;
  /** The earliest `createdAt` of the day's tasks. Infinity without a task. */
  firstTaskCreatedAt: Instant;
}

function getEveningStart(axis: TimeAxis): Instant {
  const { end } = axis.workingInterval;
  const start = Math.max(getAxisInstant(axis, EVENING_START_MINUTE), end - MAX_EVENING_DURATION_MS);
  return Math.min(start, end - HOUR_MS);
}

function shouldCloseDay(state: DayState): boolean {
  const { axis, now, plannedCount, doneCount, focusedMinutes, firstTaskCreatedAt } = state;
  if (plannedCount > 0 && doneCount === plannedCount) return true;
  const eveningStart = getEveningStart(axis);
  // Tasks that were only just captured give nothing to look back on.
  const hasActivity = doneCount > 0 || focusedMinutes > 0 || firstTaskCreatedAt < eveningStart;
  return now >= eveningStart && hasActivity;
}

/** What Today's top card offers while no timer runs. */
export function getDayPrompt(state: DayState): DayPrompt {
  const { axis, now, isClosed, isBehind, timeboxStart } = state;
  if (timeboxStart !== null && timeboxStart <= now) return 'timebox';
  if (isBehind && !isClosed && now < axis.workingInterval.end - HOUR_MS) return 'shift';
  if (timeboxStart !== null) return 'timebox';
  if (isClosed) return 'planTomorrow';
  if (shouldCloseDay(state)) return 'closeDay';
  return state.hasAnytimeTask ? 'task' : 'focus';
}
