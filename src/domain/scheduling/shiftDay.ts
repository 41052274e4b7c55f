import type { Instant } from '@/contracts/records';
import { getDurationMinutes, isOverlapping, type Interval } from '@/domain/dates/intervals';
import { sumFocusMinutes } from '@/domain/focus/focusSessions';

import { fillFreeWindows } from './fillFreeWindows';
import { getFreeWindows } from './freeWindows';
import { listTimeboxEntries, type ScheduleEntry, type TimeboxEntry } from './scheduleEntries';

export interface ShiftInput {
  /** In order of start. */
  entries: readonly ScheduleEntry[];
  /** The day's open tasks that have no current or future timebox. */
  unplacedTaskIds: readonly string[];
  now: Instant;
  /** The end of the working hours. */
  dayEnd: Instant;
  /** The time that the running timer still needs. */
  timerInterval: Interval | null;
}

export interface ShiftPlan {
  moves: (Interval & { entry: TimeboxEntry })[];
  /** The timeboxes that no longer fit. */
  removals: TimeboxEntry[];
}

function isMovable({ timebox, status }: TimeboxEntry): boolean {
  return !timebox.isFixed && (status === 'planned' || status === 'missed');
}

/** A timebox is overdue if it ended, missed or interrupted, and its task has not been given another time. */
function listOverdueEntries({ entries, unplacedTaskIds, now }: ShiftInput): TimeboxEntry[] {
  const timeboxEntries = listTimeboxEntries(entries);
  const activeTaskIds = timeboxEntries
    .filter(({ status }) => status === 'active')
    .map(({ task }) => task?.id);
  return timeboxEntries.filter(
    (entry) =>
      isMovable(entry) &&
      entry.end <= now &&
      entry.task !== undefined &&
      unplacedTaskIds.includes(entry.task.id) &&
      !activeTaskIds.includes(entry.task.id),
  );
}

/**
 * Moves the overdue timeboxes into the free time from now on. An upcoming timebox moves only when one before
 * it or the running timer takes its time, and never to an earlier time.
 */
export function planDayShift(input: ShiftInput): ShiftPlan {
  const { entries, now, dayEnd, timerInterval } = input;
  const overdueEntries = listOverdueEntries(input);
  const upcomingEntries = listTimeboxEntries(entries).filter((entry) => isMovable(entry) && entry.end > now);
  const upcomingIds = upcomingEntries.map(({ id }) => id);
  const stationaryIntervals: Interval[] = entries.filter(
    ({ id, isBusy }) => isBusy && !upcomingIds.includes(id),
  );
  const reservedIntervals: Interval[] = timerInterval ? [timerInterval] : [];
  const plan: ShiftPlan = { moves: [], removals: [] };

  for (const entry of [...overdueEntries, ...upcomingEntries]) {
    const isDisplaced = reservedIntervals.some((interval) => isOverlapping(interval, entry));
    if (entry.end > now && !isDisplaced) {
      stationaryIntervals.push(entry);
      continue;
    }
    const durationMinutes = getDurationMinutes(entry) - sumFocusMinutes(entry.sessions, entry);
    const range = { start: Math.max(now, entry.start), end: dayEnd };
    const freeWindows = getFreeWindows(range, [...stationaryIntervals, ...reservedIntervals]);
    const [placement] = fillFreeWindows([{ durationMinutes }], freeWindows);
    if (placement) {
      plan.moves.push({ entry, start: placement.start, end: placement.end });
      reservedIntervals.push(placement);
    } else {
      plan.removals.push(entry);
    }
  }
  return plan;
}
