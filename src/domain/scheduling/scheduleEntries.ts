import type { Routine } from '@/contracts/records';
import type { Interval } from '@/domain/dates/intervals';
import type { TimeboxDetails, TimeboxStatus } from '@/domain/timeboxes/timeboxStatus';

import type { BusyInterval } from './busyIntervals';
import { sumDurationMinutes } from './freeWindows';

interface EntryBase extends BusyInterval {
  /** False for what is done, and for an event that its calendar marks as free. */
  isBusy: boolean;
}

export interface TimeboxEntry extends EntryBase, TimeboxDetails {
  kind: 'timebox';
  status: TimeboxStatus;
  isPriority: boolean;
}

export interface RoutineEntry extends EntryBase {
  kind: 'routine';
  routine: Routine;
  isDone: boolean;
}

export interface EventEntry extends EntryBase {
  kind: 'event';
}

export type ScheduleEntry = TimeboxEntry | RoutineEntry | EventEntry;

export function listTimeboxEntries(entries: readonly ScheduleEntry[]): TimeboxEntry[] {
  return entries.filter((entry) => entry.kind === 'timebox');
}

/** The minutes of the timeboxes that fall inside `day`. */
export function sumPlannedMinutes(entries: readonly ScheduleEntry[], day: Interval): number {
  return sumDurationMinutes(
    listTimeboxEntries(entries).map(({ start, end }) => ({
      start: Math.max(start, day.start),
      end: Math.min(end, day.end),
    })),
  );
}
