import type { Instant, LocalDate } from '@/contracts/records';
import type { TimedEvent } from '@/domain/calendar/calendarEvents';
import { addDaysToDate, DAY_MS, listDates } from '@/domain/dates/calendarDates';
import { isOverlapping, type Interval } from '@/domain/dates/intervals';
import { getDayInterval, getInstant, MINUTES_PER_DAY } from '@/domain/dates/wallClock';
import { getRemainingInterval } from '@/domain/dates/workingHours';
import { getSessionAutoEndAt } from '@/domain/focus/focusSessions';
import { createRoutineEntries } from '@/domain/routines/routineRuns';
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

import { listDayRuns, listRoutines } from './routines';
import { getTimeboxDetails } from './timeboxDetails';
import { getTimeboxTitle, listTimeboxes } from './timeboxes';

export interface Schedule {
  /** The timeboxes, routines and timed events, in order of start. */
  entries: readonly ScheduleEntry[];
  /** Includes the next day, into which a timebox can be moved or extended. */
  busyIntervals: readonly BusyInterval[];
  /** Within the working hours, from now on. */
  freeWindows: Interval[];
}

function createTimeboxEntries(
  records: DayReader,
  axis: TimeAxis,
  interval: Interval,
  now: Instant,
): TimeboxEntry[] {
  const priorityTaskIds = getPriorityTaskIds(records.listByDate('task', axis.date));
  return listTimeboxes(records, interval).map((timebox) => {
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
function listRoutineEntries(records: DayReader, axis: TimeAxis): RoutineEntry[] {
  const routines = listRoutines(records);
  return listDates(addDaysToDate(axis.date, -1), 3).flatMap((date) =>
    createRoutineEntries(routines, listDayRuns(records, date), date, axis.timeZone),
  );
}

/** When the last timebox ends that is planned for `date` but starts after its midnight. 0 if there is none. */
export function getNightTimeboxesEnd(records: DayReader, date: LocalDate, timeZone: string): Instant {
  const nextDay = getDayInterval(addDaysToDate(date, 1), timeZone);
  const ends = listTimeboxes(records, nextDay)
    .filter((timebox) => timebox.date === date && timebox.start >= nextDay.start)
    .map(({ end }) => Math.min(end, nextDay.end));
  return Math.max(0, ...ends);
}

/** When the timeboxes and the sessions end that end inside `interval`, its end included. */
export function listEndInstants(records: DayReader, { start, end }: Interval): Instant[] {
  const startInterval = { start: start - DAY_MS, end };
  return [
    ...records.listByStart('timebox', startInterval).map((timebox) => timebox.end),
    ...records.listByStart('focusSession', startInterval).map(getSessionAutoEndAt),
  ].filter((instant) => instant > start && instant <= end);
}

/** The schedule of `axis`. `events` is a parameter because calendar events are not records. */
export function getDaySchedule(
  records: DayReader,
  axis: TimeAxis,
  events: readonly TimedEvent[],
  now: Instant,
): Schedule {
  const twoDays = { start: axis.start, end: getInstant(axis.date, 2 * MINUTES_PER_DAY, axis.timeZone) };
  const twoDayEntries = [
    ...events.map((event): EventEntry => ({ ...event, kind: 'event' })),
    ...listRoutineEntries(records, axis),
    ...createTimeboxEntries(records, axis, twoDays, now),
  ]
    .filter((entry) => isOverlapping(entry, twoDays))
    .sort((first, second) => first.start - second.start);
  const entries = twoDayEntries.filter((entry) => isOverlapping(entry, axis));
  const busyIntervals = twoDayEntries.filter(({ isBusy }) => isBusy);
  const freeWindows = getFreeWindows(getRemainingInterval(axis.workingInterval, now), busyIntervals);
  return { entries, busyIntervals, freeWindows };
}
