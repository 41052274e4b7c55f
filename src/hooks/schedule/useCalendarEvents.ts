import { useQueries, useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useServices } from '@/context/ServicesContext';
import { useTimeZone } from '@/context/TimeContext';
import type { LocalDate } from '@/contracts/records';
import {
  getDayEvents,
  type CalendarEvent,
  type DayEvents,
  type TimedEvent,
} from '@/domain/calendar/calendarEvents';
import { addDaysToDate } from '@/domain/dates/calendarDates';
import { isCrossingMidnight } from '@/domain/dates/workingHours';
import { usePermission } from '@/hooks/device/usePermission';
import { useSettings } from '@/hooks/store/useSettings';

import { useHiddenCalendarIds } from './useHiddenCalendarIds';

export const CALENDAR_EVENTS_QUERY_KEY = 'calendarEvents';

/** The events are read again on each resume, because they are edited in other apps. */
function useEventsQueryOptions(): (date: LocalDate) => UseQueryOptions<CalendarEvent[]> {
  const { calendar } = useServices();
  const timeZone = useTimeZone();
  const { status } = usePermission('calendar');
  return (date) => ({
    queryKey: [CALENDAR_EVENTS_QUERY_KEY, date, timeZone, status],
    queryFn: () => calendar.listEvents(date, timeZone),
    enabled: status === 'granted',
    networkMode: 'always',
    retry: false,
  });
}

export function useCalendarEventsQuery(date: LocalDate): UseQueryResult<CalendarEvent[]> {
  const getQueryOptions = useEventsQueryOptions();
  return useQuery(getQueryOptions(date));
}

/** The events of the chosen calendars, or none without the permission. */
function useVisibleEvents(dates: readonly LocalDate[]): CalendarEvent[] {
  const getQueryOptions = useEventsQueryOptions();
  const [hiddenCalendarIds] = useHiddenCalendarIds();
  const events = useQueries({
    queries: dates.map(getQueryOptions),
    combine: (results) => results.flatMap(({ data }) => data ?? []),
  });
  return useMemo(() => {
    // An event that crosses midnight is listed for both dates.
    const eventsById = new Map(events.map((event) => [event.id, event]));
    return [...eventsById.values()].filter(({ calendarId }) => !hiddenCalendarIds.includes(calendarId));
  }, [events, hiddenCalendarIds]);
}

/** The result is memoized. */
export function useCalendarEvents(date: LocalDate): DayEvents {
  const timeZone = useTimeZone();
  const events = useVisibleEvents([date]);
  return useMemo(() => getDayEvents(events, date, timeZone), [events, date, timeZone]);
}

/** The events for the schedules of `dates`, which extend into the next date if the working hours do. */
export function useTimedEvents(dates: readonly LocalDate[]): TimedEvent[] {
  const { workingHours } = useSettings();
  const nextDates = isCrossingMidnight(workingHours) ? dates.map((date) => addDaysToDate(date, 1)) : [];
  return useVisibleEvents([...new Set([...dates, ...nextDates])]).filter((event) => !event.isAllDay);
}
