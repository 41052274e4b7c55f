import type { FocusSession } from '@/contracts/records';

import type { Interval } from '../dates/intervals';
import { HOUR_MS, MINUTE_MS } from '../dates/wallClock';
import { sumFocusMinutes } from '../focus/focusSessions';
import type { Progress } from '../tasks/progress';
import { HOURS_PER_DAY, type DayRange } from './dayRange';

export interface FocusStatistics {
  focusMinutes: number;
  sessionCount: number;
  focusMinutesByHour: number[];
  focusMinutesByDay: number[];
  blockedAttempts: number;
}

export interface TaskTime {
  taskId: string;
  title: string;
  icon?: string | null;
  color?: string | null;
  estimatedMinutes: number;
  actualMin: number;
}

export interface Statistics extends FocusStatistics, Progress {
  /** The done tasks that were timed, the furthest from its estimate first. */
  taskTimes: TaskTime[];
  estimatedMinutes: number;
  actualMin: number;
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((total, item) => total + getValue(item), 0);
}

function splitByHour(intervals: readonly Interval[], { hourStarts }: DayRange): number[] {
  const focusMsByHour = new Array<number>(HOURS_PER_DAY).fill(0);
  for (const { start, end } of intervals) {
    // A clock change shifts the index from the elapsed hours by at most two.
    const firstIndex = Math.max(0, Math.floor((start - hourStarts[0]!) / HOUR_MS) - 2);
    for (let index = firstIndex; index + 1 < hourStarts.length && hourStarts[index]! < end; index++) {
      const overlapMs = Math.min(end, hourStarts[index + 1]!) - Math.max(start, hourStarts[index]!);
      if (overlapMs > 0) focusMsByHour[index % HOURS_PER_DAY]! += overlapMs;
    }
  }
  return focusMsByHour.map((focusMs) => Math.round(focusMs / MINUTE_MS));
}

/** `sessionsByDay` has one list for each day of `range`. Sleep is not focus, but its blocked attempts count. */
export function computeFocusStatistics(
  sessionsByDay: readonly FocusSession[][],
  range: DayRange,
): FocusStatistics {
  const sessions = sessionsByDay.flat();
  const focusSessions = sessions.filter(({ mode, actualMin }) => mode !== 'sleep' && actualMin > 0);
  return {
    focusMinutes: sumFocusMinutes(sessions),
    sessionCount: focusSessions.length,
    focusMinutesByHour: splitByHour(
      focusSessions.flatMap(({ focusIntervals }) => focusIntervals),
      range,
    ),
    focusMinutesByDay: sessionsByDay.map((daySessions) => sumFocusMinutes(daySessions)),
    blockedAttempts: sumBy(sessions, ({ blockedAttempts }) => blockedAttempts),
  };
}

/** Null when nothing was planned. */
export function getCompletionPercent({ plannedCount, doneCount }: Progress): number | null {
  return plannedCount === 0 ? null : Math.round((doneCount / plannedCount) * 100);
}
