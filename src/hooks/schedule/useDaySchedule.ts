import { useMemo } from 'react';

import { useTimeZone } from '@/context/TimeContext';
import type { Instant, LocalDate } from '@/contracts/records';
import { createTimeAxis, type TimeAxis } from '@/domain/timeline/timeAxis';
import { useDeepSelector } from '@/hooks/store/useDeepSelector';
import { useDayRecords } from '@/hooks/store/useRecords';
import { useSettings } from '@/hooks/store/useSettings';
import { getDaySchedule, getNightTimeboxesEnd, type Schedule } from '@/repositories/daySchedule';

import { useCalendarStatus, useTimedEvents, type CalendarStatus } from './useCalendarEvents';
import { useScheduleTime } from './useScheduleTime';

export interface DaySchedule extends Schedule {
  axis: TimeAxis;
  /** From `useScheduleTime`. */
  scheduleTime: Instant;
  /** While it is false, the schedule has no entries and no free window to place a timebox in. */
  isLoaded: boolean;
  calendarStatus: CalendarStatus;
}

const UNLOADED_SCHEDULE: Schedule = { entries: [], busyIntervals: [], freeWindows: [] };

export function useDaySchedule(date: LocalDate): DaySchedule {
  const scheduleTime = useScheduleTime();
  const timeZone = useTimeZone();
  const { workingHours } = useSettings();
  const minEnd = useDayRecords([date], (records) => getNightTimeboxesEnd(records, date, timeZone)) ?? 0;
  const axis = useMemo(
    () => createTimeAxis(date, workingHours, timeZone, minEnd),
    [date, workingHours, timeZone, minEnd],
  );
  const events = useTimedEvents([date]);
  const calendarStatus = useCalendarStatus(date);
  const schedule = useDayRecords(
    [date],
    useDeepSelector((records) => getDaySchedule(records, axis, events, scheduleTime)),
  );
  return useMemo(
    () => ({
      ...(schedule ?? UNLOADED_SCHEDULE),
      axis,
      scheduleTime,
      isLoaded: schedule !== null,
      calendarStatus,
    }),
    [schedule, axis, scheduleTime, calendarStatus],
  );
}
