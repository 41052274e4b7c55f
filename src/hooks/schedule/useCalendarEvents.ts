import { useQueries, useQueryClient, type UseQueryOptions } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useServices } from '@/context/ServicesContext';
import { useTimeZone } from '@/context/TimeContext';
import type { LocalDate } from '@/contracts/records';
import {
  getDayEvents,
  removeDuplicateEvents,
  type CalendarEvent,
  type DayEvents,
  type TimedEvent,
} from '@/domain/calendar/calendarEvents';
import { listDates } from '@/domain/dates/calendarDates';
import { usePermission } from '@/hooks/device/usePermission';
import type { PermissionStatus } from '@/services/permissions/Permission';
import { withTimeout } from '@/utils/withTimeout';

import { useHiddenCalendarIds } from './useHiddenCalendarIds';

const CALENDAR_EVENTS_QUERY_KEY = 'calendarEvents';
const READ_TIMEOUT_MS = 8000;

/** `ready` also without the permission, when there are no events to wait for. */
export type CalendarStatus = 'loading' | 'ready' | 'failed';

/** None without the permission. The events are read again on each resume, because they are edited in other apps. */
function useEventQueries(
  dates: readonly LocalDate[],
  permissionStatus: PermissionStatus | undefined,
): UseQueryOptions<CalendarEvent[]>[] {
  const { calendar } = useServices();
  const timeZone = useTimeZone();
  if (permissionStatus !== 'granted') return [];
  return dates.map((date) => ({
    queryKey: [CALENDAR_EVENTS_QUERY_KEY, date, timeZone],
    queryFn: () =>
      withTimeout(
        calendar.listEvents(date, timeZone),
        READ_TIMEOUT_MS,
        () => new Error(`listEvents timed out after ${READ_TIMEOUT_MS} ms`),
      ),
    networkMode: 'always',
    retry: false,
  }));
}

/** The events of the chosen calendars, or none without the permission. */
export function useVisibleEvents(dates: readonly LocalDate[]): CalendarEvent[] {
  const queries = useEventQueries(dates, usePermission('calendar').status);
  const [hiddenCalendarIds] = useHiddenCalendarIds();
  const events = useQueries({
    queries,
    combine: (results) => results.flatMap(({ data }) => data ?? []),
  });
  // An event that crosses midnight is listed for both dates, and one can be in several calendars.
  return useMemo(
    () => removeDuplicateEvents(events.filter(({ calendarId }) => !hiddenCalendarIds.includes(calendarId))),
    [events, hiddenCalendarIds],
  );
}

/** The result is memoized. */
export function useCalendarEvents(date: LocalDate): DayEvents {
  const timeZone = useTimeZone();
  const events = useVisibleEvents([date]);
  return useMemo(() => getDayEvents(events, date, timeZone), [events, date, timeZone]);
}

/** A schedule includes the next date, into which a timebox or the working hours can extend. */
function listEventDates(dates: readonly LocalDate[]): LocalDate[] {
  return [...new Set(dates.flatMap((date) => listDates(date, 2)))];
}

/** The events for the schedules of `dates`. */
export function useTimedEvents(dates: readonly LocalDate[]): TimedEvent[] {
  return useVisibleEvents(listEventDates(dates)).filter((event) => !event.isAllDay);
}

/** Unless it is `ready`, the schedule of `date` can lack events. */
export function useCalendarStatus(date: LocalDate): CalendarStatus {
  const permission = usePermission('calendar');
  const results = useQueries({ queries: useEventQueries(listEventDates([date]), permission.status) });
  if (permission.isLoadingError || results.some(({ isError }) => isError)) return 'failed';
  return permission.status === undefined || results.some(({ isLoading }) => isLoading) ? 'loading' : 'ready';
}

export function useReloadCalendar(): () => void {
  const queryClient = useQueryClient();
  return () => {
    void queryClient.invalidateQueries({ queryKey: ['permission', 'calendar'] });
    void queryClient.invalidateQueries({ queryKey: [CALENDAR_EVENTS_QUERY_KEY] });
  };
}
