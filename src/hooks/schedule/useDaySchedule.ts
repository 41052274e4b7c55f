import { useMemo } from 'react';

import { useNow, useTimeZone } from '@/context/TimeContext';
import type { LocalDate } from '@/contracts/records';
import { addDaysToDate } from '@/domain/dates/calendarDates';
import { isOverlapping, type Interval } from '@/domain/dates/intervals';
import { MINUTES_PER_DAY } from '@/domain/dates/wallClock';
import type { BusyInterval } from '@/domain/scheduling/busyIntervals';
import { getFreeWindows } from '@/domain/scheduling/freeWindows';
import type { ScheduleEntry, TimeboxEntry } from '@/domain/scheduling/scheduleEntries';
import { getRemainingInterval } from '@/domain/dates/workingHours';
import { getPriorityTaskIds } from '@/domain/tasks/priorities';
import { isOnTaskDay } from '@/domain/timeboxes/taskDay';
import { getTimeboxStatus } from '@/domain/timeboxes/timeboxStatus';
import { createTimeAxis, type TimeAxis } from '@/domain/timeline/timeAxis';
import { listTimeboxSessions } from '@/repositories/focusSessions';
import { getTimeboxTask, getTimeboxTitle, listTimeboxes } from '@/repositories/timeboxes';
import { useRecords } from '@/hooks/store/useRecords';
import { useSettings } from '@/hooks/store/useSettings';

import { useCalendarEvents } from './useCalendarEvents';
import { useRoutineOccurrences } from './useRoutineOccurrences';

export interface DaySchedule {
  axis: TimeAxis;
  /** The timeboxes, routines and timed events, in order of start. */
  entries: readonly ScheduleEntry[];
  busyIntervals: readonly BusyInterval[];
  /** Within the working hours, from now on. */
  freeWindows: Interval[];
}

function useTimeboxEntries(axis: TimeAxis): TimeboxEntry[] {
  const now = useNow();
  const { workingHours } = useSettings();
  const timeboxes = useRecords((records) => listTimeboxes(records, axis));
  const tasks = useRecords((records) => timeboxes.map((timebox) => getTimeboxTask(records, timebox)));
  const titles = useRecords((records) => timeboxes.map((timebox) => getTimeboxTitle(records, timebox)));
  const sessions = useRecords((records) => timeboxes.flatMap(({ id }) => listTimeboxSessions(records, id)));
  const priorityTaskIds = useRecords((records) => getPriorityTaskIds(records.listByDate('task', axis.date)));
  return useMemo(
    () =>
      timeboxes.map((timebox, index) => {
        const { id, start, end } = timebox;
        const task = tasks[index];
        const details = {
          timebox,
          task,
          // Comparing the dates first avoids a time zone lookup, which is slow on Hermes.
          isOnTaskDay: task?.date === axis.date || isOnTaskDay(timebox, task, workingHours, axis.timeZone),
          sessions: sessions.filter(({ timeboxId }) => timeboxId === id),
        };
        const status = getTimeboxStatus(details, now);
        const isPriority = task !== undefined && priorityTaskIds.includes(task.id);
        const title = titles[index] ?? '';
        return {
          ...details,
          kind: 'timebox',
          id,
          title,
          start,
          end,
          status,
          isPriority,
          isBusy: status !== 'done',
        };
      }),
    [timeboxes, tasks, titles, sessions, priorityTaskIds, axis, workingHours, now],
  );
}

function useEventAndRoutineEntries(date: LocalDate): ScheduleEntry[] {
  const { timedEvents } = useCalendarEvents(date);
  const occurrences = useRoutineOccurrences(date);
  return useMemo(
    () => [
      ...timedEvents.map((event): ScheduleEntry => ({ ...event, kind: 'event' })),
      ...occurrences.map(({ routine, date: startDate, start, end, isDone }): ScheduleEntry => {
        const id = `${routine.id}-${startDate}`;
        return { kind: 'routine', id, title: routine.name, start, end, routine, isDone, isBusy: !isDone };
      }),
    ],
    [timedEvents, occurrences],
  );
}

export function useDaySchedule(date: LocalDate): DaySchedule {
  const now = useNow();
  const timeZone = useTimeZone();
  const { workingHours } = useSettings();
  const axis = useMemo(() => createTimeAxis(date, workingHours, timeZone), [date, workingHours, timeZone]);
  const timeboxEntries = useTimeboxEntries(axis);
  const firstDayEntries = useEventAndRoutineEntries(date);
  const lastDayEntries = useEventAndRoutineEntries(
    axis.endMinute > MINUTES_PER_DAY ? addDaysToDate(date, 1) : date,
  );

  return useMemo(() => {
    const entriesById = new Map(
      [...firstDayEntries, ...lastDayEntries, ...timeboxEntries].map((entry) => [entry.id, entry]),
    );
    const entries = [...entriesById.values()]
      .filter((entry) => isOverlapping(entry, axis))
      .sort((first, second) => first.start - second.start);
    const busyIntervals = entries.filter(({ isBusy }) => isBusy);
    const freeWindows = getFreeWindows(getRemainingInterval(axis.workingInterval, now), busyIntervals);
    return { axis, entries, busyIntervals, freeWindows };
  }, [axis, firstDayEntries, lastDayEntries, timeboxEntries, now]);
}

export function useBusyIntervals(date: LocalDate): readonly BusyInterval[] {
  return useDaySchedule(date).busyIntervals;
}
