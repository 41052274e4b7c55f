import type { LocalDate } from '@/contracts/records';
import type { CalendarEvent } from '@/domain/calendar/calendarEvents';
import { getWeekday } from '@/domain/dates/calendarDates';
import { getInstant, toMinuteOfDay } from '@/domain/dates/wallClock';
import type { Calendar, DeviceCalendar } from '@/services/calendar/Calendar';

import { createBrowserPermission } from './createBrowserPermission';
import { readWithFault } from './readWithFault';

const CALENDARS: DeviceCalendar[] = [
  { id: 'personal', title: 'Personal', accountName: 'On this phone', color: '#1BADF8' },
  { id: 'household', title: 'Household', accountName: 'On this phone', color: '#63DA38' },
  { id: 'university', title: 'Timetable', accountName: 'University', color: '#CC73E1' },
];

/** A week that repeats. In `days`, 0 is Sunday; an event without `times` lasts all day. */
const WEEKLY_EVENTS: { title: string; calendarId: string; days: number[]; times?: [string, string] }[] = [
  { title: 'Statistics lecture', calendarId: 'university', days: [1, 3], times: ['10:00', '11:00'] },
  { title: 'Research seminar', calendarId: 'university', days: [2, 4], times: ['11:00', '12:00'] },
  { title: 'Lab meeting', calendarId: 'university', days: [5], times: ['14:00', '15:00'] },
  { title: 'Climbing', calendarId: 'personal', days: [2, 6], times: ['18:00', '19:30'] },
  { title: 'Family lunch', calendarId: 'personal', days: [0], times: ['12:30', '13:30'] },
  { title: 'Recycling collection', calendarId: 'household', days: [2] },
  { title: 'Farmers’ market', calendarId: 'household', days: [0] },
];

function listSampleEvents(date: LocalDate, timeZone: string): CalendarEvent[] {
  return WEEKLY_EVENTS.filter(({ days }) => days.includes(getWeekday(date))).map(
    ({ title, calendarId, times }) => {
      const base = { id: `${title}_${date}`, calendarId, title };
      if (!times) return { ...base, isAllDay: true, firstDate: date, lastDate: date };
      const start = getInstant(date, toMinuteOfDay(times[0]), timeZone);
      const end = getInstant(date, toMinuteOfDay(times[1]), timeZone);
      return { ...base, isAllDay: false, start, end, isBusy: true };
    },
  );
}

export function createBrowserCalendar(): Calendar {
  return {
    ...createBrowserPermission('calendar'),
    listCalendars: () => readWithFault('calendar', CALENDARS),
    listEvents: (date, timeZone) => readWithFault('calendar', listSampleEvents(date, timeZone)),
  };
}
