import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useServices } from '@/context/ServicesContext';
import { useTimeZone } from '@/context/TimeContext';
import type { LocalDate } from '@/contracts/records';
import { getDayEvents, type CalendarEvent, type DayEvents } from '@/domain/calendar/calendarEvents';
import { usePermission } from '@/hooks/device/usePermission';

import { useHiddenCalendarIds } from './useHiddenCalendarIds';

export const CALENDAR_EVENTS_QUERY_KEY = 'calendarEvents';

const NO_EVENTS: DayEvents = { timedEvents: [], allDayEvents: [] };

/** The events are read again on each resume, because they are edited in other apps. */
export function useCalendarEventsQuery(date: LocalDate): UseQueryResult<CalendarEvent[]> {
  const { calendar } = useServices();
  const timeZone = useTimeZone();
  const { status } = usePermission('calendar');
  return useQuery({
    queryKey: [CALENDAR_EVENTS_QUERY_KEY, date, timeZone, status],
    queryFn: () => calendar.listEvents(date, timeZone),
    enabled: status === 'granted',
    networkMode: 'always',
    retry: false,
  });
}

/** The events of the chosen calendars, or none without the permission. The result is memoized. */
export function useCalendarEvents(date: LocalDate): DayEvents {
  const timeZone = useTimeZone();
  const [hiddenCalendarIds] = useHiddenCalendarIds();
  const { data: events } = useCalendarEventsQuery(date);
  return useMemo(() => {
    if (!events) return NO_EVENTS;
    const visibleEvents = events.filter(({ calendarId }) => !hiddenCalendarIds.includes(calendarId));
    return getDayEvents(visibleEvents, date, timeZone);
  }, [events, hiddenCalendarIds, date, timeZone]);
}
