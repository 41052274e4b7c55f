import * as ExpoCalendar from 'expo-calendar';
import { Platform } from 'react-native';

import type { CalendarEvent } from '@/domain/calendar/calendarEvents';
import { addDaysToDate } from '@/domain/dates/calendarDates';
import { getInstant, getLocalDate } from '@/domain/dates/wallClock';

import type { ReportError } from '../errorLog/ErrorLog';
import { toPermissionStatus } from '../permissions/toPermissionStatus';
import type { Calendar, DeviceCalendar } from './Calendar';
import { parseEventDate } from './parseEventDate';

function toCalendarEvent(event: ExpoCalendar.ExpoCalendarEvent, timeZone: string): CalendarEvent {
  const start = parseEventDate(event.startDate);
  const end = parseEventDate(event.endDate);
  // The occurrences of a recurring event share one id.
  const base = { id: `${event.id}_${start}`, calendarId: event.calendarId, title: event.title || 'Event' };
  if (!event.allDay) {
    const isBusy = event.availability !== ExpoCalendar.Availability.FREE;
    return { ...base, isAllDay: false, start, end, isBusy };
  }
  // Android stores UTC midnights with an exclusive end; iOS stores local time and ends at 23:59:59.
  const eventTimeZone = Platform.OS === 'android' ? 'UTC' : timeZone;
  return {
    ...base,
    isAllDay: true,
    firstDate: getLocalDate(start, eventTimeZone),
    lastDate: getLocalDate(Math.max(start, end - 1), eventTimeZone),
  };
}

/** Only iOS sets `organizer`. On Android the library's patch leaves declined invitations out of the query. */
async function isDeclined(event: ExpoCalendar.ExpoCalendarEvent): Promise<boolean> {
  const { organizer } = event;
  if (!organizer || organizer.isCurrentUser) return false;
  const attendees = await event.getAttendees();
  return (
    attendees.find(({ isCurrentUser }) => isCurrentUser)?.status === ExpoCalendar.AttendeeStatus.DECLINED
  );
}

async function listCalendars(): Promise<DeviceCalendar[]> {
  // Without the entity type, iOS also demands access to Reminders.
  const calendars = await ExpoCalendar.getCalendars(ExpoCalendar.EntityTypes.EVENT);
  // Android returns no events for a calendar that is not visible.
  return calendars
    .filter(({ isVisible }) => isVisible !== false)
    .map(({ id, title, source, color }) => ({ id, title, accountName: source.name, color: color ?? null }));
}

export function createDeviceCalendar(reportError: ReportError): Calendar {
  return {
    getPermissionStatus: async () => toPermissionStatus(await ExpoCalendar.getCalendarPermissions()),
    requestPermission: async () => toPermissionStatus(await ExpoCalendar.requestCalendarPermissions()),
    listCalendars,

    async listEvents(date, timeZone) {
      const calendarIds = (await listCalendars()).map(({ id }) => id);
      // A day on each side covers Android's all-day events in every time zone.
      const marginDayCount = Platform.OS === 'android' ? 1 : 0;
      const rangeStart = new Date(getInstant(addDaysToDate(date, -marginDayCount), 0, timeZone));
      const rangeEnd = new Date(getInstant(addDaysToDate(date, 1 + marginDayCount), 0, timeZone));
      const events = await ExpoCalendar.listEvents(calendarIds, rangeStart, rangeEnd);
      const results = await Promise.all(
        events.map(async (event) => {
          try {
            if (event.status === ExpoCalendar.EventStatus.CANCELED || (await isDeclined(event))) return [];
            return [toCalendarEvent(event, timeZone)];
          } catch (error) {
            // One unreadable event must not hide the others.
            reportError(error, 'toCalendarEvent');
            return [];
          }
        }),
      );
      return results.flat();
    },
  };
}
