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

/** A timebox counts wholly on its date, as its sessions do. Format 1 stored no date, so its start decides. */
export function sumPlannedMinutes(entries: readonly ScheduleEntry[], axis: TimeAxis): number {
  const isOnAxisDate = ({ timebox, start }: TimeboxEntry): boolean =>
    timebox.date ? timebox.date === axis.date : start >= axis.planningStart;
  return sumDurationMinutes(listTimeboxEntries(entries).filter(isOnAxisDate));
}
