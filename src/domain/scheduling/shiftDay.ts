import type { Instant } from '@/contracts/records';
import { getDurationMinutes, isOverlapping, type Interval } from '@/domain/dates/intervals';
import { sortByUrgency } from '@/domain/tasks/urgency';
import { getFocusedMinutes } from '@/domain/timeboxes/timeboxSessions';

import { fillFreeWindows } from './fillFreeWindows';
import { getFreeWindows } from './freeWindows';
import { listTimeboxEntries, type ScheduleEntry, type TimeboxEntry } from './scheduleEntries';

/** The elapsed minutes without focus after which a current timebox is late. */
const LATE_THRESHOLD_MINUTES = 10;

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
  timerTaskId: string | null;
}

export interface ShiftPlan {
  moves: (Interval & { entry: TimeboxEntry })[];
  /** The displaced timeboxes that no longer fit. Each has a task. */
  removals: TimeboxEntry[];
  /** The overdue timeboxes that fit nowhere and stay unchanged. */
  unmovedEntries: TimeboxEntry[];
}

export const EMPTY_SHIFT_PLAN: ShiftPlan = { moves: [], removals: [], unmovedEntries: [] };

function isMovable({ timebox, status }: TimeboxEntry): boolean {
  return !timebox.isFixed && (status === 'planned' || status === 'missed');
}

function getUnfocusedMinutes(entry: TimeboxEntry): number {
  return getDurationMinutes(entry) - getFocusedMinutes(entry.sessions);
}

/** True for a late current timebox, and for an ended one whose task has not been given another time. */
function isOverdue(entry: TimeboxEntry, { unplacedTaskIds, now }: ShiftInput): boolean {
  if (entry.task?.status !== 'open' || !entry.isOnTaskDay || getUnfocusedMinutes(entry) <= 0) return false;
  if (entry.end <= now) return unplacedTaskIds.includes(entry.task.id);
  const elapsedMinutes = getDurationMinutes({ start: entry.start, end: now });
  return elapsedMinutes - getFocusedMinutes(entry.sessions) >= LATE_THRESHOLD_MINUTES;
}

/** The timeboxes that may move, in the order in which they get free time. */
function listCandidates(input: ShiftInput): TimeboxEntry[] {
  const { entries, now, timerTaskId } = input;
  const timeboxEntries = listTimeboxEntries(entries);
  const focusedTaskIds = [
    timerTaskId,
    ...timeboxEntries.filter(({ status }) => status === 'active').map(({ task }) => task?.id),
  ];
  const movableEntries = timeboxEntries
    .filter(isMovable)
    .filter(({ task, start }) => !(task && start <= now && focusedTaskIds.includes(task.id)));
  const overdueEntries = movableEntries.filter((entry) => isOverdue(entry, input));
  const upcomingEntries = movableEntries.filter(
    (entry) => entry.end > now && !entry.isPriority && !isOverdue(entry, input),
  );
  return sortByUrgency([...overdueEntries, ...upcomingEntries], ({ isPriority, task }) => ({
    isPriority,
    dueDate: task?.dueDate,
  }));
}

function placeCandidates(input: ShiftInput, candidates: readonly TimeboxEntry[]): ShiftPlan {
  const { entries, now, dayEnd, timerInterval } = input;
  const candidateIds = new Set(candidates.map(({ id }) => id));
  const stationaryIntervals: Interval[] = entries.filter(({ id, isBusy }) => isBusy && !candidateIds.has(id));
  const reservedIntervals: Interval[] = timerInterval ? [timerInterval] : [];
  const moves: ShiftPlan['moves'] = [];
  const removals: TimeboxEntry[] = [];

  for (const entry of candidates) {
    const isEntryOverdue = isOverdue(entry, input);
    if (!isEntryOverdue && !reservedIntervals.some((interval) => isOverlapping(interval, entry))) {
      stationaryIntervals.push(entry);
      continue;
    }
    const range = { start: Math.max(now, entry.start), end: dayEnd };
    const freeWindows = getFreeWindows(range, [...stationaryIntervals, ...reservedIntervals]);
    const [placement] = fillFreeWindows([{ durationMinutes: getUnfocusedMinutes(entry) }], freeWindows);
    if (placement) {
      moves.push({ entry, start: placement.start, end: placement.end });
      reservedIntervals.push(placement);
    } else if (entry.task && !isEntryOverdue) {
      removals.push(entry);
    } else {
      // `entry` keeps its time, which the earlier candidates may have taken, so they are placed again.
      const otherCandidates = candidates.filter((candidate) => candidate !== entry);
      const plan = placeCandidates(input, otherCandidates);
      return isEntryOverdue ? { ...plan, unmovedEntries: [entry, ...plan.unmovedEntries] } : plan;
    }
  }
  return { moves, removals: moves.length > 0 ? removals : [], unmovedEntries: [] };
}

/**
 * Moves the overdue timeboxes into the free time from now on. An upcoming timebox that is no priority moves
 * only when one that precedes it in `listCandidates` or the running timer takes its time,
 * and never to an earlier time.
 */
export function planDayShift(input: ShiftInput): ShiftPlan {
  return placeCandidates(input, listCandidates(input));
}
