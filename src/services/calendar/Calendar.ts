import type { LocalDate } from '@/contracts/records';
import type { CalendarEvent } from '@/domain/calendar/calendarEvents';

import type { Permission } from '../permissions/Permission';

export interface DeviceCalendar {
  id: string;
  title: string;
  accountName: string;
  color: string | null;
}

/** Read-only access to the device's calendars. The list methods reject without the permission. */
export interface Calendar extends Permission {
  listCalendars(): Promise<DeviceCalendar[]>;
  /** Lists the events of `date` in every calendar. The result can include events of the adjacent days. */
  listEvents(date: LocalDate, timeZone: string): Promise<CalendarEvent[]>;
}
