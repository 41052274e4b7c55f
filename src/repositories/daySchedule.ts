import type { Instant } from '@/contracts/records';
import type { TimedEvent } from '@/domain/calendar/calendarEvents';
import { addDaysToDate } from '@/domain/dates/calendarDates';
import { isOverlapping, type Interval } from '@/domain/dates/intervals';
import { getRemainingInterval } from '@/domain/dates/workingHours';
import { listRoutineOccurrences } from '@/domain/routines/routineOccurrences';
import type { BusyInterval } from '@/domain/scheduling/busyIntervals';
import { getFreeWindows } from '@/domain/scheduling/freeWindows';
import type {
  EventEntry,
  RoutineEntry,
  ScheduleEntry,
  TimeboxEntry,
} from '@/domain/scheduling/scheduleEntries';
import { getPriorityTaskIds } from '@/domain/tasks/priorities';
import { getTimeboxStatus } from '@/domain/timeboxes/timeboxStatus';
import type { TimeAxis } from '@/domain/timeline/timeAxis';
import type { DayReader } from '@/storage/records/RecordStore';

import { isRoutineDone, listRoutines } from './routines';
import { getTimeboxDetails } from './timeboxDetails';
import { getTimeboxTitle, listTimeboxes } from './timeboxes';

export interface Schedule {
  /** The timeboxes, routines and timed events, in order of start. */
  entries: readonly ScheduleEntry[];
  busyIntervals: readonly BusyInterval[];
  /** Within the working hours, from now on. */
  freeWindows: Interval[];
}

function createTimeboxEntries(records: DayReader, axis: TimeAxis, now: Instant): TimeboxEntry[] {
  const priorityTaskIds = getPriorityTaskIds(records.listByDate('task', axis.date));
  return listTimeboxes(records, axis).map((timebox) => {
    const details = getTimeboxDetails(records, timebox, axis.timeZone);
    const status = getTimeboxStatus(details, now);
    return {
      ...details,
      kind: 'timebox',
      id: timebox.id,
      title: getTimeboxTitle(records, timebox),
      start: timebox.start,
      end: timebox.end,
      status,
      isPriority: details.task !== undefined && priorityTaskIds.includes(details.task.id),
      isBusy: status !== 'done',
    };
  });
}

/** Includes the adjacent dates, because a routine and `axis` can each run past midnight. */
function createRoutineEntries(records: DayReader, axis: TimeAxis): RoutineEntry[] {
  const routines = listRoutines(records);
  return [addDaysToDate(axis.date, -1), axis.date, addDaysToDate(axis.date, 1)]
    .flatMap((date) => listRoutineOccurrences(routines, date, axis.timeZone))
    .map(({ routine, date, start, end }) => {
      const id = `${routine.id}-${date}`;
      const isDone = isRoutineDone(records, routine.id, date);
      return { kind: 'routine', id, title: routine.name, start, end, routine, isDone, isBusy: !isDone };
    });
}

/** The schedule of `axis`. `events` is a parameter because calendar events are not records. */
export function getDaySchedule(
  records: DayReader,
  axis: TimeAxis,
  events: readonly TimedEvent[],
  now: Instant,
): Schedule {
  const entries = [
    ...events.map((event): EventEntry => ({ ...event, kind: 'event' })),
    ...createRoutineEntries(records, axis),
    ...createTimeboxEntries(records, axis, now),
  ]
    .filter((entry) => isOverlapping(entry, axis))
    .sort((first, second) => first.start - second.start);
  const busyIntervals = entries.filter(({ isBusy }) => isBusy);
  const freeWindows = getFreeWindows(getRemainingInterval(axis.workingInterval, now), busyIntervals);
  return { entries, busyIntervals, freeWindows };
}
