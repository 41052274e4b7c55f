import type { LocalDate, Routine, RoutineRun } from '@/contracts/records';
import type { TimeboxDetails, TimeboxStatus } from '@/domain/timeboxes/timeboxStatus';
import type { TimeAxis } from '@/domain/timeline/timeAxis';

import type { BusyInterval } from './busyIntervals';
import { sumDurationMinutes } from './freeWindows';

interface EntryBase extends Omit<BusyInterval, 'task' | 'routine'> {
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
  /** The date that a run of this entry has. */
  date: LocalDate;
  /** Undefined for the run of a deleted routine. */
  routine: Routine | undefined;
  run: RoutineRun | undefined;
}

export interface EventEntry extends EntryBase {
  kind: 'event';
}

export type ScheduleEntry = TimeboxEntry | RoutineEntry | EventEntry;

export function listTimeboxEntries(entries: readonly ScheduleEntry[]): TimeboxEntry[] {
  return entries.filter((entry) => entry.kind === 'timebox');
}

/** The minutes of the timeboxes inside the planning day of `axis`, without those of the previous date's night. */
export function sumPlannedMinutes(entries: readonly ScheduleEntry[], axis: TimeAxis): number {
  const isOfPreviousNight = ({ timebox, start }: TimeboxEntry): boolean =>
    start >= axis.start && (timebox.date ?? axis.date) < axis.date;
  const intervals = listTimeboxEntries(entries)
    .filter((entry) => entry.end > axis.planningStart && !isOfPreviousNight(entry))
    .map(({ start, end }) => ({ start: Math.max(start, axis.planningStart), end: Math.min(end, axis.end) }));
  return sumDurationMinutes(intervals);
}
